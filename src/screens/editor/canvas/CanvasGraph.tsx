import { useDeferredValue, type JSX } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { START_SIZE, type CanvasEdge, type CanvasLayout } from '../../../editor/canvas-layout';
import type { StepEntry } from '../../../editor/step-entries';
import type { ProblemsByStepId } from '../../../editor/step-problems';
import { useTranslate } from '../../../hooks/useTranslate';
import { useTheme } from '../../../theme/ThemeProvider';
import { EdgeButton, type EdgeEnds } from './EdgeButton';
import { NodeButton } from './NodeButton';
import { BRANCH_COLORS, EdgeLine, LINE_WIDTH } from './EdgeLine';

export interface CanvasGraphProps {
  layout: CanvasLayout;
  entries: ReadonlyMap<string, StepEntry>;
  problems?: ProblemsByStepId;
  selectedId?: string | null;
  /** This step and its edges are hidden, as the drag layer draws them. */
  draggedId?: string | null;
  /** Without the handlers, the graph is a picture and has no insert buttons. */
  onNodePress?: (stepId: string) => void;
  onEdgePress?: (edge: EdgeEnds) => void;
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
  // Only TalkBack labels hold the numbers, so they change after an edit is on the screen.
  const numberedEntries = useDeferredValue(entries);
  const findStepNumber = (stepId: string | null = null): number | undefined =>
    stepId === null ? undefined : (numberedEntries.get(stepId) ?? entries.get(stepId))?.stepNumber;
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
            sourceNumber={findStepNumber(edge.point?.anchorId)}
            targetNumber={findStepNumber(edge.targetId)}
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
        const { isSkipped, isDetached } = entries.get(step.id)!;
        return (
          <NodeButton
            key={step.id}
            {...{ step, x, y }}
            stepNumber={findStepNumber(step.id)!}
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
