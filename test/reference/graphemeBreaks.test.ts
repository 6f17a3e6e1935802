import { computeTextCounts, countGraphemes } from '../../src/text';
import { readReferenceFile } from './readReferenceFile';

/** Parses a line such as "÷ 0061 × 0308 ÷ 0062 ÷" into its clusters. */
function parseClusters(line: string): string[] {
  return line
    .split('÷')
    .map((cluster) => cluster.match(/[0-9A-F]+/g) ?? [])
    .filter((codePoints) => codePoints.length > 0)
    .map((codePoints) => String.fromCodePoint(...codePoints.map((hex) => parseInt(hex, 16))));
}

const cases = readReferenceFile('data/unicode/GraphemeBreakTest-17.0.0.txt')
  .split('\n')
  .filter((line) => line.startsWith('÷'))
  .map((line) => line.replace(/\s*#.*/, ''))
  .map((line) => ({ line, clusters: parseClusters(line) }));

test.each(cases)('counts the letters of $line', ({ clusters }) => {
  const letters = clusters.filter((cluster) => /\P{White_Space}/u.test(cluster));
  expect(computeTextCounts(clusters.join('')).letters).toBe(letters.length);
});

test.each(cases)('counts the graphemes of $line', ({ clusters }) => {
  expect(countGraphemes(clusters.join(''))).toBe(clusters.length);
});
