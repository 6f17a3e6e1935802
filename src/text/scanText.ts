import {
  CharacterFlag,
  findPreviousCodePoint,
  flagsByCodeUnit,
  getCodePointFlags,
  hasFlagAt,
  MAX_SINGLE_UNIT_CODE_POINT,
} from './characterFlags';
import type { TextCounts } from './types';

const { CLASSIFIED, WORD_START, WORD_PART, WORD_JOINER, DIGIT, END_MARK } = CharacterFlag;
const { WHITESPACE, SPACE, LINE_BREAK, EXTENDS_CLUSTER, NEEDS_SEGMENTER } = CharacterFlag;
const ORDINARY_LETTER = CLASSIFIED | WORD_START | WORD_PART;
const NO_WORD = -1;

export type ScanHandlers = {
  visitWord?: (start: number, end: number, sentenceIndex: number) => void;
  /**
   * Counts the letters of a run of non-whitespace that needs the segmenter. Without it the
   * returned `letters` is only an estimate.
   */
  countRunLetters?: (start: number, end: number) => number;
};

function isDecimalPoint(text: string, index: number): boolean {
  return (
    text[index] === '.' &&
    hasFlagAt(text, index + 1, DIGIT) &&
    hasFlagAt(text, findPreviousCodePoint(text, index), DIGIT)
  );
}

/**
 * The one definition of a word, a sentence and a paragraph. It is a single loop over local
 * variables because Hermes interprets bytecode: a call for each character doubles the time.
 */
export function scanText(source: string, { visitWord, countRunLetters }: ScanHandlers): TextCounts {
  // The appended line break closes the last word and the last run.
  const text = `${source}\n`;
  const { length } = text;
  const flagTable = flagsByCodeUnit;
  let letters = 0;
  let words = 0;
  let sentences = 0;
  let paragraphs = 0;
  let spaces = 0;
  let wordStart = NO_WORD;
  let isInSentence = false;
  let isInParagraph = false;
  // A run is a stretch of non-whitespace. Each of its code units is a letter unless it is attached.
  let runStart = 0;
  let attachedUnitCount = 0;
  let runNeedsSegmenter = false;

  for (let index = 0; index < length; index++) {
    let flags = flagTable[text.charCodeAt(index)];
    if (flags === ORDINARY_LETTER) {
      if (wordStart === NO_WORD) wordStart = index;
      do flags = flagTable[text.charCodeAt(++index)];
      while (flags === ORDINARY_LETTER);
    }

    const start = index;
    if (!flags) {
      const codePoint = text.codePointAt(index) ?? 0;
      flags = getCodePointFlags(codePoint);
      if (codePoint > MAX_SINGLE_UNIT_CODE_POINT) {
        index++;
        attachedUnitCount++;
      }
    }

    if (wordStart === NO_WORD) {
      if (flags & WORD_START) wordStart = start;
    } else if (
      !(flags & WORD_PART) &&
      !(flags & WORD_JOINER && hasFlagAt(text, index + 1, WORD_START))
    ) {
      if (!isInSentence) sentences++;
      isInSentence = true;
      words++;
      visitWord?.(wordStart, start, sentences - 1);
      wordStart = NO_WORD;
    }

    if (flags & WHITESPACE) {
      if (start > runStart) {
        letters +=
          runNeedsSegmenter && countRunLetters
            ? countRunLetters(runStart, start)
            : start - runStart - attachedUnitCount;
        attachedUnitCount = 0;
        runNeedsSegmenter = false;
        if (!isInParagraph) paragraphs++;
        isInParagraph = true;
      }
      runStart = index + 1;
      if (flags & SPACE) spaces++;
      else if (flags & LINE_BREAK) isInParagraph = false;
    } else if (flags & EXTENDS_CLUSTER && start > runStart) {
      attachedUnitCount++;
    } else if (flags & (EXTENDS_CLUSTER | NEEDS_SEGMENTER)) {
      runNeedsSegmenter = true;
    } else if (flags & END_MARK && !isDecimalPoint(text, start)) {
      isInSentence = false;
    }
  }
  return { letters, words, sentences, paragraphs, spaces };
}
