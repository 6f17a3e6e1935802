import * as fc from 'fast-check';

import type { Card } from '@/cards';
import { createUnreliableCardStore } from '@test/fakes/createUnreliableCardStore';

import { createEditorStore } from '../../editor/createEditorStore';
import type { EditorState } from '../../editor/editorState';
import type { CardListStore } from '../cardListState';
import { createCardListStore } from '../createCardListStore';

/** What the user did to one card, recorded independently of the store. */
interface CardModel {
  /** Every body since the last restart, oldest first. */
  bodies: string[];
  /** Storage must hold the body at this index or a later one. */
  savedBodyIndex: number;
  /** The last acknowledged title, then those of the renames in progress. */
  titles: string[];
  pendingDeletionCount: number;
  editor?: EditorState;
}

const MAX_CARD_COUNT = 6;

function createCardModel({ body, title }: Card): CardModel {
  return { bodies: [body], savedBodyIndex: 0, titles: [title], pendingDeletionCount: 0 };
}

/** Runs operations on a real store without awaiting them, and checks it against a model. */
export class CardListSimulation {
  /** Broken expectations from asynchronous callbacks, where the store would catch a throw. */
  readonly violations: string[] = [];
  readonly completedCounts = { save: 0, failure: 0, deletion: 0, restart: 0 };

  private readonly storedCards = new Map<string, Card>();
  private readonly models = new Map<string, CardModel>();
  private readonly deletedCardIds = new Set<string>();
  private readonly randomIntegers: number[];
  private sequenceNumber = 0;
  private store: CardListStore;

  constructor(seed: number) {
    this.randomIntegers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 100_000 });
    this.store = this.createStore();
  }

  getRandomInteger(limit: number): number {
    const randomInteger = this.randomIntegers.pop();
    if (randomInteger === undefined) {
      throw new Error('randomIntegers is exhausted: raise numRuns');
    }
    return randomInteger % limit;
  }

  editCard() {
    this.withRandomCard((cardId, model) =>
      this.getEditor(cardId, model).editText(this.createUniqueText()),
    );
  }

  undoEdit() {
    this.withRandomCard((cardId, model) => this.getEditor(cardId, model).undoEdit());
  }

  renameCard() {
    this.withRandomCard((cardId, model) => {
      const title = this.createUniqueText();
      model.titles.push(title);
      this.store
        .getState()
        .renameCard(cardId, title)
        .then(
          () => model.titles.splice(0, model.titles.indexOf(title)),
          () => {
            model.titles.splice(model.titles.indexOf(title), 1);
            this.completedCounts.failure += 1;
          },
        );
    });
  }

  createCard() {
    if (this.models.size < MAX_CARD_COUNT) {
      this.trackNewCard(this.store.getState().createCard(this.createUniqueText()));
    }
  }

  duplicateCard() {
    if (this.models.size < MAX_CARD_COUNT) {
      this.withRandomCard((cardId) =>
        this.trackNewCard(this.store.getState().duplicateCard(cardId)),
      );
    }
  }

  deleteCard() {
    this.withRandomCard((cardId, model) => {
      model.pendingDeletionCount += 1;
      this.store
        .getState()
        .deleteCard(cardId)
        .then(
          () => {
            this.models.delete(cardId);
            this.deletedCardIds.add(cardId);
            this.completedCounts.deletion += 1;
          },
          () => {
            model.pendingDeletionCount -= 1;
            this.completedCounts.failure += 1;
          },
        );
    });
  }

  /** If the save ends with no failure reported, everything typed before it must be stored. */
  enterBackground() {
    const typedBodies = Array.from(this.models, ([cardId, model]) => ({
      cardId,
      model,
      bodyIndex: model.bodies.length - 1,
    }));
    void this.store
      .getState()
      .savePendingChanges()
      .then(() => {
        if (this.store.getState().hasSaveFailure) {
          return;
        }
        for (const { cardId, model, bodyIndex } of typedBodies) {
          const storedCard = this.storedCards.get(cardId);
          if (storedCard && !model.bodies.includes(storedCard.body, bodyIndex)) {
            this.violations.push(`${cardId} was reported as saved with an earlier body`);
          }
        }
      });
  }

  /** Ends the process at an arbitrary moment, then loads from storage until that succeeds. */
  async restartApplication() {
    jest.clearAllTimers();
    this.store = this.createStore();
    while (this.store.getState().loadStatus !== 'loaded') {
      await Promise.all([this.store.getState().loadCards(), jest.runAllTimersAsync()]);
    }

    const { cardsById } = this.store.getState();
    expect(cardsById).toEqual(this.storedCards);
    this.models.clear();
    cardsById.forEach((card) => this.models.set(card.id, createCardModel(card)));
    this.completedCounts.restart += 1;
  }

  verifyMemory() {
    const { cardsById } = this.store.getState();
    expect(new Set(cardsById.keys())).toEqual(new Set(this.models.keys()));
    this.models.forEach((model, cardId) => {
      expect(cardsById.get(cardId)).toMatchObject({
        body: model.bodies.at(-1),
        title: model.titles[0],
      });
    });
  }

  verifyStorage() {
    expect(Array.from(this.storedCards.keys()).filter((id) => this.deletedCardIds.has(id))).toEqual(
      [],
    );
    this.models.forEach((model, cardId) => {
      const storedCard = this.storedCards.get(cardId);
      if (storedCard || model.pendingDeletionCount === 0) {
        expect(model.bodies.slice(model.savedBodyIndex)).toContain(storedCard?.body);
        expect(model.titles).toContain(storedCard?.title);
      }
    });
  }

  private createStore(): CardListStore {
    const cardStore = createUnreliableCardStore({
      storedCards: this.storedCards,
      getRandomInteger: (limit) => this.getRandomInteger(limit),
      onSave: (card) => this.recordSave(card),
    });
    return createCardListStore({ cardStore, createId: () => this.createUniqueText() });
  }

  private recordSave(card: Card) {
    this.completedCounts.save += 1;
    const model = this.models.get(card.id);
    if (!model) {
      return;
    }
    const bodyIndex = model.bodies.indexOf(card.body, model.savedBodyIndex);
    if (bodyIndex === -1) {
      this.violations.push(`${card.id} was overwritten with an earlier body`);
    } else {
      model.savedBodyIndex = bodyIndex;
    }
  }

  private createUniqueText(): string {
    this.sequenceNumber += 1;
    return `text-${this.sequenceNumber}`;
  }

  private withRandomCard(operation: (cardId: string, model: CardModel) => void) {
    const entry = Array.from(this.models)[this.getRandomInteger(Math.max(this.models.size, 1))];
    if (entry) {
      operation(...entry);
    }
  }

  private getEditor(cardId: string, model: CardModel): EditorState {
    model.editor ??= createEditorStore({
      cardId,
      text: model.bodies.at(-1) ?? '',
      onTextChange: (body) => {
        model.bodies.push(body);
        this.store.getState().updateCardBody(cardId, body);
      },
    }).getState();
    return model.editor;
  }

  private trackNewCard(creation: Promise<Card>) {
    creation.then(
      (card) => this.models.set(card.id, createCardModel(card)),
      () => (this.completedCounts.failure += 1),
    );
  }
}
