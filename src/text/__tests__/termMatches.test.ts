import * as fc from 'fast-check';

import {
  computeKeyWords,
  computeTopPhrases,
  computeTopWords,
  countWordOccurrences,
  findTermMatches,
} from '..';
import { PROPERTY_OPTIONS, proseArbitrary, textArbitrary } from './arbitraries';
import { LOOKUP_CASES } from './cases';
import { computeExpectedKey, listWords } from './oracle';

test.each(LOOKUP_CASES)('countWordOccurrences handles $name', ({ text, word, expected }) => {
  expect(countWordOccurrences(text, word)).toBe(expected);
});

test.each([
  ['dense', ''],
  ['sparse', ' '.repeat(1000)],
])('countWordOccurrences equals the oracle when candidates are %s', (_name, padding) => {
  const unit = fc.constantFrom(...'aaa𝒜क1ि\u200d--’ .😀');
  const wordArbitrary = fc.constantFrom('a', 'aa', 'a-a', '𝒜', 'क', 'कि');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 40, size: 'max' }), wordArbitrary, (text, word) => {
      const expected = listWords(computeExpectedKey(text)).filter((other) => other === word);
      expect(countWordOccurrences(text + padding, word)).toBe(expected.length);
    }),
    PROPERTY_OPTIONS,
  );
});

describe('findTermMatches', () => {
  test.each([
    ['whole words only', 'start Art art-house', 'art', ['Art']],
    ['a phrase across spaces and tabs', 'Red  sky, red\tsky', 'red sky', ['Red  sky', 'red\tsky']],
    ['no phrase across a line break', 'red\nsky red \r\n sky', 'red sky', []],
    ['no phrase that ends inside a word', 'red skyline red sky-high', 'red sky', []],
    ['no phrase across punctuation', 'red. Sky red, sky', 'red sky', []],
    ['no phrase across another word', 'red big sky', 'red sky', []],
    ['a phrase after a partial match', 'go go go on', 'go go on', ['go go on']],
    ['without overlap', 'ha ha ha', 'ha ha', ['ha ha']],
    ['decomposed text', 'e\u0301te\u0301 ne\u0301 x', 'né', ['ne\u0301']],
    ['nothing for a term without a word', 'a ! b', '!', []],
  ])('matches %s', (_name, text, term, expected) => {
    const matches = findTermMatches(text, term);
    expect(matches.map(({ start, end }) => text.slice(start, end))).toEqual(expected);
  });

  test.each([
    ['top words', computeTopWords],
    ['key words', computeKeyWords],
    ['phrases', computeTopPhrases],
  ])('finds as many matches as each row of the %s counts', (_name, computeRows) => {
    const repeatedTextArbitrary = textArbitrary.map((text) => `${text} ${text}`);
    fc.assert(
      fc.property(fc.oneof(proseArbitrary, repeatedTextArbitrary), (text) => {
        for (const { word, count } of computeRows(text)) {
          expect(findTermMatches(text, word)).toHaveLength(count);
        }
      }),
      { ...PROPERTY_OPTIONS, numRuns: PROPERTY_OPTIONS.numRuns / 4 },
    );
  });
});
