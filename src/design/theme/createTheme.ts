import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { darkColorRoles, lightColorRoles, type ColorsByRole } from './colors';
import { darkShadows, lightShadows, type ThemeShadows } from './shadows';

export type Theme = MD3Theme & { colors: ColorsByRole; shadows: ThemeShadows };

export function createTheme(isDark: boolean, isMotionReduced: boolean): Theme {
  const paperTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const colors = isDark ? darkColorRoles : lightColorRoles;
  return {
    ...paperTheme,
    animation: { scale: isMotionReduced ? 0 : 1 },
    shadows: isDark ? darkShadows : lightShadows,
    colors: {
      ...paperTheme.colors,
      ...colors,
      onBackground: colors.onSurface,
      outlineVariant: colors.outline,
      surfaceDisabled: colors.surfaceVariant,
      elevation: {
        level0: 'transparent',
        // Menus use this level. In the dark theme no shadow lifts them off a card.
        level1: isDark ? colors.surfaceVariant : colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function useDesignTheme(): Theme {
  return useTheme<Theme>();
}
