import { translate } from '../i18n/i18n';
import type { StepParams } from '../macro/macro';
import type { SentencePart } from '../macro/sentence';
import type { ActionDefinition } from './action-definition';
import { applyDefaults } from './param-definition';

const PLACEHOLDER_PATTERN = /\{(\w+)\}/;

/** An action or a trigger. */
type Describable = Pick<ActionDefinition, 'params' | 'getTexts' | 'getSentenceVariant' | 'output'>;

export function getParamLabel(action: Describable, paramName: string): string {
  const labelKey = action.params[paramName]?.labelKey;
  return action.getTexts().params?.[paramName] ?? (labelKey ? translate(labelKey) : paramName);
}

/** Replaces each `{paramName}` of pattern with the description of that parameter's value. */
export function fillSentence(
  pattern: string,
  action: Describable,
  completeParams: StepParams,
): SentencePart[] {
  return pattern.split(PLACEHOLDER_PATTERN).flatMap((text, index): SentencePart[] => {
    if (index % 2 === 0) {
      return text === '' ? [] : [{ type: 'text', text }];
    }
    const stored = completeParams[text];
    if (text === 'outputName' && typeof stored === 'string') {
      return [{ type: 'variable', text: stored }];
    }
    const param = action.params[text];
    return param && stored !== undefined
      ? param.describeValue(stored, action.getTexts().options?.[text] ?? {})
      : [{ type: 'value', text: '…' }];
  });
}

/** Describes a step as the sentence that the editor and the log show. */
export function describeStep(
  action: Describable | undefined,
  step: { actionType: string; params: StepParams },
): SentencePart[] {
  if (!action) {
    return [
      { type: 'text', text: translate('step.unknownAction', { actionType: step.actionType }) },
    ];
  }
  const params = applyDefaults(action.params, step.params);
  const { sentence, sentenceVariants } = action.getTexts();
  const pattern = sentenceVariants?.[action.getSentenceVariant?.(params) ?? ''] ?? sentence;
  const outputSuffix =
    action.output && params.outputName ? ` ${translate('step.outputSuffix')}` : '';
  return fillSentence(pattern + outputSuffix, action, params);
}
