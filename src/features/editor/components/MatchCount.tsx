import { StyleSheet } from 'react-native';

import { spacing, ThemedText, useAnnouncement } from '@/design';
import { useEditor } from '@/store/editor/EditorStoreContext';
import { formatQuantity } from '@/utilities/formatCount';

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
