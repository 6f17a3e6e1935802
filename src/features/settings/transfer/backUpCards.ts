import { format } from 'date-fns/format';

import {
  MAX_BACKUP_BYTE_COUNT,
  MAX_BACKUP_SIZE_LABEL,
  serializeBackup,
  sortCardsByLastEdit,
} from '@/cards';
import type { Services } from '@/services';
import type { CardListStore } from '@/store/cardList/cardListState';
import { formatQuantity } from '@/utilities/formatCount';

import { buildErrorReport, CARDS_NOT_LOADED_DETAIL, type TransferReport } from './transferReport';

const FAILURE_TITLE = "Couldn't back up";

/** Backs up the cards in memory, which include unsaved edits. Never rejects. */
export async function backUpCards(
  services: Services,
  cardListStore: CardListStore,
): Promise<TransferReport | null> {
  const { loadStatus, cardsById, unreadableCardIds } = cardListStore.getState();
  const unreadableCardCount = unreadableCardIds.length;
  if (loadStatus !== 'loaded') {
    return buildErrorReport(FAILURE_TITLE, CARDS_NOT_LOADED_DETAIL);
  }
  const unreadableDetails =
    unreadableCardCount > 0
      ? [
          `${formatQuantity(unreadableCardCount, 'card')} couldn't be opened, so can't be backed up.`,
        ]
      : [];
  if (cardsById.size === 0) {
    const details = unreadableCardCount > 0 ? unreadableDetails : ['Write a card first.'];
    return { tone: 'warning', title: 'Nothing to back up', details };
  }

  try {
    const exportDate = new Date();
    const bytes = serializeBackup(sortCardsByLastEdit(cardsById.values()), exportDate);
    if (bytes.length > MAX_BACKUP_BYTE_COUNT) {
      return buildErrorReport(
        FAILURE_TITLE,
        `Your cards add up to more than ${MAX_BACKUP_SIZE_LABEL}, the most a backup can hold.`,
        'Export some long cards as text files, delete those cards, then try again.',
      );
    }
    const fileName = `Inktally backup ${format(exportDate, 'yyyy-MM-dd HH.mm')}.json`;
    await services.files.shareBackupFile(fileName, bytes);
  } catch {
    return buildErrorReport(FAILURE_TITLE, 'Check that your phone has free space, then try again.');
  }

  return unreadableCardCount > 0
    ? { tone: 'warning', title: 'The backup is incomplete', details: unreadableDetails }
    : null;
}
