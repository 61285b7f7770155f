import { type JSX } from 'react';
import { View } from 'react-native';
import { StepSentence } from './StepSentence';
import { StepTile } from './StepTile';
import { Text } from './Text';
import { describeStep } from '../engine/step-sentence';
import { useRuntime } from '../hooks/useRuntime';
import { useTranslate } from '../hooks/useTranslate';
import type { Step } from '../macro/macro';

const INDENT_WIDTH = 14;
const MAX_INDENT_DEPTH = 5;

/** steps are in list order, so a step's predecessor comes before it. */
export function getStepDepths(steps: Step[]): Map<string, number> {
  const predecessorDepths = new Map<string, number>();
  return new Map(
    steps.map(({ id, branch, nextIds }) => {
      const depth = (predecessorDepths.get(id) ?? 0) + (branch === 'none' ? 0 : 1);
      nextIds.forEach((nextId) => predecessorDepths.set(nextId, depth));
      return [id, depth];
    }),
  );
}

/** One step of a read-only outline. */
export function StepLine({ step, depth }: { step: Step; depth: number }): JSX.Element {
  const translate = useTranslate();
  const { registry } = useRuntime();
  return (
    <View
      className="gap-2"
      style={{ marginLeft: Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH }}
    >
      {step.branch === 'else' && (
        <Text variant="label" color="muted">
          {translate('import.otherwise')}
        </Text>
      )}
      <View className="min-h-9 flex-row items-center gap-3">
        <StepTile actionType={step.actionType} />
        <View className="flex-1">
          <StepSentence parts={describeStep(registry.get(step.actionType), step)} />
          {step.disabled && (
            <Text variant="caption" color="warning">
              {translate('import.stepOff')}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}
