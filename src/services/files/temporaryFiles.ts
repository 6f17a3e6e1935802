import { Directory, File, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY_NAME = 'Export';

/** expo-print and expo-document-picker write to the last two and never delete their files. */
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

async function deleteCacheDirectory(directoryName: string): Promise<void> {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) {
    directory.delete();
  }
}

/** A directory that cannot be deleted blocks neither the others nor the export that follows. */
export async function deleteTemporaryFiles(): Promise<void> {
  await Promise.allSettled(TEMPORARY_DIRECTORY_NAMES.map(deleteCacheDirectory));
}

/** Creates the export directory and returns a reference to a file in it, not yet written. */
export function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}
