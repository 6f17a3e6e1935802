import { BACKUP_TITLE_SUFFIX } from '@/cards';
import { formatQuantity } from '@/utilities/formatCount';

import { type TransferReport } from './transferReport';

export interface RestoreCounts {
  /** Includes the conflict copies. */
  storedCardCount: number;
  conflictCopyCount: number;
  identicalCardCount: number;
  invalidCardCount: number;
  unsavedCardCount: number;
}

function describeCards(cardCount: number, predicate: string): string[] {
  return cardCount > 0 ? [`${formatQuantity(cardCount, 'card')} ${predicate}`] : [];
}

export function buildRestoreReport(counts: RestoreCounts): TransferReport {
  const { storedCardCount, identicalCardCount, invalidCardCount, unsavedCardCount } = counts;
  const hasFailure = invalidCardCount + unsavedCardCount > 0;
  const details = [
    ...describeCards(
      counts.conflictCopyCount,
      `had changed since the backup, so you now have both versions. Look for “${BACKUP_TITLE_SUFFIX.trim()}” in the title.`,
    ),
    ...describeCards(
      identicalCardCount,
      `${identicalCardCount === 1 ? 'was' : 'were'} already here.`,
    ),
    ...describeCards(invalidCardCount, "in the backup couldn't be read."),
    ...describeCards(
      unsavedCardCount,
      "couldn't be saved. Free up some space on your phone, then restore again.",
    ),
  ];

  if (storedCardCount > 0) {
    return {
      tone: hasFailure ? 'warning' : 'success',
      title: `${formatQuantity(storedCardCount, 'card')} restored`,
      details: [...details, 'Nothing was replaced or deleted.'],
    };
  }
  if (hasFailure) {
    return { tone: 'error', title: 'No cards restored', details };
  }
  return {
    tone: 'success',
    title: 'Nothing new to restore',
    details: identicalCardCount > 0 ? details : ['The backup has no cards.'],
  };
}
