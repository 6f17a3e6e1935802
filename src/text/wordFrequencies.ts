import { createCommonWordPredicate } from './commonWords';
import { foldText } from './foldText';
import type { TermCount, WordFrequencies } from './types';
import { buildVocabulary, getSpelling, type Vocabulary, type VocabularyEntry } from './vocabulary';

export const TOP_LIST_LENGTH = 10;
const MAX_COLLATED_TIE_COUNT = 100;
const ACCENTS = /[\u0300-\u036f]/g;

/** Inserts `item` into the sorted `topItems`, which keeps at most `maxLength` items. */
function insertBounded<Item>(
  topItems: Item[],
  item: Item,
  compare: (a: Item, b: Item) => number,
  maxLength = TOP_LIST_LENGTH,
) {
  let index = topItems.length;
  while (index > 0 && compare(item, topItems[index - 1] as Item) < 0) index--;
  if (index >= maxLength) return;
  topItems.splice(index, 0, item);
  if (topItems.length > maxLength) topItems.pop();
}

function compareCodeUnits(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** Narrows a large tie to the words that come first by their letters without accents. */
function narrowTie(entries: VocabularyEntry[]): VocabularyEntry[] {
  if (entries.length <= MAX_COLLATED_TIE_COUNT) return entries;
  const joinedKeys = entries.map((entry) => entry.key).join(' ');
  const sortKeys = joinedKeys.normalize('NFD').replace(ACCENTS, '').split(' ');
  const firstSortKeys: string[] = [];
  sortKeys.forEach((key) =>
    insertBounded(firstSortKeys, key, compareCodeUnits, MAX_COLLATED_TIE_COUNT),
  );
  const lastSortKey = firstSortKeys.pop() ?? '';
  return entries.filter((_, index) => (sortKeys[index] ?? '') <= lastSortKey);
}

/** The entries whose count reaches the top list, including those that tie for its last row. */
function selectCandidates(vocabulary: Vocabulary, isExcluded: (key: string) => boolean) {
  const topCounts: number[] = [];
  const candidates: VocabularyEntry[] = [];
  let minCount = 0;
  vocabulary.forEach((entry) => {
    if (entry.count < minCount || isExcluded(entry.key)) return;
    candidates.push(entry);
    if (entry.count === minCount) return;
    insertBounded(topCounts, entry.count, (a, b) => b - a);
    minCount = topCounts[TOP_LIST_LENGTH - 1] ?? 0;
  });
  return [
    ...candidates.filter((entry) => entry.count > minCount),
    ...narrowTie(candidates.filter((entry) => entry.count === minCount)),
  ];
}

function compareTermCounts(a: TermCount, b: TermCount): number {
  return b.count - a.count || a.word.localeCompare(b.word);
}

/** Only candidates are collated, because `localeCompare` is a platform call on phones. */
function rankCandidates(textSpelling: string, candidates: VocabularyEntry[]): TermCount[] {
  const topWords: TermCount[] = [];
  for (const entry of candidates) {
    const termCount = { word: getSpelling(textSpelling, entry), count: entry.count };
    insertBounded(topWords, termCount, compareTermCounts);
  }
  return topWords;
}

export function computeWordFrequencies(text: string): WordFrequencies {
  const { key, spelling } = foldText(text);
  const vocabulary = buildVocabulary(key);
  const candidates = selectCandidates(vocabulary, () => false);
  return { topWords: rankCandidates(spelling, candidates), uniqueWordCount: vocabulary.size };
}

export function computeTopWords(text: string): TermCount[] {
  return computeWordFrequencies(text).topWords;
}

/** The top words without the common words of the text's language. */
export function computeKeyWords(text: string): TermCount[] {
  const { key, spelling } = foldText(text);
  const vocabulary = buildVocabulary(key);
  return rankCandidates(
    spelling,
    selectCandidates(vocabulary, createCommonWordPredicate(vocabulary)),
  );
}
