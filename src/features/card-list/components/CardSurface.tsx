import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useDesignTheme } from '@/design';

export function CardSurface({ children }: { children: ReactNode }) {
  const { colors, shadows } = useDesignTheme();
  return (
    <View
      style={[
        styles.surface,
        { backgroundColor: colors.surface, borderColor: colors.outline, boxShadow: shadows.card },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    gap: 10,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    padding: 14,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
});
