import type { LengthTarget, TargetProgress } from '@/cards';
import { type Tone } from '@/design';
import { formatCount, formatQuantity } from '@/utilities/formatCount';

const singularUnitNames = { words: 'word', letters: 'letter', characters: 'character' };

function formatTargetQuantity(count: number, unit: LengthTarget['unit']): string {
  return formatQuantity(count, singularUnitNames[unit]);
}

export function describeTargetProgress(
  { unit }: LengthTarget,
  { status, difference }: TargetProgress,
): { label: string; tone: Tone } {
  switch (status) {
    case 'inProgress':
      return { label: `${formatTargetQuantity(difference, unit)} left`, tone: 'primary' };
    case 'reached':
      return { label: 'Goal reached', tone: 'success' };
    case 'over':
      return { label: `${formatCount(difference)} over`, tone: 'warning' };
  }
}
