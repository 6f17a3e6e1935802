import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type RefObject } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/design';
import { useEditor } from '@/store/editor/EditorStoreContext';
import { findRangeIndex, type TextRange } from '@/text';

import { scrollLineIntoView, type LinePosition } from '../scrollLineIntoView';
import { BlockText } from './BlockText';

type CaretScrollerProps = {
  listRef: RefObject<FlashListRef<TextRange> | null>;
  text: string;
  blocks: TextRange[];
};

/**
 * Scrolls the list to the caret on each selection request. The caret's line within its block is
 * the height of an invisible copy of the block's text up to the caret.
 */
export function CaretScroller({ listRef, text, blocks }: CaretScrollerProps) {
  const request = useEditor((state) => state.selectionRequest);
  const caretOffset = useEditor((state) => state.selection.start);

  // A new key makes onLayout fire even when the height is unchanged.
  const [measurement, setMeasurement] = useState({ request, key: 0 });
  if (measurement.request !== request) setMeasurement({ request, key: measurement.key + 1 });

  const [line, setLine] = useState<LinePosition>();
  useEffect(() => {
    if (line && listRef.current) return scrollLineIntoView(listRef.current, line);
  }, [line, listRef]);

  const blockIndex = findRangeIndex(blocks, caretOffset - 1);
  const block = blocks[blockIndex];
  if (!request || !block) return null;

  // The whole word decides on which line the caret falls.
  const wordRemainder = /^\S{0,20}/u.exec(text.slice(caretOffset, block.end))?.[0] ?? '';

  return (
    <BlockText
      key={measurement.key}
      testID="caret-measurement"
      style={styles.measurement}
      onLayout={(event) => setLine({ blockIndex, bottom: event.nativeEvent.layout.height })}
    >
      {text.slice(block.start, caretOffset) + wordRemainder || ' '}
    </BlockText>
  );
}

const styles = StyleSheet.create({
  measurement: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    opacity: 0,
    pointerEvents: 'none',
  },
});
