import { StyleSheet, View } from 'react-native';

import { spacing, ThemedText } from '@/design';
import { formatCount } from '@/utilities/formatCount';

/** `value` is undefined while it is being computed. */
export function ValueRow({ label, value }: { label: string; value: number | string | undefined }) {
  const valueText = typeof value === 'number' ? formatCount(value) : (value ?? '…');
  return (
    <View accessible testID={label} style={styles.row}>
      <ThemedText style={styles.label}>{label}</ThemedText>
      <ThemedText variant="count">{valueText}</ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
  },
  label: { flexShrink: 1 },
});
