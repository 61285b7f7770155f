import type { JSX } from 'react';
import { Circle, Path } from 'react-native-svg';
import type { Bounds } from '../../platform/automation';
import { useTheme } from '../../theme/ThemeProvider';

const MARKER_RADIUS = 13;

export function buildRectanglePath({ left, top, right, bottom }: Bounds): string {
  return `M${left} ${top}H${right}V${bottom}H${left}Z`;
}

export interface SelectionMarkProps {
  /** In the units of the enclosing Svg. */
  bounds: Bounds;
  isPoint: boolean;
}

/** An outline or a ring, on a white halo that shows it on any background. */
export function SelectionMark({ bounds, isPoint }: SelectionMarkProps): JSX.Element {
  const { colors } = useTheme();
  const center = { cx: (bounds.left + bounds.right) / 2, cy: (bounds.top + bounds.bottom) / 2 };
  const strokes = [
    { stroke: colors['on-primary'], strokeWidth: 4.5 },
    { stroke: colors.primary, strokeWidth: 2.5 },
  ];
  return (
    <>
      {strokes.map((stroke) =>
        isPoint ? (
          <Circle key={stroke.strokeWidth} {...center} {...stroke} r={MARKER_RADIUS} fill="none" />
        ) : (
          <Path
            key={stroke.strokeWidth}
            {...stroke}
            d={buildRectanglePath(bounds)}
            strokeLinejoin="round"
            fill="none"
          />
        ),
      )}
      {isPoint && <Circle {...center} r={2} fill={colors.primary} stroke={colors['on-primary']} />}
    </>
  );
}
