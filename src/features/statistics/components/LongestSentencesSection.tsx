import { StyleSheet, View } from 'react-native';

import {
  GroupedSection,
  iconSizes,
  Pill,
  PressableRow,
  spacing,
  ThemedText,
  useDesignTheme,
} from '@/design';
import { CaretRightIcon } from '@/design/icons';
import { createExcerpt, findLongestSentences, type TextRange } from '@/text';
import { formatQuantity } from '@/utilities/formatCount';

import { useTextAnalysis } from '../hooks/useTextAnalysis';
import { SectionMessage } from './SectionMessage';

const EXCERPT_LENGTH = 120;

type LongestSentencesSectionProps = { text: string; onSelectSentence: (range: TextRange) => void };

export function LongestSentencesSection({ text, onSelectSentence }: LongestSentencesSectionProps) {
  const { colors } = useDesignTheme();
  const sentences = useTextAnalysis(text, findLongestSentences);

  return (
    <GroupedSection title="Longest sentences">
      {!sentences && <SectionMessage message="Counting…" />}
      {sentences?.length === 0 && <SectionMessage message="No sentences yet" />}
      {sentences?.map(({ start, end, wordCount }) => (
        <PressableRow
          key={start}
          testID="sentence-row"
          accessibilityHint="Selects it in the card"
          onPress={() => onSelectSentence({ start, end })}
        >
          <View style={styles.sentence}>
            <ThemedText>{createExcerpt(text.slice(start, end), EXCERPT_LENGTH)}</ThemedText>
            <View style={styles.wordCount}>
              <Pill label={formatQuantity(wordCount, 'word')} />
            </View>
          </View>
          <CaretRightIcon size={iconSizes.metadata} color={colors.onSurfaceVariant} />
        </PressableRow>
      ))}
    </GroupedSection>
  );
}

const styles = StyleSheet.create({
  sentence: { flex: 1, gap: spacing.sm, paddingVertical: 14 },
  wordCount: { alignItems: 'flex-start' },
});
