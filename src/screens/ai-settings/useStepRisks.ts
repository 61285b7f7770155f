import { findProvider, parseProviderChoice } from '../../ai/provider-settings';
import type { ActionDefinition, ActionRisk } from '../../engine/action-definition';
import type { StepParams } from '../../macro/macro';
import { useAiSettings } from './useAiSettings';

/** The action's risks, without `sendsData` for an AI step that runs wholly on the phone. */
export function useStepRisks(
  action: ActionDefinition | undefined,
  params: StepParams,
): ActionRisk[] {
  const settings = useAiSettings();
  const choice = parseProviderChoice(params);
  const isOnDevice =
    action?.category === 'ai' &&
    !action.effects.includes('http') &&
    choice !== undefined &&
    findProvider(settings, choice)?.id === 'local';
  return (action?.risks ?? []).filter((risk) => !(isOnDevice && risk === 'sendsData'));
}
