import type { TextRange } from './types';

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;

export function splitIntoLines(text: string): string[] {
  return text.split(LINE_BREAK);
}

/** The range of each line, without its line break. */
export function findLineRanges(text: string): TextRange[] {
  let nextStart = 0;
  return splitIntoLines(text).map((line) => {
    const range = { start: nextStart, end: nextStart + line.length };
    nextStart = range.end + (text.startsWith('\r\n', range.end) ? 2 : 1);
    return range;
  });
}

/** Converts CRLF and CR to LF. */
export function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}
