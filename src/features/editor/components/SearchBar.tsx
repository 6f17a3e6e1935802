import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconAction, SearchField, spacing, useDesignTheme, useIsCompactLayout } from '@/design';
import { SwapIcon } from '@/design/icons';
import { useBackInterceptor } from '@/shared/useBackInterceptor';
import { useEditor } from '@/store/editor/EditorStoreContext';

import { HideKeyboardButton } from './HideKeyboardButton';
import { MatchArrows } from './MatchArrows';
import { MatchCount } from './MatchCount';
import { ReplaceRow } from './ReplaceRow';

export function SearchBar() {
  const { colors } = useDesignTheme();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const query = useEditor((state) => state.search.query);
  const setQuery = useEditor((state) => state.setQuery);
  const moveActiveMatch = useEditor((state) => state.moveActiveMatch);
  const recordSearchFieldFocus = useEditor((state) => state.recordSearchFieldFocus);
  const [isReplaceVisible, setIsReplaceVisible] = useState(false);
  const hasQuery = query !== '';
  if (!hasQuery && isReplaceVisible) setIsReplaceVisible(false);

  useBackInterceptor(hasQuery, () => setQuery(''));

  const replaceToggle = (
    <IconAction
      icon={SwapIcon}
      label="Show replace"
      color="onPrimaryContainer"
      weight={isReplaceVisible ? 'fill' : 'regular'}
      aria-expanded={isReplaceVisible}
      onPress={() => setIsReplaceVisible(!isReplaceVisible)}
    />
  );

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outline,
          paddingBottom: insets.bottom + spacing.sm,
        },
      ]}
    >
      {hasQuery && isCompact && (
        <View style={styles.compactRow}>
          <MatchCount />
          <MatchArrows />
        </View>
      )}
      <View style={styles.row}>
        <SearchField
          label="Search in card"
          value={query}
          leading={hasQuery ? replaceToggle : undefined}
          trailing={hasQuery && !isCompact && <MatchCount />}
          submitBehavior="submit"
          style={styles.field}
          onFocusChange={recordSearchFieldFocus}
          onChangeText={setQuery}
          onSubmitEditing={() => moveActiveMatch(1)}
        />
        {hasQuery && !isCompact && <MatchArrows />}
        {!hasQuery && <HideKeyboardButton />}
      </View>
      {isReplaceVisible && <ReplaceRow />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    marginHorizontal: -1,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  compactRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
  },
  field: { flex: 1 },
});
