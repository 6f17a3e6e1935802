import { detectTextDirection, splitIntoLines } from '@/text';

import type { Card } from './card';
import type { PaperSize } from './settings';

export type PdfContent = Pick<Card, 'title' | 'body'>;

/** In points. */
export const PAPER_DIMENSIONS: Record<PaperSize, { width: number; height: number }> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

/** 18 mm. */
export const PAGE_MARGIN_POINTS = 51;

export interface PdfPageOptions {
  paperSize: PaperSize;
  /** False where the print engine applies the margins itself. */
  hasCssMargins: boolean;
}

const TEXT_STYLES = `
body {
  margin: 0;
  font: 11pt/1.6 -apple-system, system-ui, Roboto, sans-serif;
  -webkit-text-size-adjust: 100%;
}
h1, p { margin: 0; white-space: pre-wrap; overflow-wrap: break-word; tab-size: 4; }
h1 { margin-bottom: 14pt; font-size: 22pt; font-weight: 800; line-height: 1.25; }`;

const ENTITY_NAMES: Record<string, string> = { '&': 'amp', '<': 'lt', '>': 'gt', '"': 'quot' };

function encodeMarkupCharacters(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&${ENTITY_NAMES[character]};`);
}

function buildTextElement(tagName: 'h1' | 'p', text: string): string {
  return `<${tagName} dir="${detectTextDirection(text)}">${encodeMarkupCharacters(text)}</${tagName}>`;
}

function buildLineElement(line: string): string {
  return line.trim() === '' ? '<br>' : buildTextElement('p', line);
}

function buildPageRule({ paperSize, hasCssMargins }: PdfPageOptions): string {
  const margin = hasCssMargins ? ` margin: ${PAGE_MARGIN_POINTS}pt;` : '';
  return `@page { size: ${paperSize};${margin} }`;
}

export function buildPdfHtml({ title, body }: PdfContent, pageOptions: PdfPageOptions): string {
  // Trailing line breaks could add a blank last page.
  const lines = splitIntoLines(body.trimEnd());
  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${encodeMarkupCharacters(title)}</title>
<style>
${buildPageRule(pageOptions)}${TEXT_STYLES}
</style>
</head>
<body>
${buildTextElement('h1', title)}
${lines.map(buildLineElement).join('\n')}
</body>
</html>`;
}
