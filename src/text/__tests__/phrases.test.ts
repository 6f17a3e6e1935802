import { computeTopPhrases } from '..';

test.each([
  ['counts a phrase in any case', 'Red sky tonight. A red  sky again.', ['red sky 2']],
  ['omits a phrase that occurs once', 'red sky, blue sea', []],
  ['does not cross an end mark', 'Red. Sky. Red. Sky.', []],
  ['does not cross other punctuation', 'red, sky; red, sky', []],
  ['crosses a line break', 'red\nsky. red sky', ['red sky 2']],
  ['omits a phrase of only common words', 'Out of the rain. Top of the hill.', []],
  ['omits a phrase found only inside a longer one', 'big red sky. big red sky.', ['big red sky 2']],
  [
    'keeps a shorter phrase that also occurs alone',
    'big red sky. big red sky. red sky.',
    ['red sky 3', 'big red sky 2'],
  ],
  [
    'omits a phrase found only twice inside a longer one',
    'New York New York. New York New York.',
    ['new york new york 2'],
  ],
  ['does not count overlapping occurrences', 'ha ha ha', []],
  [
    'stops at five words',
    'red green blue pink grey teal. '.repeat(2),
    ['red green blue pink grey 2', 'green blue pink grey teal 2'],
  ],
])('%s', (_name, text, expected) => {
  expect(computeTopPhrases(text).map(({ word, count }) => `${word} ${count}`)).toEqual(expected);
});

test('lists the ten most repeated phrases', () => {
  const text = Array.from({ length: 12 }, (_, index) => `item n${index}. `.repeat(index + 2));
  expect(computeTopPhrases(text.join('')).map(({ count }) => count)).toEqual([
    13, 12, 11, 10, 9, 8, 7, 6, 5, 4,
  ]);
});
