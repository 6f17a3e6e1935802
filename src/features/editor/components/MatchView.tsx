import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { spacing, useDesignTheme } from '@/design';
import { useEditor } from '@/store/editor/EditorStoreContext';
import { splitIntoBlocks, type TextRange } from '@/text';

import { CaretScroller } from './CaretScroller';
import { TextBlock } from './TextBlock';

/**
 * The text as a virtualized list with every match highlighted. Screen readers skip it and use the
 * input below, which holds the same text.
 */
export function MatchView({ onScroll }: { onScroll: (offset: number) => void }) {
  const { colors } = useDesignTheme();
  const text = useEditor((state) => state.text);
  const selectRange = useEditor((state) => state.selectRange);
  const blocks = useMemo(() => splitIntoBlocks(text), [text]);
  const listRef = useRef<FlashListRef<TextRange>>(null);
  const [isListReady, setIsListReady] = useState(false);

  const placeCaret = useCallback(
    (offset: number) => selectRange({ start: offset, end: offset }),
    [selectRange],
  );
  const renderBlock = useCallback(
    ({ item }: { item: TextRange }) => <TextBlock text={text} block={item} onPress={placeCaret} />,
    [placeCaret, text],
  );

  return (
    <View
      aria-hidden
      testID="match-view"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}
    >
      <FlashList
        ref={listRef}
        data={blocks}
        renderItem={renderBlock}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListFooterComponent={
          <Pressable tabIndex={-1} style={styles.footer} onPress={() => placeCaret(text.length)} />
        }
        onLoad={() => setIsListReady(true)}
        onScroll={(event) => onScroll(event.nativeEvent.contentOffset.y)}
      />
      {isListReady && <CaretScroller listRef={listRef} text={text} blocks={blocks} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xl },
  footer: { height: 240 },
});
