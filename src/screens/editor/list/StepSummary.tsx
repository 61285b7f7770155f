import { isEqual } from 'es-toolkit';
import { memo, type JSX } from 'react';
import { PixelRatio, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { StepSentence } from '../../../components/StepSentence';
import { StepTile } from '../../../components/StepTile';
import { Text } from '../../../components/Text';
import { TONES } from '../../../components/tones';
import type { StepProblem } from '../../../editor/step-problems';
import { describeStep } from '../../../engine/step-sentence';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTranslate } from '../../../hooks/useTranslate';
import type { Step } from '../../../macro/macro';
import type { ColorToken, IconName } from '../../../theme/tokens';
import { useStepRisks } from '../../ai-settings/useStepRisks';

export interface StepSummaryProps {
  step: Step;
  isSkipped?: boolean;
  problems?: StepProblem[];
  /** Set while the step's blocks are collapsed. */
  collapsedCount?: number | null;
}

/** A step's tile and sentence, with its state, problems and risks below. Goes in a flex row. */
export const StepSummary = memo(function StepSummary({
  step,
  isSkipped = false,
  problems = [],
  collapsedCount = null,
}: StepSummaryProps): JSX.Element {
  const translate = useTranslate();
  const action = useRuntime().registry.get(step.actionType);
  const risks = useStepRisks(action, step.params).map((risk) => translate(`editor.risk.${risk}`));
  const dimClassName = isSkipped ? 'opacity-50' : '';
  return (
    <>
      <View className={dimClassName}>
        <StepTile actionType={step.actionType} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className={dimClassName}>
          <StepSentence
            parts={describeStep(action, step)}
            unknownNames={problems.flatMap(({ unknownName }) => unknownName ?? [])}
          />
        </View>
        {problems.map(({ severity, message }) => {
          const { icon, color } = TONES[severity === 'error' ? 'danger' : 'warning'];
          return <StepNote key={message} icon={icon} color={color} text={message} />;
        })}
        {step.disabled && <StepNote icon="eye-off" text={translate('editor.step.disabled')} />}
        {risks.length > 0 && !isSkipped && <StepNote icon="shield" text={risks.join(' · ')} />}
        {collapsedCount !== null && (
          <StepNote
            icon="list-tree"
            text={translate('editor.step.collapsedCount', { count: collapsedCount })}
          />
        )}
      </View>
    </>
  );
}, isEqual);

function StepNote({
  icon,
  color = 'muted',
  text,
}: {
  icon: IconName;
  color?: ColorToken;
  text: string;
}): JSX.Element {
  const fontScale = PixelRatio.getFontScale();
  return (
    <View className="flex-row gap-1">
      <View style={{ paddingTop: 2.5 * fontScale }}>
        <Icon name={icon} color={color} size={13 * fontScale} />
      </View>
      <Text variant="caption" color={color} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
