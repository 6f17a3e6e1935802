import { StyleSheet } from 'react-native';

import { spacing, ThemedText } from '@/design';

/** Stands in for a section's rows while they are computed, or when there are none. */
export function SectionMessage({ message }: { message: string }) {
  return (
    <ThemedText color="onSurfaceVariant" style={styles.message}>
      {message}
    </ThemedText>
  );
}

const styles = StyleSheet.create({ message: { padding: spacing.xl, textAlign: 'center' } });
