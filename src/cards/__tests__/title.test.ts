import { appendTitleSuffix, titleSchema } from '..';

const FAMILY_EMOJI = '👩‍👩‍👧';

describe('titleSchema', () => {
  it('trims the title', () => {
    expect(titleSchema.parse('  Essay \n')).toBe('Essay');
  });

  it('counts a joined emoji as one character', () => {
    expect(titleSchema.safeParse(FAMILY_EMOJI.repeat(100)).success).toBe(true);
  });

  it.each([
    ['a blank title', ' \u3000', 'Enter a title'],
    ['101 letters', 'a'.repeat(101), 'Use 100 characters or fewer'],
    ['101 emoji', FAMILY_EMOJI.repeat(101), 'Use 100 characters or fewer'],
  ])('explains %s', (_, title, expectedMessage) => {
    expect(titleSchema.safeParse(title).error?.issues[0]?.message).toBe(expectedMessage);
  });
});

describe('appendTitleSuffix', () => {
  it('keeps a short title whole', () => {
    expect(appendTitleSuffix('Essay', ' (copy)')).toBe('Essay (copy)');
  });

  it('shortens a full title between grapheme clusters', () => {
    expect(appendTitleSuffix(FAMILY_EMOJI.repeat(100), ' (copy)')).toBe(
      `${FAMILY_EMOJI.repeat(93)} (copy)`,
    );
  });
});
