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
      description="Inktally couldn't read them from this phone's storage, and hasn't changed or deleted anything."
      action={{ label: 'Try again', onPress: loadCards }}
    />
  );
}
