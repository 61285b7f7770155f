import { MissingValueError } from '../../engine/expressions/member-access';
import { compileSegments } from '../../engine/expressions/template';
import { formatJson as formatJsonText } from '../../formats/json';
import { UserError } from '../../i18n/user-error';
import { convertToText, createValueError, readNumber } from '../../macro/values/conversion';
import { isValueObject, type Value } from '../../macro/values/value';
import { defineAction, defineGroup } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineNumberParam,
  defineParam,
  defineValueParam,
  defineVariableNameParam,
  makeOptional,
  type KindOptions,
  type TextSettings,
} from '../params';
import {
  FALLBACK_PARAMS,
  JSON_PARAM,
  readJsonValue,
  resolveFallback,
  VALUE_PARAM,
} from './data-params';
import { createSizeGuard } from './iteration';
import {
  deleteValueAtPath,
  getValueAtPath,
  mergeValues,
  parseJsonPath,
  setValueAtPath,
} from './json-editing';

const EXAMPLE_JSON = { order: { id: 4821, items: [{ name: 'Tea', price: 4 }] } };
const JSON_OUTPUT = { type: 'json' as const, defaultName: 'json', mock: EXAMPLE_JSON };
const PATH_SETTINGS: KindOptions<TextSettings> = {
  isIdentifier: true,
  placeholder: 'order.items[1].name',
  labelKey: 'data.jsonPath',
};
const PATH_PARAM = defineParam('text', PATH_SETTINGS, { parseValue: parseJsonPath });

const QUERY_SETTINGS: KindOptions<TextSettings> = {
  isIdentifier: true,
  suggestions: ['$.items[*].name', '$..price', '$.items[?@.price < 10]'],
};

