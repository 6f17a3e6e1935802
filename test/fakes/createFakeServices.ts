import { randomUUID } from 'node:crypto';

import { parseCardRecord, serializeCardRecord, type Card } from '@/cards';
import type { Services } from '@/services';
import { buildCardKey, createKeyValueCardStore } from '@/services/storage/createKeyValueCardStore';
import { createKeyValueSettingsStorage } from '@/services/storage/createKeyValueSettingsStorage';

import { createFakeStorage, type FakeStorage } from './createFakeStorage';

export type FakeServices = jest.MockedObjectDeep<Services> & {
  /** Backs both stores. Its flags make reads or writes fail. */
  storage: FakeStorage;
  getStoredCard(cardId: string): Card | undefined;
};

/** The real stores run on in-memory storage, which outlives a render of the app. */
export function createFakeServices(initialCards: Card[] = []): FakeServices {
  const storage = createFakeStorage();
  for (const card of initialCards) {
    storage.records.set(buildCardKey(card.id), serializeCardRecord(card));
  }
  const cardStore = createKeyValueCardStore(storage);
  const settingsStorage = createKeyValueSettingsStorage(storage);

  const services: Services = {
    cardStore: {
      list: jest.fn(cardStore.list),
      save: jest.fn(cardStore.save),
      remove: jest.fn(cardStore.remove),
    },
    settingsStorage: {
      load: jest.fn(settingsStorage.load),
      update: jest.fn(settingsStorage.update),
    },
    pdfExporter: { exportPdf: jest.fn().mockResolvedValue(undefined) },
    clipboard: { copyText: jest.fn().mockResolvedValue(undefined) },
    textSharer: { shareText: jest.fn().mockResolvedValue(undefined) },
    files: {
      shareTextFile: jest.fn().mockResolvedValue(undefined),
      shareBackupFile: jest.fn().mockResolvedValue(undefined),
      pickTextFiles: jest.fn().mockResolvedValue([]),
      pickBackupFile: jest.fn().mockResolvedValue(undefined),
      deleteTemporaryFiles: jest.fn().mockResolvedValue(undefined),
    },
    haptics: { triggerFeedback: jest.fn() },
    createId: jest.fn(() => randomUUID()),
  };

  return {
    ...jest.mocked(services),
    storage,
    getStoredCard: (cardId) => parseCardRecord(storage.records.get(buildCardKey(cardId)) ?? ''),
  };
}
