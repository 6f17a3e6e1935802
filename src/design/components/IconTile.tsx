import { StyleSheet, View } from 'react-native';

import type { Icon } from '../icons';
import { iconSizes, radii, toneRoles, useDesignTheme, type Tone } from '../theme';

const tileDimensions = {
  row: { side: 29, radius: radii.sm, iconSize: iconSizes.field },
  card: { side: 44, radius: 13, iconSize: iconSizes.tile },
  dialog: { side: 48, radius: radii.lg, iconSize: iconSizes.tile },
  screen: { side: 64, radius: radii.xl, iconSize: 32 },
};

type IconTileProps = { icon: Icon; size: keyof typeof tileDimensions; tone?: Tone };

export function IconTile({ icon: TileIcon, size, tone = 'primary' }: IconTileProps) {
  const { colors } = useDesignTheme();
  const { side, radius, iconSize } = tileDimensions[size];
  const { container, onContainer } = toneRoles[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: side, height: side, borderRadius: radius, backgroundColor: colors[container] },
      ]}
    >
      <TileIcon size={iconSize} color={colors[onContainer]} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