function findOpenQuote(query: string): string | undefined {
  let openQuote: string | undefined;
  for (const [token] of query.matchAll(/\\.|["']/g)) {
    if (token === openQuote) {
      openQuote = undefined;
    } else if (token.length === 1) {
      openQuote ??= token;
    }
  }
  return openQuote;
}

/** Inside quotes a value is escaped. Outside them it becomes a literal, so it never changes the query. */
function formatQueryValue(value: Value, precedingText: string): string {
  const openQuote = findOpenQuote(precedingText);
  const quotedText = JSON.stringify(convertToText(value));
  if (openQuote === undefined) {
    return typeof value === 'boolean' || readNumber(value) !== undefined
      ? String(value)
      : quotedText;
  }
  const content = quotedText.slice(1, -1);
  return openQuote === '"' ? content : content.replace(/\\"/g, '"').replace(/'/g, "\\'");
}

const QUERY_PARAM = defineParam('text', QUERY_SETTINGS, {
  compileValue(stored) {
    const resolveSegments = compileSegments(convertToText(stored).trim());
    return (scope) =>
      resolveSegments(scope).reduce((query, segment) => {
        if (segment.type === 'literal') {
          return query + segment.text;
        }
        // A leading variable supplies the query itself.
        return query === ''
          ? convertToText(segment.value)
          : query + formatQueryValue(segment.value, query);
      }, '');
  },
});

async function listJsonProblems(json: Value, schema: Value | undefined): Promise<string[]> {
  let value: Value;
  try {
    value = readJsonValue(json);
  } catch (error) {
    return [(error as UserError).message];
  }
  return schema === undefined
    ? []
    : (await import('../../formats/json-schema')).listSchemaViolations(value, schema);
}

function assertJsonObject(value: Value): void {
  if (typeof value !== 'object' || value === null) {
    throw createValueError('dataError.notJsonObject', value);
  }
}

/** The library runs these two functions on RegExp, which Hermes cannot interrupt. */
function assertNoPatternFunction(query: string): void {
  if (/\b(?:match|search)\s*\(/.test(query.replace(/"(?:[^"\\]|\\.)*"|'(?:[^'\\]|\\.)*'/g, ''))) {
    throw new UserError('dataError.jsonPathPattern');
  }
}

const parseJson = defineAction({
  type: 'parseJson',
  icon: 'braces',
  // A response body may have been parsed already.
  params: { text: defineValueParam({ labelKey: 'data.text' }) },
  output: JSON_OUTPUT,
  suggestedNextTypes: ['getJsonValue'],
  example: { text: '{ "id": 4821 }' },
  executeStep: ({ text }) => readJsonValue(text),
});

const formatJson = defineAction({
  type: 'formatJson',
  icon: 'file-braces',
  params: {
    value: VALUE_PARAM,
    indentSize: defineNumberParam({
      min: 0,
      max: 8,
      isInteger: true,
      defaultValue: 2,
      labelKey: 'data.indentSize',
    }),
    areKeysSorted: defineBooleanParam({ isAdvanced: true }),
    isTextParsed: defineBooleanParam({ isAdvanced: true }),
  },
  output: { type: 'text', defaultName: 'jsonText', mock: '{ "id": 4821 }' },
  example: { value: EXAMPLE_JSON },
  executeStep: ({ value, isTextParsed, ...options }) =>
    formatJsonText(isTextParsed ? readJsonValue(value) : value, options),
});

const getJsonValue = defineAction({
  type: 'getJsonValue',
  icon: 'list-tree',
  params: { json: JSON_PARAM, path: PATH_PARAM, ...FALLBACK_PARAMS },
  output: { type: 'any', defaultName: 'value', mock: 'Tea' },
  example: { json: EXAMPLE_JSON, path: 'order.items[1].name' },
  executeStep({ json, path, ...fallback }) {
    try {
      return getValueAtPath(json, path);
    } catch (error) {
      return resolveFallback(fallback, error as MissingValueError);
    }
  },
});

const setJsonValue = defineAction({
  type: 'setJsonValue',
  icon: 'pencil',
  params: { json: { ...JSON_PARAM, defaultValue: {} }, path: PATH_PARAM, value: VALUE_PARAM },
  output: JSON_OUTPUT,
  example: { json: EXAMPLE_JSON, path: 'order.status', value: 'paid' },
  executeStep: ({ json, path, value }) => setValueAtPath(json, path, value),
});

const deleteJsonValue = defineAction({
  type: 'deleteJsonValue',
  icon: 'eraser',
  params: {
    json: JSON_PARAM,
    path: PATH_PARAM,
    isMissingIgnored: defineBooleanParam({ defaultValue: true, isAdvanced: true }),
  },
  output: JSON_OUTPUT,
  example: { json: EXAMPLE_JSON, path: 'order.id' },
  executeStep({ json, path, isMissingIgnored }) {
    try {
      return deleteValueAtPath(json, path);
    } catch (error) {
      if (isMissingIgnored && error instanceof MissingValueError) {
        return json;
      }
      throw error;
    }
  },
});

const queryJsonPath = defineAction({
  type: 'queryJsonPath',
  icon: 'search-code',
  params: {
    json: JSON_PARAM,
    query: QUERY_PARAM,
    result: defineChoiceParam({ options: ['all', 'first'] }),
  },
  output: { type: 'any', defaultName: 'matches', mock: ['Tea'] },
  example: { json: EXAMPLE_JSON, query: '$..name' },
  async executeStep({ json, query, result }) {
    assertNoPatternFunction(query);
    const { exec } = await import('jsonpath-rfc9535');
    const guardSize = createSizeGuard();
    const matches: Value[] = [];
    try {
      exec(json, query, (match) => matches.push(guardSize(match as Value)));
    } catch (error) {
      throw error instanceof UserError
        ? error
        : new UserError('dataError.jsonPathSyntax', { query });
    }
    if (result === 'first' && matches.length === 0) {
      throw new UserError('dataError.jsonPathNoMatch', { query });
    }
    return result === 'first' ? matches[0] : matches;
  },
});

const getJsonKeys = defineAction({
  type: 'getJsonKeys',
  icon: 'key-square',
  params: {
    json: JSON_PARAM,
    result: defineChoiceParam({ options: ['keys', 'values', 'entries'] }),
  },
  output: { type: 'list', defaultName: 'keys', mock: ['order'] },
  example: { json: EXAMPLE_JSON },
  executeStep({ json, result }) {
    if (!isValueObject(json)) {
      throw createValueError('dataError.notJsonObject', json);
    }
    return Object.entries(json).map(
      ([key, value]) => ({ keys: key, values: value, entries: { key, value } })[result],
    );
  },
});

const mergeJson = defineAction({
  type: 'mergeJson',
  icon: 'merge',
  params: {
    json: JSON_PARAM,
    otherJson: JSON_PARAM,
    isDeep: defineBooleanParam({ defaultValue: true, isAdvanced: true }),
    areListsJoined: defineBooleanParam({ isAdvanced: true }),
  },
  output: JSON_OUTPUT,
  example: { json: EXAMPLE_JSON, otherJson: { order: { status: 'paid' } } },
  executeStep({ json, otherJson, ...options }) {
    [json, otherJson].forEach(assertJsonObject);
    return mergeValues(json, otherJson, options);
  },
});

const validateJson = defineAction({
  type: 'validateJson',
  icon: 'badge-check',
  isCondition: true,
  params: {
    json: { ...VALUE_PARAM, labelKey: 'data.json' as const },
    schema: makeOptional(JSON_PARAM),
    problemsVariableName: makeOptional(
      defineVariableNameParam({ access: 'assign', isAdvanced: true }),
    ),
  },
  output: { type: 'bool', defaultName: 'isValid', mock: true },
  example: { json: EXAMPLE_JSON, schema: { type: 'object', required: ['order'] } },
  async executeStep({ json, schema, problemsVariableName }, { log, variables }) {
    const problems = await listJsonProblems(json, schema);
    problems.forEach((problem) => log.addMessage(problem));
    if (problemsVariableName !== undefined) {
      variables.setValue(problemsVariableName, problems);
    }
    return problems.length === 0;
  },
});

export const jsonActions = defineGroup('variables', 'formats', [
  parseJson,
  getJsonValue,
  setJsonValue,
  deleteJsonValue,
  formatJson,
  queryJsonPath,
  getJsonKeys,
  mergeJson,
  validateJson,
]);
