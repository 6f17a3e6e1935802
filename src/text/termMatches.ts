import { CharacterFlag, findPreviousCodePoint, getFlagsAt } from './characterFlags';
import { foldText, mapToOriginalRanges } from './foldText';
import { scanText } from './scanText';
import { findSubstrings } from './search';
import type { TextRange } from './types';
import { findWordRanges, skipPhraseGap } from './words';

const { WORD_START, WORD_PART, WORD_JOINER } = CharacterFlag;
/** A joiner and the code point after it decide whether a word continues. */
const LOOKAHEAD_LENGTH = 3;
/** Checking one candidate takes about as long as scanning this many code units. */
const CODE_UNITS_PER_CANDIDATE = 12;

function splitIntoWordKeys(term: string): string[] {
  const { key } = foldText(term);
  return findWordRanges(key).map(({ start, end }) => key.slice(start, end));
}

function scanForWord(key: string, wordKey: string): TextRange[] {
  const occurrences: TextRange[] = [];
  scanText(key, {
    visitWord(start, end) {
      if (end - start === wordKey.length && key.startsWith(wordKey, start)) {
        occurrences.push({ start, end });
      }
    },
  });
  return occurrences;
}

/** True for a mark or a joiner, which belongs to a word or not depending on its neighbours. */
function dependsOnContext(flags: number): boolean {
  return (flags & WORD_START) === 0 && (flags & (WORD_PART | WORD_JOINER)) !== 0;
}

/** Whether the tokenizer reads `range`, whose text is one word, as a whole word of `key`. */
function isWholeWord(key: string, { start, end }: TextRange): boolean {
  const nextFlags = getFlagsAt(key, end);
  if (nextFlags & WORD_PART) return false;
  let contextStart = findPreviousCodePoint(key, start);
  const previousFlags = getFlagsAt(key, contextStart);
  if (previousFlags & WORD_START) return false;
  if (!dependsOnContext(previousFlags | nextFlags)) return true;

  while (dependsOnContext(getFlagsAt(key, contextStart))) {
    contextStart = findPreviousCodePoint(key, contextStart);
  }
  contextStart = Math.max(0, contextStart);
  return findWordRanges(key.slice(contextStart, end + LOOKAHEAD_LENGTH)).some(
    (word) => contextStart + word.start === start && contextStart + word.end === end,
  );
}

function findWordOccurrences(key: string, wordKey: string): TextRange[] {
  const maxCandidateCount = Math.ceil(key.length / CODE_UNITS_PER_CANDIDATE);
  const candidates = findSubstrings(key, wordKey, maxCandidateCount + 1);
  return candidates.length > maxCandidateCount
    ? scanForWord(key, wordKey)
    : candidates.filter((candidate) => isWholeWord(key, candidate));
}

/** The end of the phrase whose first word ends at `firstWordEnd`, if `nextWordKeys` follow it. */
function findPhraseEnd(key: string, firstWordEnd: number, nextWordKeys: string[]) {
  let end = firstWordEnd;
  for (const wordKey of nextWordKeys) {
    const start = skipPhraseGap(key, end);
    end = start + wordKey.length;
    if (!key.startsWith(wordKey, start) || !isWholeWord(key, { start, end })) return undefined;
  }
  return end;
}

/** Whole-word, non-overlapping occurrences of a word or phrase. */
export function findTermMatches(text: string, term: string): TextRange[] {
  const [firstWordKey, ...nextWordKeys] = splitIntoWordKeys(term);
  if (firstWordKey === undefined) return [];

  const folded = foldText(text);
  const matches: TextRange[] = [];
  let previousEnd = 0;
  findWordOccurrences(folded.key, firstWordKey).forEach((firstWord) => {
    if (firstWord.start < previousEnd) return;
    const end = findPhraseEnd(folded.key, firstWord.end, nextWordKeys);
    if (end === undefined) return;
    matches.push({ start: firstWord.start, end });
    previousEnd = end;
  });
  return mapToOriginalRanges(folded, matches);
}

/** Whole-word occurrences of `word`; 0 unless the entry holds exactly one word. */
export function countWordOccurrences(text: string, word: string): number {
  const [wordKey, ...nextWordKeys] = splitIntoWordKeys(word);
  if (wordKey === undefined || nextWordKeys.length > 0) return 0;
  return findWordOccurrences(foldText(text).key, wordKey).length;
}
