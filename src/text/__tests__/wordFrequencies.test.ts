import * as fc from 'fast-check';

import { computeKeyWords, computeTopWords, computeWordFrequencies } from '..';
import { PROPERTY_OPTIONS } from './arbitraries';
import { TOP_WORDS_CASES } from './cases';

describe('computeTopWords', () => {
  test.each(TOP_WORDS_CASES)('handles $name', ({ text, expected }) => {
    expect(computeTopWords(text)).toEqual(expected);
  });

  test('equals the first ten rows of a full sort', () => {
    const wordArbitrary = fc.constantFrom(...'abcdefghijklmnopéñø');
    fc.assert(
      fc.property(fc.array(wordArbitrary, { maxLength: 60, size: 'max' }), (words) => {
        const expected = [...new Set(words)]
          .map((word) => ({ word, count: words.filter((other) => other === word).length }))
          .sort((a, b) => b.count - a.count || a.word.localeCompare(b.word));
        expect(computeTopWords(words.join(' '))).toEqual(expected.slice(0, 10));
      }),
      PROPERTY_OPTIONS,
    );
  });

  const rareWords = Array.from({ length: 2000 }, (_, index) => `rare${index}`).join(' ');

  function listCollatedWords(text: string): string[] {
    const localeCompare = jest.spyOn(String.prototype, 'localeCompare');
    computeTopWords(text);
    const collatedWords = localeCompare.mock.calls.map(([word]) => word);
    localeCompare.mockRestore();
    return collatedWords;
  }

  test('collates no word whose count is below the top ten', () => {
    const collatedWords = listCollatedWords(`${rareWords} ${'a b c d e f g h i j '.repeat(2)}`);
    expect(collatedWords.filter((word) => word.startsWith('rare'))).toEqual([]);
  });

  test('does not collate the whole vocabulary when every word ties', () => {
    expect(new Set(listCollatedWords(rareWords)).size).toBeLessThanOrEqual(100);
  });

  test('keeps dictionary order when every word ties', () => {
    const topWords = computeTopWords(`${rareWords} zoo école apple`).map(({ word }) => word);
    expect(topWords.slice(0, 3)).toEqual(['apple', 'école', 'rare0']);
  });
});

test('computeWordFrequencies counts words that compare equal as one unique word', () => {
  expect(computeWordFrequencies("Né ne\u0301 ne it’s IT'S").uniqueWordCount).toBe(3);
});

describe('computeKeyWords', () => {
  test.each([
    ['English', 'She was not in a garden, and I don’t have the garden.', 'garden'],
    ['Spanish', 'Ella no está en el jardín, pero es un jardín.', 'jardín'],
    ['French', "C’est le jardin qu'il a, mais ce n'est pas mon jardin.", 'jardin'],
    ['German', 'Dass sie nicht im Garten ist, und auch der Garten nicht.', 'garten'],
    ['Portuguese', 'Ela não está no jardim, mas é um jardim.', 'jardim'],
    ['Turkish', 'Bu bir bahçe ve o da bahçe değil.', 'bahçe'],
    ['Russian', 'Это не сад, но он ещё был как сад.', 'сад'],
    ['Hindi', 'यह बगीचा है और मैं भी बगीचा में नहीं हूँ।', 'बगीचा'],
    ['Italian', 'Non è il giardino, ma è un giardino.', 'giardino'],
    ['Dutch', 'Het is niet de tuin, maar een tuin.', 'tuin'],
  ])('omits the common words of %s', (_language, text, word) => {
    expect(computeKeyWords(text)).toEqual([{ word, count: 2 }]);
  });

  test('keeps a word that is common only in another language', () => {
    expect(computeKeyWords('The war is over, and so is the war.')).toEqual([
      { word: 'war', count: 2 },
    ]);
  });

  test.each([
    ['ASCII numbers', '1. figs 2. figs', 'figs'],
    ['Devanagari numbers', '१. आम २. आम १. है', 'आम'],
    ['number ranges', '10-12 figs ٣-٤ figs', 'figs'],
  ])('omits %s', (_name, text, word) => {
    expect(computeKeyWords(text)).toEqual([{ word, count: 2 }]);
  });

  test('keeps a word that starts with a digit', () => {
    expect(computeKeyWords('3D')).toEqual([{ word: '3d', count: 1 }]);
  });
});
