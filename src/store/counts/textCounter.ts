import { computeTextCounts, updateTextCounts, type TextCounts } from '@/text';

/** Longer texts are analysed after a debounce, off the typing and navigation paths. */
export const MAX_SYNCHRONOUS_TEXT_LENGTH = 20_000;

/** Counts successive versions of one text, each time recounting only what changed. */
export interface TextCounter {
  countText(text: string): TextCounts;
  getLastResult(): { text: string; counts: TextCounts } | undefined;
}

export function createTextCounter(): TextCounter {
  let lastResult: ReturnType<TextCounter['getLastResult']>;
  return {
    countText(text) {
      if (lastResult?.text === text) return lastResult.counts;
      const counts = lastResult
        ? updateTextCounts(lastResult.counts, lastResult.text, text)
        : computeTextCounts(text);
      lastResult = { text, counts };
      return counts;
    },
    getLastResult: () => lastResult,
  };
}

/** One counter a card, so that the list, the editor and Advanced reuse each other's counts. */
export function createCounterRegistry(): (cardId: string) => TextCounter {
  const countersByCardId = new Map<string, TextCounter>();
  return (cardId) => {
    const counter = countersByCardId.get(cardId) ?? createTextCounter();
    countersByCardId.set(cardId, counter);
    return counter;
  };
}
