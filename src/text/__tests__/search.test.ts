import * as fc from 'fast-check';

import { doRangesOverlap, findFirstMatch, findMatches, findRangeIndex, replaceRanges } from '..';
import { createTextArbitrary, PROPERTY_OPTIONS, textArbitrary } from './arbitraries';
import { MATCH_CASES } from './cases';
import { computeExpectedKey } from './oracle';

const searchArbitrary = fc
  .tuple(textArbitrary, createTextArbitrary(2), textArbitrary)
  .map(([before, query, after]) => ({ text: before + query + after, query }));

function replaceAll(text: string, query: string, replacement: string): string {
  return replaceRanges(text, findMatches(text, query), replacement);
}

describe('findMatches', () => {
  test.each(MATCH_CASES)('handles $name', ({ text, query, expected }) => {
    expect(findMatches(text, query)).toEqual(expected);
  });

  test('every match covers exactly the query', () => {
    fc.assert(
      fc.property(searchArbitrary, ({ text, query }) => {
        for (const { start, end } of findMatches(text, query)) {
          expect(computeExpectedKey(text.slice(start, end))).toBe(computeExpectedKey(query));
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('replacing and then normalizing equals normalizing and then replacing', () => {
    const syllables = ['\u095bिं', 'ज\u093cि', 'जि', '\u09dfা', '\u09dcি', 'কে\u09be', 'क्\u095b'];
    const letters = ['e\u0301', 'é', 'e', 'e\u0323\u0301', 'I\u0307', '\u1112\u1161\u11ab', ' '];
    const queries = [...'\u095bजक\u093cिं\u09dfয\u09dcািকোeéẹ\u0301i한'];
    const unit = fc.constantFrom(...syllables, ...letters);
    fc.assert(
      fc.property(fc.string({ unit }), fc.constantFrom(...queries), (text, query) => {
        expect(replaceAll(text, query, '#').normalize()).toBe(
          replaceAll(text.normalize(), query, '#').normalize(),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('matches only whole emoji in a row of emoji', () => {
    const emoji = fc.constantFrom(...'🇹🇷 🇺🇸 🇷🇺 🇩🇪 🇪🇪 👩 👧 👩‍👧 👩🏽 ❤ ❤️ ❤️‍🔥 1 1️⃣'.split(' '));
    fc.assert(
      fc.property(fc.array(emoji), emoji, (row, query) => {
        const expected = row.map((item) => (item === query ? '#' : item)).join('');
        expect(replaceAll(row.join(''), query, '#')).toBe(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('finds no member of an emoji sequence as long as a full card', () => {
    expect(findMatches('👩\u200d'.repeat(66_000), '👩')).toEqual([]);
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
    expect(replaceAll(text, 'cat', replacement)).toBe(expected);
  });

  test.each([
    ['\u095bिंदगी', '\u095b', 'ज', 'जिंदगी'],
    ['দে\u09dfা', '\u09df', 'য', 'দেযা'],
    ['প\u09dcি', 'ি', 'া', 'প\u09dcা'],
  ])('keeps the rest of the cluster in %s', (text, query, replacement, expected) => {
    expect(replaceAll(text, query, replacement)).toBe(expected);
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

test.each([
  [0, 2, false],
  [0, 3, true],
  [3, 6, true],
  [4, 6, false],
])('doRangesOverlap of %i-%i and 2-4 is %s', (start, end, expected) => {
  expect(doRangesOverlap({ start, end }, { start: 2, end: 4 })).toBe(expected);
});
