import type { Card } from '@/cards';
import type { CardStore } from '@/services';

const FAILURE_PERCENTAGE = 15;
const MAX_LATENCY_MS = 900;

export interface UnreliableCardStoreOptions {
  storedCards: Map<string, Card>;
  /** Returns an integer from 0 up to, but excluding, `limit`. */
  getRandomInteger(limit: number): number;
  onSave(card: Card): void;
}

/**
 * Delays each call at random, so that concurrent calls finish out of order, and fails some. It runs
 * on timeouts only: clearing them simulates the end of the process.
 */
export function createUnreliableCardStore(options: UnreliableCardStoreOptions): CardStore {
  const { storedCards, getRandomInteger, onSave } = options;

  function waitRandomDuration(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, getRandomInteger(MAX_LATENCY_MS / 2)));
  }

  async function runUnreliably<Result>(operation: () => Result): Promise<Result> {
    await waitRandomDuration();
    if (getRandomInteger(100) < FAILURE_PERCENTAGE) {
      throw new Error('Simulated storage failure');
    }
    const result = operation();
    // The process can also end after a write and before its acknowledgement.
    await waitRandomDuration();
    return result;
  }

  return {
    list: () =>
      runUnreliably(() => ({ cards: Array.from(storedCards.values()), unreadableCardIds: [] })),
    save: (card) =>
      runUnreliably(() => {
        storedCards.set(card.id, card);
        onSave(card);
      }),
    remove: (cardId) =>
      runUnreliably(() => {
        storedCards.delete(cardId);
      }),
  };
}
