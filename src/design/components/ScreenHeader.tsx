import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { ArrowLeftIcon } from '../icons';
import { HEADER_HEIGHT, MIN_TOUCH_TARGET_SIZE, spacing } from '../theme';
import { IconAction } from './IconAction';
import { ThemedText } from './ThemedText';

type ScreenHeaderProps = {
  title: string;
  titleAction?: { hint: string; onPress: () => void };
  onBack: () => void;
  /** Actions at the trailing edge. */
  children?: ReactNode;
};

export function ScreenHeader({ title, titleAction, onBack, children }: ScreenHeaderProps) {
  const titleText = (
    <ThemedText
      role={titleAction ? undefined : 'heading'}
      variant="sectionTitle"
      numberOfLines={1}
      style={styles.titleText}
    >
      {title}
    </ThemedText>
  );

  return (
    <View style={styles.header}>
      <IconAction icon={ArrowLeftIcon} label="Back" color="primary" onPress={onBack} />
      {titleAction ? (
        <Pressable
          role="button"
          aria-label={title}
          accessibilityHint={titleAction.hint}
          style={({ pressed }) => [styles.title, pressed && styles.pressedTitle]}
          onPress={titleAction.onPress}
        >
          {titleText}
        </Pressable>
      ) : (
        <View style={styles.title}>{titleText}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: spacing.xs,
  },
  title: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  titleText: { textAlign: 'left' },
  pressedTitle: { opacity: 0.6 },
});
