import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { spacing, useDesignTheme } from '@/design';
import { useEditor } from '@/store/editor/EditorStoreContext';
import { splitIntoBlocks, type TextRange } from '@/text';

import { CaretScroller } from './CaretScroller';
import { TextBlock } from './TextBlock';

// Blocks full of matches are costly, so few are rendered beyond the viewport.
const DRAW_DISTANCE = 100;

type MatchViewProps = { isVisible: boolean; onScroll: (offset: number) => void };

/**
 * The text as a virtualized list with every match highlighted. Screen readers skip it and use the
 * input below, which holds the same text.
 */
export function MatchView({ isVisible, onScroll }: MatchViewProps) {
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
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.surface },
        !isVisible && styles.hidden,
      ]}
    >
      <FlashList
        ref={listRef}
        data={blocks}
        renderItem={renderBlock}
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={styles.content}
        ListFooterComponent={
          <Pressable tabIndex={-1} style={styles.footer} onPress={() => placeCaret(text.length)} />
        }
        onLoad={() => setIsListReady(true)}
        onScroll={(event) => onScroll(event.nativeEvent.contentOffset.y)}
      />
      {isVisible && isListReady && <CaretScroller listRef={listRef} text={text} blocks={blocks} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
  content: { paddingTop: spacing.xl },
  footer: { height: 240 },
});
