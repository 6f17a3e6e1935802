import { StyleSheet, View } from 'react-native';

import type { Icon } from '../icons';
import { spacing, type Tone } from '../theme';
import { ActionButton } from './ActionButton';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';

type CenteredMessageProps = {
  icon: Icon;
  tone?: Tone;
  title: string;
  description?: string;
  action: { label: string; onPress: () => void };
};

/** An empty or error state with the action that leads out of it. */
export function CenteredMessage({ icon, tone, title, description, action }: CenteredMessageProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="screen" />
      <View style={styles.message}>
        <ThemedText variant="sectionTitle" style={styles.text}>
          {title}
        </ThemedText>
        {description !== undefined && (
          <ThemedText color="onSurfaceVariant" style={styles.text}>
            {description}
          </ThemedText>
        )}
      </View>
      <ActionButton variant="outlined" {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxxl,
  },
  message: { gap: spacing.sm, maxWidth: 360 },
  text: { textAlign: 'center' },
});
