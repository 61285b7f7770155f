import type { JSX } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { TILE_SIZES, type IconTileProps } from './IconTile';
import { Text } from './Text';
import { findConnector } from '../integrations/catalog';
import { useTheme } from '../theme/ThemeProvider';
import { PALETTES, TILE_COLORS } from '../theme/tokens';
import brandIcons from '../integrations/brand-icons.json';

const LIGHT_BRIGHTNESS = 175;
const DARK_BRIGHTNESS = 55;

/** Perceived brightness of `#RRGGBB`, from 0 to 255. */
function getBrightness(color: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((index) =>
    parseInt(color.slice(index, index + 2), 16),
  );
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

export interface BrandTileProps {
  connectorId: string;
  size?: IconTileProps['size'];
}

/** A service's logo, or its first letter, on its brand colour. */
export function BrandTile({ connectorId, size = 'regular' }: BrandTileProps): JSX.Element {
  const { colors } = useTheme();
  const { side, iconSize, borderRadius } = TILE_SIZES[size];
  const connector = findConnector(connectorId);
  const icon = (brandIcons as Record<string, { color: string; path: string }>)[
    connector?.icon ?? ''
  ];
  const backgroundColor = connector?.color ?? icon?.color ?? TILE_COLORS.slate;
  const brightness = getBrightness(backgroundColor);
  const color = brightness > LIGHT_BRIGHTNESS ? PALETTES.light.text : colors['on-primary'];
  // A nearly black tile would vanish on a dark card.
  const borderWidth = brightness < DARK_BRIGHTNESS ? 0.5 : 0;
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: side,
        height: side,
        borderRadius,
        backgroundColor,
        borderWidth,
        borderColor: colors.faint,
      }}
    >
      {icon ? (
        <Svg width={iconSize + 1} height={iconSize + 1} viewBox="0 0 24 24">
          <Path d={icon.path} fill={color} />
        </Svg>
      ) : (
        <Text
          weight="bold"
          allowFontScaling={false}
          style={{ color, fontSize: iconSize - 1, lineHeight: side - 2 }}
        >
          {connector?.name.charAt(0).toUpperCase()}
        </Text>
      )}
    </View>
  );
}
