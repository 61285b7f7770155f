import { useState, type JSX } from 'react';
import { View } from 'react-native';
import {
  CONDITION_OPERATORS,
  UNARY_OPERATORS,
  type ConditionSettings,
} from '../../../actions/params';
import { Chip } from '../../../components/Chip';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { AddButton } from '../../../components/values/AddButton';
import { removeItem, replaceItem } from '../../../components/values/value-editing';
import { useTranslate } from '../../../hooks/useTranslate';
import { convertToText } from '../../../macro/values/conversion';
import { isValueObject, type ValueObject } from '../../../macro/values/value';
import { TemplateInput } from '../templates/TemplateInput';
import { ControlField } from './ControlField';
import { LocalVariables } from './LocalVariables';
import type { ParamControlProps } from './param-control';

const NEW_CONDITION = { leftOperand: '', operator: 'equals', rightOperand: '' };
const ORDER_OPERATORS = ['greaterThan', 'greaterThanOrEqual', 'lessThan', 'lessThanOrEqual'];

interface ConditionRowProps {
  /** Counts from 1. */
  number: number;
  condition: ValueObject;
  onChange(condition: ValueObject): void;
  onRemove?: () => void;
}

function ConditionRow({ number, condition, onChange, onRemove }: ConditionRowProps): JSX.Element {
  const translate = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const operator = CONDITION_OPERATORS.find((candidate) => candidate === condition.operator);
  const isUnary = UNARY_OPERATORS.includes(operator ?? '');
  const operatorLabel = translate(operator ? `operator.${operator}` : 'common.notSet');

  function renderOperand(side: 'leftOperand' | 'rightOperand'): JSX.Element {
    return (
      <TemplateInput
        label={translate(`form.${side}`, { number })}
        placeholder={translate(`form.${side}Placeholder`)}
        value={convertToText(condition[side] ?? '')}
        onChangeText={(text) => onChange({ ...condition, [side]: text })}
        isMono={side === 'rightOperand' && operator === 'matchesRegex'}
      />
    );
  }

  return (
    <View className="rounded-control border border-border p-2">
      {renderOperand('leftOperand')}
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap gap-x-2">
          <Chip
            isSelected
            label={operatorLabel}
            accessibilityLabel={translate('form.comparisonOf', { number, operator: operatorLabel })}
            trailingIcon="chevron-down"
            onPress={() => setIsOpen(true)}
          />
          {!isUnary && !ORDER_OPERATORS.includes(operator ?? '') && (
            <Chip
              label={translate(
                condition.ignoreCase === true ? 'form.ignoreCase' : 'form.matchCase',
              )}
              icon="case-sensitive"
              onPress={() => onChange({ ...condition, ignoreCase: condition.ignoreCase !== true })}
            />
          )}
        </View>
        {onRemove && (
          <IconButton
            icon="trash"
            label={translate('form.removeCondition', { number })}
            color="muted"
            iconSize={18}
            onPress={onRemove}
          />
        )}
      </View>
      {!isUnary && renderOperand('rightOperand')}
      <ChoiceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={translate('form.comparison')}
        options={CONDITION_OPERATORS.map((value) => ({
          value,
          label: translate(`operator.${value}`),
        }))}
        value={operator}
        onChange={(newOperator) => onChange({ ...condition, operator: newOperator })}
      />
    </View>
  );
}

export function ConditionsControl(control: ParamControlProps<ConditionSettings>): JSX.Element {
  const translate = useTranslate();
  const { value, param, params, onChange } = control;
  const storedConditions = Array.isArray(value) ? value.filter(isValueObject) : [];
  const conditions =
    storedConditions.length > 0 || param.isOptional ? storedConditions : [NEW_CONDITION];
  const canRemove = conditions.length > 1 || param.isOptional;
  return (
    <LocalVariables names={param.settings.localNames} params={params}>
      <ControlField control={control}>
        {conditions.map((condition, index) => (
          <View key={index} className="gap-1.5">
            {index > 0 && (
              <Text variant="label" color="muted" className="text-center uppercase">
                {translate(params.matchMode === 'any' ? 'form.or' : 'form.and')}
              </Text>
            )}
            <ConditionRow
              number={index + 1}
              condition={condition}
              onChange={(newCondition) => onChange(replaceItem(conditions, index, newCondition))}
              onRemove={
                canRemove
                  ? () =>
                      onChange(conditions.length > 1 ? removeItem(conditions, index) : undefined)
                  : undefined
              }
            />
          </View>
        ))}
        <AddButton
          label={translate('form.addCondition')}
          onPress={() => onChange([...conditions, NEW_CONDITION])}
        />
      </ControlField>
    </LocalVariables>
  );
}
