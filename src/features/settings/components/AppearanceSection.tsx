import { StyleSheet } from 'react-native';

import {
  cardTypography,
  GroupedSection,
  radii,
  spacing,
  ThemedText,
  useDesignTheme,
} from '@/design';
import { PaletteIcon, TextAaIcon } from '@/design/icons';
import { useSetting } from '@/store/StoresContext';

import { SettingRow } from './SettingRow';

export function AppearanceSection() {
  const { colors } = useDesignTheme();
  const textSize = useSetting('textSize');

  return (
    <GroupedSection title="Appearance">
      <SettingRow
        name="theme"
        icon={PaletteIcon}
        title="Theme"
        choices={[
          { value: 'system', label: 'System' },
          { value: 'light', label: 'Light' },
          { value: 'dark', label: 'Dark' },
        ]}
      />
      <SettingRow
        name="textSize"
        icon={TextAaIcon}
        title="Text size"
        choices={[
          { value: 'small', label: 'Small' },
          { value: 'medium', label: 'Medium' },
          { value: 'large', label: 'Large' },
          { value: 'extraLarge', label: 'Largest' },
        ]}
      >
        <ThemedText
          style={[
            styles.sample,
            cardTypography[textSize],
            { backgroundColor: colors.surfaceVariant },
          ]}
        >
          This is how your writing will look.
        </ThemedText>
      </SettingRow>
    </GroupedSection>
  );
}

const styles = StyleSheet.create({
  sample: { marginVertical: spacing.sm, padding: spacing.md, borderRadius: radii.md },
});
