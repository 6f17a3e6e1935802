import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { MAX_BODY_LENGTH } from '@/cards';
import { clearCache, readCacheFiles } from '@test/fakes/cacheFiles';

import { MAX_ANDROID_MESSAGE_LENGTH, textSharer } from '../textSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const shareSpy = jest.spyOn(Share, 'share');

beforeEach(() => {
  clearCache();
  jest.mocked(shareAsync).mockReset();
  shareSpy.mockReset().mockResolvedValue({ action: 'sharedAction' });
});

describe('textSharer', () => {
  it('shares text that fits the sheet as a message', async () => {
    const text = 'a'.repeat(MAX_ANDROID_MESSAGE_LENGTH);

    await textSharer.shareText('Essay', text);

    expect(shareSpy).toHaveBeenCalledWith({ message: text });
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('shares a full card as a message on iOS and as a file on Android', async () => {
    const text = '猫'.repeat(MAX_BODY_LENGTH);

    await textSharer.shareText('Essay', text);

    expect({ messageCalls: shareSpy.mock.calls, files: readCacheFiles() }).toEqual(
      Platform.OS === 'ios'
        ? { messageCalls: [[{ message: text }]], files: {} }
        : { messageCalls: [], files: { 'Export/Essay.txt': text } },
    );
  });

  it('resolves if the sheet is dismissed', async () => {
    shareSpy.mockResolvedValue({ action: 'dismissedAction' });

    await expect(textSharer.shareText('Essay', 'Text')).resolves.toBeUndefined();
  });

  it('rejects if the sheet fails', async () => {
    shareSpy.mockRejectedValue(new Error('Native failure'));

    await expect(textSharer.shareText('Essay', 'Text')).rejects.toThrow('Native failure');
  });
});
