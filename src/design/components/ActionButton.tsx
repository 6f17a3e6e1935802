import { useState } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';

import {
  MIN_TOUCH_TARGET_SIZE,
  radii,
  spacing,
  typography,
  useDesignTheme,
  type ColorRole,
} from '../theme';
import { PressScale } from './PressScale';

type ButtonVariant = 'filled' | 'neutral' | 'outlined' | 'destructive' | 'text';

const variantRoles: Record<
  ButtonVariant,
  { label: ColorRole; fill?: ColorRole; border?: ColorRole }
> = {
  filled: { label: 'onPrimary', fill: 'primary' },
  neutral: { label: 'onSurface', fill: 'surfaceVariant' },
  outlined: { label: 'onPrimaryContainer', border: 'primary' },
  destructive: { label: 'onErrorContainer', border: 'error' },
  text: { label: 'onPrimaryContainer' },
};

type ActionButtonProps = {
  label: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

export function ActionButton({
  label,
  variant = 'filled',
  size = 'regular',
  isDisabled = false,
  style,
  onPress,
}: ActionButtonProps) {
  const { colors } = useDesignTheme();
  const [isPressed, setIsPressed] = useState(false);
  const roles = variantRoles[variant];
  const isSmall = size === 'small';

  return (
    <PressScale isPressed={isPressed} style={style}>
      <Button
        mode={roles.fill ? 'contained' : 'text'}
        accessibilityLabel={label}
        disabled={isDisabled}
        buttonColor={roles.fill && colors[roles.fill]}
        textColor={colors[roles.label]}
        style={[
          isSmall ? styles.smallButton : styles.button,
          roles.border && { borderWidth: 1, borderColor: colors[roles.border] },
        ]}
        contentStyle={isSmall ? styles.smallContent : styles.content}
        labelStyle={isSmall ? styles.smallLabel : styles.label}
        onPress={() => onPress()}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
      >
        {label}
      </Button>
    </PressScale>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.lg },
  content: { minHeight: 50 },
  label: { ...typography.button, marginHorizontal: spacing.xxl },
  smallButton: { borderRadius: radii.field },
  smallContent: { minHeight: MIN_TOUCH_TARGET_SIZE },
  smallLabel: { ...typography.control, marginHorizontal: spacing.md },
});
