import { useState } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET_SIZE, spacing } from '@/design';

import { LiveCounts } from './LiveCounts';
import { TargetDialog } from './TargetDialog';

/** Not a live region: a screen reader reads the counts on request, not on each keystroke. */
export function CountStrip() {
  const [isEditingTarget, setIsEditingTarget] = useState(false);

  return (
    <>
      <Pressable
        testID="count-strip"
        role="button"
        accessibilityHint="Sets a length target"
        style={({ pressed }) => [styles.strip, pressed && styles.pressedStrip]}
        onPress={() => {
          // Otherwise the keyboard would keep typing into the card behind the dialog.
          Keyboard.dismiss();
          setIsEditingTarget(true);
        }}
      >
        <LiveCounts />
      </Pressable>
      {isEditingTarget && <TargetDialog onClose={() => setIsEditingTarget(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
  },
  pressedStrip: { opacity: 0.6 },
});
