import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTheme } from '@/design';
import { useEditor } from '@/store/editor/EditorStoreContext';
import { splitIntoBlocks, type TextRange } from '@/text';

import { BlockList } from './BlockList';
import { CaretScroller } from './CaretScroller';

type MatchViewProps = { isVisible: boolean; onScrolledChange: (isScrolled: boolean) => void };

/**
 * The text as a virtualized list with every match highlighted. Screen readers skip it and use the
 * input below, which holds the same text.
 */
export function MatchView({ isVisible, onScrolledChange }: MatchViewProps) {
  const { colors } = useDesignTheme();
  const text = useEditor((state) => state.text);
  const blocks = useMemo(() => splitIntoBlocks(text), [text]);
  const listRef = useRef<FlashListRef<TextRange>>(null);
  const [isListReady, setIsListReady] = useState(false);
  const markListReady = useCallback(() => setIsListReady(true), []);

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
      <BlockList
        ref={listRef}
        text={text}
        blocks={blocks}
        onLoad={markListReady}
        onScrolledChange={onScrolledChange}
      />
      {isVisible && isListReady && <CaretScroller listRef={listRef} text={text} blocks={blocks} />}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
