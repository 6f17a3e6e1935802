import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import {
  buildFileName,
  buildPdfHtml,
  PAGE_MARGIN_POINTS,
  PAPER_DIMENSIONS,
  type PaperSize,
  type PdfContent,
} from '@/cards';

import type { PdfExporter } from '.';
import { shareFile } from './files/shareFile';

const IOS_MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

/** iOS takes its margins from the print options and Android from CSS. Each gets only one. */
function buildPrintOptions(content: PdfContent, paperSize: PaperSize): FilePrintOptions {
  const hasCssMargins = Platform.OS === 'android';
  const options = {
    html: buildPdfHtml(content, { paperSize, hasCssMargins }),
    ...PAPER_DIMENSIONS[paperSize],
  };
  return hasCssMargins ? options : { ...options, margins: IOS_MARGINS };
}

export const pdfExporter: PdfExporter = {
  exportPdf: (content, paperSize, onRendered) =>
    shareFile({
      fileName: buildFileName(content.title, 'pdf'),
      mimeType: 'application/pdf',
      async writeContent(file) {
        const { uri } = await printToFileAsync(buildPrintOptions(content, paperSize));
        await new File(uri).move(file, { overwrite: true });
        onRendered?.();
      },
    }),
};
