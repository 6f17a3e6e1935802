import * as engine from '../../src/text';
import { readReferenceFile } from './readReferenceFile';

type TextCase<Expected> = { name: string; text: string; expected: Expected };

type TextCases = {
  counts: TextCase<engine.TextCounts>[];
  matches: (TextCase<engine.TextRange[]> & { query: string })[];
  topWords: TextCase<engine.TermCount[]>[];
  lookups: (TextCase<number> & { word: string })[];
  corpus: { file: string; expected: engine.TextCounts }[];
};

const cases = JSON.parse(readReferenceFile('text-cases.json')) as TextCases;

test.each(cases.counts)('counts: $name', ({ text, expected }) => {
  expect(engine.computeTextCounts(text)).toEqual(expected);
});

test.each(cases.matches)('matches: $name', ({ text, query, expected }) => {
  expect(engine.findMatches(text, query)).toEqual(expected);
});

test.each(cases.topWords)('top words: $name', ({ text, expected }) => {
  expect(engine.computeTopWords(text)).toEqual(expected);
});

test.each(cases.lookups)('lookup: $name', ({ text, word, expected }) => {
  expect(engine.countWordOccurrences(text, word)).toBe(expected);
});

describe.each(cases.corpus)('$file', ({ file, expected }) => {
  const text = readReferenceFile(file);

  test('has the reference totals', () => {
    expect(engine.computeTextCounts(text)).toEqual(expected);
  });

  test('has as many matches as each listed word or phrase counts', () => {
    const rows = [
      ...engine.computeTopWords(text),
      ...engine.computeKeyWords(text),
      ...engine.computeTopPhrases(text),
    ];
    expect(rows.map(({ word }) => engine.findTermMatches(text, word).length)).toEqual(
      rows.map(({ count }) => count),
    );
  });
});
