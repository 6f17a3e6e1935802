import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';

import { sortCardsByLastEdit, type Card } from '@/cards';
import { useCardList, useStores } from '@/store/StoresContext';

/** The cards, newest edit first. Frozen while another screen is on top, so typing skips the list. */
export function useSortedCards(): Card[] {
  const { cardListStore } = useStores();
  const isFocused = useIsFocused();
  const liveCardsById = useCardList((state) => (isFocused ? state.cardsById : undefined));
  const [cardsById, setCardsById] = useState(cardListStore.getState().cardsById);
  if (liveCardsById && liveCardsById !== cardsById) setCardsById(liveCardsById);

  return useMemo(() => sortCardsByLastEdit(cardsById.values()), [cardsById]);
}
