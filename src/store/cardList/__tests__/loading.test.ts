import { buildCard } from '@test/factories';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { createLoadedCardList } from '@test/fakes/createLoadedCardList';

import { createCardListStore } from '../createCardListStore';

const card = buildCard({ body: 'Draft' });

// An edit starts the autosave timer, which must not outlive the test.
beforeEach(() => jest.useFakeTimers());

describe('loading cards', () => {
  it('loads readable cards and counts the others', async () => {
    const services = createFakeServices([card]);
    services.storage.records.set('card:corrupt', '{');
    const store = createCardListStore(services);

    await store.getState().loadCards();

    expect(store.getState()).toMatchObject({
      loadStatus: 'loaded',
      cardsById: new Map([[card.id, card]]),
      unreadableCardIds: ['corrupt'],
    });
  });

  it('recovers from a storage failure on the next attempt', async () => {
    const services = createFakeServices([card]);
    const store = createCardListStore(services);

    services.storage.shouldFailReads = true;
    await store.getState().loadCards();
    expect(store.getState().loadStatus).toBe('failed');

    services.storage.shouldFailReads = false;
    await store.getState().loadCards();
    expect(store.getState().cardsById.get(card.id)).toEqual(card);
  });

  it('writes nothing after loading has failed', async () => {
    const services = createFakeServices();
    services.storage.shouldFailReads = true;
    const store = createCardListStore(services);
    await store.getState().loadCards();

    await expect(store.getState().createCard('Essay')).rejects.toThrow('loadStatus');
    expect(services.cardStore.save).not.toHaveBeenCalled();
  });

  it('keeps a card that is created while loading', async () => {
    const store = createCardListStore(createFakeServices([card]));

    const [, newCard] = await Promise.all([
      store.getState().loadCards(),
      store.getState().createCard('New'),
    ]);

    expect(Array.from(store.getState().cardsById.values())).toEqual([card, newCard]);
  });

  it('keeps unsaved edits when loading is requested again', async () => {
    const { services, store } = await createLoadedCardList([card]);
    services.storage.shouldFailWrites = true;
    store.getState().updateCardBody(card.id, 'Unsaved');
    await store.getState().savePendingChanges();

    await store.getState().loadCards();

    expect(store.getState().cardsById.get(card.id)?.body).toBe('Unsaved');
  });
});
