import { StyleSheet, View } from 'react-native';

import { computeTargetProgress, type Card, type LengthTarget } from '@/cards';
import { Pill, ProgressTrack, spacing, ThemedText } from '@/design';
import { CheckIcon } from '@/design/icons';
import { describeTargetProgress } from '@/shared/describeTargetProgress';
import { useCardCounts } from '@/store/counts/useCardCounts';
import type { TextCounts } from '@/text';
import { formatCount, formatQuantity } from '@/utilities/formatCount';

export function CardCountFooter({ card }: { card: Card }) {
  const counts = useCardCounts(card.id, card.body);
  return (
    <View style={styles.footer}>
      <Pill label={counts ? formatQuantity(counts.words, 'word') : 'Counting…'} />
      {counts && card.target && <TargetStatus target={card.target} counts={counts} />}
    </View>
  );
}

function TargetStatus({ target, counts }: { target: LengthTarget; counts: TextCounts }) {
  const progress = computeTargetProgress(target, counts);
  const { label, tone } = describeTargetProgress(target, progress);
  if (progress.status !== 'inProgress') {
    return <Pill label={label} tone={tone} icon={tone === 'success' ? CheckIcon : undefined} />;
  }

  // "of 650" continues the word count beside it; any other unit has to be named.
  return (
    <View style={styles.progress}>
      <ProgressTrack fraction={progress.fraction} height={6} style={styles.track} />
      <ThemedText variant="metadata" color="onSurfaceVariant" style={styles.progressLabel}>
        {target.unit === 'words' ? `of ${formatCount(target.amount)}` : label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, maxWidth: '100%' },
  progressLabel: { flexShrink: 1 },
  track: { width: 84 },
});
