import { assertUniqueNames, FIELD_TYPES } from '../../ai/output-fields';
import { PROVIDER_IDS } from '../../ai/provider-settings';
import type { ParamDefinition } from '../../engine/param-definition';
import { validateVariableName } from '../../engine/variables/variable-store';
import { UserError } from '../../i18n/user-error';
import { convertToList, convertToText } from '../../macro/values/conversion';
import { isValueObject, type Value, type ValueObject } from '../../macro/values/value';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineParam,
  defineRowsParam,
  defineTextParam,
  makeOptional,
  type KindOptions,
} from '../params';

export const PROVIDER_PARAM = defineChoiceParam({
  options: ['default', ...PROVIDER_IDS],
  optionKeyPrefix: 'ai.provider',
  labelKey: 'ai.param.provider',
  isAdvanced: true,
});

export const TEXT_PARAM = defineTextParam({ isMultiline: true, labelKey: 'ai.param.text' });

export const GUIDANCE_PARAM = makeOptional(
  defineTextParam({ isMultiline: true, isAdvanced: true, labelKey: 'ai.param.guidance' }),
);

/** A model would answer an empty text with something made up. */
export function requireText(text: string): string {
  if (text.trim() === '') {
    throw new UserError('ai.error.emptyText');
  }
  return text;
}

export function listStoredRows(stored: Value | undefined): ValueObject[] {
  return Array.isArray(stored) ? stored.filter(isValueObject) : [];
}

/** At least two distinct texts, of which the model picks one. */
export function defineLabelsParam(options: KindOptions = {}): ParamDefinition<string[]> {
  return defineParam('aiLabels', options, {
    isJson: true,
    parseValue(value) {
      const labels = convertToList(value)
        .map((item) => convertToText(item).trim())
        .filter(Boolean);
      if (labels.length < 2) {
        throw new UserError('ai.error.tooFewLabels');
      }
      assertUniqueNames(labels);
      return labels;
    },
    formatValue: (stored) => [stored].flat().map(convertToText).join(', '),
  });
}

/** A field is read as `{{data.name}}`, so it is named like a variable. */
const FIELD_NAME_PARAM = defineParam(
  'text',
  { isIdentifier: true, labelKey: 'ai.field.name' as const },
  {
    parseValue(value) {
      const name = convertToText(value).trim();
      validateVariableName(name);
      return name;
    },
  },
);

const FIELD_PARAMS = {
  name: FIELD_NAME_PARAM,
  type: defineChoiceParam({
    options: FIELD_TYPES,
    optionKeyPrefix: 'ai.fieldType',
    labelKey: 'ai.field.type',
  }),
  options: defineLabelsParam({
    labelKey: 'ai.field.options',
    isVisible: ({ type }) => type === 'choice',
  }),
  description: makeOptional(defineTextParam({ labelKey: 'ai.field.description' })),
  isRequired: defineBooleanParam({ defaultValue: true, labelKey: 'ai.field.isRequired' }),
};

/** The no-code schema builder. reservedNames are fields that the action adds itself. */
export function defineFieldsParam({
  reservedNames = [],
  ...options
}: KindOptions<{ minRowCount?: number; reservedNames?: string[] }>): ReturnType<
  typeof defineRowsParam<typeof FIELD_PARAMS>
> {
  const param = defineRowsParam({ fields: FIELD_PARAMS, labelKey: 'ai.param.fields', ...options });
  const listNames = (stored: Value): string[] =>
    listStoredRows(stored).map(({ name }) => convertToText(name ?? '…'));
  return {
    ...param,
    validateValue(stored) {
      param.validateValue(stored);
      assertUniqueNames([...reservedNames, ...listNames(stored)]);
    },
    describeValue: (stored) => [{ type: 'value', text: listNames(stored).join(', ') || '…' }],
  };
}
