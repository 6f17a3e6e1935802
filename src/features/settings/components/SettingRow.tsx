import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Settings, SettingsChanges } from '@/cards';
import { ChoiceChips, RowLabel, spacing, useShowToast, type Choice } from '@/design';
import type { Icon } from '@/design/icons';
import { useSetting, useStores } from '@/store/StoresContext';

type SettingRowProps<Name extends keyof SettingsChanges> = {
  name: Name;
  icon: Icon;
  title: string;
  choices: Choice<Settings[Name]>[];
  children?: ReactNode;
};

export function SettingRow<Name extends keyof SettingsChanges>({
  name,
  icon,
  title,
  choices,
  children,
}: SettingRowProps<Name>) {
  const { settingsStore } = useStores();
  const selectedValue = useSetting(name);
  const showToast = useShowToast();

  function saveValue(value: Settings[Name]) {
    settingsStore
      .getState()
      .updateSettings({ [name]: value })
      .catch(() => showToast("Couldn't save the setting", 'error'));
  }

  return (
    <View style={styles.row}>
      <RowLabel icon={icon} title={title} />
      <ChoiceChips
        label={title}
        choices={choices}
        selectedValue={selectedValue}
        onSelect={saveValue}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
