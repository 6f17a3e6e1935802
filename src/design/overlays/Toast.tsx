import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { ThemedText } from '../components/ThemedText';
import { CheckCircleIcon, InfoIcon, WarningCircleIcon } from '../icons';
import { iconSizes, radii, spacing, useDesignTheme } from '../theme';
import { CurrentToastContext } from './ToastProvider';

const severityIcons = { success: CheckCircleIcon, info: InfoIcon, error: WarningCircleIcon };

/** Draws the current toast. `ToastProvider` announces it and times it. */
export function Toast({ bottomOffset }: { bottomOffset: number }) {
  const toast = use(CurrentToastContext);
  const { colors, shadows } = useDesignTheme();
  if (!toast) return null;
  const SeverityIcon = severityIcons[toast.severity];

  return (
    <Snackbar
      visible
      duration={Infinity}
      elevation={0}
      accessibilityLiveRegion="none"
      wrapperStyle={[styles.wrapper, { paddingBottom: bottomOffset }]}
      style={[styles.pill, { boxShadow: shadows.overlay }]}
      contentStyle={styles.content}
      onDismiss={() => undefined}
    >
      <View style={styles.row}>
        <SeverityIcon size={iconSizes.field} weight="fill" color={colors.inverseOnSurface} />
        <ThemedText variant="toast" color="inverseOnSurface" style={styles.message}>
          {toast.message}
        </ThemedText>
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center', pointerEvents: 'none' },
  pill: { minHeight: 0, margin: spacing.md, borderRadius: radii.xxl },
  // Yoga honours flexBasis 'auto' only if the Snackbar's own `flex: 1` is reset.
  content: { flex: 0, flexShrink: 1, flexBasis: 'auto', marginVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flexShrink: 1 },
});
