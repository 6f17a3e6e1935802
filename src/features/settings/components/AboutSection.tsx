import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { GroupedSection, RowLabel, spacing, ThemedText } from '@/design';
import { InfoIcon, ShieldCheckIcon } from '@/design/icons';

export function AboutSection() {
  return (
    <GroupedSection title="About">
      <View accessible style={styles.row}>
        <RowLabel
          icon={ShieldCheckIcon}
          tone="success"
          title="Private by design"
          description="Inktally has no account, ads or tracking, and never goes online. Your writing leaves this phone only when you share or export it."
        />
      </View>
      <View accessible style={styles.row}>
        <RowLabel icon={InfoIcon} title="Version" />
        <ThemedText color="onSurfaceVariant">{Constants.expoConfig?.version}</ThemedText>
      </View>
    </GroupedSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
});
