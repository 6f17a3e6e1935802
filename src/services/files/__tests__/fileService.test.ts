import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { clearCache, readCacheFiles, writeCacheFile } from '@test/fakes/cacheFiles';

import { fileService } from '../fileService';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  clearCache();
  jest.mocked(shareAsync).mockReset();
  jest.mocked(getDocumentAsync).mockReset().mockResolvedValue({ canceled: true, assets: null });
});

describe('sharing files', () => {
  it('shares a text file named after the title', async () => {
    await fileService.shareTextFile('Draft: 2', 'Café\n猫');

    expect(readCacheFiles()).toEqual({ 'Export/Draft 2.txt': 'Café\n猫' });
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/Draft%202\.txt$/), {
      mimeType: 'text/plain',
    });
  });

  it('shares a backup as JSON', async () => {
    await fileService.shareBackupFile('backup.json', new TextEncoder().encode('{}'));

    expect(readCacheFiles()).toEqual({ 'Export/backup.json': '{}' });
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/backup\.json$/), {
      mimeType: 'application/json',
    });
  });
});

describe('temporary files', () => {
  it('are deleted at the next export', async () => {
    await fileService.shareTextFile('First', 'One');
    await fileService.shareTextFile('Second', 'Two');

    expect(readCacheFiles()).toEqual({ 'Export/Second.txt': 'Two' });
  });

  it('include printed and picked files, and nothing else in the cache', async () => {
    for (const directoryName of ['Export', 'Print', 'DocumentPicker', 'Unrelated']) {
      writeCacheFile(directoryName, 'file', 'Text');
    }

    await fileService.deleteTemporaryFiles();

    expect(readCacheFiles()).toEqual({ 'Unrelated/file': 'Text' });
  });

  it('do not block an export if they cannot be deleted', async () => {
    writeCacheFile('Print', 'file', 'Text');
    jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
      throw new Error('Native failure');
    });

    await fileService.shareTextFile('Essay', 'Text');

    expect(readCacheFiles()).toEqual({ 'Print/file': 'Text', 'Export/Essay.txt': 'Text' });
  });
});

describe('picking files', () => {
  it('returns the display name with the size and bytes of the cached copy', async () => {
    const { uri } = writeCacheFile('DocumentPicker', 'random-id.md', 'Café');
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [{ name: 'Notes.md', uri, lastModified: 0 }] });

    const [file] = await fileService.pickTextFiles();

    expect(file).toMatchObject({ name: 'Notes.md', byteCount: 5 });
    expect(new TextDecoder().decode(await file?.readBytes())).toBe('Café');
  });

  it('offers several text files, whatever type the provider reports', async () => {
    await fileService.pickTextFiles();

    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: ['text/*', 'application/octet-stream'],
      multiple: true,
      copyToCacheDirectory: true,
    });
  });

  it('offers one backup file', async () => {
    await fileService.pickBackupFile();

    expect(getDocumentAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        type: expect.arrayContaining(['application/json']),
        multiple: false,
      }),
    );
  });

  it('returns no text file on cancel', async () => {
    expect(await fileService.pickTextFiles()).toEqual([]);
  });

  it('returns no backup file on cancel', async () => {
    expect(await fileService.pickBackupFile()).toBeUndefined();
  });

  it('rejects if the picker fails', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValue(new Error('Native failure'));

    await expect(fileService.pickTextFiles()).rejects.toThrow('Native failure');
  });
});
