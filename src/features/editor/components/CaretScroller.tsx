import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design';
import { useEditor } from '@/store/editor/EditorStoreContext';
import { findRangeIndex, type TextRange } from '@/text';

import { scrollLineIntoView } from '../scrollLineIntoView';
import { BlockText } from './BlockText';

// The word at the caret is measured whole, since it may wrap to the next line.
const WORD_REMAINDER = /^\S{0,20}/u;

function sliceThroughCaret(text: string, block: TextRange, caretOffset: number): string {
  const wordRemainder = WORD_REMAINDER.exec(text.slice(caretOffset, block.end))?.[0] ?? '';
  return text.slice(block.start, caretOffset) + wordRemainder;
}

type CaretScrollerProps = {
  listRef: RefObject<FlashListRef<TextRange> | null>;
  text: string;
  blocks: TextRange[];
};

/**
 * Scrolls the list to the caret on mounting and on each selection request. The caret's line within
 * its block is the height of an invisible copy of the block's text up to the caret.
 */
export function CaretScroller({ listRef, text, blocks }: CaretScrollerProps) {
  const request = useEditor((state) => state.selectionRequest);
  const caretOffset = useEditor((state) => state.selection.start);
  const copyRef = useRef<View>(null);
  const blockIndex = findRangeIndex(blocks, caretOffset - 1);
  const block = blocks[blockIndex];

  useLayoutEffect(() => {
    if (!listRef.current || !copyRef.current) return;
    const bottom = copyRef.current.getBoundingClientRect().height;
    return scrollLineIntoView(listRef.current, { blockIndex, bottom });
  }, [blockIndex, caretOffset, listRef, request]);

  return (
    <View ref={copyRef} collapsable={false} style={styles.copy}>
      <BlockText>{block && sliceThroughCaret(text, block, caretOffset)} </BlockText>
    </View>
  );
}

const styles = StyleSheet.create({
  copy: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    opacity: 0,
    pointerEvents: 'none',
  },
});
