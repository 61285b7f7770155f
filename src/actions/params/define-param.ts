import { compileJsonTemplate } from '../../engine/expressions/json-template';
import { EMPTY_SCOPE, type Resolver } from '../../engine/expressions/scope';
import {
  compileExpressions,
  compileStoredValue,
  hasTemplate,
  parseTemplate,
} from '../../engine/expressions/template';
import type { ParamDefinition, ParamOptions } from '../../engine/param-definition';
import type { SentencePart } from '../../macro/sentence';
import { convertToText } from '../../macro/values/conversion';
import type { Value } from '../../macro/values/value';
import { previewValue } from '../../macro/values/value-preview';

const MAX_DESCRIPTION_LENGTH = 80;

/** The options that a kind's define function accepts. Use makeOptional for `isOptional`. */
export type KindOptions<Settings = unknown> = Omit<ParamOptions, 'isOptional'> & Settings;

export type ParamBehavior<Result> = Partial<
  Pick<ParamDefinition, 'validateValue' | 'listReferences' | 'listAssignedNames' | 'describeValue'>
> & {
  /** Describes a stored value that has no template. */
  formatValue?(stored: Value, optionLabels: Record<string, string>): string;
  /** Names that the action provides when it evaluates the parameter, such as `item`. */
  localNames?: string[];
} & (
    | {
        /** Checks and converts the value once its templates are substituted. */
        parseValue(value: Value): Result;
        /** Stored text is JSON, into which variables are substituted as values. */
        isJson?: boolean;
      }
    | {
        /** For a kind that substitutes templates itself: lazily, or with an encoding. */
        compileValue(stored: Value): Resolver<Result>;
      }
  );

/** Describes a stored value with a chip for each template. */
export function describeTemplate(stored: Value): SentencePart[] {
  const segments = parseTemplate(convertToText(stored));
  return segments.slice(0, 12).map((segment) =>
    segment.type === 'expression'
      ? { type: 'variable', text: previewValue(segment.source, MAX_DESCRIPTION_LENGTH) }
      : {
          type: 'value',
          text: previewValue(segment.text, MAX_DESCRIPTION_LENGTH).replace(/\s+/g, ' '),
        },
  );
}

function compileParsedValue<Result>(
  stored: Value,
  { parseValue, isJson }: { parseValue(value: Value): Result; isJson?: boolean },
): Resolver<Result> {
  const resolve = isJson ? compileJsonTemplate(stored) : compileStoredValue(stored);
  if (typeof stored === 'object' || hasTemplate(stored)) {
    return (scope) => parseValue(resolve(scope));
  }
  const constant = parseValue(stored);
  return () => constant;
}

/** Builds a parameter kind. The form validates with the same parseValue that the run uses. */
export function defineParam<Result, Options extends KindOptions>(
  kind: string,
  options: Options,
  behavior: ParamBehavior<Result>,
): ParamDefinition<Result, Options> {
  const { defaultValue, isAdvanced, isVisible, labelKey } = options;
  const { formatValue, localNames = [] } = behavior;
  const compileValue =
    'compileValue' in behavior
      ? behavior.compileValue
      : (stored: Value) => compileParsedValue(stored, behavior);

  function validateValue(stored: Value): void {
    const resolve = compileValue(stored);
    if (!hasTemplate(stored)) {
      resolve(EMPTY_SCOPE);
    }
  }

  function describeValue(stored: Value, optionLabels: Record<string, string>): SentencePart[] {
    return formatValue && !hasTemplate(stored)
      ? [{ type: 'value', text: formatValue(stored, optionLabels) }]
      : describeTemplate(stored);
  }

  function listReferences(stored: Value): ReturnType<ParamDefinition['listReferences']> {
    const expressions = compileExpressions(stored);
    return {
      required: expressions
        .flatMap(({ references }) => references)
        .filter((name) => !localNames.includes(name)),
      optional: expressions.flatMap(({ optionalReferences }) => optionalReferences),
    };
  }

  return {
    kind,
    settings: options,
    defaultValue,
    isAdvanced,
    isVisible,
    labelKey,
    compileValue,
    validateValue: behavior.validateValue ?? validateValue,
    describeValue: behavior.describeValue ?? describeValue,
    listReferences: behavior.listReferences ?? listReferences,
    listAssignedNames: behavior.listAssignedNames,
  };
}

/** The parameter may be left empty, and then resolves to undefined. */
export function makeOptional<Result, Settings>(
  param: ParamDefinition<Result, Settings>,
): ParamDefinition<Result | undefined, Settings> {
  return { ...param, isOptional: true };
}
