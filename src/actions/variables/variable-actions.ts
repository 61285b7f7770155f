import { convertToNumber, normalizeNumber, VALUE_CONVERTERS } from '../../macro/values/conversion';
import { VALUE_TYPES } from '../../macro/values/value';
import { defineAction, defineGroup } from '../define-action';
import {
  defineChoiceParam,
  defineNumberParam,
  defineValueParam,
  defineVariableNameParam,
} from '../params';

const setVariable = defineAction({
  type: 'setVariable',
  icon: 'braces',
  params: {
    variableName: defineVariableNameParam({ access: 'assign' }),
    valueType: defineChoiceParam({
      options: ['auto', ...VALUE_TYPES],
      optionKeyPrefix: 'valueType',
    }),
    value: defineValueParam({ defaultValue: '', typeParamName: 'valueType' }),
    target: defineChoiceParam({ options: ['auto', 'local', 'global'], isAdvanced: true }),
  },
  example: { variableName: 'greeting', value: 'Hello' },
  executeStep({ variableName, valueType, value, target }, { variables }) {
    variables.setValue(
      variableName,
      valueType === 'auto' ? value : VALUE_CONVERTERS[valueType](value),
      target,
    );
  },
});

const incrementVariable = defineAction({
  type: 'incrementVariable',
  icon: 'diff',
  params: {
    variableName: defineVariableNameParam({ access: 'upsert' }),
    amount: defineNumberParam({ defaultValue: 1 }),
  },
  example: { variableName: 'count', amount: 1 },
  executeStep({ variableName, amount }, { variables }) {
    const current = convertToNumber(variables.findValue(variableName) ?? 0);
    variables.setValue(variableName, normalizeNumber(current + amount));
  },
});

export const variableActions = defineGroup('variables', 'variables', [
  setVariable,
  incrementVariable,
]);
