import { compileExpression } from '../../engine/expressions/expression';
import { extendScope, type Resolver } from '../../engine/expressions/scope';
import { parseTemplate } from '../../engine/expressions/template';
import type { ParamDefinition } from '../../engine/param-definition';
import { convertToText, createValueError } from '../../macro/values/conversion';
import type { Value, ValueObject } from '../../macro/values/value';
import type { BoundStatement } from '../../platform/script';
import { bindStatement } from '../../script/sql-binding';
import { parseStatements, VALUE_MARKER } from '../../script/sql-statements';
import { defineParam, type KindOptions, type TextSettings } from '../params';

const DATABASE_NAME_PATTERN = /^[\p{L}\p{N}_][\p{L}\p{N}_ -]{0,59}$/u;

export interface SqlSettings {
  /** Names that the action provides when it binds the statements, such as `row`. */
  localNames?: string[];
}

export type BindStatements = (localValues?: ValueObject) => BoundStatement[];

function compileSql(stored: Value): Resolver<BindStatements> {
  const segments = parseTemplate(convertToText(stored).replaceAll(VALUE_MARKER, ' '));
  const statements = parseStatements(
    segments.map((segment) => (segment.type === 'literal' ? segment.text : VALUE_MARKER)).join(''),
  );
  const expressions = segments.flatMap((segment) =>
    segment.type === 'expression' ? [compileExpression(segment.source)] : [],
  );
  return (scope) =>
    (localValues = {}) => {
      const values = expressions.map(({ resolve }) => resolve(extendScope(scope, localValues)));
      return statements.map((tokens) => bindStatement(tokens, values));
    };
}

/** SQL in which each template is a bound parameter, inside quotes too. */
export function defineSqlParam(
  options: KindOptions<SqlSettings> = {},
): ParamDefinition<BindStatements, SqlSettings> {
  return defineParam(
    'sql',
    { labelKey: 'sql.param.sql' as const, ...options },
    { localNames: options.localNames, compileValue: compileSql },
  );
}

/** Resolves to a lowercase name that cannot be a path. */
export function defineDatabaseParam(): ParamDefinition<string, TextSettings> {
  return defineParam(
    'text',
    { defaultValue: 'main', isIdentifier: true, labelKey: 'sql.param.database' as const },
    {
      parseValue(value) {
        const name = convertToText(value).trim().toLowerCase();
        if (!DATABASE_NAME_PATTERN.test(name)) {
          throw createValueError('sql.error.databaseName', value);
        }
        return name;
      },
    },
  );
}
