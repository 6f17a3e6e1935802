import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, ThemedText, useIsCompactLayout } from '@/design';
import type { TextCounts } from '@/text';
import { formatCount } from '@/utilities/formatCount';

const countLabels = [
  ['letters', 'Letters'],
  ['words', 'Words'],
  ['sentences', 'Sentences'],
] as const;

type CountRowProps = { counts: TextCounts | undefined; isSelection: boolean };

export const CountRow = memo(function CountRow({ counts, isSelection }: CountRowProps) {
  const isCompact = useIsCompactLayout();
  const labelSeparator = isCompact ? '\n' : ' ';
  return (
    <View style={styles.row}>
      {isSelection && (
        <ThemedText variant="badge" color="onPrimaryContainer">
          Selected
        </ThemedText>
      )}
      {countLabels.map(([name, label], index) => (
        <Fragment key={name}>
          {index > 0 && !isSelection && !isCompact && (
            <ThemedText aria-hidden variant="metadata" color="onSurfaceVariant">
              ·
            </ThemedText>
          )}
          <ThemedText variant="metadata" color="onSurfaceVariant">
            {label + labelSeparator}
            <ThemedText variant="count" color={isSelection ? 'onPrimaryContainer' : 'onSurface'}>
              {counts ? formatCount(counts[name]) : '…'}
            </ThemedText>
          </ThemedText>
        </Fragment>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
