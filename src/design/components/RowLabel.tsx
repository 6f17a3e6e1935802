import { StyleSheet, View } from 'react-native';

import type { Icon } from '../icons';
import { spacing, type Tone } from '../theme';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';

type RowLabelProps = { icon: Icon; tone?: Tone; title: string; description?: string };

/** The icon tile, title and description of a grouped row. */
export function RowLabel({ icon, tone, title, description }: RowLabelProps) {
  return (
    <View style={styles.label}>
      <IconTile icon={icon} tone={tone} size="row" />
      <View style={styles.text}>
        <ThemedText>{title}</ThemedText>
        {description !== undefined && (
          <ThemedText variant="metadata" color="onSurfaceVariant">
            {description}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 50,
    paddingVertical: 10,
  },
  text: { flexShrink: 1 },
});
