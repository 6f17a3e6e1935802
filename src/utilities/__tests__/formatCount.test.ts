import { formatCount, formatQuantity } from '../formatCount';

test.each([
  [0, '0'],
  [999, '999'],
  [1_000, '1,000'],
  [1_234_567, '1,234,567'],
  [1_234.5, '1,234.5'],
])('formatCount(%d) is "%s"', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});

test.each([
  [0, '0 matches'],
  [1, '1 match'],
  [2_000, '2,000 matches'],
])('formatQuantity(%d) is "%s"', (count, expected) => {
  expect(formatQuantity(count, 'match', 'matches')).toBe(expected);
});
