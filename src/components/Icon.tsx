import iconNodes from 'lucide-static/icon-nodes.json';
import { memo, type ElementType, type JSX } from 'react';
import Svg, { Circle, Ellipse, Line, Path, Polygon, Polyline, Rect } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorToken, IconName } from '../theme/tokens';

type IconNode = [tagName: keyof typeof SHAPES, attributes: Record<string, string>];

const SHAPES = {
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  path: Path,
  polygon: Polygon,
  polyline: Polyline,
  rect: Rect,
};

export interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

export const Icon = memo(function Icon({
  name,
  color = 'text',
  size = 20,
}: IconProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      style={{ flexShrink: 0 }}
      viewBox="0 0 24 24"
      color={colors[color]}
      fill="none"
      stroke={colors[color]}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {(iconNodes[name] as unknown as IconNode[]).map(([tagName, attributes], index) => {
        const Shape: ElementType = SHAPES[tagName];
        return <Shape key={index} {...attributes} />;
      })}
    </Svg>
  );
});
