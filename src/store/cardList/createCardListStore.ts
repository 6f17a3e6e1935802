import { createStore } from 'zustand/vanilla';

import {
  appendTitleSuffix,
  buildNewCard,
  MAX_BODY_LENGTH,
  titleSchema,
  type Card,
  type CardContent,
} from '@/cards';
import type { Services } from '@/services';
import { createTaskQueue } from '@/services/createTaskQueue';

import type { CardListState, CardListStore } from './cardListState';
import { createAutosaveTimer } from './createAutosaveTimer';

const DUPLICATE_TITLE_SUFFIX = ' (copy)';

/**
 * Every storage operation runs in one queue and reads the state when its turn comes. A slow write
 * therefore cannot overwrite a later one, and an autosave cannot undo a rename or a deletion.
 */
export function createCardListStore(
  services: Pick<Services, 'cardStore' | 'createId'>,
): CardListStore {
  const { cardStore, createId } = services;
  const enqueueTask = createTaskQueue();
  const autosaveTimer = createAutosaveTimer(savePendingChanges);
  const unsavedCardIds = new Set<string>();
  const failedCardIds = new Set<string>();

  const store = createStore<CardListState>()(() => ({
    loadStatus: 'loading',
    cardsById: new Map(),
    unreadableCardIds: [],
    hasSaveFailure: false,
    loadCards,
    updateCardBody,
    savePendingChanges,
    createCard,
    renameCard,
    duplicateCard,
    deleteCard,
    setCardTarget,
    addCards,
  }));

  function getCard(cardId: string): Card {
    const card = store.getState().cardsById.get(cardId);
    if (!card) {
      throw new Error(`No card has id ${cardId}`);
    }
    return card;
  }

  function setCards(cards: readonly Card[]) {
    const cardsById = new Map(store.getState().cardsById);
    cards.forEach((card) => cardsById.set(card.id, card));
    store.setState({ cardsById });
  }

  function updateSaveFailure() {
    store.setState({ hasSaveFailure: failedCardIds.size > 0 });
  }

  function enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    return enqueueTask(async () => {
      const { loadStatus } = store.getState();
      if (loadStatus !== 'loaded') {
        throw new Error(`Cannot write cards while loadStatus is "${loadStatus}"`);
      }
      return write();
    });
  }

  function loadCards(): Promise<void> {
    return enqueueTask(async () => {
      if (store.getState().cardsById.size > 0) {
        return;
      }
      store.setState({ loadStatus: 'loading' });
      try {
        const { cards, unreadableCardIds } = await cardStore.list();
        store.setState({
          loadStatus: 'loaded',
          cardsById: new Map(cards.map((card) => [card.id, card])),
          unreadableCardIds,
        });
      } catch {
        store.setState({ loadStatus: 'failed' });
      }
    });
  }

  function updateCardBody(cardId: string, body: string) {
    if (body.length > MAX_BODY_LENGTH) {
      throw new RangeError(`body.length is ${body.length}; the maximum is ${MAX_BODY_LENGTH}`);
    }
    const card = store.getState().cardsById.get(cardId);
    if (!card || card.body === body) {
      return;
    }
    unsavedCardIds.add(cardId);
    setCards([{ ...card, body, updatedAt: new Date().toISOString() }]);
    autosaveTimer.scheduleSave();
  }

  /** Writes the card's current state with `changes` applied. */
  async function writeCard(cardId: string, changes: Partial<Card> = {}) {
    const card = getCard(cardId);
    await cardStore.save({ ...card, ...changes });
    const wasEditedDuringWrite = getCard(cardId) !== card;
    if (!wasEditedDuringWrite) {
      unsavedCardIds.delete(cardId);
    }
    failedCardIds.delete(cardId);
  }

  function savePendingChanges(): Promise<void> {
    autosaveTimer.cancelSave();
    return enqueueTask(async () => {
      for (const cardId of Array.from(unsavedCardIds)) {
        await writeCard(cardId).catch(() => failedCardIds.add(cardId));
      }
      updateSaveFailure();
    });
  }

  async function changeCard(cardId: string, changes: Partial<Card>) {
    await writeCard(cardId, changes);
    setCards([{ ...getCard(cardId), ...changes }]);
    updateSaveFailure();
  }

  function renameCard(cardId: string, input: string): Promise<void> {
    return enqueueWrite(async () => {
      const title = titleSchema.parse(input);
      if (title !== getCard(cardId).title) {
        await changeCard(cardId, { title, updatedAt: new Date().toISOString() });
      }
    });
  }

  function setCardTarget(cardId: string, target: Card['target']): Promise<void> {
    return enqueueWrite(() => changeCard(cardId, { target }));
  }

  async function writeNewCard(content: CardContent): Promise<Card> {
    const card = buildNewCard(createId(), content, new Date());
    await cardStore.save(card);
    setCards([card]);
    return card;
  }

  function createCard(title: string): Promise<Card> {
    return enqueueWrite(() => writeNewCard({ title, body: '' }));
  }

  function duplicateCard(cardId: string): Promise<Card> {
    return enqueueWrite(() => {
      const card = getCard(cardId);
      return writeNewCard({
        ...card,
        title: appendTitleSuffix(card.title, DUPLICATE_TITLE_SUFFIX),
      });
    });
  }

  function deleteCard(cardId: string): Promise<void> {
    return enqueueWrite(async () => {
      if (!store.getState().cardsById.has(cardId)) {
        return;
      }
      await cardStore.remove(cardId);
      unsavedCardIds.delete(cardId);
      failedCardIds.delete(cardId);
      const cardsById = new Map(store.getState().cardsById);
      cardsById.delete(cardId);
      store.setState({ cardsById });
      updateSaveFailure();
    });
  }

  function addCards(cards: readonly Card[]): Promise<Card[]> {
    return enqueueWrite(async () => {
      const { cardsById, unreadableCardIds } = store.getState();
      const newCards = cards.filter(
        ({ id }) => !cardsById.has(id) && !unreadableCardIds.includes(id),
      );
      const results = await Promise.allSettled(newCards.map((card) => cardStore.save(card)));
      const storedCards = newCards.filter((_, index) => results[index]?.status === 'fulfilled');
      setCards(storedCards);
      return storedCards;
    });
  }

  return store;
}
