import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services/ServicesContext';

/** While `isEnabled` on the focused screen, Android's Back runs `onBack` and stays on the screen. */
export function useBackInterceptor(isEnabled: boolean, onBack: () => void): void {
  const { interceptBackButton } = useServices();
  const isActive = useIsFocused() && isEnabled;
  const runOnBack = useEffectEvent(onBack);

  useEffect(() => {
    if (isActive) return interceptBackButton(() => runOnBack());
  }, [interceptBackButton, isActive]);
}
