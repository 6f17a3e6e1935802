import { Pressable, StyleSheet, type PressableProps } from 'react-native';

import type { Icon } from '../icons';
import { iconSizes, MIN_TOUCH_TARGET_SIZE, radii, useDesignTheme, type ColorRole } from '../theme';

type IconActionProps = Pick<PressableProps, 'onPress' | 'aria-expanded'> & {
  icon: Icon;
  label: string;
  color?: ColorRole;
  size?: number;
  weight?: 'regular' | 'bold' | 'fill';
  isDisabled?: boolean;
};

export function IconAction({
  icon: ActionIcon,
  label,
  color = 'onSurface',
  size = iconSizes.action,
  weight = 'regular',
  isDisabled = false,
  ...pressableProps
}: IconActionProps) {
  const { colors } = useDesignTheme();
  return (
    <Pressable
      {...pressableProps}
      role="button"
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [styles.target, pressed && { backgroundColor: colors.outline }]}
    >
      <ActionIcon
        size={size}
        weight={weight}
        color={colors[isDisabled ? 'onSurfaceDisabled' : color]}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_TARGET_SIZE,
    height: MIN_TOUCH_TARGET_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
