import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Dialog, Portal } from 'react-native-paper';
import Animated from 'react-native-reanimated';

import { durationsMs, radii, spacing, useDesignTheme } from '../theme';
import { useOverlayRegistration } from './OverlayProvider';

const fadeInKeyframes = { from: { opacity: 0 }, to: { opacity: 1 } };
// The frame draws the backdrop itself, so that it also extends behind the keyboard.
const transparentBackdropTheme = { colors: { backdrop: 'transparent' } };

type DialogFrameProps = {
  label: string;
  /** A dialog that holds typed text ignores taps on the backdrop. */
  hasInput?: boolean;
  onDismiss?: () => void;
  /**
   * Keep an input's state inside these children: Portal forwards new props one render late,
   * which would move the caret of a controlled input.
   */
  children: ReactNode;
};

/** An open dialog that stays above the keyboard. Mount it only while it is shown. */
export function DialogFrame({ label, hasInput = false, onDismiss, children }: DialogFrameProps) {
  const { colors, animation } = useDesignTheme();
  useOverlayRegistration();

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        style={[
          StyleSheet.absoluteFill,
          {
            backgroundColor: colors.backdrop,
            animationName: fadeInKeyframes,
            animationDuration: durationsMs.short * animation.scale,
          },
        ]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.column}>
            <Dialog
              visible
              dismissable={!hasInput && onDismiss !== undefined}
              dismissableBackButton
              theme={transparentBackdropTheme}
              style={[styles.dialog, { borderColor: colors.outline }]}
              onDismiss={onDismiss}
            >
              <ScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.scrollView}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            </Dialog>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: 460 },
  // On iOS, Paper splits this style between two nested views, so it sets no width or fraction.
  dialog: {
    flexShrink: 1,
    maxHeight: '100%',
    marginHorizontal: spacing.xl,
    marginVertical: spacing.sm,
    borderRadius: radii.xxl,
    borderWidth: StyleSheet.hairlineWidth,
  },
  // Dialog gives its first child a top margin.
  scrollView: { marginTop: 0 },
  content: { gap: spacing.lg, padding: spacing.xl },
});
