import { normalizeLineBreaks, splitIntoBlocks, splitIntoLines } from '..';

const MIXED_LINE_BREAKS = 'a\nb\r\n\rc\u2028d\u2029';

function listBlocks(text: string): string[] {
  return splitIntoBlocks(text).map(({ start, end }) => text.slice(start, end));
}

describe('splitIntoBlocks', () => {
  test('returns one block a line, without the line break', () => {
    expect(listBlocks(MIXED_LINE_BREAKS)).toEqual(['a', 'b', '', 'c', 'd', '']);
  });

  test('returns one empty block for an empty text', () => {
    expect(splitIntoBlocks('')).toEqual([{ start: 0, end: 0 }]);
  });

  test('keeps a line of 2,000 code units whole', () => {
    expect(splitIntoBlocks('word '.repeat(400))).toEqual([{ start: 0, end: 2000 }]);
  });

  describe.each([
    ['sentences', '“It costs 3.50 a day.” '],
    ['unspaced sentences', '雨が降っている。'],
    ['words', 'ribbon '],
    ['flags', '🇹🇷'],
    ['emoji sequences', '👩‍👩‍👧‍👦'],
  ])('a long line of %s', (_name, unit) => {
    const text = unit.repeat(1500);

    test('is cut only between them', () => {
      expect(listBlocks(text).filter((block) => block.replaceAll(unit, '') !== '')).toEqual([]);
    });

    test('is cut into blocks of at most 700 code units', () => {
      expect(Math.max(...listBlocks(text).map((block) => block.length))).toBeLessThanOrEqual(700);
    });

    test('loses no text', () => {
      expect(listBlocks(text).join('')).toBe(text);
    });
  });

  test('keeps a cluster that is longer than a block whole', () => {
    const cluster = `a${'\u0301'.repeat(3000)}`;
    expect(listBlocks(`${cluster}b`)).toEqual([cluster, 'b']);
  });
});

test('splitIntoLines splits at every kind of line break', () => {
  expect(splitIntoLines(MIXED_LINE_BREAKS)).toEqual(['a', 'b', '', 'c', 'd', '']);
});

test('normalizeLineBreaks converts CRLF and CR to LF', () => {
  expect(normalizeLineBreaks(MIXED_LINE_BREAKS)).toBe('a\nb\n\nc\u2028d\u2029');
});
