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

test.each(LOOKUP_CASES)('countWordOccurrences handles $name', ({ text, word, expected }) => {
  expect(countWordOccurrences(text, word)).toBe(expected);
});

describe('findTermMatches', () => {
  test.each([
    ['whole words only', 'start Art art-house', 'art', ['Art']],
    ['a phrase across any whitespace', 'Red  sky, red\nsky', 'red sky', ['Red  sky', 'red\nsky']],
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
