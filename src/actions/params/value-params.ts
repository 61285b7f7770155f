import { extendScope } from '../../engine/expressions/scope';
import { compileStoredValue, hasTemplate } from '../../engine/expressions/template';
import type { ParamDefinition } from '../../engine/param-definition';
import { validateVariableName } from '../../engine/variables/variable-store';
import { translate } from '../../i18n/i18n';
import type { SentencePart } from '../../macro/sentence';
import {
  convertToJson,
  convertToList,
  convertToTable,
  convertToText,
  readNumber,
} from '../../macro/values/conversion';
import type { Table } from '../../macro/values/table';
import type { Value, ValueObject } from '../../macro/values/value';
import { previewValue } from '../../macro/values/value-preview';
import { defineParam, describeTemplate, type KindOptions } from './define-param';

// A parameter that is one template resolves to the variable's own value. Actions must not change it.

/** Describes a stored value of any type. */
export function describeAnyValue(stored: Value): SentencePart[] {
  if (Array.isArray(stored)) {
    return [{ type: 'value', text: translate('param.itemCount', { count: stored.length }) }];
  }
  const isPlainText =
    typeof stored === 'string' && !hasTemplate(stored) && readNumber(stored) === undefined;
  return isPlainText
    ? [{ type: 'value', text: translate('param.quoted', { text: previewValue(stored, 80) }) }]
    : describeTemplate(stored);
}

export interface ValueSettings {
  /** A choice parameter of the same action that selects the editor: one of the six value types. */
  typeParamName?: string;
}

export function defineValueParam(
  options: KindOptions<ValueSettings> = {},
): ParamDefinition<Value, ValueSettings> {
  return defineParam('value', options, {
    parseValue: (value) => value,
    describeValue: describeAnyValue,
  });
}

export function defineListParam(options: KindOptions = {}): ParamDefinition<Value[]> {
  return defineParam('list', options, {
    isJson: true,
    parseValue: convertToList,
    describeValue: describeAnyValue,
  });
}

export function defineTableParam(options: KindOptions = {}): ParamDefinition<Table> {
  return defineParam('table', options, {
    isJson: true,
    parseValue: convertToTable,
    describeValue: describeAnyValue,
  });
}

/** Any structured value. Text is parsed as JSON. */
export function defineJsonParam(options: KindOptions = {}): ParamDefinition<Value> {
  return defineParam('json', options, { isJson: true, parseValue: convertToJson });
}

export interface DeferredSettings {
  /** Names that the action provides for each evaluation. The variable list offers them. */
  localNames: string[];
}

export type DeferredValue = (localValues: ValueObject) => Value;

/** A template that the action evaluates itself, once for each item or row. */
export function defineDeferredValueParam(
  options: KindOptions<DeferredSettings>,
): ParamDefinition<DeferredValue, DeferredSettings> {
  return defineParam('deferredValue', options, {
    localNames: options.localNames,
    compileValue(stored) {
      const resolve = compileStoredValue(stored);
      return (scope) => (localValues: ValueObject) => resolve(extendScope(scope, localValues));
    },
  });
}

export interface VariableNameSettings {
  /** `assign` creates the variable, `update` needs it to exist, `upsert` and `inspect` accept both. */
  access: 'assign' | 'update' | 'upsert' | 'inspect';
}

export function defineVariableNameParam(
  options: KindOptions<VariableNameSettings>,
): ParamDefinition<string, VariableNameSettings> {
  const { access } = options;
  return defineParam(
    'variableName',
    { labelKey: 'param.variableName' as const, ...options },
    {
      compileValue(stored) {
        const name = convertToText(stored);
        validateVariableName(name);
        return () => name;
      },
      describeValue: (stored) => [{ type: 'variable', text: convertToText(stored) }],
      listReferences: (stored) => ({
        required: access === 'update' ? [convertToText(stored)] : [],
        optional: access === 'upsert' || access === 'inspect' ? [convertToText(stored)] : [],
      }),
      listAssignedNames: (stored) =>
        access === 'assign' || access === 'upsert' ? [convertToText(stored)] : [],
    },
  );
}
