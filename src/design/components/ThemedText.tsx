import { Text, type TextProps } from 'react-native';

import { typography, useDesignTheme, type ColorRole, type TypographyVariant } from '../theme';

type ThemedTextProps = TextProps & { variant?: TypographyVariant; color?: ColorRole };

export function ThemedText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}: ThemedTextProps) {
  const { colors } = useDesignTheme();
  return <Text {...textProps} style={[typography[variant], { color: colors[color] }, style]} />;
}
