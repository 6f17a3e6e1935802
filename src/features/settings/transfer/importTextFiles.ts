import {
  buildNewCard,
  deriveTitleFromFileName,
  hasTextExtension,
  MAX_BODY_LENGTH,
  MAX_TEXT_FILE_BYTE_COUNT,
  parseTextFile,
} from '@/cards';
import type { PickedFile, Services } from '@/services';
import type { CardListStore } from '@/store/cardList/cardListState';
import { formatCount, formatQuantity } from '@/utilities/formatCount';

import { buildErrorReport, CARDS_NOT_LOADED_DETAIL, type TransferReport } from './transferReport';

const FAILURE_TITLE = "Couldn't import";

const FAILURE_CAUSES = {
  wrongExtension: "isn't a .txt or .md file.",
  overCardLimit: `is longer than the ${formatCount(MAX_BODY_LENGTH)} characters a card can hold. Split it into smaller files.`,
  notUtf8Text: "isn't UTF-8 text. Save it as plain text with UTF-8 encoding, then try again.",
  unreadable: "couldn't be opened. If it is in cloud storage, download it, then try again.",
  unsaved: "couldn't be saved. Free up some space on your phone, then try again.",
};

type ImportFailure = keyof typeof FAILURE_CAUSES;

async function readTextFile(
  file: PickedFile,
): Promise<{ body: string } | { failure: ImportFailure }> {
  if (!hasTextExtension(file.name)) {
    return { failure: 'wrongExtension' };
  }
  if (file.byteCount > MAX_TEXT_FILE_BYTE_COUNT) {
    return { failure: 'overCardLimit' };
  }
  return file.readBytes().then(parseTextFile, () => ({ failure: 'unreadable' }));
}

/** Resolves to the cause of failure, or to undefined if the file became a card. */
async function importFile(
  file: PickedFile,
  { createId }: Services,
  cardListStore: CardListStore,
): Promise<ImportFailure | undefined> {
  const result = await readTextFile(file);
  if ('failure' in result) {
    return result.failure;
  }
  const content = { title: deriveTitleFromFileName(file.name), body: result.body };
  const card = buildNewCard(createId(), content, new Date());
  const storedCards = await cardListStore.getState().addCards([card]);
  return storedCards.includes(card) ? undefined : 'unsaved';
}

function buildImportReport(fileCount: number, failureDetails: string[]): TransferReport {
  const importedCount = fileCount - failureDetails.length;
  if (importedCount === 0) {
    return buildErrorReport(FAILURE_TITLE, ...failureDetails);
  }
  if (importedCount < fileCount) {
    const title = `${importedCount} of ${formatQuantity(fileCount, 'file')} imported`;
    return { tone: 'warning', title, details: failureDetails };
  }
  return {
    tone: 'success',
    title: `${formatQuantity(fileCount, 'file')} imported`,
    details: [`${fileCount === 1 ? 'It' : 'Each one'} is now a card at the top of your list.`],
  };
}

/** Adds one card for each picked file. Resolves to null on cancel and never rejects. */
export async function importTextFiles(
  services: Services,
  cardListStore: CardListStore,
): Promise<TransferReport | null> {
  if (cardListStore.getState().loadStatus !== 'loaded') {
    return buildErrorReport(FAILURE_TITLE, CARDS_NOT_LOADED_DETAIL);
  }
  try {
    const files = await services.files.pickTextFiles();
    const failureDetails: string[] = [];
    for (const file of files) {
      const failure = await importFile(file, services, cardListStore);
      if (failure) {
        failureDetails.push(`“${file.name}” ${FAILURE_CAUSES[failure]}`);
      }
    }
    return files.length > 0 ? buildImportReport(files.length, failureDetails) : null;
  } catch {
    return buildErrorReport(FAILURE_TITLE, "The files couldn't be opened. Try again.");
  }
}
