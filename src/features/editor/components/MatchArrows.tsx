import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconAction, spacing } from '@/design';
import { CaretDownIcon, CaretUpIcon } from '@/design/icons';
import { useEditor, useEditorStore } from '@/store/editor/EditorStoreContext';
import { getActiveMatch } from '@/store/editor/searchState';
import { createMatchExcerpt } from '@/text';
import { formatCount } from '@/utilities/formatCount';

export function MatchArrows() {
  const editorStore = useEditorStore();
  const isDisabled = useEditor((state) => state.search.matches.length === 0);

  function moveAndAnnounce(step: 1 | -1) {
    editorStore.getState().moveActiveMatch(step);
    const { text, search } = editorStore.getState();
    const match = getActiveMatch(search);
    if (!match) return;
    const position = `${formatCount(search.activeIndex + 1)} of ${formatCount(search.matches.length)}`;
    AccessibilityInfo.announceForAccessibility(
      `${position}: ${createMatchExcerpt(text, match).text}`,
    );
  }

  return (
    <View style={styles.arrows}>
      <IconAction
        icon={CaretUpIcon}
        label="Previous match"
        isDisabled={isDisabled}
        onPress={() => moveAndAnnounce(-1)}
      />
      <IconAction
        icon={CaretDownIcon}
        label="Next match"
        isDisabled={isDisabled}
        onPress={() => moveAndAnnounce(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ arrows: { flexDirection: 'row', marginRight: -spacing.md } });
