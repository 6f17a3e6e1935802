import { Directory, File, Paths } from 'expo-file-system';

// These helpers run on the in-memory file system that jest-expo provides.

export function writeCacheFile(directoryName: string, fileName: string, content: string): File {
  const file = new File(Paths.cache, directoryName, fileName);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

/** Returns the text of every file in a subdirectory of the cache, by "directory/name". */
export function readCacheFiles(): Record<string, string> {
  const directories = Paths.cache.list().filter((entry) => entry instanceof Directory);
  const files = directories
    .flatMap((directory) => directory.list())
    .filter((entry) => entry instanceof File);
  return Object.fromEntries(
    files.map((file) => [`${file.parentDirectory.name}/${file.name}`, file.textSync()]),
  );
}

export function clearCache(): void {
  Paths.cache.list().forEach((entry) => entry.delete());
}
