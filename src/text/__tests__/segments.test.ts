import * as fc from 'fast-check';

import { findMatches, splitIntoSegments } from '..';
import { createTextArbitrary, PROPERTY_OPTIONS, textArbitrary } from './arbitraries';
import { listGraphemeBoundaries } from './oracle';

/** Writes each highlighted segment in brackets. */
function formatSegments(text: string, query: string, start = 0, end = text.length): string {
  return splitIntoSegments(text, { start, end }, findMatches(text, query))
    .map((segment) => {
      const content = text.slice(segment.start, segment.end);
      return segment.isMatch ? `[${content}]` : content;
    })
    .join('');
}

test.each([
  ['plain text', 'abc', 'x', 'abc'],
  ['separate and adjacent matches', 'a-aa-', 'a', '[a]-[a][a]-'],
  ['a match inside a Devanagari cluster', 'किताब', 'क', '[कि]ताब'],
  ['two matches in one cluster', 'पक्का क', 'क', 'प[क्का] [क]'],
  [
    'a match in a very long cluster',
    `xq${'\u0301'.repeat(99)}y`,
    'q',
    `x[q${'\u0301'.repeat(99)}]y`,
  ],
])('splits %s', (_name, text, query, expected) => {
  expect(formatSegments(text, query)).toBe(expected);
});

test('clips matches that straddle the range', () => {
  expect(formatSegments('cat cat cat cat', 'cat', 5, 10)).toBe('[at] [ca]');
});

test('returns no segment for an empty range', () => {
  expect(splitIntoSegments('cat', { start: 1, end: 1 }, [{ start: 0, end: 3 }])).toEqual([]);
});

describe('for any text and query', () => {
  const segmentedTextArbitrary = fc
    .tuple(textArbitrary, createTextArbitrary(1), textArbitrary)
    .map(([before, query, after]) => {
      const text = before + query + after;
      const range = { start: 0, end: text.length };
      return { text, segments: splitIntoSegments(text, range, findMatches(text, query)) };
    });

  test('the segments join into the text', () => {
    fc.assert(
      fc.property(segmentedTextArbitrary, ({ text, segments }) => {
        expect(segments.map(({ start, end }) => text.slice(start, end)).join('')).toBe(text);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('every segment ends at a grapheme boundary', () => {
    fc.assert(
      fc.property(segmentedTextArbitrary, ({ text, segments }) => {
        const ends = segments.map(({ end }) => end);
        expect(listGraphemeBoundaries(text)).toEqual(expect.arrayContaining(ends));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
