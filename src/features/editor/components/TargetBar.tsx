import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeTargetProgress, type LengthTarget, type TargetProgress } from '@/cards';
import { ProgressTrack, spacing, ThemedText, toneRoles } from '@/design';
import { useServices } from '@/services/ServicesContext';
import { describeTargetProgress } from '@/shared/describeTargetProgress';
import type { TextCounts } from '@/text';

function useGoalHaptic(status: TargetProgress['status'] | undefined): void {
  const { haptics } = useServices();
  const previousStatusRef = useRef(status);
  useEffect(() => {
    if (previousStatusRef.current === 'inProgress' && status === 'reached') {
      haptics.triggerFeedback('goalReached');
    }
    previousStatusRef.current = status;
  }, [haptics, status]);
}

type TargetBarProps = { target: LengthTarget; counts: TextCounts | undefined };

export const TargetBar = memo(function TargetBar({ target, counts }: TargetBarProps) {
  const progress = counts && computeTargetProgress(target, counts);
  useGoalHaptic(progress?.status);
  const { label, tone } = progress
    ? describeTargetProgress(target, progress)
    : ({ label: '…', tone: 'primary' } as const);

  return (
    <View style={styles.row}>
      <ProgressTrack
        fraction={progress?.fraction ?? 0}
        height={4}
        tone={tone}
        style={styles.track}
      />
      <ThemedText
        variant={tone === 'primary' ? 'metadata' : 'control'}
        color={tone === 'primary' ? 'onSurfaceVariant' : toneRoles[tone].onContainer}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: { flex: 1, minWidth: spacing.xxxl },
  label: { flexShrink: 1, lineHeight: 19 },
});
