import * as fc from 'fast-check';

import { findEditedRange } from '..';
import { editArbitrary, PROPERTY_OPTIONS } from './arbitraries';

const LONG_TEXT = 'abc '.repeat(10_000);

test.each([
  ['an insertion', 'ac', 'abc', 1, 1, 2],
  ['a deletion', 'abc', 'ac', 1, 2, 1],
  ['a replacement', 'a-b', 'a++b', 1, 2, 3],
  ['a repeated letter', 'aa', 'aaa', 2, 2, 3],
  ['equal texts', 'ab', 'ab', 2, 2, 2],
  ['emoji with the same high surrogate', '😀', '😁', 0, 2, 2],
  ['emoji with the same low surrogate', '\ud83d\ude00', '\ud83e\ude00', 0, 2, 2],
  ['a long text', `${LONG_TEXT}x${LONG_TEXT}`, `${LONG_TEXT}y${LONG_TEXT}`, 40_000, 40_001, 40_001],
])('finds the range for %s', (_name, previousText, nextText, start, previousEnd, nextEnd) => {
  expect(findEditedRange(previousText, nextText)).toEqual({ start, previousEnd, nextEnd });
});

test('applying the range to the previous text gives the next text', () => {
  fc.assert(
    fc.property(editArbitrary, ({ previousText, nextText }) => {
      const { start, previousEnd, nextEnd } = findEditedRange(previousText, nextText);
      const inserted = nextText.slice(start, nextEnd);
      expect(previousText.slice(0, start) + inserted + previousText.slice(previousEnd)).toBe(
        nextText,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
