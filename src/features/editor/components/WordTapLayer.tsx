import { memo, useCallback } from 'react';
import { StyleSheet, Text } from 'react-native';

import { INVISIBLE_TEXT_COLOR } from '@/design';
import { findWordRanges, type TextRange } from '@/text';
import { useDeferredResult } from '@/utilities/useDeferredResult';

import { BlockText } from './BlockText';

const MOUNT_DELAY_MS = 250;

type WordTapLayerProps = {
  text: string;
  block: TextRange;
  isRightToLeft: boolean;
  onPress: (offset: number) => void;
};

/**
 * A transparent copy of a block with one pressable span a word, since `Text` does not report which
 * character was tapped. It mounts late, so blocks that scroll past never pay for the spans.
 */
export const WordTapLayer = memo(function WordTapLayer({
  text,
  block,
  isRightToLeft,
  onPress,
}: WordTapLayerProps) {
  const findSpanStarts = useCallback(() => {
    const words = findWordRanges(text.slice(block.start, block.end));
    return [block.start, ...words.slice(1).map((word) => block.start + word.start)];
  }, [block, text]);
  const spanStarts = useDeferredResult(findSpanStarts, MOUNT_DELAY_MS);
  if (!spanStarts) return null;

  return (
    <BlockText isRightToLeft={isRightToLeft} style={styles.layer}>
      {spanStarts.map((start, index) => (
        <Text key={index} role="none" suppressHighlighting onPress={() => onPress(start)}>
          {text.slice(start, spanStarts[index + 1] ?? block.end)}
        </Text>
      ))}
    </BlockText>
  );
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, color: INVISIBLE_TEXT_COLOR },
});
