import { findRangeIndex, type TextRange } from '@/text';

// Android rebuilds every span on each update, so their number stays in the low hundreds.
const MAX_MATCH_COUNT_PER_SIDE = 100;
const MAX_DISTANCE_FROM_CARET = 5_000;

/** The range, from one match to another, that the input highlights around `caretOffset`. */
export function computeHighlightRange(matches: TextRange[], caretOffset: number): TextRange {
  const caretIndex = findRangeIndex(matches, caretOffset);
  const startIndex = Math.max(
    caretIndex - MAX_MATCH_COUNT_PER_SIDE,
    findRangeIndex(matches, caretOffset - MAX_DISTANCE_FROM_CARET),
  );
  const endIndex = Math.min(
    caretIndex + MAX_MATCH_COUNT_PER_SIDE,
    findRangeIndex(matches, caretOffset + MAX_DISTANCE_FROM_CARET),
  );
  const nearbyMatches = matches.slice(startIndex, endIndex);
  return { start: nearbyMatches[0]?.start ?? 0, end: nearbyMatches.at(-1)?.end ?? 0 };
}
