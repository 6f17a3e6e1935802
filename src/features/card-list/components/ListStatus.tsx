import { CenteredMessage } from '@/design';
import { MagnifyingGlassIcon, NotePencilIcon } from '@/design/icons';
import { LoadFailureMessage } from '@/shared/LoadFailureMessage';
import { useCardList } from '@/store/StoresContext';

import { LoadingRows } from './LoadingRows';

type ListStatusProps = { hasCards: boolean; onNewCard: () => void; onClearQuery: () => void };

/** What the list shows when it has no rows. */
export function ListStatus({ hasCards, onNewCard, onClearQuery }: ListStatusProps) {
  const loadStatus = useCardList((state) => state.loadStatus);
  const hasUnreadableCards = useCardList((state) => state.unreadableCardIds.length > 0);
  if (loadStatus === 'loading') return <LoadingRows />;
  if (loadStatus === 'failed' || (!hasCards && hasUnreadableCards)) return <LoadFailureMessage />;
  return hasCards ? (
    <CenteredMessage
      icon={MagnifyingGlassIcon}
      title="No cards match"
      description="Check the spelling, or try fewer words."
      action={{ label: 'Show all cards', onPress: onClearQuery }}
    />
  ) : (
    <CenteredMessage
      icon={NotePencilIcon}
      title="No cards yet. Tap + to start writing."
      action={{ label: 'New card', onPress: onNewCard }}
    />
  );
}
