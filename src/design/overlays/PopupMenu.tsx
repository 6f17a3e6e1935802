import { StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';

import type { Icon } from '../icons';
import { iconSizes, radii, spacing, typography, useDesignTheme } from '../theme';
import { useOverlayRegistration } from './OverlayProvider';

export type Point = { x: number; y: number };

export type MenuItem = { label: string; icon: Icon; isDestructive?: boolean; onPress: () => void };

export type PopupMenuProps = {
  /** Window coordinates of the menu's corner. */
  anchor: Point;
  items: MenuItem[];
  onDismiss: () => void;
};

/** An open menu. Mount it only while it is shown: Paper ignores a reopening within 250 ms. */
export function PopupMenu({ anchor, items, onDismiss }: PopupMenuProps) {
  const { colors, shadows } = useDesignTheme();
  useOverlayRegistration();

  return (
    <Menu
      visible
      anchor={anchor}
      // The app is edge-to-edge, so window coordinates already include the status bar.
      statusBarHeight={0}
      mode="flat"
      elevation={1}
      keyboardShouldPersistTaps="handled"
      contentStyle={[styles.menu, { borderColor: colors.outline, boxShadow: shadows.overlay }]}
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
  item: { minWidth: 208, paddingHorizontal: spacing.lg },
  itemContent: { alignItems: 'center' },
});
