import { StatusBanner } from '@/design';
import { useCardList } from '@/store/StoresContext';

export function SaveFailureBanner() {
  const hasSaveFailure = useCardList((state) => state.hasSaveFailure);
  const savePendingChanges = useCardList((state) => state.savePendingChanges);
  if (!hasSaveFailure) return null;
  return (
    <StatusBanner
      tone="error"
      message="Couldn't save — changes kept in memory"
      action={{ label: 'Retry', onPress: savePendingChanges }}
    />
  );
}
