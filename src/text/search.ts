import { foldText, mapToOriginalRanges } from './foldText';
import { createMatchPredicate, type MatchPredicate } from './matchBoundaries';
import type { TextRange } from './types';

/** The first `maxCount` non-overlapping occurrences of `substring`. */
export function findSubstrings(text: string, substring: string, maxCount: number): TextRange[] {
  // One native `split` is faster on Hermes than an `indexOf` call for each occurrence.
  const gapsBeforeOccurrences = text.split(substring, maxCount + 1);
  gapsBeforeOccurrences.pop();
  let end = 0;
  return gapsBeforeOccurrences.map((gap) => {
    const start = end + gap.length;
    end = start + substring.length;
    return { start, end };
  });
}

/** Resumes inside a rejected occurrence, which may overlap a match: 🇪🇪 in 🇩🇪🇪🇪. */
function findAcceptedSubstrings(
  text: string,
  substring: string,
  maxCount: number,
  isMatch: MatchPredicate,
): TextRange[] {
  const matches: TextRange[] = [];
  let start = text.indexOf(substring);
  while (start !== -1 && matches.length < maxCount) {
    const occurrence = { start, end: start + substring.length };
    const isAccepted = isMatch(occurrence);
    if (isAccepted) matches.push(occurrence);
    start = text.indexOf(substring, isAccepted ? occurrence.end : start + 1);
  }
  return matches;
}

/** The matches of `query` as ranges of the folded text `key`. */
function findKeyMatches(key: string, query: string, maxCount = key.length): TextRange[] {
  const queryKey = foldText(query).key;
  const isMatch = createMatchPredicate(key, queryKey);
  return isMatch
    ? findAcceptedSubstrings(key, queryKey, maxCount, isMatch)
    : findSubstrings(key, queryKey, maxCount);
}

function isBlank(query: string): boolean {
  return query.trim() === '';
}

/** Literal, non-overlapping occurrences of `query`. A whitespace-only query has none. */
export function findMatches(text: string, query: string): TextRange[] {
  if (isBlank(query)) return [];
  const folded = foldText(text);
  return mapToOriginalRanges(folded, findKeyMatches(folded.key, query));
}

export function findFirstMatch(text: string, query: string): TextRange | undefined {
  if (isBlank(query)) return undefined;
  const folded = foldText(text);
  const keyMatches = findKeyMatches(folded.key, query, 1);
  if (keyMatches.length === 0) return undefined;
  // The first match in the key may have no range in the original text.
  return mapToOriginalRanges(folded, keyMatches)[0] ?? findMatches(text, query)[0];
}
