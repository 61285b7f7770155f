import type { JSX } from 'react';
import { View } from 'react-native';
import { TILE_COLORS, type IconName, type TileColor } from '../theme/tokens';
import { Icon } from './Icon';

export const TILE_SIZES = {
  small: { side: 30, iconSize: 17, borderRadius: 8 },
  regular: { side: 34, iconSize: 19, borderRadius: 9 },
  large: { side: 44, iconSize: 24, borderRadius: 12 },
};

export interface IconTileProps {
  icon: IconName;
  color: TileColor;
  size?: keyof typeof TILE_SIZES;
}

export function IconTile({ icon, color, size = 'regular' }: IconTileProps): JSX.Element {
  const { side, iconSize, borderRadius } = TILE_SIZES[size];
  return (
    <View
      className="items-center justify-center"
      style={{ width: side, height: side, borderRadius, backgroundColor: TILE_COLORS[color] }}
    >
      <Icon name={icon} color="on-primary" size={iconSize} />
    </View>
  );
}
