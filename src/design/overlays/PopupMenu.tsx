import { useEffect } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Menu } from 'react-native-paper';

import type { Icon } from '../icons';
import { iconSizes, radii, spacing, typography, useDesignTheme } from '../theme';
import { useOverlayRegistration } from './OverlayProvider';

const MENU_WIDTH = 208;

export type Point = { x: number; y: number };

export type MenuItem = { label: string; icon: Icon; isDestructive?: boolean; onPress: () => void };

export type PopupMenuProps = {
  /** Window coordinates of one of the menu's top corners. The menu shifts to stay on screen. */
  anchor: Point;
  alignment?: 'start' | 'end';
  items: MenuItem[];
  onDismiss: () => void;
};

/** An open menu. Mount it only while it is shown: Paper ignores a reopening within 250 ms. */
export function PopupMenu({ anchor, alignment = 'start', items, onDismiss }: PopupMenuProps) {
  const { colors, shadows } = useDesignTheme();
  const { width, fontScale } = useWindowDimensions();
  useOverlayRegistration();
  // On a small phone the keyboard would cover the last items.
  useEffect(() => Keyboard.dismiss(), []);

  // Paper flips a menu that overflows on the right, even if it then overflows on the left.
  const menuWidth = Math.min(MENU_WIDTH * Math.max(fontScale, 1), width - 2 * spacing.md);
  const preferredX = alignment === 'start' ? anchor.x : anchor.x - menuWidth;
  const x = Math.min(preferredX, width - menuWidth - spacing.md);

  return (
    <Menu
      visible
      anchor={{ x, y: anchor.y }}
      // The app is edge-to-edge, so window coordinates already include the status bar.
      statusBarHeight={0}
      mode="flat"
      elevation={1}
      keyboardShouldPersistTaps="handled"
      contentStyle={[
        styles.menu,
        { width: menuWidth, borderColor: colors.outline, boxShadow: shadows.overlay },
      ]}
      onDismiss={onDismiss}
    >
      <View role="menu">
        {items.map(({ label, icon: ItemIcon, isDestructive, onPress }) => {
          const color = isDestructive ? colors.onErrorContainer : colors.onSurface;
          return (
            <Menu.Item
              key={label}
              title={label}
              accessibilityLabel={label}
              leadingIcon={() => <ItemIcon size={iconSizes.action} color={color} />}
              titleMaxFontSizeMultiplier={0}
              style={styles.item}
              containerStyle={styles.itemContent}
              contentStyle={styles.itemLabel}
              titleStyle={[typography.body, { color }]}
              onPress={() => {
                onDismiss();
                onPress();
              }}
            />
          );
        })}
      </View>
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: { borderRadius: radii.lg, borderWidth: 1 },
  item: { maxWidth: '100%', paddingHorizontal: spacing.lg },
  itemLabel: { flex: 1, maxWidth: '100%' },
  itemContent: { alignItems: 'center' },
});
