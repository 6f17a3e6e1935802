import { CharacterFlag, getFlagsAt } from './characterFlags';
import { scanText } from './scanText';
import type { TextRange } from './types';

const { WHITESPACE, LINE_BREAK } = CharacterFlag;

export function findWordRanges(text: string): TextRange[] {
  const ranges: TextRange[] = [];
  scanText(text, { visitWord: (start, end) => ranges.push({ start, end }) });
  return ranges;
}

/** The first offset from `start` that is a line break or not whitespace. */
export function skipPhraseGap(text: string, start: number): number {
  let offset = start;
  while ((getFlagsAt(text, offset) & (WHITESPACE | LINE_BREAK)) === WHITESPACE) offset++;
  return offset;
}

/** Consecutive words belong to one phrase when only whitespace within a line separates them. */
export function isPhraseGap(text: string, previousWordEnd: number, wordStart: number): boolean {
  const isSingleSpace = wordStart === previousWordEnd + 1 && text[previousWordEnd] === ' ';
  return isSingleSpace || skipPhraseGap(text, previousWordEnd) >= wordStart;
}
