import * as engine from '../../src/text';
import {
  COUNT_CASES,
  LOOKUP_CASES,
  MATCH_CASES,
  TOP_WORDS_CASES,
} from '../../src/text/__tests__/cases';

declare function print(line: string): void;

export type CaseResult = { name: string; actual: unknown; expected: unknown };

const PROSE = 'The red sky fell. The red sky rose!\n';

/** Types `text` one code unit at a time, after enough text that only the edit is recounted. */
function countByTyping(text: string): engine.TextCounts {
  let typedText = PROSE.repeat(3);
  let counts = engine.computeTextCounts(typedText);
  for (const codeUnit of text.split('')) {
    counts = engine.updateTextCounts(counts, typedText, typedText + codeUnit);
    typedText += codeUnit;
  }
  return counts;
}

const results: CaseResult[] = [
  ...COUNT_CASES.map(({ name, text, expected }) => ({
    name: `computeTextCounts: ${name}`,
    actual: engine.computeTextCounts(text),
    expected,
  })),
  ...COUNT_CASES.map(({ name, text }) => ({
    name: `updateTextCounts: ${name}`,
    actual: countByTyping(text),
    expected: engine.computeTextCounts(PROSE.repeat(3) + text),
  })),
  ...MATCH_CASES.map(({ name, text, query, expected }) => ({
    name: `findMatches: ${name}`,
    actual: engine.findMatches(text, query),
    expected,
  })),
  ...TOP_WORDS_CASES.map(({ name, text, expected }) => ({
    name: `computeTopWords: ${name}`,
    actual: engine.computeTopWords(text),
    expected,
  })),
  ...LOOKUP_CASES.map(({ name, text, word, expected }) => ({
    name: `countWordOccurrences: ${name}`,
    actual: engine.countWordOccurrences(text, word),
    expected,
  })),
  {
    name: 'computeKeyWords',
    actual: engine.computeKeyWords(PROSE).map(({ word }) => word),
    expected: ['red', 'sky', 'fell', 'rose'],
  },
  {
    name: 'computeKeyWords: numbers',
    actual: engine.computeKeyWords('१. आम २. आम'),
    expected: [{ word: 'आम', count: 2 }],
  },
  {
    name: 'computeTopPhrases',
    actual: engine.computeTopPhrases(PROSE),
    expected: [{ word: 'the red sky', count: 2 }],
  },
  {
    name: 'findTermMatches',
    actual: engine.findTermMatches(PROSE, 'sky rose'),
    expected: [{ start: 26, end: 34 }],
  },
  {
    name: 'findFirstMatch',
    actual: engine.findFirstMatch(PROSE, 'RED'),
    expected: { start: 4, end: 7 },
  },
  {
    name: 'splitIntoSegments',
    actual: engine.splitIntoSegments('किता', { start: 0, end: 4 }, [{ start: 0, end: 1 }]),
    expected: [
      { start: 0, end: 2, isMatch: true },
      { start: 2, end: 4, isMatch: false },
    ],
  },
  {
    name: 'createMatchExcerpt',
    actual: engine.createMatchExcerpt('a\n\n👍🏽 cat', { start: 8, end: 11 }),
    expected: { text: 'a 👍🏽 cat', match: { start: 7, end: 10 } },
  },
  { name: 'detectTextDirection', actual: engine.detectTextDirection('1 שלום'), expected: 'rtl' },
];

print(JSON.stringify(results));
