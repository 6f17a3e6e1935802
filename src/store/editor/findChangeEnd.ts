import { findEditedRange } from '@/text';

// Bounds the search for the start of a word in a text without spaces.
const MAX_WORD_LENGTH = 40;

/**
 * The offset in `nextText` at which its change from `previousText` ends. An insertion or removal
 * is ambiguous: "one three" becomes "one two three" by adding "two " or "wo t". The reading that
 * starts at a word wins.
 */
export function findChangeEnd(previousText: string, nextText: string): number {
  const { start, previousEnd, nextEnd } = findEditedRange(previousText, nextText);
  const textBeforeChange = nextText.slice(Math.max(0, start - MAX_WORD_LENGTH), start);
  const wordPrefix = /\S*$/.exec(textBeforeChange)?.[0] ?? '';
  const canStartAtWord =
    previousText.endsWith(wordPrefix, previousEnd) && nextText.endsWith(wordPrefix, nextEnd);
  return canStartAtWord && wordPrefix.length < MAX_WORD_LENGTH
    ? nextEnd - wordPrefix.length
    : nextEnd;
}
