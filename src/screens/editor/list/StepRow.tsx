import { memo, useRef, type JSX } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../components/Icon';
import { describeStep } from '../../../engine/step-sentence';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTranslate } from '../../../hooks/useTranslate';
import { formatSentence } from '../../../macro/sentence';
import { useEditor, useViewState } from '../editor-context';
import { useStepProblems } from '../ProblemsProvider';
import { NumberedButton } from './NumberedButton';
import { StepSummary, type StepSummaryProps } from './StepSummary';
import type { DragControls } from './useStepDrag';

export interface StepRowProps extends Omit<StepSummaryProps, 'problems'> {
  hasBlocks: boolean;
  isDragged: boolean;
  dragControls: DragControls;
}

export function StepRow({
  hasBlocks,
  isDragged,
  dragControls,
  ...summaryProps
}: StepRowProps): JSX.Element {
  const { step, collapsedCount } = summaryProps;
  const problems = useStepProblems(step.id) ?? [];
  const translate = useTranslate();
  const { registry, platform } = useRuntime();
  const { commands } = useEditor();
  /** undefined outside selection mode. */
  const isSelected = useViewState((state) => state.selectedIds?.includes(step.id));
  const isSelecting = isSelected !== undefined;
  const isCollapsed = collapsedCount !== null;
  const sentence = formatSentence(describeStep(registry.get(step.actionType), step));
  const notes = [
    ...problems.map(({ message }) => message),
    ...(step.disabled ? [translate('editor.step.disabled')] : []),
    ...(step.breakpoint ? [translate('editor.step.breakpoint')] : []),
  ];

  return (
    <View
      className={`flex-row rounded-card ${isSelected ? 'bg-primary-soft' : 'bg-card'} ${isDragged ? 'opacity-30' : ''}`}
    >
      <NumberedButton
        role={isSelecting ? 'checkbox' : 'button'}
        stepId={step.id}
        getLabel={(stepNumber) =>
          [translate('editor.step.label', { stepNumber, sentence }), ...notes].join('. ')
        }
        aria-checked={isSelected}
        onPress={() =>
          isSelecting ? commands.toggleSelected(step.id) : commands.editStep(step.id)
        }
        onLongPress={() => {
          platform.haptics.playFeedback('longPress');
          commands.toggleSelected(step.id);
        }}
        className="min-h-[52px] flex-1 flex-row items-center gap-3 py-2 pl-3 active:opacity-70"
      >
        <StepSummary {...summaryProps} problems={problems} />
        {step.breakpoint && <View className="h-2.5 w-2.5 rounded-full bg-danger" />}
        {isSelecting && (
          <View className="pr-3">
            <Icon
              name={isSelected ? 'circle-check' : 'circle'}
              color={isSelected ? 'link' : 'faint'}
              size={22}
            />
          </View>
        )}
      </NumberedButton>
      {hasBlocks && !isSelecting && (
        <NumberedButton
          stepId={step.id}
          getLabel={(stepNumber) =>
            translate(isCollapsed ? 'editor.step.expand' : 'editor.step.collapse', {
              stepNumber,
            })
          }
          onPress={() => commands.toggleCollapsed(step.id)}
          hitSlop={{ left: 16 }}
          className="w-8 items-end justify-center active:opacity-70"
        >
          <Icon name={isCollapsed ? 'chevron-right' : 'chevron-down'} color="muted" size={18} />
        </NumberedButton>
      )}
      {!isSelecting && <DragHandle stepId={step.id} dragControls={dragControls} />}
    </View>
  );
}

interface DragHandleProps {
  stepId: string;
  dragControls: DragControls;
}

/** Dragging moves the step; a tap opens its menu. */
const DragHandle = memo(function DragHandle({
  stepId,
  dragControls,
}: DragHandleProps): JSX.Element {
  const translate = useTranslate();
  const { commands } = useEditor();
  const { translationY, startDrag, endDrag } = dragControls;
  const startY = useSharedValue(0);
  const hasDraggedRef = useRef(false);

  function handleActivation(): void {
    hasDraggedRef.current = true;
    startDrag(stepId);
  }

  // Absolute coordinates, because auto-scroll moves the row under the finger.
  const gesture = usePanGesture({
    minDistance: 4,
    onBegin: ({ absoluteY }) => {
      'worklet';
      startY.set(absoluteY);
    },
    onActivate: ({ absoluteY }) => {
      'worklet';
      translationY.set(absoluteY - startY.get());
      scheduleOnRN(handleActivation);
    },
    onUpdate: ({ absoluteY }) => {
      'worklet';
      translationY.set(absoluteY - startY.get());
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      scheduleOnRN(endDrag, !canceled);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="w-12">
        <NumberedButton
          stepId={stepId}
          getLabel={(stepNumber) => translate('editor.step.options', { stepNumber })}
          onPressIn={() => (hasDraggedRef.current = false)}
          onPress={() => !hasDraggedRef.current && commands.openSheet('menu', [stepId])}
          className="flex-1 items-center justify-center active:opacity-70"
        >
          <Icon name="grip-vertical" color="faint" size={18} />
        </NumberedButton>
      </View>
    </GestureDetector>
  );
});
