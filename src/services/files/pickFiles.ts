import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from '..';

/** Some Android document providers report .md and .json files as generic binary data. */
const GENERIC_MIME_TYPE = 'application/octet-stream';

function convertToPickedFile({ name, uri }: DocumentPickerAsset): PickedFile {
  // The size comes from the cached copy, because a provider may not report one.
  const file = new File(uri);
  return { name, byteCount: file.size, readBytes: () => file.bytes() };
}

/**
 * File.pickFileAsync of expo-file-system does not serve here: on Android it names a file by its
 * document id, such as "msf:1234", and on both platforms it reports a failure as a cancel.
 */
async function pickFiles(mimeTypes: string[], multiple: boolean): Promise<PickedFile[]> {
  const result = await getDocumentAsync({
    type: [...mimeTypes, GENERIC_MIME_TYPE],
    multiple,
    copyToCacheDirectory: true,
  });
  return result.canceled ? [] : result.assets.map(convertToPickedFile);
}

export function pickTextFiles(): Promise<PickedFile[]> {
  return pickFiles(['text/*'], true);
}

export async function pickBackupFile(): Promise<PickedFile | undefined> {
  const [file] = await pickFiles(['application/json', 'text/plain'], false);
  return file;
}
