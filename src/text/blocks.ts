import { CharacterFlag, hasFlagAt } from './characterFlags';
import { findClusterAt } from './graphemes';
import { findLineRanges } from './lines';
import { findSentenceRanges } from './sentences';
import type { TextRange } from './types';

/** A line up to this length is one block, since a cut shows as a line break. */
const MAX_UNCUT_LINE_LENGTH = 2000;
/** About one screenful. */
const MAX_BLOCK_LENGTH = 700;
/** A cut is searched only this far back, so that blocks stay long. */
const CUT_SEARCH_LENGTH = 400;

function findOffsetAfterLastSpace(text: string): number | undefined {
  for (let index = text.length - 1; index >= 0; index--) {
    if (hasFlagAt(text, index, CharacterFlag.SPACE)) return index + 1;
  }
  return undefined;
}

/** The offset between the last two sentences; an opening quote after a space stays with the last. */
function findLastSentenceBreak(text: string): number | undefined {
  const [previous, last] = findSentenceRanges(text).slice(-2);
  if (!previous || !last) return undefined;
  const gap = text.slice(previous.end, last.start);
  return previous.end + (findOffsetAfterLastSpace(gap) ?? gap.length);
}

function findBlockEnd(text: string, start: number): number {
  const tailStart = start + MAX_BLOCK_LENGTH - CUT_SEARCH_LENGTH;
  const tail = text.slice(tailStart, start + MAX_BLOCK_LENGTH);
  const cutOffset = findLastSentenceBreak(tail) ?? findOffsetAfterLastSpace(tail) ?? tail.length;
  const cluster = findClusterAt(text, tailStart + cutOffset, start);
  return cluster.start > start ? cluster.start : cluster.end;
}

/** One range a line; a long line is cut after a sentence, else a space, else a grapheme cluster. */
export function splitIntoBlocks(text: string): TextRange[] {
  const blocks: TextRange[] = [];
  for (const line of findLineRanges(text)) {
    const maxLength = line.end - line.start > MAX_UNCUT_LINE_LENGTH ? MAX_BLOCK_LENGTH : Infinity;
    let { start } = line;
    do {
      const end = line.end - start > maxLength ? findBlockEnd(text, start) : line.end;
      blocks.push({ start, end });
      start = end;
    } while (start < line.end);
  }
  return blocks;
}
