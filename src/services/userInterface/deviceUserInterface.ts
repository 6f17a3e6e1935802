import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, BackHandler } from 'react-native';

import { DeviceCardTextInput } from './DeviceCardTextInput';
import type { UserInterfaceServices } from './types';

export const deviceUserInterface: UserInterfaceServices = {
  CardTextInput: DeviceCardTextInput,

  interceptBackButton(onBack) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  },

  applySystemTheme(theme, backgroundColor) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    void setBackgroundColorAsync(backgroundColor);
  },
};
