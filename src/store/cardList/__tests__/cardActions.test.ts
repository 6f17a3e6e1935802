import type { LengthTarget } from '@/cards';
import { buildCard } from '@test/factories';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { createLoadedCardList } from '@test/fakes/createLoadedCardList';

import type { CardListState } from '../cardListState';
import { createCardListStore } from '../createCardListStore';

const card = buildCard({ body: 'Draft' });
const target: LengthTarget = { kind: 'limit', unit: 'words', amount: 650 };

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('card actions', () => {
  it('creates an empty card with a trimmed title', async () => {
    const { services, store } = await createLoadedCardList();

    const newCard = await store.getState().createCard(' Essay ');

    expect(newCard).toMatchObject({
      title: 'Essay',
      body: '',
      createdAt: '2027-01-10T12:00:00.000Z',
    });
    expect(services.getStoredCard(newCard.id)).toEqual(newCard);
  });

  it('dates a rename as an edit', async () => {
    const { services, store } = await createLoadedCardList([card]);

    await store.getState().renameCard(card.id, 'Renamed');

    expect(services.getStoredCard(card.id)).toEqual({
      ...card,
      title: 'Renamed',
      updatedAt: '2027-01-10T12:00:00.000Z',
    });
  });

  it('ignores a rename to the same title', async () => {
    const { services, store } = await createLoadedCardList([card]);

    await store.getState().renameCard(card.id, ` ${card.title} `);

    expect(services.getStoredCard(card.id)).toEqual(card);
  });

  it('duplicates the unsaved text and the target', async () => {
    const { services, store } = await createLoadedCardList([{ ...card, target }]);
    store.getState().updateCardBody(card.id, 'Unsaved');

    const duplicate = await store.getState().duplicateCard(card.id);

    expect(duplicate.id).not.toBe(card.id);
    expect(services.getStoredCard(duplicate.id)).toMatchObject({
      title: 'Essay (copy)',
      body: 'Unsaved',
      target,
    });
  });

  it('duplicates a 100-character title into a readable card', async () => {
    const { services, store } = await createLoadedCardList([{ ...card, title: 'a'.repeat(100) }]);

    const duplicate = await store.getState().duplicateCard(card.id);

    expect(services.getStoredCard(duplicate.id)?.title).toBe(`${'a'.repeat(93)} (copy)`);
  });

  it('stores a target without changing the edit date', async () => {
    const { services, store } = await createLoadedCardList([card]);

    await store.getState().setCardTarget(card.id, target);

    expect(services.getStoredCard(card.id)).toEqual({ ...card, target });
  });

  it('removes a target', async () => {
    const { services, store } = await createLoadedCardList([{ ...card, target }]);

    await store.getState().setCardTarget(card.id, undefined);

    expect(services.getStoredCard(card.id)).toStrictEqual(card);
  });

  it('accepts a repeated deletion', async () => {
    const { store } = await createLoadedCardList([card]);
    const { deleteCard } = store.getState();

    await Promise.all([deleteCard(card.id), deleteCard(card.id)]);

    expect(store.getState().cardsById.size).toBe(0);
  });

  it.each<[string, (state: CardListState) => Promise<unknown>]>([
    ['createCard', (state) => state.createCard('New')],
    ['renameCard', (state) => state.renameCard(card.id, 'Renamed')],
    ['duplicateCard', (state) => state.duplicateCard(card.id)],
    ['deleteCard', (state) => state.deleteCard(card.id)],
    ['setCardTarget', (state) => state.setCardTarget(card.id, target)],
  ])('%s rejects and leaves the list unchanged if the write fails', async (_, runAction) => {
    const { services, store } = await createLoadedCardList([card]);
    services.storage.shouldFailWrites = true;

    await expect(runAction(store.getState())).rejects.toThrow('Simulated write failure');
    expect(Array.from(store.getState().cardsById.values())).toEqual([card]);
  });

  it('adds no card over an existing or an unreadable record', async () => {
    const services = createFakeServices([card]);
    services.storage.records.set('card:corrupt', '{');
    const recordsBeforeAdding = new Map(services.storage.records);
    const { loadCards, addCards } = createCardListStore(services).getState();
    await loadCards();

    const storedCards = await addCards([{ ...card, body: 'Other' }, buildCard({ id: 'corrupt' })]);

    expect(storedCards).toEqual([]);
    expect(services.storage.records).toEqual(recordsBeforeAdding);
  });
});
