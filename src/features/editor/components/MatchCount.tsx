import { StyleSheet } from 'react-native';

import { formatQuantity, spacing, ThemedText, useAnnouncement } from '@/design';
import { useEditor } from '@/store/editor/EditorStoreContext';

export function MatchCount() {
  const matchCount = useEditor((state) => state.search.matches.length);
  const label = formatQuantity(matchCount, 'match', 'matches');
  useAnnouncement(label);
  return (
    <ThemedText variant="metadata" color="onSurfaceVariant" style={styles.count}>
      {label}
    </ThemedText>
  );
}

const styles = StyleSheet.create({ count: { marginLeft: spacing.xs } });
