import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  PressableRow,
  ProgressTrack,
  radii,
  spacing,
  ThemedText,
  useDesignTheme,
  useIsCompactLayout,
} from '@/design';
import type { TermCount } from '@/text';
import { formatCount, formatQuantity } from '@/utilities/formatCount';

const RANK_SIZE = 26;
const DIGIT_WIDTH = 9.5;
// At a larger scale the word needs the bar's width.
const MAX_FONT_SCALE_WITH_BAR = 1.4;

function formatShare(share: number): string {
  return share < 0.001 ? '<0.1%' : `${(share * 100).toFixed(1)}%`;
}

type RankedRowProps = {
  rank: number;
  term: TermCount;
  maxCount: number;
  /** The term's fraction of all words, if it is to be shown. */
  share: number | undefined;
  hasWideLabel: boolean;
  onPress: () => void;
};

export function RankedRow({ rank, term, maxCount, share, hasWideLabel, onPress }: RankedRowProps) {
  const { colors } = useDesignTheme();
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const shareText = share === undefined ? undefined : formatShare(share);
  const description = [term.word, formatQuantity(term.count, 'time'), shareText].filter(Boolean);
  const rankSize = RANK_SIZE * fontScale;
  // Every row reserves the width of the largest count, so that the bars line up.
  const countWidth = formatCount(maxCount).length * DIGIT_WIDTH * fontScale;

  return (
    <PressableRow
      testID="ranked-row"
      aria-label={`${rank}. ${description.join(', ')}`}
      accessibilityHint="Highlights it in the card"
      onPress={onPress}
    >
      <View
        style={[
          styles.rank,
          { width: rankSize, height: rankSize, backgroundColor: colors.primaryContainer },
        ]}
      >
        <ThemedText variant="badge" color="onPrimaryContainer">
          {rank}
        </ThemedText>
      </View>
      <View style={styles.label}>
        <ThemedText numberOfLines={4} style={styles.word}>
          {term.word}
        </ThemedText>
        {shareText && (
          <ThemedText variant="metadata" color="onSurfaceVariant">
            {shareText}
          </ThemedText>
        )}
      </View>
      {fontScale <= MAX_FONT_SCALE_WITH_BAR && (
        <ProgressTrack
          fraction={term.count / maxCount}
          height={8}
          style={{ width: hasWideLabel || isCompact ? '20%' : '38%' }}
        />
      )}
      <ThemedText variant="count" style={[styles.count, { minWidth: countWidth }]}>
        {formatCount(term.count)}
      </ThemedText>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  rank: { borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
  label: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    paddingVertical: spacing.xs,
  },
  word: { flexShrink: 1, fontWeight: '600' },
  count: { textAlign: 'right' },
});
