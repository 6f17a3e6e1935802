import { Text } from 'react-native';

import { splitIntoSegments, type TextRange } from '@/text';

import { useDesignTheme } from '../theme';

type HighlightSpansProps = {
  text: string;
  range: TextRange;
  matches: TextRange[];
  activeIndex?: number;
};

/** Renders `range` of `text` with `matches` highlighted. It must be nested in a `Text`. */
export function HighlightSpans({ text, range, matches, activeIndex }: HighlightSpansProps) {
  const { colors } = useDesignTheme();
  const matchStyle = { backgroundColor: colors.match, color: colors.onSurface };
  const activeMatchStyle = { backgroundColor: colors.activeMatch, color: colors.onActiveMatch };

  return splitIntoSegments(text, range, matches).map(({ start, end, matchIndex }, index) => {
    const segmentText = text.slice(start, end);
    if (matchIndex === null) return segmentText;
    const isActive = matchIndex === activeIndex;
    return (
      <Text
        key={index}
        testID={isActive ? 'active-match' : 'match'}
        style={isActive ? activeMatchStyle : matchStyle}
      >
        {segmentText}
      </Text>
    );
  });
}
