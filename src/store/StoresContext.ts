import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Settings } from '@/cards';
import type { Services } from '@/services';
import { useRequiredContext } from '@/utilities/useRequiredContext';

import type { CardListState } from './cardList/cardListState';
import { createCardListStore } from './cardList/createCardListStore';
import { createCounterRegistry } from './counts/textCounter';
import { createSettingsStore } from './settings/createSettingsStore';

export function createStores(services: Services) {
  return {
    cardListStore: createCardListStore(services),
    settingsStore: createSettingsStore(services),
    getCardCounter: createCounterRegistry(),
  };
}

type Stores = ReturnType<typeof createStores>;

export const StoresContext = createContext<Stores | undefined>(undefined);

export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

export function useCardList<Selected>(selector: (state: CardListState) => Selected): Selected {
  return useStore(useStores().cardListStore, selector);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().settingsStore, (state) => state.settings[name]);
}
