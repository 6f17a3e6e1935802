import { useEffect, useState, type ReactNode } from 'react';
import { AppState, useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { DesignProvider } from '@/design';
import { ServicesContext, type ApplicationServices } from '@/services/ServicesContext';
import { createStores, StoresContext } from '@/store/StoresContext';

type ApplicationProvidersProps = { services: ApplicationServices; children: ReactNode };

/** Creates and loads the stores. It lives above the routes, so it outlasts a crashed screen. */
export function ApplicationProviders({ services, children }: ApplicationProvidersProps) {
  const [stores] = useState(() => createStores(services));
  const { cardListStore, settingsStore } = stores;

  useEffect(() => {
    void settingsStore.getState().loadSettings();
    void cardListStore.getState().loadCards();
    void services.files.deleteTemporaryFiles();
  }, [cardListStore, services, settingsStore]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void cardListStore.getState().savePendingChanges();
    });
    return () => subscription.remove();
  }, [cardListStore]);

  const areSettingsLoaded = useStore(settingsStore, (state) => state.isLoaded);
  const theme = useStore(settingsStore, (state) => state.settings.theme);
  const systemTheme = useColorScheme();

  // The splash screen stays until the stored theme is known, so the other theme never flashes.
  if (!areSettingsLoaded) return null;

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <DesignProvider isDark={(theme === 'system' ? systemTheme : theme) === 'dark'}>
          {children}
        </DesignProvider>
      </StoresContext>
    </ServicesContext>
  );
}
