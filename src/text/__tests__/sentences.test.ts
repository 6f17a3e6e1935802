import { findLongestSentences } from '..';

test.each([
  ['nothing without a word', '?! …', []],
  ['the three longest, longest first', 'A b. C d e f. G. H i j.', ['C d e f.', 'H i j.', 'A b.']],
  ['ties in the order of the text', 'B b. A a.', ['B b.', 'A a.']],
  ['a whole run of end marks', 'Is it so?! Yes', ['Is it so?!', 'Yes']],
  ['an end mark after a bracket', 'Go (now). Ok \n', ['Go (now).', 'Ok']],
  ['a sentence with a decimal', 'Pay 3.50 now.', ['Pay 3.50 now.']],
])('finds %s', (_name, text, expected) => {
  const sentences = findLongestSentences(text);
  expect(sentences.map(({ start, end }) => text.slice(start, end))).toEqual(expected);
});

test('reports the word count of a sentence', () => {
  expect(findLongestSentences(' It’s ice-cold here.')).toEqual([
    { start: 1, end: 20, wordCount: 3 },
  ]);
});
