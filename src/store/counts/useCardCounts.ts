import { useEffect, useReducer } from 'react';

import type { TextCounts } from '@/text';

import { useStores } from '../StoresContext';
import { MAX_SYNCHRONOUS_TEXT_LENGTH } from './textCounter';

const COUNT_DEBOUNCE_MS = 80;

/**
 * The counts of a card's `text`. While a long text waits for its debounce, the result is the
 * card's previous counts, or undefined if it has never been counted.
 */
export function useCardCounts(cardId: string, text: string): TextCounts | undefined {
  const counter = useStores().getCardCounter(cardId);
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const lastResult = counter.getLastResult();
  const isDebounced = text.length > MAX_SYNCHRONOUS_TEXT_LENGTH && lastResult?.text !== text;

  useEffect(() => {
    if (!isDebounced) return;
    const timer = setTimeout(() => {
      counter.countText(text);
      requestRender();
    }, COUNT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [counter, isDebounced, text]);

  return isDebounced ? lastResult?.counts : counter.countText(text);
}
