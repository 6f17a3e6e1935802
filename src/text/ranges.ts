import type { TextRange } from './types';

export function doRangesOverlap(a: TextRange, b: TextRange): boolean {
  return a.start < b.end && b.start < a.end;
}

/** The index of the first of the sorted `ranges` whose end exceeds `offset`, or `ranges.length`. */
export function findRangeIndex(ranges: readonly TextRange[], offset: number): number {
  let low = 0;
  let high = ranges.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((ranges[middle]?.end ?? Infinity) > offset) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Replaces each of the sorted, non-overlapping `ranges` with the literal `replacement`. */
export function replaceRanges(
  text: string,
  ranges: readonly TextRange[],
  replacement: string,
): string {
  const keptParts: string[] = [];
  let keptStart = 0;
  for (const { start, end } of ranges) {
    keptParts.push(text.slice(keptStart, start));
    keptStart = end;
  }
  keptParts.push(text.slice(keptStart));
  return keptParts.join(replacement);
}
