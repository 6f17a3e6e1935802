import { formatEditDate } from '../formatEditDate';

const currentDate = new Date(2027, 0, 10, 12);

test.each([
  [new Date(2027, 0, 10, 9, 41), 'Today, 9:41 AM'],
  [new Date(2027, 0, 9, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 6), 'Jan 6'],
  [new Date(2026, 11, 28), 'Dec 28, 2026'],
])('%s is "%s"', (date, expected) => {
  expect(formatEditDate(date.toISOString(), currentDate)).toBe(expected);
});

test('an edit made on a later day than currentDate is today', () => {
  expect(formatEditDate(new Date().toISOString(), new Date(2020, 0, 1))).toMatch(/^Today/);
});
