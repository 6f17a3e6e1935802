import { useCallback, useState, type ReactNode } from 'react';

import type { Card } from '@/cards';
import { useShowToast, type Point } from '@/design';
import { useServices } from '@/services/ServicesContext';
import { ActionMenu } from '@/shared/ActionMenu';
import { RenameDialog } from '@/shared/RenameDialog';
import { useCardList } from '@/store/StoresContext';

import { cardActions, type CardActionName } from '../cardActions';
import { DeleteDialog } from '../components/DeleteDialog';

type Overlay = { card: Card } & ({ kind: 'rename' | 'delete' } | { kind: 'menu'; anchor: Point });

/** A row's actions, and the menu or dialog that the current one shows. */
export function useCardActions() {
  const { haptics } = useServices();
  const duplicateCard = useCardList((state) => state.duplicateCard);
  const showToast = useShowToast();
  const [overlay, setOverlay] = useState<Overlay>();

  const openMenu = useCallback(
    (card: Card, anchor: Point) => {
      haptics.triggerFeedback('longPress');
      setOverlay({ kind: 'menu', card, anchor });
    },
    [haptics],
  );

  const runAction = useCallback(
    (card: Card, actionName: CardActionName) => {
      if (actionName !== 'duplicate') return setOverlay({ kind: actionName, card });
      duplicateCard(card.id).then(
        () => showToast('Card duplicated', 'success'),
        () => showToast("Couldn't duplicate the card, try again", 'error'),
      );
    },
    [duplicateCard, showToast],
  );

  function closeOverlay() {
    setOverlay(undefined);
  }

  function renderOverlay(): ReactNode {
    if (!overlay) return null;
    const { card } = overlay;
    switch (overlay.kind) {
      case 'menu': {
        const items = cardActions.map((action) => ({
          ...action,
          onPress: () => runAction(card, action.name),
        }));
        return <ActionMenu anchor={overlay.anchor} items={items} onDismiss={closeOverlay} />;
      }
      case 'rename':
        return <RenameDialog cardId={card.id} currentTitle={card.title} onClose={closeOverlay} />;
      case 'delete':
        return <DeleteDialog card={card} onClose={closeOverlay} />;
    }
  }

  return { openMenu, runAction, overlayElement: renderOverlay() };
}
