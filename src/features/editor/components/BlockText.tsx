import { Text, type TextProps } from 'react-native';

import { cardTypography, useDesignTheme } from '@/design';
import { useSetting } from '@/store/StoresContext';

/** Text that is set and wrapped exactly like the card's input. */
export function BlockText({ style, ...textProps }: TextProps) {
  const { colors } = useDesignTheme();
  const textSize = useSetting('textSize');
  return (
    <Text
      {...textProps}
      textBreakStrategy="simple"
      style={[cardTypography[textSize], { color: colors.onSurface }, style]}
    />
  );
}
