import { CharacterFlag, hasFlagAt } from './characterFlags';
import { findClusterAt } from './graphemes';
import { findLineRanges } from './lines';
import { findSentenceRanges } from './sentences';
import type { TextRange } from './types';

const MAX_BLOCK_LENGTH = 2000;
/** A cut is searched only this far back, so that blocks stay long. */
const CUT_SEARCH_LENGTH = 500;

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
    let { start } = line;
    do {
      const end = line.end - start > MAX_BLOCK_LENGTH ? findBlockEnd(text, start) : line.end;
      blocks.push({ start, end });
      start = end;
    } while (start < line.end);
  }
  return blocks;
}
