import { splitGraphemes } from 'unicode-segmenter/grapheme';

import {
  CharacterFlag,
  findPreviousCodePoint,
  getFlagsAt,
  isInsideSurrogatePair,
} from './characterFlags';
import type { TextRange } from './types';

export { countGraphemes } from 'unicode-segmenter/grapheme';

const CLUSTER_FLAGS = CharacterFlag.EXTENDS_CLUSTER | CharacterFlag.NEEDS_SEGMENTER;

/** Long enough for nearly every cluster; a longer one doubles it. */
const INITIAL_WINDOW_LENGTH = 32;

export function truncateGraphemes(text: string, maxGraphemeCount: number): string {
  let end = 0;
  let graphemeCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (graphemeCount >= maxGraphemeCount) break;
    end += grapheme.length;
    graphemeCount++;
  }
  return text.slice(0, end);
}

/** True when `index` is a cluster boundary whatever precedes the two adjacent characters. */
export function isCertainBoundary(text: string, index: number): boolean {
  if (text[index - 1] === '\n') return true;
  if (isInsideSurrogatePair(text, index)) return false;
  const flags = getFlagsAt(text, findPreviousCodePoint(text, index)) | getFlagsAt(text, index);
  return (flags & CLUSTER_FLAGS) === 0;
}

function findClusterInWindow(text: string, window: TextRange, index: number): TextRange {
  let start = window.start;
  for (const grapheme of splitGraphemes(text.slice(window.start, window.end))) {
    if (start + grapheme.length > index) return { start, end: start + grapheme.length };
    start += grapheme.length;
  }
  return { start, end: start };
}

/**
 * The grapheme cluster that contains `index`. `knownBoundary` is a boundary at or before `index`;
 * it limits the search, which keeps repeated calls linear in a long row of flags or marks.
 */
export function findClusterAt(text: string, index: number, knownBoundary = 0): TextRange {
  let start = index;
  while (start > knownBoundary && !isCertainBoundary(text, start)) start--;
  if (start === index && isCertainBoundary(text, index + 1)) return { start, end: index + 1 };

  for (let windowLength = INITIAL_WINDOW_LENGTH; ; windowLength *= 2) {
    const end = index + windowLength;
    const cluster = findClusterInWindow(text, { start, end }, index);
    // The window's last code unit may be half of a pair that continues the cluster.
    if (cluster.end < end - 1) return cluster;
  }
}

/** Widens a non-empty `range` to whole grapheme clusters. */
export function expandToClusters(text: string, range: TextRange, knownBoundary = 0): TextRange {
  const first = findClusterAt(text, range.start, knownBoundary);
  const last = first.end >= range.end ? first : findClusterAt(text, range.end - 1, first.end);
  return { start: first.start, end: last.end };
}
