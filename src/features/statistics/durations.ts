import type { TextCounts } from '@/text';
import { formatCount } from '@/utilities/formatCount';

export type Rates = { unit: 'words' | 'letters'; reading: number; speaking: number };

// Both are per minute.
const WORD_RATES: Rates = { unit: 'words', reading: 238, speaking: 150 };
const LETTER_RATES: Rates = { unit: 'letters', reading: 400, speaking: 300 };

const SCRIPT_SAMPLE_LENGTH = 2_000;
const KANA_OR_IDEOGRAPH = /[\u3040-\u30ff\u3400-\u9fff]/g;

/** Chinese and Japanese have no spaces, so one "word" is a clause and time follows the letters. */
export function selectRates(text: string): Rates {
  const sample = text.slice(0, SCRIPT_SAMPLE_LENGTH);
  const unspacedLetterCount = sample.match(KANA_OR_IDEOGRAPH)?.length ?? 0;
  return unspacedLetterCount > sample.length / 3 ? LETTER_RATES : WORD_RATES;
}

export function estimateSeconds(
  counts: TextCounts,
  rates: Rates,
  activity: 'reading' | 'speaking',
): number {
  return Math.ceil((counts[rates.unit] * 60) / rates[activity]);
}

export function formatDuration(totalSeconds: number): string {
  const isLong = totalSeconds >= 3_600;
  const subunitCount = isLong ? Math.round(totalSeconds / 60) : totalSeconds;
  const [unit, subunit] = isLong ? ['hr', 'min'] : ['min', 'sec'];
  const quotient = Math.floor(subunitCount / 60);
  const remainder = subunitCount % 60;
  if (quotient === 0) return `${remainder} ${subunit}`;
  return `${formatCount(quotient)} ${unit}${remainder > 0 ? ` ${remainder} ${subunit}` : ''}`;
}
