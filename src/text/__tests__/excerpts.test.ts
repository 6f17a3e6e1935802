import * as fc from 'fast-check';

import { createExcerpt, createMatchExcerpt, truncateGraphemes } from '..';
import { PROPERTY_OPTIONS, textArbitrary } from './arbitraries';
import { listGraphemes } from './oracle';

test('truncateGraphemes keeps the first graphemes whole', () => {
  fc.assert(
    fc.property(textArbitrary, fc.nat(20), (text, maxGraphemeCount) => {
      const expected = listGraphemes(text).slice(0, maxGraphemeCount).join('');
      expect(truncateGraphemes(text, maxGraphemeCount)).toBe(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['an empty text', ' \n', ''],
  ['a text of exactly the limit', 'abcde\n', 'abcde'],
  ['a longer text', 'abcdef', 'abcde…'],
  ['a cut after a space', 'abcd ef', 'abcd…'],
  ['whitespace runs', '\n a\r\n\r\nb\tc', 'a b c'],
  ['a long whitespace run', `a${' '.repeat(500)}b`, 'a b'],
  ['long clusters', '👩‍👩‍👧'.repeat(9), `${'👩‍👩‍👧'.repeat(5)}…`],
])('createExcerpt handles %s', (_name, text, expected) => {
  expect(createExcerpt(text, 5)).toBe(expected);
});

describe('createMatchExcerpt', () => {
  /** Writes the excerpt with its match in brackets. */
  function formatExcerpt(before: string, matched: string, after: string): string {
    const range = { start: before.length, end: before.length + matched.length };
    const { text, match } = createMatchExcerpt(before + matched + after, range);
    const { start, end } = match;
    return `${text.slice(0, start)}[${text.slice(start, end)}]${text.slice(end)}`;
  }

  test('shows a short text whole, on one line', () => {
    expect(formatExcerpt('\n Red\n\n', 'sky\nat', '  night\n')).toBe('Red [sky at] night');
  });

  test('starts at a word and marks both cuts', () => {
    expect(formatExcerpt('ribbon '.repeat(30), 'cat', ' mouse'.repeat(30))).toBe(
      `…ribbon ribbon ribbon [cat]${' mouse'.repeat(9)}…`,
    );
  });

  test('starts 25 graphemes before the match in unspaced text', () => {
    expect(formatExcerpt('雨'.repeat(200), '猫', '')).toBe(`…${'雨'.repeat(25)}[猫]`);
  });

  test('widens the match to its grapheme cluster', () => {
    expect(formatExcerpt('', 'क', 'िताब')).toBe('[कि]ताब');
  });
});
