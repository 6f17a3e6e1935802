import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PressScale, radii, spacing, useDesignTheme } from '@/design';
import { PlusIcon } from '@/design/icons';

const BUTTON_SIZE = 58;

/** The height that the button occupies above the bottom safe-area inset. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + spacing.xl;

export function AddCardButton({ onPress }: { onPress: () => void }) {
  const { colors, shadows } = useDesignTheme();
  const insets = useSafeAreaInsets();
  return (
    <Pressable
      role="button"
      aria-label="Add card"
      style={[styles.target, { bottom: insets.bottom + spacing.xl }]}
      onPress={onPress}
    >
      {({ pressed }) => (
        <PressScale
          isPressed={pressed}
          style={[
            styles.button,
            { backgroundColor: colors.primary, boxShadow: shadows.floatingButton },
          ]}
        >
          <PlusIcon size={26} weight="bold" color={colors.onPrimary} />
        </PressScale>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', right: spacing.xl, borderRadius: radii.full },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
