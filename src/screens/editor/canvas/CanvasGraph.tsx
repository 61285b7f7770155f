import { isEqual } from 'es-toolkit';
import { memo, type JSX } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import {
  START_SIZE,
  type CanvasEdge,
  type CanvasLayout,
  type CanvasNode,
} from '../../../editor/canvas-layout';
import { getOutletLabel, type StepEntry } from '../../../editor/step-entries';
import type { Point } from '../../../editor/step-positions';
import type { ProblemsByStepId, StepProblem } from '../../../editor/step-problems';
import { describeStep } from '../../../engine/step-sentence';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTranslate } from '../../../hooks/useTranslate';
import type { Step } from '../../../macro/macro';
import { formatSentence } from '../../../macro/sentence';
import { useTheme } from '../../../theme/ThemeProvider';
import { CanvasNodeCard } from './CanvasNodeCard';
import { BRANCH_COLORS, EdgeLine, LINE_WIDTH } from './EdgeLine';

const EDGE_BUTTON_SIZE = 48;
const LABEL_WIDTH = 132;

export interface CanvasGraphProps {
  layout: CanvasLayout;
  entries: ReadonlyMap<string, StepEntry>;
  problems?: ProblemsByStepId;
  selectedId?: string | null;
  /** This step and its edges are hidden, as the drag layer draws them. */
  draggedId?: string | null;
  /** Without the handlers, the graph is a picture and has no insert buttons. */
  onNodePress?: (stepId: string) => void;
  onEdgePress?: (edge: CanvasEdge) => void;
}

export function isEdgeAttached(
  { point, targetId }: CanvasEdge,
  stepId: string | null | undefined,
): boolean {
  return !!stepId && (targetId === stepId || point?.anchorId === stepId);
}

/** Draws layout in canvas coordinates, around the origin of its parent. */
export function CanvasGraph({
  layout,
  entries,
  problems,
  selectedId,
  draggedId,
  onNodePress,
  onEdgePress,
}: CanvasGraphProps): JSX.Element {
  const translate = useTranslate();
  const { colors } = useTheme();
  const edges = layout.edges.filter((edge) => !isEdgeAttached(edge, draggedId));
  return (
    <>
      {layout.loopReturns.map(({ ownerId, x, y, width, height }) => (
        <View
          key={ownerId}
          pointerEvents="none"
          className="absolute rounded-l-2xl border-y-2 border-l-2 border-link/50"
          style={{ left: x, top: y, width, height: height + LINE_WIDTH / 2 }}
        />
      ))}
      {edges.map(({ key, waypoints, block }) => (
        <EdgeLine
          key={key}
          waypoints={waypoints}
          color={colors[BRANCH_COLORS[block?.outlet ?? 'none']]}
        />
      ))}
      {layout.joins.map(({ ownerId, x, y }) => (
        <View
          key={ownerId}
          pointerEvents="none"
          className="absolute h-2 w-2 rounded-full bg-faint"
          style={{ left: x - 4, top: y - 4 }}
        />
      ))}
      {edges
        .filter((edge) => edge.block ?? (edge.point && onEdgePress))
        .map((edge) => (
          <EdgeButton
            key={edge.key}
            edge={edge}
            sourceNumber={entries.get(edge.point?.anchorId ?? '')?.stepNumber}
            targetNumber={entries.get(edge.targetId ?? '')?.stepNumber}
            onPress={onEdgePress}
          />
        ))}
      <View
        className="absolute flex-row items-center justify-center gap-1.5 rounded-full border border-border bg-card px-2"
        style={{ ...START_SIZE, left: -START_SIZE.width / 2, top: 0 }}
      >
        <Icon name="zap" color="warning" size={14} />
        <Text
          variant="caption"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          className="shrink"
        >
          {translate('editor.canvas.start')}
        </Text>
      </View>
      {layout.nodes.map(({ step, x, y }) => {
        const { stepNumber, isSkipped, isDetached } = entries.get(step.id)!;
        return (
          <NodeButton
            key={step.id}
            {...{ step, x, y, stepNumber }}
            isSelected={step.id === selectedId}
            isDimmed={isSkipped || isDetached}
            isHidden={step.id === draggedId}
            problems={problems?.get(step.id)}
            onPress={onNodePress}
          />
        );
      })}
    </>
  );
}

interface NodeButtonProps extends Pick<CanvasNode, 'x' | 'y'> {
  step: Step;
  stepNumber: number;
  isSelected: boolean;
  isDimmed: boolean;
  isHidden: boolean;
  problems?: StepProblem[];
  onPress?: (stepId: string) => void;
}

const NodeButton = memo(function NodeButton({
  x,
  y,
  stepNumber,
  isHidden,
  onPress,
  ...cardProps
}: NodeButtonProps): JSX.Element {
  const translate = useTranslate();
  const { step, problems = [] } = cardProps;
  const sentence = formatSentence(describeStep(useRuntime().registry.get(step.actionType), step));
  return (
    <Pressable
      role="button"
      aria-label={[
        translate('editor.step.label', { stepNumber, sentence }),
        ...problems.map(({ message }) => message),
      ].join('. ')}
      onPress={() => onPress?.(step.id)}
      className={`absolute ${isHidden ? 'opacity-0' : 'active:opacity-70'}`}
      style={{ left: x, top: y }}
    >
      <CanvasNodeCard {...cardProps} />
    </Pressable>
  );
}, isEqual);

interface EdgeButtonProps {
  edge: CanvasEdge;
  /** Absent for the start of the macro. */
  sourceNumber?: number;
  /** Absent for the end of a block. */
  targetNumber?: number;
  onPress?: (edge: CanvasEdge) => void;
}

/** The label of a block's edge, or the plus of any other, at the middle of the edge's first bend. */
const EdgeButton = memo(function EdgeButton({
  edge,
  sourceNumber,
  targetNumber,
  onPress,
}: EdgeButtonProps): JSX.Element {
  const translate = useTranslate();
  const { registry } = useRuntime();
  const { colors } = useTheme();
  const { block, waypoints, targetId } = edge;
  const [start, end] = (targetId === null && !block ? waypoints.slice(-2) : waypoints) as [
    Point,
    Point,
  ];
  const width = block ? LABEL_WIDTH : EDGE_BUTTON_SIZE;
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
      className="absolute items-center justify-center active:opacity-70"
      style={{
        left: (start.x + end.x - width) / 2,
        top: (start.y + end.y - EDGE_BUTTON_SIZE) / 2,
        width,
        height: EDGE_BUTTON_SIZE,
      }}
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
