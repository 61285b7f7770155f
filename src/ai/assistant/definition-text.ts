import type { ChoiceSettings, RowsSettings } from '../../actions/params';
import { getOwnOutlets, type ActionDefinition } from '../../engine/action-definition';
import type { ParamDefinition, ParamDefinitions } from '../../engine/param-definition';
import type { ActionTexts } from '../../i18n/action-texts';
import { i18n } from '../../i18n/i18n';
import { isValueObject } from '../../macro/values/value';
import type { TriggerDefinition } from '../../triggers/trigger-definition';

const MAX_OPTION_COUNT = 10;
const MAX_FIELD_COUNT = 8;
const MAX_EXAMPLE_LENGTH = 200;
/** A parameter of any other kind is explained by its definition's example. */
const PLAIN_KINDS = ['text', 'number', 'boolean', 'choice', 'duration', 'app', 'path'];
const KIND_NAMES: Record<string, string> = { duration: 'number', boolean: 'bool', app: 'app name' };

/** Prompts and the selection are in English, whatever the app's language. */
export function getEnglishTexts(
  textKey: string,
  fallback: { getTexts(): ActionTexts },
): ActionTexts {
  return i18n.getResource('en', 'actions', textKey) ?? fallback.getTexts();
}

/** An upper estimate for common tokenizers, which split other scripts more finely than ASCII. */
export function estimateTokenCount(text: string): number {
  const nonAsciiCount = text.replace(/[\n -~]/g, '').length;
  return Math.ceil((text.length - nonAsciiCount) / 3.5 + nonAsciiCount);
}

function formatKind({ kind, settings }: ParamDefinition): string {
  const { options, fields } = settings as Partial<ChoiceSettings & RowsSettings>;
  if (fields) {
    return `:[{${formatParams(fields)}}]`;
  }
  if (options && kind !== 'conditions') {
    const optionsText = options.slice(0, MAX_OPTION_COUNT).join('|');
    return kind === 'choice' ? `:${optionsText}` : `:[${optionsText}]`;
  }
  return kind === 'text' ? '' : `:${KIND_NAMES[kind] ?? kind}`;
}

function listMainParams(params: ParamDefinitions): [string, ParamDefinition][] {
  return Object.entries(params).filter(([, { isAdvanced }]) => !isAdvanced);
}

function formatParams(params: ParamDefinitions): string {
  return listMainParams(params)
    .map(([name, param]) => {
      const isOptional = param.isOptional || param.defaultValue !== undefined || param.isVisible;
      return `${name}${isOptional ? '?' : ''}${formatKind(param)}`;
    })
    .join(', ');
}

function formatExample({ params, example }: ActionDefinition | TriggerDefinition): string {
  const exampleText = JSON.stringify(example);
  const isNeeded = Object.keys(example).some(
    (name) => !PLAIN_KINDS.includes(params[name]?.kind ?? 'text'),
  );
  return isNeeded && exampleText.length <= MAX_EXAMPLE_LENGTH ? ` e.g. ${exampleText}` : '';
}

function formatFields(sample: unknown): string | undefined {
  const record = Array.isArray(sample) ? sample[0] : sample;
  return isValueObject(record) && Object.keys(record).length > 0
    ? `{${Object.keys(record).slice(0, MAX_FIELD_COUNT).join(',')}}`
    : undefined;
}

function formatOutput({ output, isCondition }: ActionDefinition): string {
  if (!output || isCondition) {
    return '';
  }
  return ` -> ${output.type}${(!output.getMock && formatFields(output.mock)) || ''}`;
}

/** One line of the prompt, such as `tapText(text, timeoutSeconds?:number) Tap a text`. */
export function formatAction(action: ActionDefinition): string {
  const outlets = getOwnOutlets(action);
  const blocks = outlets.length > 0 ? ` blocks:${outlets.join(',')}` : '';
  const { description } = getEnglishTexts(action.type, action);
  return `${action.type}(${formatParams(action.params)})${formatOutput(action)}${blocks} ${description}${formatExample(action)}`;
}

export function formatTrigger(trigger: TriggerDefinition): string {
  const fields = formatFields(trigger.sample);
  const { description } = getEnglishTexts(`${trigger.type}Trigger`, trigger);
  return `${trigger.type}(${formatParams(trigger.params)})${fields ? ` -> trigger${fields}` : ''} ${description}${formatExample(trigger)}`;
}
