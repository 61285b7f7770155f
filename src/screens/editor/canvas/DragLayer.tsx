import type { JSX } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { CanvasLayout } from '../../../editor/canvas-layout';
import type { Point } from '../../../editor/step-positions';
import { useTheme } from '../../../theme/ThemeProvider';
import { isEdgeAttached } from './CanvasGraph';
import { CanvasNodeCard } from './CanvasNodeCard';
import { BRANCH_COLORS, LINE_WIDTH } from './EdgeLine';
import type { DragSource } from './useCanvasGestures';

/** A line is a view of this length that is stretched, as a transform needs no layout pass. */
const BASE_LINE_LENGTH = 100;

export interface DragLayerProps {
  source: DragSource;
  layout: CanvasLayout;
  dragOffset: SharedValue<Point>;
}

/** What follows the finger: a node with its edges, or a new connection. */
export function DragLayer({ source, layout, dragOffset }: DragLayerProps): JSX.Element {
  const { colors } = useTheme();
  const followStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: dragOffset.get().x }, { translateY: dragOffset.get().y }],
  }));
  if (source.type === 'port') {
    const center = { x: source.x + source.width / 2, y: source.y + source.height / 2 };
    const color =
      colors[source.point.branch === 'none' ? 'link' : BRANCH_COLORS[source.point.branch]];
    return (
      <StretchedLine fixedEnd={center} movingEnd={center} dragOffset={dragOffset} color={color} />
    );
  }
  const node = layout.nodes.find(({ step }) => step.id === source.stepId);
  return (
    <>
      {layout.edges
        .filter((edge) => isEdgeAttached(edge, source.stepId))
        .map(({ key, waypoints, targetId, block }) => {
          const [start, end] = [waypoints[0]!, waypoints.at(-1)!];
          const isIncoming = targetId === source.stepId;
          return (
            <StretchedLine
              key={key}
              fixedEnd={isIncoming ? start : end}
              movingEnd={isIncoming ? end : start}
              dragOffset={dragOffset}
              color={colors[BRANCH_COLORS[block?.outlet ?? 'none']]}
            />
          );
        })}
      <Animated.View
        pointerEvents="none"
        style={[{ position: 'absolute', left: source.x, top: source.y }, followStyle]}
      >
        {node && <CanvasNodeCard step={node.step} isSelected />}
      </Animated.View>
    </>
  );
}

interface StretchedLineProps {
  fixedEnd: Point;
  /** Its position before the drag. */
  movingEnd: Point;
  dragOffset: SharedValue<Point>;
  color: string;
}

function StretchedLine({
  fixedEnd,
  movingEnd,
  dragOffset,
  color,
}: StretchedLineProps): JSX.Element {
  const stretchStyle = useAnimatedStyle(() => {
    const width = movingEnd.x + dragOffset.get().x - fixedEnd.x;
    const height = movingEnd.y + dragOffset.get().y - fixedEnd.y;
    return {
      transform: [
        { translateX: width / 2 },
        { translateY: height / 2 },
        { rotate: `${Math.atan2(height, width)}rad` },
        { scaleX: Math.max(1, Math.hypot(width, height)) / BASE_LINE_LENGTH },
      ],
    };
  });
  const frame = {
    left: fixedEnd.x - BASE_LINE_LENGTH / 2,
    top: fixedEnd.y - LINE_WIDTH / 2,
    width: BASE_LINE_LENGTH,
    height: LINE_WIDTH,
  };
  return (
    <Animated.View
      pointerEvents="none"
      style={[{ position: 'absolute', backgroundColor: color, ...frame }, stretchStyle]}
    />
  );
}
