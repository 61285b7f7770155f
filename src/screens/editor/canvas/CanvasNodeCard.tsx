import { isEqual } from 'es-toolkit';
import { memo, type JSX } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { StepTile } from '../../../components/StepTile';
import { Text } from '../../../components/Text';
import { TONES } from '../../../components/tones';
import { NODE_HEIGHT, NODE_WIDTH } from '../../../editor/canvas-layout';
import type { StepProblem } from '../../../editor/step-problems';
import { describeStep } from '../../../engine/step-sentence';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTranslate } from '../../../hooks/useTranslate';
import type { Step } from '../../../macro/macro';
import { formatSentence } from '../../../macro/sentence';

/** A node has a fixed size; the user zooms to enlarge its text further. */
const MAX_FONT_SCALE = 1.15;

export interface CanvasNodeCardProps {
  step: Step;
  isSelected: boolean;
  isDimmed?: boolean;
  problems?: StepProblem[];
}

export const CanvasNodeCard = memo(function CanvasNodeCard({
  step,
  isSelected,
  isDimmed = false,
  problems = [],
}: CanvasNodeCardProps): JSX.Element {
  const translate = useTranslate();
  const action = useRuntime().registry.get(step.actionType);
  const parts = describeStep(action, step);
  // The title stands for the words before the first value.
  const firstValueIndex = parts.findIndex(({ type }) => type !== 'text');
  const details = formatSentence(firstValueIndex === -1 ? [] : parts.slice(firstValueIndex));
  const tone = TONES[problems.some(({ severity }) => severity === 'error') ? 'danger' : 'warning'];
  return (
    <View
      className={`rounded-card bg-card ${isSelected ? 'border-2 border-link' : 'border border-border p-px'}`}
      style={{ width: NODE_WIDTH, height: NODE_HEIGHT }}
    >
      <View className={`flex-1 flex-row items-center gap-2.5 px-2 ${isDimmed ? 'opacity-50' : ''}`}>
        <StepTile actionType={step.actionType} />
        <View className="flex-1">
          <Text
            variant="caption"
            weight="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {action?.getTexts().title ?? step.actionType}
          </Text>
          <Text
            variant="label"
            weight="regular"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {details || (action ? translate(`category.${action.category}`) : formatSentence(parts))}
          </Text>
        </View>
      </View>
      {problems.length > 0 && (
        <View className="absolute -right-2 -top-2 rounded-full border border-border bg-card p-1">
          <Icon name={tone.icon} color={tone.color} size={14} />
        </View>
      )}
      {step.breakpoint && (
        <View className="absolute -left-1 -top-1 h-3 w-3 rounded-full bg-danger" />
      )}
    </View>
  );
}, isEqual);
