import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { CenteredMessage, Screen } from '@/design';
import { WarningCircleIcon } from '@/design/icons';
import { SaveFailureBanner } from '@/shared/SaveFailureBanner';
import { useCardList } from '@/store/StoresContext';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const savePendingChanges = useCardList((state) => state.savePendingChanges);
  useEffect(() => void savePendingChanges(), [savePendingChanges]);

  return (
    <Screen>
      <SaveFailureBanner />
      <CenteredMessage
        icon={WarningCircleIcon}
        tone="error"
        title="Something went wrong"
        description="Inktally still has everything you wrote."
        action={{ label: 'Go to cards', onPress: retry }}
      />
    </Screen>
  );
}
