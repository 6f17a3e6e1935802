import type { CardStore } from '@/services';

import { buildSampleCards } from './sampleCards';

/** Wraps `cardStore` so that it stores the sample cards when it is first found empty. */
export function withSampleCards(cardStore: CardStore): CardStore {
  return {
    ...cardStore,
    async list() {
      const storedCards = await cardStore.list();
      if (storedCards.cards.length > 0) return storedCards;
      await Promise.all(buildSampleCards(Date.now()).map((card) => cardStore.save(card)));
      return cardStore.list();
    },
  };
}
