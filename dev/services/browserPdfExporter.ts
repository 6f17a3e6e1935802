import { buildPdfHtml } from '@/cards';
import type { PdfExporter } from '@/services';

const PRINT_FRAME_ID = 'print-frame';

/** The frame stays until the next export, because some browsers print after print() returns. */
function loadPrintFrame(html: string): Promise<HTMLIFrameElement> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.title = 'PDF export';
  frame.srcdoc = html;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';

  return new Promise((resolve) => {
    // Chromium defers a print() made during the load event, so the caller resumes after it.
    frame.addEventListener('load', () => setTimeout(() => resolve(frame)));
    document.body.append(frame);
  });
}

/** Opens the browser's print dialog, which offers "Save as PDF". */
export const browserPdfExporter: PdfExporter = {
  async exportPdf(content, paperSize, onRendered) {
    const frame = await loadPrintFrame(buildPdfHtml(content, { paperSize, hasCssMargins: true }));
    if (!frame.contentWindow) {
      throw new Error('The print frame has no contentWindow');
    }
    onRendered?.();
    // The dialog names the file after the top-level document.
    const pageTitle = document.title;
    document.title = content.title;
    frame.contentWindow.print();
    document.title = pageTitle;
  },
};
