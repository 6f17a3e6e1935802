import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  GroupedSection,
  iconSizes,
  PressableRow,
  RowLabel,
  spacing,
  ThemedText,
  useDesignTheme,
} from '@/design';
import { CaretDownIcon, CaretUpIcon, QuestionIcon } from '@/design/icons';

const countingRules = {
  Letters:
    'Everything you can see, including digits and punctuation. An emoji or an accented letter counts as one. Spaces and line breaks are left out.',
  Words:
    'Letters or digits in a row. “Don’t” and “well-known” are one word each; “3.50” is two. Chinese, Japanese and Thai have no spaces between words, so go by Letters there.',
  Sentences:
    'A sentence ends at a period, question mark, exclamation mark or ellipsis, in any script. The period in “Dr.” ends one too; the one in “3.50” does not. An unfinished last sentence counts.',
  Paragraphs: 'Every line break starts a new one. Blank lines are left out.',
  'Empty spaces': 'Spaces and tabs. Characters with spaces is Letters plus Empty spaces.',
  Repetition:
    'Capitals make no difference, accents do. Key words leaves out common words such as “the”. A phrase is two to five words within one sentence.',
};

export function CountingRulesSection() {
  const { colors } = useDesignTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const CaretIcon = isExpanded ? CaretUpIcon : CaretDownIcon;

  return (
    <GroupedSection title="Help">
      <PressableRow aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <RowLabel icon={QuestionIcon} title="How counts work" />
        <CaretIcon size={iconSizes.metadata} color={colors.onSurfaceVariant} />
      </PressableRow>
      {isExpanded &&
        Object.entries(countingRules).map(([name, rule]) => (
          <View key={name} accessible style={styles.rule}>
            <ThemedText variant="button">{name}</ThemedText>
            <ThemedText color="onSurfaceVariant">{rule}</ThemedText>
          </View>
        ))}
    </GroupedSection>
  );
}

const styles = StyleSheet.create({
  rule: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
