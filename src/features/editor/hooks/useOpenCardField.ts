import type { Card } from '@/cards';
import { useEditor } from '@/store/editor/EditorStoreContext';
import { useCardList } from '@/store/StoresContext';

/** Subscribes to one field of the open card, since the card object changes on every keystroke. */
export function useOpenCardField<Name extends keyof Card>(name: Name): Card[Name] | undefined {
  const cardId = useEditor((state) => state.cardId);
  return useCardList((state) => state.cardsById.get(cardId)?.[name]);
}
