import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { durationsMs, pressScales, useDesignTheme } from '../theme';

type PressScaleProps = {
  isPressed: boolean;
  variant?: keyof typeof pressScales;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Press feedback: dims its content, and shrinks it unless motion is reduced. */
export function PressScale({ isPressed, variant = 'button', style, children }: PressScaleProps) {
  const { animation } = useDesignTheme();
  const shouldScale = isPressed && animation.scale > 0;
  return (
    <Animated.View
      style={[
        style,
        {
          opacity: isPressed ? 0.8 : 1,
          transform: [{ scale: shouldScale ? pressScales[variant] : 1 }],
          transitionProperty: ['opacity', 'transform'],
          transitionDuration: durationsMs.short * animation.scale,
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
