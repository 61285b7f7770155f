import { hasTemplate } from '../../engine/expressions/template';
import {
  applyDefaults,
  getEffectiveValue,
  type ParamDefinition,
  type ParamDefinitions,
} from '../../engine/param-definition';
import { translate } from '../../i18n/i18n';
import { UserError } from '../../i18n/user-error';
import {
  convertToJson,
  convertToTable,
  convertToText,
  createValueError,
} from '../../macro/values/conversion';
import { isValueObject, type Value } from '../../macro/values/value';
import type { ResolvedParams } from '../define-action';
import { defineParam, describeTemplate, type KindOptions } from './define-param';

export type KeyValuePair = [key: string, value: Value];

function parseKeyValuePairs(value: Value): KeyValuePair[] {
  const parsed = convertToJson(value);
  if (isValueObject(parsed)) {
    return Object.entries(parsed);
  }
  if (!Array.isArray(parsed) || !parsed.every((row) => isValueObject(row) && 'key' in row)) {
    throw createValueError('error.notKeyValuePairs', value);
  }
  const pairs = convertToTable(parsed).map((row): KeyValuePair => [
    convertToText(row.key ?? ''),
    row.value ?? '',
  ]);
  if (pairs.some(([key, pairValue]) => key === '' && pairValue !== '')) {
    throw new UserError('error.emptyKey');
  }
  return pairs.filter(([key]) => key !== '');
}

function describeRowCount(stored: Value): ReturnType<ParamDefinition['describeValue']> {
  return typeof stored === 'object' && stored !== null
    ? [{ type: 'value', text: translate('param.itemCount', { count: Object.keys(stored).length }) }]
    : describeTemplate(stored);
}

/** Stored as rows of `{ key, value }`, as an object, or as a variable that holds either. Empty by default. */
export function defineKeyValueParam(options: KindOptions = {}): ParamDefinition<KeyValuePair[]> {
  return defineParam(
    'keyValue',
    { defaultValue: [], ...options },
    { isJson: true, parseValue: parseKeyValuePairs, describeValue: describeRowCount },
  );
}

export interface RowsSettings<Fields extends ParamDefinitions = ParamDefinitions> {
  /** In the action's texts, field x of parameter p has the name `p.x`. */
  fields: Fields;
  minRowCount?: number;
}

/** A list of rows, each a small form of its own: sort keys, buttons, form fields. */
export function defineRowsParam<Fields extends ParamDefinitions>(
  options: KindOptions<RowsSettings<Fields>>,
): ParamDefinition<ResolvedParams<Fields>[], RowsSettings> {
  const { fields, minRowCount = 0 } = options;

  function listRowCells(stored: Value): { name: string; field: ParamDefinition; value: Value }[][] {
    const rows = convertToTable(stored);
    if (rows.length < minRowCount) {
      throw new UserError('error.tooFewRows', { count: minRowCount });
    }
    return rows.map((row) => {
      const completeRow = applyDefaults(fields, row);
      return Object.entries(fields).flatMap(([name, field]) => {
        const value = getEffectiveValue(name, field, completeRow);
        return value === undefined ? [] : [{ name, field, value }];
      });
    });
  }

  return defineParam(
    'rows',
    { defaultValue: [], ...options },
    {
      compileValue(stored) {
        const rows = listRowCells(stored).map((cells) =>
          cells.map(({ name, field, value }) => ({ name, resolve: field.compileValue(value) })),
        );
        return (scope) =>
          rows.map(
            (cells) =>
              Object.fromEntries(
                cells.map(({ name, resolve }) => [name, resolve(scope)]),
              ) as ResolvedParams<Fields>,
          );
      },
      validateValue: (stored) =>
        listRowCells(stored)
          .flat()
          .forEach(({ field, value }) => field.validateValue(value)),
      describeValue: describeRowCount,
      listReferences(stored) {
        const references = listRowCells(stored)
          .flat()
          .map(({ field, value }) => field.listReferences(value));
        return {
          required: references.flatMap(({ required }) => required),
          optional: references.flatMap(({ optional }) => optional),
        };
      },
      listAssignedNames: (stored) =>
        listRowCells(stored)
          .flat()
          .flatMap(({ field, value }) => field.listAssignedNames?.(value) ?? []),
    },
  );
}

/** Stored as `{ id, name }` by the control. A name, an id or a template is accepted as text. */
export function defineMacroParam(options: KindOptions = {}): ParamDefinition<string> {
  return defineParam(
    'macro',
    { labelKey: 'param.macro' as const, ...options },
    {
      parseValue: (value) => convertToText(isValueObject(value) ? (value.id ?? '') : value),
      describeValue: (stored) =>
        hasTemplate(stored)
          ? describeTemplate(stored)
          : [
              {
                type: 'value',
                text: convertToText(isValueObject(stored) ? (stored.name ?? '') : stored),
              },
            ],
    },
  );
}
