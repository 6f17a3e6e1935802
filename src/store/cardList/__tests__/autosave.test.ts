import { MAX_BODY_LENGTH } from '@/cards';
import { buildCard } from '@test/factories';
import { createLoadedCardList } from '@test/fakes/createLoadedCardList';

const card = buildCard({ body: 'Draft' });
const otherCard = buildCard({ body: 'Other' });
const SLOW_WRITE_MS = 2_000;

async function setUpCardList() {
  const { services, store } = await createLoadedCardList([card, otherCard]);

  function delayNextWrite() {
    const { setItem } = services.storage;
    jest.spyOn(services.storage, 'setItem').mockImplementationOnce(async (key, value) => {
      await new Promise((resolve) => setTimeout(resolve, SLOW_WRITE_MS));
      await setItem(key, value);
    });
  }

  return { services, store, actions: store.getState(), delayNextWrite };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('editing', () => {
  it('updates the body and the edit date at once', async () => {
    const { store, actions } = await setUpCardList();

    actions.updateCardBody(card.id, 'Edited');

    expect(store.getState().cardsById.get(card.id)).toEqual({
      ...card,
      body: 'Edited',
      updatedAt: '2027-01-10T12:00:00.000Z',
    });
  });

  it('keeps the identity of the other cards', async () => {
    const { store, actions } = await setUpCardList();
    const cardBeforeEdit = store.getState().cardsById.get(otherCard.id);

    actions.updateCardBody(card.id, 'Edited');
    await actions.savePendingChanges();

    expect(store.getState().cardsById.get(otherCard.id)).toBe(cardBeforeEdit);
  });

  it('neither dates nor saves an unchanged body', async () => {
    const { services, store, actions } = await setUpCardList();

    actions.updateCardBody(card.id, card.body);
    await actions.savePendingChanges();

    expect(store.getState().cardsById.get(card.id)).toEqual(card);
    expect(services.cardStore.save).not.toHaveBeenCalled();
  });

  it('throws for a body over the card limit', async () => {
    const { actions } = await setUpCardList();

    expect(() => actions.updateCardBody(card.id, 'a'.repeat(MAX_BODY_LENGTH + 1))).toThrow(
      RangeError,
    );
  });
});

describe('autosave', () => {
  it('saves 500 ms after the last edit', async () => {
    const { services, actions } = await setUpCardList();
    actions.updateCardBody(card.id, 'A');
    await jest.advanceTimersByTimeAsync(400);
    actions.updateCardBody(card.id, 'AB');

    await jest.advanceTimersByTimeAsync(499);
    expect(services.cardStore.save).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(services.getStoredCard(card.id)?.body).toBe('AB');
  });

  it('saves every 5 s during continuous typing', async () => {
    const { services, actions } = await setUpCardList();

    for (let elapsedMs = 0; elapsedMs < 10_000; elapsedMs += 100) {
      actions.updateCardBody(card.id, `Typed at ${elapsedMs}`);
      await jest.advanceTimersByTimeAsync(100);
    }

    const savedBodies = services.cardStore.save.mock.calls.map(([{ body }]) => body);
    expect(savedBodies).toEqual(['Typed at 4900', 'Typed at 9900']);
  });

  it('saves an emptied card as empty', async () => {
    const { services, actions } = await setUpCardList();

    actions.updateCardBody(card.id, '');
    await actions.savePendingChanges();

    expect(services.getStoredCard(card.id)?.body).toBe('');
  });
});

describe('write order', () => {
  it('does not let a slow write overwrite a later one', async () => {
    const { services, actions, delayNextWrite } = await setUpCardList();
    delayNextWrite();
    actions.updateCardBody(card.id, 'Earlier');
    await jest.advanceTimersByTimeAsync(600);

    actions.updateCardBody(card.id, 'Later');
    await jest.runAllTimersAsync();

    expect(services.getStoredCard(card.id)?.body).toBe('Later');
  });

  it.each([
    ['pending', 100],
    ['running', 600],
  ])('does not let a %s autosave restore a deleted card', async (_, elapsedMs) => {
    const { services, actions, delayNextWrite } = await setUpCardList();
    delayNextWrite();
    actions.updateCardBody(card.id, 'Edited');
    await jest.advanceTimersByTimeAsync(elapsedMs);

    await Promise.all([actions.deleteCard(card.id), jest.runAllTimersAsync()]);

    expect(services.getStoredCard(card.id)).toBeUndefined();
  });

  it('keeps both a slow rename and the text typed during it', async () => {
    const { services, actions, delayNextWrite } = await setUpCardList();
    delayNextWrite();
    const rename = actions.renameCard(card.id, 'Renamed');
    await jest.advanceTimersByTimeAsync(100);

    actions.updateCardBody(card.id, 'Edited');
    await Promise.all([rename, jest.runAllTimersAsync()]);

    expect(services.getStoredCard(card.id)).toMatchObject({ title: 'Renamed', body: 'Edited' });
  });
});

describe('after a failed save', () => {
  async function setUpFailedSave() {
    const cardList = await setUpCardList();
    cardList.services.storage.shouldFailWrites = true;
    cardList.actions.updateCardBody(card.id, 'Unsaved');
    await jest.runAllTimersAsync();
    cardList.services.storage.shouldFailWrites = false;
    return cardList;
  }

  it('keeps the text in memory and reports the failure', async () => {
    const { store } = await setUpFailedSave();

    expect(store.getState().cardsById.get(card.id)?.body).toBe('Unsaved');
    expect(store.getState().hasSaveFailure).toBe(true);
  });

  it('retries on savePendingChanges', async () => {
    const { services, store, actions } = await setUpFailedSave();

    await actions.savePendingChanges();

    expect(services.getStoredCard(card.id)?.body).toBe('Unsaved');
    expect(store.getState().hasSaveFailure).toBe(false);
  });

  it('retries on the next edit of any card', async () => {
    const { services, actions } = await setUpFailedSave();

    actions.updateCardBody(otherCard.id, 'Edited');
    await jest.runAllTimersAsync();

    expect(services.getStoredCard(card.id)?.body).toBe('Unsaved');
  });

  it('still reports the failure after another card is saved', async () => {
    const { store, actions } = await setUpFailedSave();

    await actions.renameCard(otherCard.id, 'Renamed');

    expect(store.getState().hasSaveFailure).toBe(true);
  });

  it('clears the failure when the card is deleted', async () => {
    const { store, actions } = await setUpFailedSave();

    await actions.deleteCard(card.id);

    expect(store.getState().hasSaveFailure).toBe(false);
  });
});
