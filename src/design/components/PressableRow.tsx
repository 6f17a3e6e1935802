import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps } from 'react-native';

import { MIN_TOUCH_TARGET_SIZE, spacing, useDesignTheme } from '../theme';

type PressableRowProps = Omit<PressableProps, 'style' | 'children'> & { children: ReactNode };

/** A full-width row of a `GroupedSection` that is tinted while pressed. */
export function PressableRow(pressableProps: PressableRowProps) {
  const { colors } = useDesignTheme();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfaceVariant }]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
  },
});
