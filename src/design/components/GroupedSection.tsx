import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useDesignTheme } from '../theme';
import { ThemedText } from './ThemedText';

type GroupedSectionProps = { title: string; footnote?: string; children: ReactNode };

/** An uppercase label over a surface whose direct children are separated by dividers. */
export function GroupedSection({ title, footnote, children }: GroupedSectionProps) {
  const { colors, shadows } = useDesignTheme();
  return (
    <View style={styles.section}>
      <ThemedText
        role="heading"
        variant="sectionLabel"
        color="onSurfaceVariant"
        style={styles.text}
      >
        {title}
      </ThemedText>
      <View
        style={[
          styles.surface,
          { backgroundColor: colors.surface, borderColor: colors.outline, boxShadow: shadows.card },
        ]}
      >
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={[styles.divider, { backgroundColor: colors.outline }]} />}
            {child}
          </Fragment>
        ))}
      </View>
      {footnote !== undefined && (
        <ThemedText variant="metadata" color="onSurfaceVariant" style={styles.text}>
          {footnote}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  text: { paddingHorizontal: spacing.xs },
  surface: { borderRadius: radii.lg, borderWidth: 1, overflow: 'hidden' },
  divider: { height: StyleSheet.hairlineWidth, marginHorizontal: spacing.lg },
});
