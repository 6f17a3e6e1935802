import { Pressable, StyleSheet, View } from 'react-native';

import { HighlightSpans, spacing } from '@/design';
import { useEditor } from '@/store/editor/EditorStoreContext';
import { getActiveMatch } from '@/store/editor/searchState';
import { detectTextDirection, doRangesOverlap, type TextRange } from '@/text';

import { BlockText } from './BlockText';
import { WordTapLayer } from './WordTapLayer';

type TextBlockProps = { text: string; block: TextRange; onPress: (offset: number) => void };

export function TextBlock({ text, block, onPress }: TextBlockProps) {
  const matches = useEditor((state) => state.search.matches);
  // Only the blocks that gain or lose the active match render when it moves.
  const activeIndex = useEditor(({ search }) => {
    const match = getActiveMatch(search);
    const isInBlock = match && doRangesOverlap(match, block);
    return isInBlock ? search.activeIndex : undefined;
  });
  const isRightToLeft = detectTextDirection(text.slice(block.start, block.end)) === 'rtl';

  return (
    <Pressable tabIndex={-1} style={styles.block} onPress={() => onPress(block.end)}>
      <View>
        <BlockText isRightToLeft={isRightToLeft}>
          {block.start === block.end ? (
            ' '
          ) : (
            <HighlightSpans text={text} range={block} matches={matches} activeIndex={activeIndex} />
          )}
        </BlockText>
        <WordTapLayer text={text} block={block} isRightToLeft={isRightToLeft} onPress={onPress} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({ block: { paddingHorizontal: spacing.xl } });
