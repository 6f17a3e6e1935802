import { CharacterFlag, hasFlagAt, skipFlagged } from './characterFlags';
import { scanText } from './scanText';
import type { SentenceRange } from './types';

const LONGEST_SENTENCE_COUNT = 3;

/** Each sentence from the start of its first word to the end of its last word. */
export function findSentenceRanges(text: string): SentenceRange[] {
  const sentences: SentenceRange[] = [];
  scanText(text, {
    visitWord(start, end, sentenceIndex) {
      const sentence = (sentences[sentenceIndex] ??= { start, end, wordCount: 0 });
      sentence.end = end;
      sentence.wordCount++;
    },
  });
  return sentences;
}

function includeEndMarks(text: string, sentence: SentenceRange): SentenceRange {
  for (let index = sentence.end; index < text.length; index++) {
    if (hasFlagAt(text, index, CharacterFlag.END_MARK)) {
      return { ...sentence, end: skipFlagged(text, index, CharacterFlag.END_MARK) };
    }
  }
  return sentence;
}

/** The three sentences with the most words, longest first; ties keep the text's order. */
export function findLongestSentences(text: string): SentenceRange[] {
  return findSentenceRanges(text)
    .sort((a, b) => b.wordCount - a.wordCount || a.start - b.start)
    .slice(0, LONGEST_SENTENCE_COUNT)
    .map((sentence) => includeEndMarks(text, sentence));
}
