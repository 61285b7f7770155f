import {
  defineBooleanParam,
  defineChoiceParam,
  defineDateTimeParam,
  defineJsonParam,
  defineKeyValueParam,
  defineListParam,
  defineNumberParam,
  definePathParam,
  defineTableParam,
  defineTextParam,
  makeOptional,
  type DateTimeParam,
  type KeyValuePair,
} from '../../actions/params';
import type { ParamDefinition } from '../../engine/param-definition';
import type { Value } from '../../macro/values/value';
import { getChoiceValues, listChoiceNames } from '../connector';
import type { ParamOptions } from '../connector-schema';
import { isEmpty } from '../requests/template';

const SAMPLES: Record<ParamOptions['type'], Value> = {
  text: 'Meter',
  id: '1024',
  multiline: 'Check the meter',
  number: 1,
  integer: 1,
  boolean: true,
  choice: null,
  list: ['Meter'],
  keyValue: [{ key: 'Name', value: 'Meter' }],
  table: [{ name: 'Meter', reading: 412 }],
  json: { name: 'Meter' },
  date: '2027-03-01T09:00:00Z',
  file: 'sample.txt',
};

/** A valid stored value for param. */
export function getExampleValue(param: ParamOptions): Value {
  const { type, example, min = 1, max = min } = param;
  if (type === 'number' || type === 'integer') {
    return example ?? param.default ?? Math.min(Math.max(min, 1), max);
  }
  return example ?? param.default ?? listChoiceNames(param).at(-1) ?? SAMPLES[type];
}

function defineRequiredParam(param: ParamOptions): ParamDefinition {
  const { type, isAdvanced, example, min, max } = param;
  const options = {
    isAdvanced,
    ...(param.default !== undefined && { defaultValue: param.default }),
  };
  switch (type) {
    case 'text':
    case 'id':
    case 'multiline':
      return defineTextParam({
        ...options,
        isIdentifier: type === 'id',
        isMultiline: type === 'multiline',
        placeholder: typeof example === 'string' ? example : undefined,
      });
    case 'number':
    case 'integer':
      return defineNumberParam({ ...options, min, max, isInteger: type === 'integer' });
    case 'boolean':
      return defineBooleanParam(options);
    case 'choice':
      return defineChoiceParam({ ...options, options: listChoiceNames(param) });
    case 'list':
      return defineListParam(options);
    case 'keyValue':
      return defineKeyValueParam(options);
    case 'table':
      return defineTableParam(options);
    case 'json':
      return defineJsonParam(options);
    case 'date':
      return defineDateTimeParam(options);
    case 'file':
      return definePathParam(options);
  }
}

export function defineOperationParam(param: ParamOptions, hasFallback: boolean): ParamDefinition {
  const definition = defineRequiredParam(param);
  return param.isOptional || hasFallback ? makeOptional(definition) : definition;
}

/** Converts a resolved parameter other than a file to its value in templates. */
export function convertParam(
  param: ParamOptions,
  resolved: unknown,
  timeZone: string,
): Value | undefined {
  if (resolved === undefined) {
    return undefined;
  }
  if (param.type === 'choice') {
    return getChoiceValues(param)[resolved as string] ?? undefined;
  }
  if (param.type === 'date') {
    return new Date((resolved as DateTimeParam)(timeZone)).toISOString().replace('.000Z', 'Z');
  }
  const value =
    param.type === 'keyValue'
      ? Object.fromEntries(resolved as KeyValuePair[])
      : (resolved as Value);
  const isBlank = value === '' || (typeof value === 'object' && isEmpty(value));
  return param.isOptional && isBlank ? undefined : value;
}
