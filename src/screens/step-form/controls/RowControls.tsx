import { omitBy, range } from 'es-toolkit';
import type { JSX } from 'react';
import { View } from 'react-native';
import type { RowsSettings } from '../../../actions/params';
import { IconButton } from '../../../components/IconButton';
import { AddButton } from '../../../components/values/AddButton';
import { removeItem, replaceItem } from '../../../components/values/value-editing';
import { validateParams } from '../../../engine/step-validation';
import { useTranslate } from '../../../hooks/useTranslate';
import type { StepParams } from '../../../macro/macro';
import { convertToText } from '../../../macro/values/conversion';
import { isValueObject, type Value, type ValueObject } from '../../../macro/values/value';
import { TemplateInput } from '../templates/TemplateInput';
import { ControlField, FixedOrVariableField, VariableField } from './ControlField';
import { NestedFormCard } from './NestedFormCard';
import type { ParamControlProps, ParamTexts } from './param-control';

function readPairRows(value: Value | undefined): ValueObject[] {
  if (isValueObject(value)) {
    return Object.entries(value).map(([key, pairValue]) => ({ key, value: pairValue }));
  }
  return Array.isArray(value) ? value.filter(isValueObject) : [];
}

export function KeyValueControl(control: ParamControlProps): JSX.Element {
  const translate = useTranslate();
  const rows = readPairRows(control.value);
  if (typeof control.value === 'string') {
    return <VariableField control={control} />;
  }
  return (
    <FixedOrVariableField control={control}>
      {rows.map((row, index) => (
        <View
          key={index}
          className="flex-row items-center rounded-control border border-border py-2 pl-2"
        >
          <View className="flex-1 gap-1.5">
            {(['key', 'value'] as const).map((side) => (
              <TemplateInput
                key={side}
                label={translate(`form.pair.${side}Label`, {
                  label: control.label,
                  number: index + 1,
                })}
                placeholder={translate(`form.pair.${side}`)}
                isMono={side === 'key'}
                value={convertToText(row[side] ?? '')}
                onChangeText={(text) =>
                  control.onChange(replaceItem(rows, index, { ...row, [side]: text }))
                }
              />
            ))}
          </View>
          <IconButton
            icon="trash"
            label={translate('form.removeRow', { number: index + 1 })}
            color="muted"
            iconSize={18}
            onPress={() => control.onChange(removeItem(rows, index))}
          />
        </View>
      ))}
      <AddButton
        label={translate('common.add')}
        onPress={() => control.onChange([...rows, { key: '', value: '' }])}
      />
    </FixedOrVariableField>
  );
}

/** Returns the texts of the fields of the rows parameter paramName, without their prefix. */
export function getFieldTexts(texts: ParamTexts, paramName: string): ParamTexts {
  const prefix = `${paramName}.`;
  function selectEntries<Entry>(entries: Record<string, Entry> = {}): Record<string, Entry> {
    return Object.fromEntries(
      Object.entries(entries)
        .filter(([name]) => name.startsWith(prefix))
        .map(([name, entry]) => [name.slice(prefix.length), entry]),
    );
  }
  return {
    params: selectEntries(texts.params),
    hints: selectEntries(texts.hints),
    options: selectEntries(texts.options),
  };
}

export function RowsControl(control: ParamControlProps<RowsSettings>): JSX.Element {
  const translate = useTranslate();
  const { name, value, param, texts, error, onChange, renderFields } = control;
  const { fields, minRowCount = 0 } = param.settings;
  const storedRows = Array.isArray(value) ? value.filter(isValueObject) : [];
  const rows: ValueObject[] =
    storedRows.length > 0 ? storedRows : range(minRowCount).map(() => ({}));
  const rowErrors = rows.map((row) => (error ? validateParams(fields, row) : {}));
  const isErrorInRow = rowErrors.some((errors) => Object.keys(errors).length > 0);

  function changeRow(index: number, changes: StepParams): void {
    const row = omitBy({ ...rows[index], ...changes }, (cell) => cell === undefined) as ValueObject;
    onChange(replaceItem(rows, index, row));
  }

  return (
    <ControlField control={{ ...control, error: isErrorInRow ? undefined : error }}>
      {rows.map((row, index) => {
        const label = translate('form.rowOfCount', { number: index + 1, total: rows.length });
        return (
          <NestedFormCard
            key={`${index}/${rows.length}`}
            label={label}
            items={rows}
            index={index}
            onChange={onChange}
          >
            {renderFields({
              definitions: fields,
              texts: getFieldTexts(texts, name),
              values: row,
              errors: rowErrors[index],
              isNested: true,
              onChange: (changes) => changeRow(index, changes),
            })}
          </NestedFormCard>
        );
      })}
      <AddButton label={translate('common.add')} onPress={() => onChange([...rows, {}])} />
    </ControlField>
  );
}
