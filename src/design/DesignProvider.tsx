import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider, ThemeProvider } from 'react-native-paper';

import { OverlayProvider } from './overlays/OverlayProvider';
import { ToastProvider } from './overlays/ToastProvider';
import { createTheme } from './theme';
import { useIsMotionReduced } from './useIsMotionReduced';

type DesignProviderProps = { isDark: boolean; children: ReactNode };

export function DesignProvider({ isDark, children }: DesignProviderProps) {
  const isMotionReduced = useIsMotionReduced();
  const theme = useMemo(() => createTheme(isDark, isMotionReduced), [isDark, isMotionReduced]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <KeyboardProvider>
        <ToastProvider>
          <PaperProvider theme={theme}>
            {/* PaperProvider overwrites animation.scale of a custom theme; this restores it. */}
            <ThemeProvider theme={theme}>
              <OverlayProvider>{children}</OverlayProvider>
            </ThemeProvider>
          </PaperProvider>
        </ToastProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
