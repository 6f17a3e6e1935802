import { scanText } from './scanText';

export type VocabularyEntry = {
  /** The folded word. */
  key: string;
  count: number;
  /** The offset of the first occurrence in the folded text. */
  firstStart: number;
};

export type Vocabulary = Map<string, VocabularyEntry>;

/** Counts the distinct words of the folded text `textKey`. */
export function buildVocabulary(
  textKey: string,
  visitOccurrence?: (entry: VocabularyEntry, start: number, end: number) => void,
): Vocabulary {
  const vocabulary: Vocabulary = new Map();
  scanText(textKey, {
    visitWord(start, end) {
      const key = textKey.slice(start, end);
      let entry = vocabulary.get(key);
      if (entry === undefined) {
        entry = { key, count: 0, firstStart: start };
        vocabulary.set(key, entry);
      }
      entry.count++;
      visitOccurrence?.(entry, start, end);
    },
  });
  return vocabulary;
}

/** The entry's first occurrence in `textSpelling`, the lower-case text with its offsets. */
export function getSpelling(textSpelling: string, { key, firstStart }: VocabularyEntry): string {
  return textSpelling.slice(firstStart, firstStart + key.length);
}
