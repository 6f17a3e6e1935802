import { expandToClusters } from './graphemes';
import { findRangeIndex } from './ranges';
import type { TextRange, TextSegment } from './types';

/**
 * Splits `range` into plain and highlighted segments, given the text's full sorted `matches`.
 * A highlight covers whole grapheme clusters, since a span boundary inside one breaks its shaping;
 * matches within one cluster share a segment.
 */
export function splitIntoSegments(
  text: string,
  range: TextRange,
  matches: readonly TextRange[],
): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = range.start;
  for (let matchIndex = findRangeIndex(matches, offset); offset < range.end; matchIndex++) {
    const match = matches[matchIndex];
    if (!match || match.start >= range.end) break;
    if (match.end <= offset) continue;

    const visible = { start: Math.max(match.start, offset), end: Math.min(match.end, range.end) };
    const highlight = expandToClusters(text, visible, offset);
    if (highlight.start > offset) {
      segments.push({ start: offset, end: highlight.start, isMatch: false });
    }
    offset = Math.min(highlight.end, range.end);
    segments.push({ start: highlight.start, end: offset, isMatch: true });
  }
  if (offset < range.end) segments.push({ start: offset, end: range.end, isMatch: false });
  return segments;
}
