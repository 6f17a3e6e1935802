import { z } from 'zod/v3';

import { countCharactersWithSpaces, type TextCounts } from '@/text';

import { MAX_BODY_LENGTH } from './limits';

export const lengthTargetSchema = z.object({
  kind: z.enum(['goal', 'limit']),
  unit: z.enum(['words', 'letters', 'characters']),
  amount: z.number().int().min(1).max(MAX_BODY_LENGTH),
});

export type LengthTarget = z.infer<typeof lengthTargetSchema>;

export interface TargetProgress {
  status: 'inProgress' | 'reached' | 'over';
  /** From 0 to 1. */
  fraction: number;
  /** The absolute difference between the count and the target's amount. */
  difference: number;
}

function selectCount(unit: LengthTarget['unit'], counts: TextCounts): number {
  return unit === 'characters' ? countCharactersWithSpaces(counts) : counts[unit];
}

function getTargetStatus({ kind, amount }: LengthTarget, count: number): TargetProgress['status'] {
  if (kind === 'goal') {
    return count >= amount ? 'reached' : 'inProgress';
  }
  return count > amount ? 'over' : 'inProgress';
}

export function computeTargetProgress(target: LengthTarget, counts: TextCounts): TargetProgress {
  const count = selectCount(target.unit, counts);
  return {
    status: getTargetStatus(target, count),
    fraction: Math.min(count / target.amount, 1),
    difference: Math.abs(target.amount - count),
  };
}
