import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useDesignTheme } from '@/design';
import { useEditor } from '@/store/editor/EditorStoreContext';

import { DeferredInput } from './DeferredInput';
import { MatchView } from './MatchView';
import { TextInputView } from './TextInputView';

/** The card's text: the input, and over it the view that highlights every match. */
export function TextSurface() {
  const { colors } = useDesignTheme();
  const isTyping = useEditor((state) => state.inputFocus === 'focused' || state.text === '');
  const isSearchFieldFocused = useEditor((state) => state.isSearchFieldFocused);
  const hasMatches = useEditor((state) => state.search.matches.length > 0);

  // The input cannot be scrolled to an offset. A scrolled match view therefore outlasts its
  // matches until the text is tapped, so that clearing the query does not move the text.
  const [isMatchViewScrolled, setIsMatchViewScrolled] = useState(false);
  if (isTyping && isMatchViewScrolled) setIsMatchViewScrolled(false);
  const isMatchViewVisible = !isTyping && (hasMatches || isMatchViewScrolled);

  return (
    <View
      style={[styles.surface, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <DeferredInput>
        <TextInputView isCovered={isMatchViewVisible} />
      </DeferredInput>
      {/* It mounts hidden when the search field takes focus, to be ready for the first letter. */}
      {(isMatchViewVisible || isSearchFieldFocused) && (
        <MatchView isVisible={isMatchViewVisible} onScrolledChange={setIsMatchViewScrolled} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    flex: 1,
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
    overflow: 'hidden',
  },
});
