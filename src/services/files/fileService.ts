import { buildFileName } from '@/cards';

import type { FileService } from '..';
import { pickBackupFile, pickTextFiles } from './pickFiles';
import { shareFile } from './shareFile';
import { deleteTemporaryFiles } from './temporaryFiles';

export const fileService: FileService = {
  shareTextFile: (title, text) =>
    shareFile({
      fileName: buildFileName(title, 'txt'),
      mimeType: 'text/plain',
      writeContent: (file) => file.write(text),
    }),
  shareBackupFile: (fileName, bytes) =>
    shareFile({
      fileName,
      mimeType: 'application/json',
      writeContent: (file) => file.write(bytes),
    }),
  pickTextFiles,
  pickBackupFile,
  deleteTemporaryFiles,
};
