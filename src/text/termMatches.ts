import { foldText, mapToOriginalRanges } from './foldText';
import { scanText } from './scanText';
import type { TextRange } from './types';
import { findWordRanges, isPhraseGap } from './words';

function splitIntoWordKeys(term: string): string[] {
  const { key } = foldText(term);
  return findWordRanges(key).map(({ start, end }) => key.slice(start, end));
}

/** The occurrences in `key` of any of `wordKeys`, as whole words. */
function findWordOccurrences(key: string, wordKeys: string[]): TextRange[] {
  const isCandidateLength: boolean[] = [];
  for (const wordKey of wordKeys) isCandidateLength[wordKey.length] = true;

  const occurrences: TextRange[] = [];
  scanText(key, {
    visitWord(start, end) {
      if (isCandidateLength[end - start] && wordKeys.includes(key.slice(start, end))) {
        occurrences.push({ start, end });
      }
    },
  });
  return occurrences;
}

function isPhrase(key: string, words: TextRange[], wordKeys: string[]): boolean {
  return words.every(({ start, end }, index) => {
    const previous = words[index - 1];
    const isAdjacent = !previous || isPhraseGap(key, previous.end, start);
    return isAdjacent && key.slice(start, end) === wordKeys[index];
  });
}

/** Whole-word, non-overlapping occurrences of a word or phrase. */
export function findTermMatches(text: string, term: string): TextRange[] {
  const wordKeys = splitIntoWordKeys(term);
  if (wordKeys.length === 0) return [];

  const folded = foldText(text);
  const occurrences = findWordOccurrences(folded.key, wordKeys);
  const matches: TextRange[] = [];
  for (let index = 0; index < occurrences.length; index++) {
    const first = occurrences[index];
    const last = occurrences[index + wordKeys.length - 1];
    if (!first || !last) break;
    if (isPhrase(folded.key, occurrences.slice(index, index + wordKeys.length), wordKeys)) {
      matches.push({ start: first.start, end: last.end });
      index += wordKeys.length - 1;
    }
  }
  return mapToOriginalRanges(folded, matches);
}

/** Whole-word occurrences of `word`; 0 unless the entry holds exactly one word. */
export function countWordOccurrences(text: string, word: string): number {
  const wordKeys = splitIntoWordKeys(word);
  return wordKeys.length === 1 ? findWordOccurrences(foldText(text).key, wordKeys).length : 0;
}
