import { findClusterAt } from './graphemes';
import { findRangeIndex } from './ranges';
import type { TextRange } from './types';

export type FoldedText = {
  /** The text in lower case, with the original's offsets. */
  lowerCase: string;
  /** `lowerCase` with composed accents: the spelling that lists show. */
  spelling: string;
  /** The form that is compared, with the offsets of `spelling`. */
  key: string;
};

/** A cluster that composition changed: its range in the folded text, and in the original. */
type ComposedCluster = TextRange & { original: TextRange };

/** `İ` is the only character whose lower case has a different length. */
function convertToLowerCase(text: string): string {
  return text.replaceAll('İ', 'i').toLowerCase();
}

/** A decomposed `İ` reaches this function as `i` with a combining dot. */
function composeAccents(lowerCase: string): string {
  const hasDottedI = lowerCase.includes('i\u0307');
  return (hasDottedI ? lowerCase.replace(/i\u0307+/g, 'i') : lowerCase).normalize('NFC');
}

/** The one definition of equality for search, frequency and lookup. */
export function foldText(text: string): FoldedText {
  const lowerCase = convertToLowerCase(text);
  const spelling = composeAccents(lowerCase);
  const key = spelling.replaceAll('ς', 'σ').replaceAll('’', "'");
  return { lowerCase, spelling, key };
}

/** The composed clusters that start before the folded offset `end`. */
function findComposedClusters({ lowerCase, spelling }: FoldedText, end: number): ComposedCluster[] {
  const clusters: ComposedCluster[] = [];
  const composedLengths = new Map<string, number>();
  let shift = 0;
  let knownBoundary = 0;
  // The unit at `end` is compared too: it may be a dropped dot of the range's last letter.
  for (let index = 0; index + shift <= end && index < lowerCase.length; index++) {
    if (lowerCase.charCodeAt(index) === spelling.charCodeAt(index + shift)) continue;

    const original = findClusterAt(lowerCase, index, knownBoundary);
    const cluster = lowerCase.slice(original.start, original.end);
    const composedLength = composedLengths.get(cluster) ?? composeAccents(cluster).length;
    composedLengths.set(cluster, composedLength);

    const start = original.start + shift;
    clusters.push({ start, end: start + composedLength, original });
    shift += composedLength - cluster.length;
    knownBoundary = original.end;
    index = original.end - 1;
  }
  return clusters;
}

/** The original range of the folded code unit at `index`: one code unit, or a composed cluster. */
function findOriginalRange(clusters: ComposedCluster[], index: number): TextRange {
  const clusterIndex = findRangeIndex(clusters, index);
  const cluster = clusters[clusterIndex];
  if (cluster && cluster.start <= index) return cluster.original;
  const previous = clusters[clusterIndex - 1];
  const start = previous ? index - previous.end + previous.original.end : index;
  return { start, end: start + 1 };
}

/** Converts sorted ranges of `folded.key` to non-overlapping ranges of the original text. */
export function mapToOriginalRanges(folded: FoldedText, ranges: TextRange[]): TextRange[] {
  const lastRange = ranges[ranges.length - 1];
  if (!lastRange || folded.spelling === folded.lowerCase) return ranges;

  const lastCluster = findClusterAt(folded.spelling, lastRange.end - 1);
  const clusters = findComposedClusters(folded, lastCluster.end);
  const originalRanges: TextRange[] = [];
  let previousEnd = 0;
  for (const range of ranges) {
    const start = Math.max(previousEnd, findOriginalRange(clusters, range.start).start);
    const { end } = findOriginalRange(clusters, range.end - 1);
    if (start < end) originalRanges.push({ start, end });
    previousEnd = end;
  }
  return originalRanges;
}
