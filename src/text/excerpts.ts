import { collectGraphemes } from 'unicode-segmenter/grapheme';

import { CharacterFlag, skipFlagged } from './characterFlags';
import { countGraphemes, expandToClusters, findClusterAt, truncateGraphemes } from './graphemes';
import type { MatchExcerpt, TextRange } from './types';
import { findWordRanges } from './words';

const ELLIPSIS = '…';
const MATCH_EXCERPT_LENGTH = 80;
const LEADING_CONTEXT_LENGTH = 25;
/** Code units that hold the leading context when a grapheme averages up to four. */
const CONTEXT_WINDOW_LENGTH = 4 * LEADING_CONTEXT_LENGTH;

function collapseWhitespace(text: string): string {
  return text.replace(/\p{White_Space}+/gu, ' ');
}

/** The first graphemes from `start` on one line. It reads a window that doubles until it is full. */
function readOneLine(text: string, start: number, maxGraphemeCount: number): string {
  for (let windowLength = 2 * maxGraphemeCount + 8; ; windowLength *= 2) {
    const line = collapseWhitespace(text.slice(start, start + windowLength)).trimEnd();
    const kept = truncateGraphemes(line, maxGraphemeCount);
    const isWholeRest = start + windowLength >= text.length;
    // A window's last code unit may be half of a pair that continues the last kept cluster.
    const isCut = kept.length < (isWholeRest ? line.length : line.length - 1);
    if (isCut) return kept.trimEnd() + ELLIPSIS;
    if (isWholeRest) return line;
  }
}

/** The start of `text` on one line, with an ellipsis after `maxGraphemeCount` graphemes. */
export function createExcerpt(text: string, maxGraphemeCount: number): string {
  return readOneLine(text, skipFlagged(text, 0, CharacterFlag.WHITESPACE), maxGraphemeCount);
}

/** A word start shortly before `matchStart`, or a cluster boundary in text without word breaks. */
function findContextStart(text: string, matchStart: number): number {
  const windowStart = findClusterAt(text, Math.max(0, matchStart - CONTEXT_WINDOW_LENGTH)).start;
  const context = collectGraphemes(text.slice(windowStart, matchStart));
  const start = matchStart - context.slice(-LEADING_CONTEXT_LENGTH).join('').length;
  if (start === 0) return 0;
  // A word at offset 0 may have started before the context.
  const word = findWordRanges(text.slice(start, matchStart + 1)).find((range) => range.start > 0);
  return start + (word?.start ?? 0);
}

/** One line of context around `match`, with an ellipsis at each end that is cut. */
export function createMatchExcerpt(text: string, match: TextRange): MatchExcerpt {
  const { start, end } = expandToClusters(text, match);
  const contextStart = findContextStart(text, start);
  const isCutAtStart = skipFlagged(text, 0, CharacterFlag.WHITESPACE) < contextStart;
  const context = collapseWhitespace(text.slice(contextStart, start)).trimStart();
  const before = isCutAtStart ? ELLIPSIS + context : context;
  const matched = collapseWhitespace(text.slice(start, end));
  const remainingCount = Math.max(0, MATCH_EXCERPT_LENGTH - countGraphemes(before + matched));
  return {
    text: before + matched + readOneLine(text, end, remainingCount),
    match: { start: before.length, end: before.length + matched.length },
  };
}
