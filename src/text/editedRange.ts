import { isInsideSurrogatePair } from './characterFlags';
import type { EditedRange } from './types';

const MAX_CHUNK_LENGTH = 8192;

/**
 * The length of the stretch, at most `maxLength`, on which two texts agree. It compares slices,
 * which is native code and hundreds of times faster on Hermes than a loop over code units.
 */
function measureEqualLength(
  maxLength: number,
  areChunksEqual: (start: number, end: number) => boolean,
): number {
  let equalLength = 0;
  let chunkLength = Math.min(MAX_CHUNK_LENGTH, maxLength);
  while (chunkLength > 0) {
    const end = equalLength + chunkLength;
    if (end <= maxLength && areChunksEqual(equalLength, end)) equalLength = end;
    else chunkLength >>= 1;
  }
  return equalLength;
}

/** The smallest range that differs between two texts. It never splits a surrogate pair. */
export function findEditedRange(previousText: string, nextText: string): EditedRange {
  const previousLength = previousText.length;
  const nextLength = nextText.length;
  const sharedLength = Math.min(previousLength, nextLength);

  let start = measureEqualLength(
    sharedLength,
    (from, to) => previousText.slice(from, to) === nextText.slice(from, to),
  );
  if (isInsideSurrogatePair(previousText, start) || isInsideSurrogatePair(nextText, start)) start--;

  const suffixLength = measureEqualLength(
    sharedLength - start,
    (from, to) =>
      previousText.slice(previousLength - to, previousLength - from) ===
      nextText.slice(nextLength - to, nextLength - from),
  );
  const previousEnd = previousLength - suffixLength;
  const nextEnd = nextLength - suffixLength;
  return isInsideSurrogatePair(previousText, previousEnd) ||
    isInsideSurrogatePair(nextText, nextEnd)
    ? { start, previousEnd: previousEnd + 1, nextEnd: nextEnd + 1 }
    : { start, previousEnd, nextEnd };
}
