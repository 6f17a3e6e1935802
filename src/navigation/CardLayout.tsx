import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { Screen } from '@/design';
import { LoadFailureMessage } from '@/shared/LoadFailureMessage';
import { NotFoundMessage } from '@/shared/NotFoundMessage';
import { createEditorStore } from '@/store/editor/createEditorStore';
import { EditorStoreContext } from '@/store/editor/EditorStoreContext';
import { useCardList, useStores } from '@/store/StoresContext';
import type { TextRange } from '@/text';

import { ScreenStack } from './ScreenStack';

type CardRouteParameters = { id: string; matchStart?: string; matchEnd?: string };

/** The parent of the editor and Advanced, which share one editor store while the card is open. */
export function CardLayout() {
  const { id, matchStart, matchEnd } = useLocalSearchParams<CardRouteParameters>();
  const loadStatus = useCardList((state) => state.loadStatus);
  const hasCard = useCardList((state) => state.cardsById.has(id));

  if (hasCard) {
    const match = { start: Number(matchStart), end: Number(matchEnd) };
    const isMatchValid = match.start >= 0 && match.end > match.start;
    return <OpenCardStack key={id} cardId={id} initialMatch={isMatchValid ? match : undefined} />;
  }

  return (
    <Screen>
      {loadStatus === 'failed' && <LoadFailureMessage />}
      {loadStatus === 'loaded' && (
        <NotFoundMessage title="Card not found" description="It may have been deleted." />
      )}
    </Screen>
  );
}

function OpenCardStack({ cardId, initialMatch }: { cardId: string; initialMatch?: TextRange }) {
  const { cardListStore } = useStores();
  const [editorStore] = useState(() => {
    const { cardsById, updateCardBody } = cardListStore.getState();
    return createEditorStore({
      cardId,
      text: cardsById.get(cardId)?.body ?? '',
      initialMatch,
      onTextChange: (text) => updateCardBody(cardId, text),
    });
  });

  useEffect(() => {
    return () => void cardListStore.getState().savePendingChanges();
  }, [cardListStore]);

  return (
    <EditorStoreContext value={editorStore}>
      <ScreenStack />
    </EditorStoreContext>
  );
}
