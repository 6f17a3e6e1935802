import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toast } from '../overlays/Toast';
import { MAX_COLUMN_WIDTH, useDesignTheme } from '../theme';

type ScreenProps = {
  /** Docked above the keyboard. It must pad itself by the bottom safe-area inset. */
  footer?: ReactNode;
  /** Height above the bottom inset that toasts leave free for a floating control. */
  toastClearance?: number;
  children: ReactNode;
};

/** The frame of a route: safe areas, the column width, keyboard avoidance and toasts. */
export function Screen({ footer, toastClearance = 0, children }: ScreenProps) {
  const { colors } = useDesignTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the content already pads.
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={styles.column}>
        <View style={styles.fill}>
          {children}
          {isFocused && <Toast bottomOffset={footer ? 0 : insets.bottom + toastClearance} />}
        </View>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
});
