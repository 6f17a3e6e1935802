import * as fc from 'fast-check';

import { computeTextCounts, countCharactersWithSpaces, findWordRanges, updateTextCounts } from '..';
import { editArbitrary, PROPERTY_OPTIONS, textArbitrary } from './arbitraries';
import { COUNT_CASES } from './cases';
import { computeExpectedCounts, listWords } from './oracle';

function expectUpdateToEqualFullCount(previousText: string, nextText: string) {
  expect(updateTextCounts(computeTextCounts(previousText), previousText, nextText)).toEqual(
    computeTextCounts(nextText),
  );
}

describe('computeTextCounts', () => {
  test.each(COUNT_CASES)('counts $name', ({ text, expected }) => {
    expect(computeTextCounts(text)).toEqual(expected);
  });

  test('equals the regex oracle', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(computeTextCounts(text)).toEqual(computeExpectedCounts(text));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('updateTextCounts', () => {
  const context = 'Some words stand here. '.repeat(5);

  test.each([
    ['an emoji sequence', '👩‍👩‍👧', '👩👩‍👧'],
    ['a row of flags', '🇹🇷🇧🇷🇯🇵', '🇹🇷🇷🇯🇵'],
    ['a CRLF', 'a\r\nb', 'a\rx\nb'],
    ['a decimal', '3.50', '3. 50'],
    ['a hyphenated word', 'ice-cold', 'ice--cold'],
    ['a conjunct', 'क्ष', 'कष'],
    ['a long stretch without letters', '😀'.repeat(3000), `${'😀'.repeat(1500)}!😀`],
  ])('equals a full count after an edit inside %s', (_name, before, after) => {
    expectUpdateToEqualFullCount(context + before + context, context + after + context);
  });

  test('equals a full count after an edit far from any letter', () => {
    const half = '🇹🇷 '.repeat(1000);
    expectUpdateToEqualFullCount(`a${half}${half}b`, `a${half}.${half}b`);
  });

  test('equals a full count after any edit', () => {
    fc.assert(
      fc.property(editArbitrary, ({ previousText, nextText }) =>
        expectUpdateToEqualFullCount(previousText, nextText),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('builds on the previous counts instead of recounting unchanged text', () => {
    const previousCounts = { ...computeTextCounts(context), words: 1000 };
    expect(updateTextCounts(previousCounts, context, `${context}More`).words).toBe(1001);
  });
});

test('countCharactersWithSpaces adds spaces but not line breaks to the letters', () => {
  expect(countCharactersWithSpaces(computeTextCounts('a 😀\nb'))).toBe(4);
});

test('findWordRanges finds the words of the regex oracle', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const words = findWordRanges(text).map(({ start, end }) => text.slice(start, end));
      expect(words).toEqual(listWords(text));
    }),
    PROPERTY_OPTIONS,
  );
});
