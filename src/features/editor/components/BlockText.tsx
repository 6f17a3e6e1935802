import { StyleSheet, Text, type TextProps } from 'react-native';

import { cardTypography, useDesignTheme } from '@/design';
import { useSetting } from '@/store/StoresContext';

type BlockTextProps = TextProps & {
  /** Android's input aligns a paragraph by its script, but its Text does not. */
  isRightToLeft?: boolean;
};

/** Text that is set and wrapped exactly like the card's input. */
export function BlockText({ isRightToLeft, style, ...textProps }: BlockTextProps) {
  const { colors } = useDesignTheme();
  const textSize = useSetting('textSize');
  return (
    <Text
      {...textProps}
      textBreakStrategy="simple"
      style={[
        cardTypography[textSize],
        { color: colors.onSurface },
        isRightToLeft && styles.rightToLeft,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ rightToLeft: { textAlign: 'right' } });
