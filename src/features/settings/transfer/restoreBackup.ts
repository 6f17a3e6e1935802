import {
  MAX_BACKUP_BYTE_COUNT,
  MAX_BACKUP_SIZE_LABEL,
  parseBackup,
  planBackupMerge,
  type BackupFailure,
} from '@/cards';
import type { PickedFile, Services } from '@/services';
import type { CardListStore } from '@/store/cardList/cardListState';

import { buildRestoreReport } from './buildRestoreReport';
import { buildErrorReport, CARDS_NOT_LOADED_DETAIL, type TransferReport } from './transferReport';

const FAILURE_TITLE = "Couldn't restore";

const FAILURE_CAUSES: Record<BackupFailure | 'tooLarge', string> = {
  tooLarge: `is larger than ${MAX_BACKUP_SIZE_LABEL}, the most a backup can hold.`,
  notUtf8Text: "isn't UTF-8 text. Choose an unedited file made by “Back up all cards”.",
  notBackup: "isn't an Inktally backup, or is damaged. Choose a file made by “Back up all cards”.",
  damaged: 'is damaged. Try another backup.',
  newerVersion: 'was made by a newer version of Inktally. Update the app, then try again.',
};

async function restoreFile(
  file: PickedFile,
  { createId }: Services,
  cardListStore: CardListStore,
): Promise<TransferReport> {
  const backup =
    file.byteCount > MAX_BACKUP_BYTE_COUNT
      ? { failure: 'tooLarge' as const }
      : parseBackup(await file.readBytes());
  if ('failure' in backup) {
    return buildErrorReport(FAILURE_TITLE, `“${file.name}” ${FAILURE_CAUSES[backup.failure]}`);
  }

  const { cardsById, unreadableCardIds, addCards } = cardListStore.getState();
  const plan = planBackupMerge({
    backupCards: backup.cards,
    cardsById,
    unreadableCardIds,
    createId,
  });
  const plannedCards = [...plan.missingCards, ...plan.conflictCopies];
  const storedCards = new Set(await addCards(plannedCards));

  return buildRestoreReport({
    storedCardCount: storedCards.size,
    conflictCopyCount: plan.conflictCopies.filter((card) => storedCards.has(card)).length,
    identicalCardCount: plan.identicalCardCount,
    invalidCardCount: backup.invalidCardCount,
    unsavedCardCount: plannedCards.length - storedCards.size,
  });
}

/** Merges a picked backup file into the cards. Resolves to null on cancel and never rejects. */
export async function restoreBackup(
  services: Services,
  cardListStore: CardListStore,
): Promise<TransferReport | null> {
  if (cardListStore.getState().loadStatus !== 'loaded') {
    return buildErrorReport(FAILURE_TITLE, CARDS_NOT_LOADED_DETAIL);
  }
  try {
    const file = await services.files.pickBackupFile();
    return file ? await restoreFile(file, services, cardListStore) : null;
  } catch {
    return buildErrorReport(
      FAILURE_TITLE,
      "The file couldn't be opened. If it is in cloud storage, download it, then try again.",
    );
  }
}
