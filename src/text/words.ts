import { CharacterFlag, skipFlagged } from './characterFlags';
import { scanText } from './scanText';
import type { TextRange } from './types';

export function findWordRanges(text: string): TextRange[] {
  const ranges: TextRange[] = [];
  scanText(text, { visitWord: (start, end) => ranges.push({ start, end }) });
  return ranges;
}

/** Consecutive words belong to one phrase when only whitespace separates them. */
export function isPhraseGap(text: string, previousWordEnd: number, wordStart: number): boolean {
  const isSingleSpace = wordStart === previousWordEnd + 1 && text[previousWordEnd] === ' ';
  return isSingleSpace || skipFlagged(text, previousWordEnd, CharacterFlag.WHITESPACE) >= wordStart;
}
