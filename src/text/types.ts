export type TextCounts = {
  letters: number;
  words: number;
  sentences: number;
  paragraphs: number;
  spaces: number;
};

/** Offsets in UTF-16 code units; `end` is exclusive. */
export type TextRange = { start: number; end: number };

/** A word or phrase as it is shown, and its number of occurrences. */
export type TermCount = { word: string; count: number };

/** The previous text's `start`..`previousEnd` became the next text's `start`..`nextEnd`. */
export type EditedRange = { start: number; previousEnd: number; nextEnd: number };

export type SentenceRange = TextRange & { wordCount: number };

export type TextSegment = TextRange & { isMatch: boolean };

export type WordFrequencies = { topWords: TermCount[]; uniqueWordCount: number };

/** `match` indexes the excerpt's own `text`. */
export type MatchExcerpt = { text: string; match: TextRange };
