import { setStringAsync } from 'expo-clipboard';

import { clipboard } from '../clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

describe('clipboard', () => {
  it('copies the text unchanged', async () => {
    jest.mocked(setStringAsync).mockResolvedValue(true);

    await clipboard.copyText(' One\n\nTwo 🎉 ');

    expect(setStringAsync).toHaveBeenLastCalledWith(' One\n\nTwo 🎉 ');
  });

  it('rejects if the clipboard refuses the text', async () => {
    jest.mocked(setStringAsync).mockResolvedValue(false);

    await expect(clipboard.copyText('Text')).rejects.toThrow('returned false');
  });
});
