import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ThemedText } from '../components/ThemedText';
import { spacing, useDesignTheme } from '../theme';
import { useAnnouncement } from '../useAnnouncement';
import { DialogFrame } from './DialogFrame';

export function ProgressDialog({ message }: { message: string }) {
  const { colors } = useDesignTheme();
  useAnnouncement(message);
  return (
    <DialogFrame label={message}>
      <View style={styles.content}>
        <ActivityIndicator
          role="progressbar"
          aria-label={message}
          size="large"
          color={colors.primary}
        />
        <ThemedText variant="button">{message}</ThemedText>
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.md },
});
