import { NavigationBar } from 'expo-navigation-bar';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { useDesignTheme } from '@/design';
import { useServices } from '@/services/ServicesContext';
import { useSetting } from '@/store/StoresContext';

import { ScreenStack } from './ScreenStack';

export function RootLayout() {
  const { applySystemTheme } = useServices();
  const { colors, dark } = useDesignTheme();
  const theme = useSetting('theme');

  useEffect(
    () => applySystemTheme(theme, colors.background),
    [applySystemTheme, colors.background, theme],
  );
  useEffect(() => hideSplashScreen(), []);

  return (
    <>
      <StatusBar style={dark ? 'light' : 'dark'} />
      {/* As for StatusBar, `style` is the colour of the buttons, not of the bar. */}
      <NavigationBar style={dark ? 'light' : 'dark'} />
      <ScreenStack />
    </>
  );
}
