import { isEqual } from 'es-toolkit';
import { memo, type JSX } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { CanvasEdge } from '../../../editor/canvas-layout';
import { getOutletLabel } from '../../../editor/step-entries';
import type { Point } from '../../../editor/step-positions';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTranslate } from '../../../hooks/useTranslate';
import { useTheme } from '../../../theme/ThemeProvider';
import { BRANCH_COLORS } from './EdgeLine';

const EDGE_BUTTON_SIZE = 48;
const LABEL_WIDTH = 132;

export type EdgeEnds = Omit<CanvasEdge, 'waypoints'>;

interface EdgeContentProps {
  edge: EdgeEnds;
  /** Absent for the start of the macro. */
  sourceNumber?: number;
  /** Absent for the end of a block. */
  targetNumber?: number;
  onPress?: (edge: EdgeEnds) => void;
}

/** The label of a block's edge, or the plus of any other. */
const EdgeContent = memo(function EdgeContent({
  edge,
  sourceNumber,
  targetNumber,
  onPress,
}: EdgeContentProps): JSX.Element {
  const translate = useTranslate();
  const { registry } = useRuntime();
  const { colors } = useTheme();
  const { block } = edge;
  const color = BRANCH_COLORS[block?.outlet ?? 'none'];
  const getStepTitle = (stepNumber: number): string =>
    translate('editor.step.title', { stepNumber });
  const label = translate('editor.canvas.edge', {
    source: sourceNumber ? getStepTitle(sourceNumber) : translate('editor.canvas.start'),
    target: targetNumber ? getStepTitle(targetNumber) : translate('editor.canvas.blockEnd'),
  });
  const blockLabel = block && getOutletLabel(block.owner, block.outlet, registry);
  return (
    <Pressable
      role="button"
      aria-label={blockLabel ? `${blockLabel}: ${label}` : label}
      onPress={() => onPress?.(edge)}
      className="flex-1 items-center justify-center active:opacity-70"
    >
      {blockLabel ? (
        <View
          className="max-w-full rounded-full border bg-background px-2 py-px"
          style={{ borderColor: colors[color] }}
        >
          <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {blockLabel}
          </Text>
        </View>
      ) : (
        <View className="rounded-full border border-faint bg-background p-0.5">
          <Icon name="plus" color="muted" size={11} />
        </View>
      )}
    </Pressable>
  );
}, isEqual);

/** Sits at the middle of the edge's first bend. A move renders only this outer view again. */
export const EdgeButton = memo(function EdgeButton({
  edge: { waypoints, ...edge },
  ...props
}: EdgeContentProps & { edge: CanvasEdge }): JSX.Element {
  const [start, end] = (
    edge.targetId === null && !edge.block ? waypoints.slice(-2) : waypoints
  ) as [Point, Point];
  const width = edge.block ? LABEL_WIDTH : EDGE_BUTTON_SIZE;
  return (
    <View
      style={{
        position: 'absolute',
        left: (start.x + end.x - width) / 2,
        top: (start.y + end.y - EDGE_BUTTON_SIZE) / 2,
        width,
        height: EDGE_BUTTON_SIZE,
      }}
    >
      <EdgeContent edge={edge} {...props} />
    </View>
  );
}, isEqual);
