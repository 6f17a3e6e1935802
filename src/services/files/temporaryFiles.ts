import { Directory, File, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY_NAME = 'Export';

/** expo-print and expo-document-picker write to the last two and never delete their files. */
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

export async function deleteTemporaryFiles(): Promise<void> {
  for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
    try {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) {
        directory.delete();
      }
    } catch {
      // The error is not logged because its message can hold a file name, which is a card title.
      console.warn(`Failed to delete the cache directory ${directoryName}`);
    }
  }
}

/** Creates the export directory and returns a reference to a file in it, not yet written. */
export function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}
