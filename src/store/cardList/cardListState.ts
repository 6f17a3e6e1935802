import type { StoreApi } from 'zustand/vanilla';

import type { Card, LengthTarget } from '@/cards';

export interface CardListState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** A card object keeps its identity until that card changes. */
  cardsById: ReadonlyMap<string, Card>;
  unreadableCardIds: readonly string[];
  /** True while the last save of any card has failed. */
  hasSaveFailure: boolean;

  /** Never rejects. Does nothing once any card is in memory, so unsaved edits are kept. */
  loadCards(): Promise<void>;
  /** Applies the edit at once and schedules an autosave. Throws above MAX_BODY_LENGTH. */
  updateCardBody(cardId: string, body: string): void;
  /** Never rejects: a failure sets `hasSaveFailure`, and the next call retries. */
  savePendingChanges(): Promise<void>;

  // These change the state only after storage has changed, and reject if it could not.
  createCard(title: string): Promise<Card>;
  renameCard(cardId: string, title: string): Promise<void>;
  duplicateCard(cardId: string): Promise<Card>;
  deleteCard(cardId: string): Promise<void>;
  setCardTarget(cardId: string, target: LengthTarget | undefined): Promise<void>;

  /** Stores each card whose id is unused, and resolves to those that were stored. */
  addCards(cards: readonly Card[]): Promise<Card[]>;
}

export type CardListStore = StoreApi<CardListState>;
