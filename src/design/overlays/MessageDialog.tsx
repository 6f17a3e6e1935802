import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../components/IconTile';
import { ThemedText } from '../components/ThemedText';
import type { Icon } from '../icons';
import { spacing, type Tone } from '../theme';
import { DialogFrame } from './DialogFrame';

type MessageDialogProps = {
  icon: Icon;
  tone: Tone;
  title: string;
  paragraphs: string[];
  onDismiss: () => void;
  /** The dialog's buttons. */
  children: ReactNode;
};

export function MessageDialog({
  icon,
  tone,
  title,
  paragraphs,
  onDismiss,
  children,
}: MessageDialogProps) {
  return (
    <DialogFrame label={title} onDismiss={onDismiss}>
      <View style={styles.message}>
        <IconTile icon={icon} tone={tone} size="dialog" />
        <ThemedText role="heading" variant="dialogTitle" style={[styles.text, styles.title]}>
          {title}
        </ThemedText>
        {paragraphs.map((paragraph, index) => (
          <ThemedText key={index} color="onSurfaceVariant" style={styles.text}>
            {paragraph}
          </ThemedText>
        ))}
      </View>
      {children}
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  title: { marginTop: spacing.xs },
  text: { alignSelf: 'stretch', textAlign: 'center' },
});
