import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceChips, GroupedSection, spacing, type Choice } from '@/design';
import { computeKeyWords, computeTopPhrases, type TermCount } from '@/text';

import { useTextAnalysis } from '../hooks/useTextAnalysis';
import { RankedRow } from './RankedRow';
import { SectionMessage } from './SectionMessage';

type ListKind = 'allWords' | 'keyWords' | 'phrases';

const listChoices: Choice<ListKind>[] = [
  { value: 'allWords', label: 'All words' },
  { value: 'keyWords', label: 'Key words' },
  { value: 'phrases', label: 'Phrases' },
];

const analyzers = { allWords: undefined, keyWords: computeKeyWords, phrases: computeTopPhrases };

const emptyMessages: Record<ListKind, string> = {
  allWords: 'No words yet',
  keyWords: 'No key words yet',
  phrases: 'No repeated phrases',
};

type RepetitionSectionProps = {
  text: string;
  wordCount: number | undefined;
  topWords: TermCount[] | undefined;
  onSelectTerm: (term: string) => void;
};

export function RepetitionSection({
  text,
  wordCount,
  topWords,
  onSelectTerm,
}: RepetitionSectionProps) {
  const [listKind, setListKind] = useState<ListKind>('allWords');
  const analyzedTerms = useTextAnalysis(text, analyzers[listKind]);
  const terms = listKind === 'allWords' ? topWords : analyzedTerms;

  return (
    <GroupedSection title={listKind === 'phrases' ? 'Top 10 phrases' : 'Top 10 words'}>
      <View style={styles.content}>
        <View style={styles.chips}>
          <ChoiceChips
            label="Repetition list"
            choices={listChoices}
            selectedValue={listKind}
            onSelect={setListKind}
          />
        </View>
        {!terms && (
          <View style={styles.pendingRows}>
            <SectionMessage message="Counting…" />
          </View>
        )}
        {terms?.length === 0 && <SectionMessage message={emptyMessages[listKind]} />}
        {terms?.map((term, index) => (
          <RankedRow
            key={term.word}
            rank={index + 1}
            term={term}
            maxCount={terms[0]?.count ?? term.count}
            share={listKind === 'keyWords' && wordCount ? term.count / wordCount : undefined}
            hasWideLabel={listKind === 'phrases'}
            onPress={() => onSelectTerm(term.word)}
          />
        ))}
      </View>
    </GroupedSection>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm },
  chips: { paddingHorizontal: 14 },
  // The height of ten rows, so that the sections below stay still when the rows arrive.
  pendingRows: { height: 440 },
});
