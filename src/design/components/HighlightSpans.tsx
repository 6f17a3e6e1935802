import { memo, useMemo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { doRangesOverlap, splitIntoSegments, type TextRange } from '@/text';

import { useDesignTheme } from '../theme';

// A keystroke or a move to the next match changes only one or two of several hundred spans.
const MemoizedText = memo(Text);

type HighlightSpansProps = {
  text: string;
  range: TextRange;
  matches: TextRange[];
  activeIndex?: number;
};

/** Renders `range` of `text` with `matches` highlighted. It must be nested in a `Text`. */
export function HighlightSpans({ text, range, matches, activeIndex }: HighlightSpansProps) {
  const { colors } = useDesignTheme();
  const styles = useMemo(
    () =>
      StyleSheet.create({
        match: { backgroundColor: colors.match, color: colors.onSurface },
        activeMatch: { backgroundColor: colors.activeMatch, color: colors.onActiveMatch },
      }),
    [colors],
  );
  const activeMatch = activeIndex === undefined ? undefined : matches[activeIndex];

  return splitIntoSegments(text, range, matches).map(({ start, end, isMatch }, index) => {
    const segmentText = text.slice(start, end);
    if (!isMatch) return segmentText;
    // Matches within one grapheme cluster share a segment, so the test is by range, not by index.
    const isActive = activeMatch && doRangesOverlap(activeMatch, { start, end });
    return (
      <MemoizedText
        key={index}
        testID={isActive ? 'active-match' : 'match'}
        style={isActive ? styles.activeMatch : styles.match}
      >
        {segmentText}
      </MemoizedText>
    );
  });
}
