import { isEqual } from 'es-toolkit';
import { memo, type JSX } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getBoundingRect } from '../../../editor/canvas-layout';
import type { Point } from '../../../editor/step-positions';
import type { Branch } from '../../../macro/macro';
import type { ColorToken } from '../../../theme/tokens';

export const LINE_WIDTH = 2;
export const BRANCH_COLORS: Record<Branch, ColorToken> = {
  then: 'success',
  else: 'warning',
  loop: 'link',
  none: 'faint',
};
/** Android backs each Svg with a bitmap, so a longer curve is drawn small and scaled up. */
const MAX_SVG_SIZE = 600;
const MIN_BEND = 20;

function Segment({ start, end, color }: { start: Point; end: Point; color: string }): JSX.Element {
  if (Math.abs(start.x - end.x) < 1) {
    const style = {
      left: start.x - LINE_WIDTH / 2,
      top: Math.min(start.y, end.y),
      width: LINE_WIDTH,
      height: Math.abs(end.y - start.y),
    };
    return (
      <View
        pointerEvents="none"
        style={{ position: 'absolute', backgroundColor: color, ...style }}
      />
    );
  }
  const bend = Math.max(MIN_BEND, Math.abs(end.y - start.y) / 2);
  const firstControl = { x: start.x, y: start.y + bend };
  const secondControl = { x: end.x, y: end.y - bend };
  const hull = getBoundingRect([start, firstControl, secondControl, end]);
  const [left, top] = [hull.x - LINE_WIDTH, hull.y - LINE_WIDTH];
  const [width, height] = [hull.width + 2 * LINE_WIDTH, hull.height + 2 * LINE_WIDTH];
  const scale = Math.max(1, width / MAX_SVG_SIZE, height / MAX_SVG_SIZE);
  const [from, ...curve] = [start, firstControl, secondControl, end].map(({ x, y }) => `${x} ${y}`);
  return (
    <View
      pointerEvents="none"
      style={{
        position: 'absolute',
        left,
        top,
        transformOrigin: 'left top',
        transform: [{ scale }],
      }}
    >
      <Svg
        width={width / scale}
        height={height / scale}
        viewBox={`${left} ${top} ${width} ${height}`}
      >
        <Path
          d={`M ${from} C ${curve.join(' ')}`}
          fill="none"
          stroke={color}
          strokeWidth={LINE_WIDTH}
        />
      </Svg>
    </View>
  );
}

/** Joins waypoints with curves that leave and enter each one vertically. */
export const EdgeLine = memo(function EdgeLine({
  waypoints,
  color,
}: {
  waypoints: Point[];
  color: string;
}): JSX.Element {
  return (
    <>
      {waypoints.slice(1).map((end, index) => (
        <Segment key={index} start={waypoints[index]!} end={end} color={color} />
      ))}
    </>
  );
}, isEqual);
