import { computeTopPhrases } from '..';

test.each([
  ['counts a phrase in any case', 'Red sky tonight. A red  sky again.', ['red sky 2']],
  ['omits a phrase that occurs once', 'red sky, blue sea', []],
  ['does not cross an end mark', 'Red. Sky. Red. Sky.', []],
  ['does not cross other punctuation', 'red, sky; red, sky', []],
  ['does not cross a line break', 'red\nsky. red \r\n sky. red\u2028sky. red sky', []],
  ['ends at a heading', 'Chapter One\n\nRain fell. Chapter One\n\nRain came.', ['chapter one 2']],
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
    ['red green blue pink grey 2'],
  ],
  [
    'omits the overlapping windows of a repeated sentence',
    'w1 w2 w3 w4 w5 w6 w7 w8 w9 w10 w11 w12 w13 w14 w15. Blue car. '.repeat(2),
    ['w1 w2 w3 w4 w5 2', 'w6 w7 w8 w9 w10 2', 'w11 w12 w13 w14 w15 2', 'blue car 2'],
  ],
  [
    'keeps an overlapping phrase that also occurs apart',
    'red sky. red sky. red sky blue. sky blue.',
    ['red sky 3', 'sky blue 2'],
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
