import type { JSX } from 'react';
import { Circle, Rect } from 'react-native-svg';
import type { Bounds } from '../../platform/automation';
import { useTheme } from '../../theme/ThemeProvider';

const MARKER_RADIUS = 13;
/** Keeps the outline from covering the edge of the selection. */
const OUTSET = 2.5;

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
  const frame = {
    x: bounds.left - OUTSET,
    y: bounds.top - OUTSET,
    width: bounds.right - bounds.left + 2 * OUTSET,
    height: bounds.bottom - bounds.top + 2 * OUTSET,
  };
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
          <Rect key={stroke.strokeWidth} {...frame} {...stroke} rx={2 * OUTSET} fill="none" />
        ),
      )}
      {isPoint && <Circle {...center} r={2} fill={colors.primary} stroke={colors['on-primary']} />}
    </>
  );
}
