import { Stack } from 'expo-router';

import { useDesignTheme } from '@/design';

export function ScreenStack() {
  const { colors, animation } = useDesignTheme();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: animation.scale === 0 ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.background },
      }}
    />
  );
}
