import { isEqual } from 'es-toolkit';
import { memo, type JSX } from 'react';
import { Pressable, View } from 'react-native';
import type { Point } from '../../../editor/step-positions';
import type { StepProblem } from '../../../editor/step-problems';
import { describeStep } from '../../../engine/step-sentence';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTranslate } from '../../../hooks/useTranslate';
import type { Step } from '../../../macro/macro';
import { formatSentence } from '../../../macro/sentence';
import { CanvasNodeCard } from './CanvasNodeCard';

interface NodeContentProps {
  step: Step;
  stepNumber: number;
  isSelected: boolean;
  isDimmed: boolean;
  isHidden: boolean;
  problems?: StepProblem[];
  onPress?: (stepId: string) => void;
}

const NodeContent = memo(function NodeContent({
  stepNumber,
  isHidden,
  onPress,
  ...cardProps
}: NodeContentProps): JSX.Element {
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
      className={isHidden ? 'opacity-0' : 'active:opacity-70'}
    >
      <CanvasNodeCard {...cardProps} />
    </Pressable>
  );
}, isEqual);

/** An insertion moves every later node, which renders only this outer view again. */
export const NodeButton = memo(function NodeButton({
  x,
  y,
  ...props
}: Point & NodeContentProps): JSX.Element {
  return (
    <View style={{ position: 'absolute', left: x, top: y }}>
      <NodeContent {...props} />
    </View>
  );
}, isEqual);
