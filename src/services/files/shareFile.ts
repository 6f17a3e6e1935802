import type { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteTemporaryFiles, prepareExportFile } from './temporaryFiles';

export interface FileExport {
  fileName: string;
  mimeType: 'application/pdf' | 'application/json' | 'text/plain';
  writeContent(file: File): void | Promise<void>;
}

let isExportRunning = false;

/**
 * Writes a temporary file and opens the share sheet for it. A call made while another is running
 * is ignored: it would delete the file being shared, and Android rejects a second sheet.
 */
export async function shareFile({ fileName, mimeType, writeContent }: FileExport): Promise<void> {
  if (isExportRunning) {
    return;
  }
  isExportRunning = true;
  try {
    // On Android the receiving app reads the file after shareAsync resolves, so each export
    // deletes the previous file and keeps its own.
    await deleteTemporaryFiles();
    const file = prepareExportFile(fileName);
    await writeContent(file);
    await shareAsync(file.uri, { mimeType });
  } finally {
    isExportRunning = false;
  }
}
