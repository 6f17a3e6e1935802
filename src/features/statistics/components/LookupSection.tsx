import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedSection, SearchField, spacing, ThemedText, useAnnouncement } from '@/design';
import { countWordOccurrences, findWordRanges } from '@/text';
import { formatQuantity } from '@/utilities/formatCount';

import { useTextAnalysis } from '../hooks/useTextAnalysis';

const SINGLE_WORD_MESSAGE = 'Enter a single word';

export function LookupSection({ text }: { text: string }) {
  const [input, setInput] = useState('');
  const entry = input.trim();
  return (
    <GroupedSection title="Look up a word">
      <View style={styles.content}>
        <SearchField
          label="Look up a word"
          placeholder="Type a word"
          clearLabel="Clear word"
          value={input}
          onChangeText={setInput}
        />
        {entry !== '' && <LookupResult text={text} entry={entry} />}
      </View>
    </GroupedSection>
  );
}

function LookupResult({ text, entry }: { text: string; entry: string }) {
  const [wordRange, ...otherWordRanges] = findWordRanges(entry);
  if (!wordRange || otherWordRanges.length > 0) return <SingleWordMessage />;
  return <OccurrenceCount text={text} word={entry.slice(wordRange.start, wordRange.end)} />;
}

function SingleWordMessage() {
  useAnnouncement(SINGLE_WORD_MESSAGE);
  return <ThemedText color="onErrorContainer">{SINGLE_WORD_MESSAGE}</ThemedText>;
}

function OccurrenceCount({ text, word }: { text: string; word: string }) {
  const countOccurrences = useCallback((body: string) => countWordOccurrences(body, word), [word]);
  const count = useTextAnalysis(text, countOccurrences);
  const prefix = `'${word}' appears `;
  const quantity = count === undefined ? undefined : formatQuantity(count, 'time');
  useAnnouncement(quantity && prefix + quantity);

  return (
    <ThemedText>
      {prefix}
      <ThemedText variant="count" color="onPrimaryContainer">
        {quantity ?? '…'}
      </ThemedText>
    </ThemedText>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: 14 } });
