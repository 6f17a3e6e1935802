import { MAX_BODY_LENGTH, MAX_TEXT_FILE_BYTE_COUNT } from '@/cards';
import type { PickedFile } from '@/services';
import { buildPickedFile } from '@test/factories';
import { createLoadedCardList } from '@test/fakes/createLoadedCardList';

import { importTextFiles } from '..';

async function setUpImport(files: PickedFile[]) {
  const { services, store } = await createLoadedCardList();
  services.files.pickTextFiles.mockResolvedValue(files);
  return { services, importFiles: () => importTextFiles(services, store) };
}

describe('importTextFiles', () => {
  it('stores each file as a card titled from its name', async () => {
    const { services, importFiles } = await setUpImport([
      buildPickedFile('Chapter 1.txt', '\uFEFFCafé\r\n猫'),
      buildPickedFile('Notes.md', '# Notes'),
    ]);

    expect(await importFiles()).toMatchObject({ tone: 'success', title: '2 files imported' });
    expect((await services.cardStore.list()).cards).toMatchObject([
      { title: 'Chapter 1', body: 'Café\n猫' },
      { title: 'Notes', body: '# Notes' },
    ]);
  });

  it.each([
    ["isn't UTF-8 text", buildPickedFile('Old.txt', Buffer.from('Café au lait', 'latin1'))],
    ["isn't a .txt or .md file", buildPickedFile('Essay.rtf', '{\\rtf1 Text}')],
    [
      'is longer than the 200,000 characters',
      buildPickedFile('Novel.txt', 'a'.repeat(MAX_BODY_LENGTH + 1)),
    ],
    [
      "couldn't be opened",
      { name: 'Cloud.txt', byteCount: 1, readBytes: () => Promise.reject(new Error('Offline')) },
    ],
  ])('names a file that %s and imports the next one', async (cause, file) => {
    const { services, importFiles } = await setUpImport([
      file,
      buildPickedFile('Good.txt', 'Text'),
    ]);

    expect(await importFiles()).toEqual({
      tone: 'warning',
      title: '1 of 2 files imported',
      details: [expect.stringContaining(`“${file.name}” ${cause}`)],
    });
    expect((await services.cardStore.list()).cards).toMatchObject([{ title: 'Good' }]);
  });

  it('refuses a file that is too large for a card without reading it', async () => {
    const file = { ...buildPickedFile('Huge.txt', ''), byteCount: MAX_TEXT_FILE_BYTE_COUNT + 1 };
    const { importFiles } = await setUpImport([file]);

    expect(await importFiles()).toMatchObject({ tone: 'error', title: "Couldn't import" });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('names a file that could not be saved', async () => {
    const { services, importFiles } = await setUpImport([buildPickedFile('Essay.txt', 'Text')]);
    services.storage.shouldFailWrites = true;

    expect((await importFiles())?.details).toEqual([
      expect.stringContaining("“Essay.txt” couldn't be saved"),
    ]);
  });

  it('reports a picker failure', async () => {
    const { services, importFiles } = await setUpImport([]);
    services.files.pickTextFiles.mockRejectedValue(new Error('Native failure'));

    expect(await importFiles()).toMatchObject({ tone: 'error' });
  });

  it('has nothing to report on cancel', async () => {
    const { importFiles } = await setUpImport([]);

    expect(await importFiles()).toBeNull();
  });
});
