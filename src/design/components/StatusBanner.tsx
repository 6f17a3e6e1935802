import { StyleSheet, View } from 'react-native';
import { Banner } from 'react-native-paper';

import { WarningCircleIcon } from '../icons';
import { iconSizes, radii, spacing, toneRoles, useDesignTheme } from '../theme';
import { useAnnouncement } from '../useAnnouncement';
import { ActionButton } from './ActionButton';
import { ThemedText } from './ThemedText';

type StatusBannerProps = {
  tone: 'warning' | 'error';
  message: string;
  action?: { label: string; onPress: () => void };
};

export function StatusBanner({ tone, message, action }: StatusBannerProps) {
  const { colors } = useDesignTheme();
  const { container, onContainer } = toneRoles[tone];
  useAnnouncement(message);

  return (
    <View style={[styles.container, { backgroundColor: colors[container] }]}>
      <WarningCircleIcon size={iconSizes.field} weight="bold" color={colors[onContainer]} />
      <Banner visible elevation={0} style={styles.banner} contentStyle={styles.bannerContent}>
        <ThemedText variant="control" color={onContainer}>
          {message}
        </ThemedText>
      </Banner>
      {action && <ActionButton variant="text" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  // Paper's Banner has fixed inner margins of 24 above, 16 below and 16 at the sides.
  banner: { flex: 1, marginHorizontal: -spacing.sm, backgroundColor: 'transparent' },
  bannerContent: { marginTop: -spacing.md, marginBottom: -spacing.xs },
});
