import { useCallback, useMemo } from 'react';

import type { TextCounts } from '@/text';
import { useDeferredResult } from '@/utilities/useDeferredResult';

import { useStores } from '../StoresContext';
import { MAX_SYNCHRONOUS_TEXT_LENGTH } from './textCounter';

const COUNT_DEBOUNCE_MS = 80;

/**
 * The counts of a card's `text`. While a long text waits for its debounce, the result is the
 * card's previous counts, or undefined if it has never been counted.
 */
export function useCardCounts(cardId: string, text: string): TextCounts | undefined {
  const counter = useStores().getCardCounter(cardId);

  // Each `text` is counted once, so a row that still holds an old text cannot rewind the counter.
  const countText = useCallback(() => counter.countText(text), [counter, text]);
  const isDeferred = useMemo(
    () => text.length > MAX_SYNCHRONOUS_TEXT_LENGTH && counter.getLastResult()?.text !== text,
    [counter, text],
  );
  const counts = useDeferredResult(countText, COUNT_DEBOUNCE_MS, isDeferred);

  return counts ?? counter.getLastResult()?.counts;
}
