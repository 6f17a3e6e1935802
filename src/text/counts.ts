import { CharacterFlag, findPreviousCodePoint, getFlagsAt, hasFlagAt } from './characterFlags';
import { findEditedRange } from './editedRange';
import { countGraphemes } from './graphemes';
import { scanText } from './scanText';
import type { TextCounts } from './types';

const { WORD_START, EXTENDS_CLUSTER, NEEDS_SEGMENTER } = CharacterFlag;

/** Bounds the search in text without letters, which is recounted whole. */
const MAX_ANCHOR_DISTANCE = 2000;

/** True for the one cluster that spans whitespace: a prepended sign, a space and a mark. */
function continuesPreviousRun(text: string, start: number): boolean {
  if (start < 2 || !hasFlagAt(text, start, EXTENDS_CLUSTER | NEEDS_SEGMENTER)) return false;
  const signStart = findPreviousCodePoint(text, start - 1);
  const firstCharacter = String.fromCodePoint(text.codePointAt(start) ?? 0);
  return countGraphemes(text.slice(signStart, start) + firstCharacter) === 1;
}

export function computeTextCounts(text: string): TextCounts {
  // Words and emoji repeat, so each distinct run is segmented once.
  const letterCountsByRun = new Map<string, number>();

  function countRunLetters(start: number, end: number): number {
    const run = text.slice(start, end);
    let letterCount = letterCountsByRun.get(run);
    if (letterCount === undefined) {
      letterCount = countGraphemes(run);
      letterCountsByRun.set(run, letterCount);
    }
    return continuesPreviousRun(text, start) ? letterCount - 1 : letterCount;
  }

  return scanText(text, { countRunLetters });
}

/** An anchor is a character after which the scanner's state does not depend on earlier text. */
function isAnchor(text: string, index: number): boolean {
  const flags = getFlagsAt(text, index);
  return (flags & (WORD_START | EXTENDS_CLUSTER | NEEDS_SEGMENTER)) === WORD_START;
}

/** The nearest anchor or end of the text from `index` in the direction of `step`, if it is near. */
function findAnchor(text: string, index: number, step: 1 | -1): number | undefined {
  for (let distance = 0; distance < MAX_ANCHOR_DISTANCE; distance++) {
    const candidate = index + distance * step;
    if (candidate < 0) return 0;
    if (candidate >= text.length || isAnchor(text, candidate)) return candidate;
  }
  return undefined;
}

/** The counts of `nextText`, from a recount of only the edited range and an anchor on each side. */
export function updateTextCounts(
  previousCounts: TextCounts,
  previousText: string,
  nextText: string,
): TextCounts {
  const edit = findEditedRange(previousText, nextText);
  const start = findAnchor(nextText, edit.start - 1, -1);
  const endAnchor = findAnchor(nextText, edit.nextEnd, 1);
  if (start === undefined || endAnchor === undefined) return computeTextCounts(nextText);

  // Two code units cover the anchor even when it is a surrogate pair.
  const contextLength = endAnchor + 2 - edit.nextEnd;
  const removedText = previousText.slice(start, edit.previousEnd + contextLength);
  const addedText = nextText.slice(start, edit.nextEnd + contextLength);
  if (removedText.length + addedText.length >= nextText.length) return computeTextCounts(nextText);

  const removed = computeTextCounts(removedText);
  const added = computeTextCounts(addedText);
  return {
    letters: previousCounts.letters - removed.letters + added.letters,
    words: previousCounts.words - removed.words + added.words,
    sentences: previousCounts.sentences - removed.sentences + added.sentences,
    paragraphs: previousCounts.paragraphs - removed.paragraphs + added.paragraphs,
    spaces: previousCounts.spaces - removed.spaces + added.spaces,
  };
}

export function countCharactersWithSpaces(counts: TextCounts): number {
  return counts.letters + counts.spaces;
}
