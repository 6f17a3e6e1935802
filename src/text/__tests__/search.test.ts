import * as fc from 'fast-check';

import { findFirstMatch, findMatches, findRangeIndex, replaceRanges } from '..';
import { createTextArbitrary, PROPERTY_OPTIONS, textArbitrary } from './arbitraries';
import { MATCH_CASES } from './cases';
import { computeExpectedKey } from './oracle';

describe('findMatches', () => {
  test.each(MATCH_CASES)('handles $name', ({ text, query, expected }) => {
    expect(findMatches(text, query)).toEqual(expected);
  });

  test('every match indexes original text that holds the query', () => {
    fc.assert(
      fc.property(textArbitrary, createTextArbitrary(1), (text, query) => {
        for (const { start, end } of findMatches(text + query, query)) {
          const matched = (text + query).slice(start, end);
          expect(computeExpectedKey(matched)).toContain(computeExpectedKey(query));
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('matches are sorted, non-empty and never overlap', () => {
    fc.assert(
      fc.property(textArbitrary, createTextArbitrary(1), (text, query) => {
        let previousEnd = 0;
        for (const { start, end } of findMatches(query + text + query, query)) {
          expect(start).toBeGreaterThanOrEqual(previousEnd);
          expect(end).toBeGreaterThan(start);
          previousEnd = end;
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('finds a marker at its exact offset after any text', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(findMatches(`${text}\nXyz`, 'xyz')).toEqual([
          { start: text.length + 1, end: text.length + 4 },
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each(MATCH_CASES)('findFirstMatch handles $name', ({ text, query, expected }) => {
  expect(findFirstMatch(text, query)).toEqual(expected[0]);
});

test('findFirstMatch equals the first of all matches when marks are reordered after it', () => {
  const text = 'q\u0334\u0307\u0323 q';
  expect(findFirstMatch(text, 'q')).toEqual(findMatches(text, 'q')[0]);
});

describe('replaceRanges', () => {
  test.each([
    ['every range', 'cat Cat concat', 'dog', 'dog dog condog'],
    ['with a literal replacement pattern', 'a cat', '$& $1', 'a $& $1'],
    ['with an empty replacement', 'catcat!', '', '!'],
    ['nothing without a range', 'bird', 'dog', 'bird'],
  ])('replaces %s', (_name, text, replacement, expected) => {
    expect(replaceRanges(text, findMatches(text, 'cat'), replacement)).toBe(expected);
  });
});

test.each([
  [0, 0],
  [3, 0],
  [4, 1],
  [7, 1],
  [8, 2],
])('findRangeIndex maps offset %i to index %i', (offset, expected) => {
  const ranges = [
    { start: 2, end: 4 },
    { start: 6, end: 8 },
  ];
  expect(findRangeIndex(ranges, offset)).toBe(expected);
});
