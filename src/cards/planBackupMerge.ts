import type { Card } from './card';
import { appendTitleSuffix } from './title';

export const BACKUP_TITLE_SUFFIX = ' (from backup)';

export interface BackupMergeInput {
  backupCards: readonly Card[];
  cardsById: ReadonlyMap<string, Card>;
  /** Ids of stored records that could not be read, which must not be overwritten. */
  unreadableCardIds: readonly string[];
  createId: () => string;
}

export interface BackupMergePlan {
  missingCards: Card[];
  /** Backup versions of cards that differ on the device, each with a new id and a title suffix. */
  conflictCopies: Card[];
  identicalCardCount: number;
}

function hasSameBodyAndTarget(first: Card, second: Card): boolean {
  return (
    first.body === second.body &&
    first.target?.kind === second.target?.kind &&
    first.target?.unit === second.target?.unit &&
    first.target?.amount === second.target?.amount
  );
}

function isUnchanged(card: Card, backupCard: Card): boolean {
  return card.title === backupCard.title && hasSameBodyAndTarget(card, backupCard);
}

/** An earlier restore may have added `backupCard` under a new id. It kept the creation date. */
function isRestoredCopy(card: Card, backupCard: Card): boolean {
  return (
    card.createdAt === backupCard.createdAt &&
    hasSameBodyAndTarget(card, backupCard) &&
    (card.title === backupCard.title ||
      card.title === appendTitleSuffix(backupCard.title, BACKUP_TITLE_SUFFIX))
  );
}

/** Decides what a restore adds. Existing cards are never changed or removed. */
export function planBackupMerge(input: BackupMergeInput): BackupMergePlan {
  const { backupCards, cardsById, unreadableCardIds, createId } = input;
  const backupIds = new Set(backupCards.map((card) => card.id));
  const cardsNotInBackup = Array.from(cardsById.values()).filter(({ id }) => !backupIds.has(id));
  const reservedIds = new Set(unreadableCardIds);
  const plan: BackupMergePlan = { missingCards: [], conflictCopies: [], identicalCardCount: 0 };

  for (const backupCard of backupCards) {
    const existingCard = cardsById.get(backupCard.id);
    const isPresent =
      (existingCard !== undefined && isUnchanged(existingCard, backupCard)) ||
      cardsNotInBackup.some((card) => isRestoredCopy(card, backupCard));

    if (isPresent) {
      plan.identicalCardCount += 1;
    } else if (existingCard) {
      const title = appendTitleSuffix(backupCard.title, BACKUP_TITLE_SUFFIX);
      plan.conflictCopies.push({ ...backupCard, id: createId(), title });
    } else {
      const id = reservedIds.has(backupCard.id) ? createId() : backupCard.id;
      reservedIds.add(id);
      plan.missingCards.push({ ...backupCard, id });
    }
  }
  return plan;
}
