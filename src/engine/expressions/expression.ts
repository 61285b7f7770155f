import jsep from 'jsep';
import { UserError } from '../../i18n/user-error';
import { areValuesEqual, compareValues } from '../../macro/values/comparison';
import {
  convertToBoolean,
  convertToNumber,
  convertToText,
  normalizeNumber,
  readNumber,
} from '../../macro/values/conversion';
import type { Value } from '../../macro/values/value';
import { EXPRESSION_FUNCTIONS } from './functions';
import { getMember, MissingValueError } from './member-access';
import type { Resolver } from './scope';

type Operator = (left: Value, right: Value) => Value;

export interface CompiledExpression {
  resolve: Resolver;
  /** Names that the expression requires. A secret is listed as `secret.name`. */
  references: string[];
  /** Names on the left of `??`, which may be absent. */
  optionalReferences: string[];
}

/** Bounds the recursion of the parser and of the compiled closures. */
const MAX_SOURCE_LENGTH = 2_000;

function wrapArithmetic(calculate: (left: number, right: number) => number): Operator {
  return (left, right) => normalizeNumber(calculate(convertToNumber(left), convertToNumber(right)));
}

const addNumbers = wrapArithmetic((left, right) => left + right);
const concatenateTexts: Operator = (left, right) => convertToText(left) + convertToText(right);
const isNonNumericText = (value: Value): boolean =>
  typeof value === 'string' && readNumber(value) === undefined;
const areValuesDifferent: Operator = (left, right) => !areValuesEqual(left, right);

const OPERATORS: Record<string, Operator> = {
  '+': (left, right) =>
    isNonNumericText(left) && isNonNumericText(right)
      ? concatenateTexts(left, right)
      : addNumbers(left, right),
  '-': wrapArithmetic((left, right) => left - right),
  '*': wrapArithmetic((left, right) => left * right),
  '/': wrapArithmetic((left, right) => left / right),
  '%': wrapArithmetic((left, right) => left % right),
  '**': wrapArithmetic((left, right) => left ** right),
  '==': areValuesEqual,
  '===': areValuesEqual,
  '!=': areValuesDifferent,
  '!==': areValuesDifferent,
  '<': (left, right) => compareValues(left, right) < 0,
  '<=': (left, right) => compareValues(left, right) <= 0,
  '>': (left, right) => compareValues(left, right) > 0,
  '>=': (left, right) => compareValues(left, right) >= 0,
};

/** True for a quoted text and for a sum that holds one: there `+` always concatenates. */
function isTextNode(expression: jsep.Expression): boolean {
  const node = expression as jsep.CoreExpression;
  if (node.type === 'BinaryExpression') {
    return node.operator === '+' && (isTextNode(node.left) || isTextNode(node.right));
  }
  return node.type === 'Literal' && typeof node.value === 'string';
}

/** Makes resolve return null for an absent variable or field. */
export function resolveOrNull(resolve: Resolver): Resolver {
  return (scope) => {
    try {
      return resolve(scope);
    } catch (error) {
      if (error instanceof MissingValueError) {
        return null;
      }
      throw error;
    }
  };
}

class ExpressionCompiler {
  readonly references: string[] = [];
  readonly optionalReferences: string[] = [];

  constructor(private readonly source: string) {}

  compileSource(): Resolver {
    let root: jsep.Expression;
    if (this.source.length > MAX_SOURCE_LENGTH) {
      throw new UserError('error.expressionTooLong', { limit: MAX_SOURCE_LENGTH });
    }
    try {
      root = jsep(this.source);
    } catch {
      throw this.createSyntaxError();
    }
    return this.compileNode(root);
  }

  private createSyntaxError(): UserError {
    return new UserError('error.invalidExpression', { expression: this.source });
  }

  private compileNode(expression: jsep.Expression | null): Resolver {
    const node = expression as jsep.CoreExpression | null;
    switch (node?.type) {
      case 'Literal':
        return () => node.value as Value;
      case 'Identifier':
        return this.compileIdentifier(node.name);
      case 'MemberExpression':
        return this.compileMember(node);
      case 'BinaryExpression':
        return this.compileBinary(node);
      case 'UnaryExpression':
        return this.compileUnary(node);
      case 'CallExpression':
        return this.compileCall(node);
      case 'ArrayExpression': {
        const items = node.elements.map((element) => this.compileNode(element));
        return (scope) => items.map((item) => item(scope));
      }
      case 'ConditionalExpression': {
        const test = this.compileNode(node.test);
        const consequent = this.compileNode(node.consequent);
        const alternate = this.compileNode(node.alternate);
        return (scope) => (convertToBoolean(test(scope)) ? consequent(scope) : alternate(scope));
      }
      default:
        throw this.createSyntaxError();
    }
  }

  private compileIdentifier(name: string): Resolver {
    this.references.push(name);
    return (scope) => {
      const value = scope.findValue(name);
      if (value === undefined) {
        throw new MissingValueError('error.unknownVariable', { name });
      }
      return value;
    };
  }

  private compileMember({ object, property, computed }: jsep.MemberExpression): Resolver {
    if (object.type === 'Identifier' && object.name === 'secret' && !computed) {
      return this.compileIdentifier(`secret.${String(property.name)}`);
    }
    const container = this.compileNode(object);
    const key = computed ? this.compileNode(property) : (): Value => property.name as string;
    return (scope) => getMember(container(scope), key(scope));
  }

  private compileUnary({ operator, argument }: jsep.UnaryExpression): Resolver {
    const operand = this.compileNode(argument);
    if (operator === '!') {
      return (scope) => !convertToBoolean(operand(scope));
    }
    if (operator === '-') {
      return (scope) => 0 - convertToNumber(operand(scope));
    }
    throw this.createSyntaxError();
  }

  private compileBinary(node: jsep.BinaryExpression): Resolver {
    const firstReferenceIndex = this.references.length;
    const left = this.compileNode(node.left);
    if (node.operator === '??') {
      this.optionalReferences.push(...this.references.splice(firstReferenceIndex));
    }
    const right = this.compileNode(node.right);
    switch (node.operator) {
      case '??': {
        const optionalLeft = resolveOrNull(left);
        return (scope) => optionalLeft(scope) ?? right(scope);
      }
      case '&&':
        return (scope) => convertToBoolean(left(scope)) && convertToBoolean(right(scope));
      case '||':
        return (scope) => convertToBoolean(left(scope)) || convertToBoolean(right(scope));
    }
    const applyOperator = isTextNode(node) ? concatenateTexts : OPERATORS[node.operator];
    if (!applyOperator) {
      throw this.createSyntaxError();
    }
    return (scope) => applyOperator(left(scope), right(scope));
  }

  private compileCall(node: jsep.CallExpression): Resolver {
    const name = String(node.callee.name);
    const callFunction = EXPRESSION_FUNCTIONS.get(name);
    if (!callFunction) {
      throw node.callee.type === 'Identifier'
        ? new UserError('error.unknownFunction', { name })
        : this.createSyntaxError();
    }
    const [first, ...rest] = node.arguments.map((argument) => this.compileNode(argument));
    if (!first) {
      throw this.createSyntaxError();
    }
    return (scope) => callFunction(first(scope), ...rest.map((argument) => argument(scope)));
  }
}

/** Compiles the text between `{{` and `}}`. Throws a UserError for invalid syntax. */
export function compileExpression(source: string): CompiledExpression {
  const compiler = new ExpressionCompiler(source);
  const resolve = compiler.compileSource();
  return {
    resolve,
    references: compiler.references,
    optionalReferences: compiler.optionalReferences,
  };
}
