import { computeTextCounts } from '@/text';

import { computeTargetProgress, type LengthTarget } from '..';

// 4 words, 16 letters and 19 characters with spaces.
const counts = computeTextCounts("Hi there. Don't go!");

describe('computeTargetProgress', () => {
  it.each<[LengthTarget['kind'], LengthTarget['unit'], number, string, number, number]>([
    ['goal', 'words', 8, 'inProgress', 0.5, 4],
    ['goal', 'words', 4, 'reached', 1, 0],
    ['goal', 'words', 3, 'reached', 1, 1],
    ['limit', 'words', 5, 'inProgress', 0.8, 1],
    ['limit', 'words', 4, 'inProgress', 1, 0],
    ['limit', 'words', 3, 'over', 1, 1],
    ['goal', 'letters', 32, 'inProgress', 0.5, 16],
    ['limit', 'characters', 18, 'over', 1, 1],
  ])('rates a %s in %s of %i as %s', (kind, unit, amount, status, fraction, difference) => {
    expect(computeTargetProgress({ kind, unit, amount }, counts)).toEqual({
      status,
      fraction,
      difference,
    });
  });
});
