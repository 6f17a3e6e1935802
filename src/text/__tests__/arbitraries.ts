import * as fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

/** At least one member of every character class that the engine tells apart. */
const FRAGMENTS = [
  ...['a', 'B', 'e', 'é', 'İ', 'I', 'Σ', 'ς', 'я', '猫', '한', '𝒜', '1', '٣', '𝟙', '2.5'],
  ...[' ', ' ', '\t', '\u00a0', '\n', '\r', '\r\n', '\u2028', '\u0085', '\u200b'],
  ...['.', '!', '…', '。', '।', ',', "'", '’', '-', '\u00ad'],
  ...['\u0301', '\u0307', '\u0323', '\u200c', '\u200d', '\ufe0f', '\u0600', '\u0d4e', '\uff9e'],
  ...['क', 'ष', '्', 'ि', '\u095b', 'ำ', '\u1112', '\u1161', '\u11ab'],
  ...['😀', '👩‍👧', '🏽', '❤', 'ℹ', '🇹', '🇹🇷', '\ud83d', '\ude00'],
];

export function createTextArbitrary(maxFragmentCount: number): fc.Arbitrary<string> {
  return fc.string({
    unit: fc.constantFrom(...FRAGMENTS),
    maxLength: maxFragmentCount,
    size: 'max',
  });
}

export const textArbitrary = createTextArbitrary(40);

/** Text from a small vocabulary, so that words and phrases repeat. */
export const proseArbitrary = fc
  .array(
    fc.tuple(
      fc.constantFrom('art', 'Art', 'start', 'the', 'it’s', "it's", 'né', 'ne\u0301', 'İz', 'ΦΩΣ'),
      fc.constantFrom(' ', ' ', ' ', ' ', ' ', '  ', '\n', '. ', ', ', '-'),
    ),
    { maxLength: 80, size: 'max' },
  )
  .map((pairs) => pairs.flat().join(''));

/** A text before and after an edit at any code unit, also inside a pair, a cluster or a CRLF. */
export const editArbitrary = fc
  .tuple(createTextArbitrary(80), fc.nat(), fc.nat(4), createTextArbitrary(2))
  .map(([previousText, offset, removedLength, insertedText]) => {
    const start = offset % (previousText.length + 1);
    const nextText =
      previousText.slice(0, start) + insertedText + previousText.slice(start + removedLength);
    return { previousText, nextText };
  });
