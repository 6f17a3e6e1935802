import type { Card } from '@/cards';
import { createCardListStore } from '@/store/cardList/createCardListStore';

import { createFakeServices } from './createFakeServices';

/** A card list store on fake services, after loading. */
export async function createLoadedCardList(cards: Card[] = []) {
  const services = createFakeServices(cards);
  const store = createCardListStore(services);
  await store.getState().loadCards();
  return { services, store };
}
