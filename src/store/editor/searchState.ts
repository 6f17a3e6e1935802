import { findMatches, findRangeIndex, findTermMatches, type TextRange } from '@/text';

export type SearchCriteria = {
  query: string;
  /** True for a word or phrase chosen in Advanced, which must not match inside other words. */
  isWholeWord: boolean;
};

export type SearchState = SearchCriteria & { matches: TextRange[]; activeIndex: number };

export const EMPTY_SEARCH: SearchState = {
  query: '',
  isWholeWord: false,
  matches: [],
  activeIndex: 0,
};

/** Searches `text`, activating the first match that ends after `offset`, or else the first. */
export function searchText(
  text: string,
  { query, isWholeWord }: SearchCriteria,
  offset: number,
): SearchState {
  if (query === '') return EMPTY_SEARCH;
  const matches = isWholeWord ? findTermMatches(text, query) : findMatches(text, query);
  const nextIndex = findRangeIndex(matches, offset);
  return { query, isWholeWord, matches, activeIndex: nextIndex < matches.length ? nextIndex : 0 };
}

export function getActiveMatch(search: SearchState): TextRange | undefined {
  return search.matches[search.activeIndex];
}
