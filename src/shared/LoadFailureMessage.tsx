import { CenteredMessage } from '@/design';
import { WarningCircleIcon } from '@/design/icons';
import { useCardList } from '@/store/StoresContext';

export function LoadFailureMessage() {
  const loadCards = useCardList((state) => state.loadCards);
  return (
    <CenteredMessage
      icon={WarningCircleIcon}
      tone="error"
      title="Couldn't open your cards"
      description="This phone's storage didn't respond. Inktally hasn't changed anything."
      action={{ label: 'Try again', onPress: loadCards }}
    />
  );
}
