import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, type Ref } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';

import { spacing } from '@/design';
import { useEditor } from '@/store/editor/EditorStoreContext';
import type { TextRange } from '@/text';

import { TextBlock } from './TextBlock';

// Blocks full of matches are costly, so few are rendered beyond the viewport.
const DRAW_DISTANCE = 100;

type BlockListProps = {
  ref: Ref<FlashListRef<TextRange>>;
  text: string;
  blocks: TextRange[];
  onLoad: () => void;
  onScrolledChange: (isScrolled: boolean) => void;
};

export const BlockList = memo(function BlockList({
  ref,
  text,
  blocks,
  onLoad,
  onScrolledChange,
}: BlockListProps) {
  const selectRange = useEditor((state) => state.selectRange);
  const moveCaret = useCallback(
    (offset: number) => selectRange({ start: offset, end: offset }),
    [selectRange],
  );

  return (
    <FlashList
      ref={ref}
      data={blocks}
      renderItem={({ item }) => <TextBlock text={text} block={item} onPress={moveCaret} />}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListFooterComponent={
        <Pressable tabIndex={-1} style={styles.footer} onPress={() => moveCaret(text.length)} />
      }
      onLoad={onLoad}
      onScroll={(event) => onScrolledChange(event.nativeEvent.contentOffset.y > 0)}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xl },
  footer: { height: 240 },
});
