import { formatDuration, selectRates } from '../durations';

test.each([
  [0, '0 sec'],
  [59, '59 sec'],
  [60, '1 min'],
  [164, '2 min 44 sec'],
  [3_600, '1 hr'],
  [7_190, '2 hr'],
  [8_985, '2 hr 30 min'],
])('%i seconds is "%s"', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  ['The cat sleeps.', 'words'],
  ['The word 猫 means cat.', 'words'],
  ['猫が寝る。', 'letters'],
  ['', 'words'],
])('"%s" is timed by %s', (text, expected) => {
  expect(selectRates(text).unit).toBe(expected);
});
