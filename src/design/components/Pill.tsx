import { StyleSheet, View } from 'react-native';

import type { Icon } from '../icons';
import { radii, spacing, toneRoles, useDesignTheme, type Tone } from '../theme';
import { ThemedText } from './ThemedText';

type PillProps = { label: string; tone?: Tone; icon?: Icon };

export function Pill({ label, tone = 'primary', icon: PillIcon }: PillProps) {
  const { colors } = useDesignTheme();
  const { container, onContainer } = toneRoles[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[container] }]}>
      {PillIcon && <PillIcon size={12} weight="bold" color={colors[onContainer]} />}
      <ThemedText variant="badge" color={onContainer}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
});
