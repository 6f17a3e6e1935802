import { createCommonWordPredicate } from './commonWords';
import { foldText } from './foldText';
import type { TermCount } from './types';
import { buildVocabulary, getSpelling, type VocabularyEntry } from './vocabulary';
import { TOP_LIST_LENGTH } from './wordFrequencies';
import { isPhraseGap } from './words';

const MIN_PHRASE_LENGTH = 2;
const MAX_PHRASE_LENGTH = 5;
const MIN_PHRASE_COUNT = 2;

/** The text's words in order, with `undefined` wherever punctuation or a line break ends a phrase. */
type WordSequence = (VocabularyEntry | undefined)[];

type Phrase = {
  wordCount: number;
  /** The sequence index of every occurrence, overlapping ones included, in ascending order. */
  starts: number[];
  /** The number of non-overlapping occurrences. */
  count: number;
};

function buildWordSequence(textKey: string) {
  const sequence: WordSequence = [];
  let previousEnd = 0;
  const vocabulary = buildVocabulary(textKey, (entry, start, end) => {
    if (!isPhraseGap(textKey, previousEnd, start)) sequence.push(undefined);
    sequence.push(entry);
    previousEnd = end;
  });
  return { sequence, vocabulary };
}

function countNonOverlapping(starts: number[], wordCount: number): number {
  let count = 0;
  let previousEnd = 0;
  starts.forEach((start) => {
    if (start < previousEnd) return;
    count++;
    previousEnd = start + wordCount;
  });
  return count;
}

/** The repeated phrases that are `phrase` and one more word. */
function extendPhrase(sequence: WordSequence, phrase: Phrase): Phrase[] {
  const startsByNextWord = new Map<VocabularyEntry, number[]>();
  phrase.starts.forEach((start) => {
    const nextWord = sequence[start + phrase.wordCount];
    if (nextWord === undefined || nextWord.count < MIN_PHRASE_COUNT) return;
    const starts = startsByNextWord.get(nextWord);
    if (starts) starts.push(start);
    else startsByNextWord.set(nextWord, [start]);
  });

  const wordCount = phrase.wordCount + 1;
  const extensions: Phrase[] = [];
  startsByNextWord.forEach((starts) => {
    if (starts.length < MIN_PHRASE_COUNT) return;
    const count = countNonOverlapping(starts, wordCount);
    if (count >= MIN_PHRASE_COUNT) extensions.push({ wordCount, starts, count });
  });
  return extensions;
}

/** A phrase repeats only if its prefix does, so phrases grow from the empty one a word at a time. */
function findRepeatedPhrases(sequence: WordSequence): Phrase[] {
  let phrases: Phrase[] = [{ wordCount: 0, starts: sequence.map((_, index) => index), count: 0 }];
  let repeatedPhrases: Phrase[] = [];
  for (let wordCount = 1; wordCount <= MAX_PHRASE_LENGTH; wordCount++) {
    phrases = phrases.flatMap((phrase) => extendPhrase(sequence, phrase));
    if (wordCount >= MIN_PHRASE_LENGTH) repeatedPhrases = repeatedPhrases.concat(phrases);
  }
  return repeatedPhrases;
}

function getFirstStart(phrase: Phrase): number {
  return phrase.starts[0] ?? 0;
}

function getWords(sequence: WordSequence, phrase: Phrase): VocabularyEntry[] {
  const start = getFirstStart(phrase);
  return sequence.slice(start, start + phrase.wordCount).filter((word) => word !== undefined);
}

function comparePhrases(a: Phrase, b: Phrase): number {
  return b.count - a.count || b.wordCount - a.wordCount || getFirstStart(a) - getFirstStart(b);
}

/** Whether `other` starts `minOffset` to `maxOffset` words from every occurrence of `phrase`. */
function isAlwaysNear(
  phrase: Phrase,
  other: Phrase,
  minOffset: number,
  maxOffset: number,
): boolean {
  let otherIndex = 0;
  return phrase.starts.every((start) => {
    while ((other.starts[otherIndex] ?? Infinity) < start + minOffset) otherIndex++;
    return (other.starts[otherIndex] ?? Infinity) <= start + maxOffset;
  });
}

function occursOnlyInside(shorter: Phrase, longer: Phrase): boolean {
  const minOffset = shorter.wordCount - longer.wordCount;
  return minOffset < 0 && isAlwaysNear(shorter, longer, minOffset, 0);
}

/** A longer `phrase` is never redundant: "big red sky" adds to a more frequent "red sky". */
function isRedundant(phrase: Phrase, listed: Phrase): boolean {
  if (phrase.wordCount > listed.wordCount) return false;
  return isAlwaysNear(phrase, listed, 1 - listed.wordCount, phrase.wordCount - 1);
}

/** The most repeated phrases; ties put the longer phrase first, then the earlier one. */
export function computeTopPhrases(text: string): TermCount[] {
  const { key, spelling } = foldText(text);
  const { sequence, vocabulary } = buildWordSequence(key);
  const isCommonWord = createCommonWordPredicate(vocabulary);

  let topPhrases: Phrase[] = [];
  for (const phrase of findRepeatedPhrases(sequence).sort(comparePhrases)) {
    if (getWords(sequence, phrase).every((word) => isCommonWord(word.key))) continue;
    if (topPhrases.some((listed) => isRedundant(phrase, listed))) continue;
    topPhrases = [...topPhrases.filter((listed) => !occursOnlyInside(listed, phrase)), phrase];
    if (topPhrases.length === TOP_LIST_LENGTH) break;
  }

  return topPhrases.map((phrase) => ({
    word: getWords(sequence, phrase)
      .map((word) => getSpelling(spelling, word))
      .join(' '),
    count: phrase.count,
  }));
}
