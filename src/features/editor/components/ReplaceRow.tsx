import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, InputField, spacing, useShowToast } from '@/design';
import { useEditor, useEditorStore } from '@/store/editor/EditorStoreContext';
import { formatQuantity } from '@/utilities/formatCount';

import { useLimitFeedback } from '../hooks/useLimitFeedback';

export function ReplaceRow() {
  const editorStore = useEditorStore();
  const isDisabled = useEditor((state) => state.search.matches.length === 0);
  const showToast = useShowToast();
  const reportLimit = useLimitFeedback();
  const [replacement, setReplacement] = useState('');

  function replaceInScope(scope: 'active' | 'all') {
    const { search, replaceMatches } = editorStore.getState();
    const { matches, activeIndex } = search;
    const replacedMatches = scope === 'all' ? matches : matches.slice(activeIndex, activeIndex + 1);
    if (!replaceMatches(replacedMatches, replacement)) return reportLimit();
    showToast(`Replaced ${formatQuantity(replacedMatches.length, 'match', 'matches')}`, 'success');
  }

  return (
    <View style={styles.row}>
      <InputField
        label="Replace with"
        placeholder="Replace with"
        value={replacement}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={styles.field}
        onChangeText={setReplacement}
      />
      <View style={styles.buttons}>
        <ActionButton
          label="Replace"
          variant="neutral"
          size="small"
          isDisabled={isDisabled}
          style={styles.button}
          onPress={() => replaceInScope('active')}
        />
        <ActionButton
          label="Replace all"
          size="small"
          isDisabled={isDisabled}
          style={styles.button}
          onPress={() => replaceInScope('all')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The field takes the spare width; the buttons stretch only on a line of their own.
  field: { flexGrow: 100, flexBasis: 104 },
  buttons: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1 },
});
