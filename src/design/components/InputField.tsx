import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_TARGET_SIZE, radii, spacing, typography, useDesignTheme } from '../theme';

const BORDER_WIDTH = 1.5;

export type InputFieldProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  /** `outlined` is for a field that stands on the screen's background, not on a surface. */
  variant?: 'filled' | 'outlined';
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onFocusChange?: (isFocused: boolean) => void;
};

export function InputField({
  label,
  variant = 'filled',
  hasError = false,
  leading,
  trailing,
  style,
  onFocusChange,
  ...inputProps
}: InputFieldProps) {
  const { colors, dark } = useDesignTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isOutlined = variant === 'outlined';
  const isEmphasized = isFocused || hasError;
  const border = isEmphasized
    ? { borderWidth: BORDER_WIDTH, borderColor: hasError ? colors.error : colors.primary }
    : { borderWidth: isOutlined ? 1 : 0, borderColor: colors.outline };

  function changeFocus(hasFocus: boolean) {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View
      style={[
        styles.field,
        { backgroundColor: isOutlined ? colors.surface : colors.surfaceVariant },
        style,
      ]}
    >
      {leading}
      <TextInput
        {...inputProps}
        aria-label={label}
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        style={[styles.input, !leading && styles.inputInset, { color: colors.onSurface }]}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
      />
      {trailing}
      {/* The border is an overlay so that a change of its width does not move the content. */}
      <View style={[styles.border, border]} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET_SIZE,
    borderRadius: radii.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.sm,
    paddingHorizontal: 0,
    fontSize: typography.body.fontSize,
  },
  inputInset: { paddingHorizontal: 14 },
  border: { ...StyleSheet.absoluteFill, borderRadius: radii.field, pointerEvents: 'none' },
});
