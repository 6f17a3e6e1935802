import { formatCount } from '@/utilities/formatCount';

import type { LengthTarget } from './lengthTarget';
import { MAX_BODY_LENGTH } from './limits';

/** Plain digits, or groups ending in three digits: 1500, 1,500, 1 500 and the Indian 1,00,000. */
const WHOLE_NUMBER_PATTERN = /^(?:\d+|[1-9]\d{0,2}(?:[,\s]\d{2,3})*[,\s]\d{3})$/;

/** Full-width, Arabic-Indic, Persian, Devanagari and Bengali digits, from localized keyboards. */
const LOCALIZED_DIGITS = [
  '０１２３４５６７８９',
  '٠١٢٣٤٥٦٧٨٩',
  '۰۱۲۳۴۵۶۷۸۹',
  '०१२३४५६७८९',
  '০১২৩৪৫৬৭৮৯',
].join('');

function convertToAsciiDigits(input: string): string {
  return Array.from(input, (character) => {
    const digitIndex = LOCALIZED_DIGITS.indexOf(character);
    return digitIndex === -1 ? character : String(digitIndex % 10);
  }).join('');
}

export function parseTargetAmount(
  input: string,
  unit: LengthTarget['unit'],
): { amount: number } | { errorMessage: string } {
  const numberText = convertToAsciiDigits(input).trim();
  if (!WHOLE_NUMBER_PATTERN.test(numberText)) {
    return { errorMessage: 'Enter a whole number, such as 500 or 1,500' };
  }

  const amount = Number(numberText.replace(/\D/g, ''));
  if (amount === 0) {
    return { errorMessage: 'Enter a number above 0' };
  }

  // The shortest word takes one character and one separator.
  const maxAmount = unit === 'words' ? MAX_BODY_LENGTH / 2 : MAX_BODY_LENGTH;
  if (amount > maxAmount) {
    return { errorMessage: `A card holds at most ${formatCount(maxAmount)} ${unit}` };
  }
  return { amount };
}
