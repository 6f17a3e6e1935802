import { useEffect, useMemo, useState } from 'react';

import type { Card } from '@/cards';
import { findFirstMatch, type TextRange } from '@/text';

// The search yields to input and rendering after this long.
const TIME_SLICE_MS = 8;

export type CardListEntry = { card: Card; titleMatch?: TextRange; bodyMatch?: TextRange };

function matchCard(card: Card, query: string): CardListEntry | undefined {
  const titleMatch = findFirstMatch(card.title, query);
  const bodyMatch = findFirstMatch(card.body, query);
  return (titleMatch ?? bodyMatch) && { card, titleMatch, bodyMatch };
}

/**
 * The entries that match `query`, or every card for a blank query. While a search is running, the
 * previous entries stay on screen.
 */
export function useCardSearch(cards: Card[], query: string): CardListEntry[] {
  const allEntries = useMemo(() => cards.map((card) => ({ card })), [cards]);
  const [matchingEntries, setMatchingEntries] = useState<CardListEntry[]>();
  const isBlank = query.trim() === '';
  if (isBlank && matchingEntries) setMatchingEntries(undefined);

  useEffect(() => {
    if (isBlank) return;
    const entries: CardListEntry[] = [];
    const remainingCards = [...cards].reverse();

    function searchTimeSlice() {
      const deadline = Date.now() + TIME_SLICE_MS;
      for (let card = remainingCards.pop(); card; card = remainingCards.pop()) {
        const entry = matchCard(card, query);
        if (entry) entries.push(entry);
        if (Date.now() >= deadline) {
          timer = setTimeout(searchTimeSlice);
          return;
        }
      }
      setMatchingEntries(entries);
    }

    let timer = setTimeout(searchTimeSlice);
    return () => clearTimeout(timer);
  }, [cards, isBlank, query]);

  return matchingEntries ?? allEntries;
}
