import { parseCardRecord, serializeCardRecord } from '@/cards';

import type { CardStore, StoredCards } from '..';
import type { KeyValueStorage } from './keyValueStorage';

const CARD_KEY_PREFIX = 'card:';

export function buildCardKey(cardId: string): string {
  return CARD_KEY_PREFIX + cardId;
}

/** The value of a record that cannot be read is null. */
async function readRecords(storage: KeyValueStorage, keys: readonly string[]) {
  try {
    return await storage.multiGet(keys);
  } catch {
    // One unreadable row rejects the whole multiGet, whereas getItem fails only for that row.
    return Promise.all(
      keys.map(async (key) => [key, await storage.getItem(key).catch(() => null)] as const),
    );
  }
}

async function listCards(storage: KeyValueStorage): Promise<StoredCards> {
  const cardKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(CARD_KEY_PREFIX));
  const storedCards: StoredCards = { cards: [], unreadableCardIds: [] };

  for (const [key, json] of await readRecords(storage, cardKeys)) {
    const cardId = key.slice(CARD_KEY_PREFIX.length);
    const card = json === null ? undefined : parseCardRecord(json);
    // Saving a card whose id differs from its key would overwrite another record.
    if (card?.id === cardId) {
      storedCards.cards.push(card);
    } else {
      storedCards.unreadableCardIds.push(cardId);
    }
  }
  return storedCards;
}

export function createKeyValueCardStore(storage: KeyValueStorage): CardStore {
  return {
    list: () => listCards(storage),
    save: async (card) => storage.setItem(buildCardKey(card.id), serializeCardRecord(card)),
    remove: (cardId) => storage.removeItem(buildCardKey(cardId)),
  };
}
