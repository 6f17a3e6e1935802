import { buildFileName } from '@/cards';
import type { FileService, PickedFile } from '@/services';

const objectUrls: string[] = [];

async function revokeObjectUrls(): Promise<void> {
  objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
}

async function downloadFile(fileName: string, content: BlobPart, type: string): Promise<void> {
  await revokeObjectUrls();
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = fileName;
  objectUrls.push(link.href);
  link.click();
}

function convertToPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function pickFiles(accept: string, multiple: boolean): Promise<PickedFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true, accept, multiple });
  document.body.append(input);

  return new Promise((resolve) => {
    function resolveSelection() {
      input.remove();
      resolve(Array.from(input.files ?? [], convertToPickedFile));
    }
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}

export const browserFileService: FileService = {
  shareTextFile: (title, text) => downloadFile(buildFileName(title, 'txt'), text, 'text/plain'),
  shareBackupFile: (fileName, bytes) => downloadFile(fileName, bytes, 'application/json'),
  pickTextFiles: () => pickFiles('.txt,.md', true),
  pickBackupFile: async () => (await pickFiles('.json', false))[0],
  deleteTemporaryFiles: revokeObjectUrls,
};
