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

/** Characters that compose only together: their folded range, and their original end. */
type ComposedSpan = TextRange & { originalEnd: number };

type SpanLengths = { originalLength: number; composedLength: number };

/** A longer cluster stays one span, because splitting is quadratic when its marks are reordered. */
const MAX_SPLIT_CLUSTER_LENGTH = 100;
/** One code point, or a decomposed `İ`. */
const CHARACTER = /i\u0307+|[^]/gu;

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

/** Splits `cluster` wherever its two sides compose independently. */
function splitIntoSpans(cluster: string): SpanLengths[] {
  const characters = cluster.length > MAX_SPLIT_CLUSTER_LENGTH ? null : cluster.match(CHARACTER);
  const spans: SpanLengths[] = [];
  let composedRest = composeAccents(cluster);
  let span = '';
  for (const character of characters ?? [cluster]) {
    span += character;
    const composedSpan = composeAccents(span);
    if (!composedRest.startsWith(composedSpan)) continue;
    spans.push({ originalLength: span.length, composedLength: composedSpan.length });
    composedRest = composedRest.slice(composedSpan.length);
    span = '';
  }
  return spans;
}

/** The spans of the clusters that composition changed, up to the folded offset `end`. */
function findComposedSpans({ lowerCase, spelling }: FoldedText, end: number): ComposedSpan[] {
  const spans: ComposedSpan[] = [];
  const spanLengthsByCluster = new Map<string, SpanLengths[]>();
  let shift = 0;
  let originalEnd = 0;
  // The unit at `end` is compared too: it may be a dropped dot of the range's last letter.
  for (let index = 0; index + shift <= end && index < lowerCase.length; index++) {
    if (lowerCase.charCodeAt(index) === spelling.charCodeAt(index + shift)) continue;

    const clusterRange = findClusterAt(lowerCase, index, originalEnd);
    const cluster = lowerCase.slice(clusterRange.start, clusterRange.end);
    const spanLengths = spanLengthsByCluster.get(cluster) ?? splitIntoSpans(cluster);
    spanLengthsByCluster.set(cluster, spanLengths);

    originalEnd = clusterRange.start;
    for (const { originalLength, composedLength } of spanLengths) {
      const start = originalEnd + shift;
      originalEnd += originalLength;
      shift += composedLength - originalLength;
      spans.push({ start, end: start + composedLength, originalEnd });
    }
    index = clusterRange.end - 1;
  }
  return spans;
}

/** The original offset of the folded `offset`; an offset inside a span has none. */
function findOriginalOffset(spans: ComposedSpan[], offset: number): number | undefined {
  const spanIndex = findRangeIndex(spans, offset);
  const span = spans[spanIndex];
  if (span && span.start < offset) return undefined;
  const previous = spans[spanIndex - 1];
  return previous ? offset - previous.end + previous.originalEnd : offset;
}

/**
 * Converts sorted ranges of `folded.key` to ranges of the original text. A range without an exact
 * counterpart is omitted, since replacing a wider one would delete text that did not match.
 */
export function mapToOriginalRanges(folded: FoldedText, ranges: TextRange[]): TextRange[] {
  const lastRange = ranges[ranges.length - 1];
  if (!lastRange || folded.spelling === folded.lowerCase) return ranges;

  const lastCluster = findClusterAt(folded.spelling, lastRange.end - 1);
  const spans = findComposedSpans(folded, lastCluster.end);
  const originalRanges: TextRange[] = [];
  for (const range of ranges) {
    const start = findOriginalOffset(spans, range.start);
    const end = findOriginalOffset(spans, range.end);
    if (start !== undefined && end !== undefined) originalRanges.push({ start, end });
  }
  return originalRanges;
}
