import type { JSX } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { getStepDepths, StepLine } from '../../components/StepLine';
import { StepSentence } from '../../components/StepSentence';
import type { MacroWithTriggers } from '../../macro/file-format/macro-file';
import { describeTrigger } from '../../triggers/trigger-registry';

export function TemplateSteps({ draft }: { draft: MacroWithTriggers }): JSX.Element {
  const { steps } = draft.graph;
  const depths = getStepDepths(steps);
  return (
    <Card>
      <View className="gap-2.5">
        {draft.triggers.map((trigger) => (
          <View key={trigger.id} className="min-h-9 flex-row items-center gap-3">
            <IconTile icon="zap" color="amber" size="small" />
            <View className="flex-1">
              <StepSentence parts={describeTrigger(trigger)} />
            </View>
          </View>
        ))}
        {steps.map((step) => (
          <StepLine key={step.id} step={step} depth={depths.get(step.id)!} />
        ))}
      </View>
    </Card>
  );
}
