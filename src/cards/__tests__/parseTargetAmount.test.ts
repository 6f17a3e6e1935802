import { parseTargetAmount } from '..';

describe('parseTargetAmount', () => {
  it.each([
    ['650', 650],
    [' 1,500 ', 1500],
    ['1 500', 1500],
    ['1\u202F500', 1500],
    ['1,00,000', 100_000],
    ['200,000', 200_000],
    ['１５００', 1500],
    ['١٥٠٠', 1500],
    ['۱۵۰۰', 1500],
    ['१५००', 1500],
  ])('reads %j as %i', (input, amount) => {
    expect(parseTargetAmount(input, 'characters')).toEqual({ amount });
  });

  it.each([
    '',
    'abc',
    '1.5',
    '1.500',
    '1,5',
    '1,50',
    '0,500',
    '-5',
    '1e3',
    '0x10',
    '5k',
    '10²',
    '½',
  ])('asks for a whole number instead of guessing at %j', (input) => {
    expect(parseTargetAmount(input, 'characters')).toEqual({
      errorMessage: 'Enter a whole number, such as 500 or 1,500',
    });
  });

  it('explains zero', () => {
    expect(parseTargetAmount('0', 'characters')).toEqual({
      errorMessage: 'Enter a number above 0',
    });
  });

  it('explains more characters than a card holds', () => {
    expect(parseTargetAmount('200,001', 'characters')).toEqual({
      errorMessage: 'A card holds at most 200,000 characters',
    });
  });

  it('explains more words than a card holds', () => {
    expect(parseTargetAmount('100,001', 'words')).toEqual({
      errorMessage: 'A card holds at most 100,000 words',
    });
  });
});
