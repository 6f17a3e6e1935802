import * as fc from 'fast-check';

import { buildFileName } from '..';

describe('buildFileName', () => {
  it.each([
    ['My essay', 'My essay.pdf'],
    ['../a/b:c?', 'a b c.pdf'],
    ['<b>&"', 'b &.pdf'],
    ['👩‍👩‍👧🎉', '👩‍👩‍👧🎉.pdf'],
    ['مقال', 'مقال.pdf'],
    ['.profile', 'profile.pdf'],
    ['To be continued...', 'To be continued.pdf'],
    ['Draft [2] 100% #1', 'Draft 2 100 1.pdf'],
    ['invoice\u202Eexe', 'invoice exe.pdf'],
    ['a\uD83Db', 'a b.pdf'],
    ['CON', '_CON.pdf'],
    ['..', 'Card.pdf'],
    ['???', 'Card.pdf'],
    ['猫'.repeat(100), `${'猫'.repeat(66)}.pdf`],
    ['👩‍👩‍👧'.repeat(100), `${'👩‍👩‍👧'.repeat(11)}.pdf`],
  ])('names %j as %j', (title, expectedName) => {
    expect(buildFileName(title, 'pdf')).toBe(expectedName);
  });

  it('returns one visible path segment of at most 255 bytes for any title', () => {
    const titleArbitrary = fc.oneof(
      fc.string({ maxLength: 100 }),
      fc.string({ unit: 'grapheme', maxLength: 100, size: 'max' }),
      fc.string({ unit: 'binary', maxLength: 100, size: 'max' }),
    );
    fc.assert(
      fc.property(titleArbitrary, (title) => {
        const fileName = buildFileName(title, 'txt');
        expect(fileName).toMatch(/^[^.\s][^/\\:*?"<>|]*\.txt$/);
        expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThanOrEqual(255);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
