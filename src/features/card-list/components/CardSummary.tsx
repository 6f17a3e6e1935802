import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { HighlightSpans, IconTile, ThemedText } from '@/design';
import { FileTextIcon } from '@/design/icons';
import { createExcerpt, createMatchExcerpt, type TextRange } from '@/text';

import { formatEditDate } from '../formatEditDate';
import type { CardListEntry } from '../hooks/useCardSearch';
import { CardCountFooter } from './CardCountFooter';
import { CardSurface } from './CardSurface';

const EXCERPT_LENGTH = 80;

function MatchedText({ text, match }: { text: string; match?: TextRange }) {
  if (!match) return text;
  return <HighlightSpans text={text} range={{ start: 0, end: text.length }} matches={[match]} />;
}

export const CardSummary = memo(function CardSummary({
  card,
  titleMatch,
  bodyMatch,
  currentDate,
}: CardListEntry & { currentDate: Date }) {
  const excerpt = bodyMatch
    ? createMatchExcerpt(card.body, bodyMatch)
    : { text: createExcerpt(card.body, EXCERPT_LENGTH) || 'No text yet' };

  return (
    <CardSurface>
      <View style={styles.heading}>
        <IconTile icon={FileTextIcon} size="card" />
        <View style={styles.headingText}>
          <ThemedText variant="rowTitle" numberOfLines={2} style={styles.title}>
            <MatchedText text={card.title} match={titleMatch} />
          </ThemedText>
          <ThemedText variant="metadata" color="onSurfaceVariant">
            {formatEditDate(card.updatedAt, currentDate)}
          </ThemedText>
        </View>
      </View>
      <ThemedText variant="metadata" color="onSurfaceVariant">
        <MatchedText {...excerpt} />
      </ThemedText>
      <CardCountFooter card={card} />
    </CardSurface>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  headingText: { flex: 1 },
  title: { textAlign: 'left' },
});
