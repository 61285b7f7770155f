import { UserError } from '../i18n/user-error';
import { previewValue } from '../macro/values/value-preview';
import {
  getValueVariableName,
  scanScript,
  VALUE_MARK,
  type ScannedCommand,
  type ScriptWord,
} from './script-scanner';
import { quoteShellArgument } from './shell-quoting';

/** Linux limits one argument, here the whole script, to 128 KB. */
const MAX_SCRIPT_BYTES = 120_000;

const COMMAND_PREFIX = /^(if|then|elif|else|while|until|do|time|command|builtin|exec|[!{])$/;
const ASSIGNMENT = /^\w+(\[.*\])?\+?=/s;
const EVALUATING_BUILTIN = /^(eval|trap|alias)$/;
const SHELL_PROGRAM = /^(.*\/)?(su|sh|ash|bash|dash|ksh|mksh|zsh)$/;
/** Programs that run their arguments as another program. */
const WRAPPER_PROGRAM = /^(.*\/)?(env|nohup|nice|setsid|timeout|xargs|find|toybox|busybox|run-as)$/;
const TEST_COMMAND = /^(test|\[\[?)$/;
const NUMERIC_OPERATOR = /^-(eq|ne|lt|le|gt|ge)$/;
const ARITHMETIC_BUILTIN = /^(let|integer|shift|exit|return|ulimit)$/;
/** mksh evaluates an assignment to one of its integer variables. */
const INTEGER_ASSIGNMENT =
  /^(COLUMNS|HISTSIZE|LINENO|PGRP|PPID|USER_ID|LINES|OPTIND|RANDOM|SECONDS|TMOUT)\+?=/;
const SUBSCRIPTED_ASSIGNMENT = /^\w+\[[^\]]*[\0$].*=/s;
/** These take variable names, whose subscripts are arithmetic. */
const NAMING_BUILTIN = /^(read|unset|export|readonly|local|typeset|declare|nameref|getopts|set)$/;

/** Returns the command's name and arguments, without leading keywords and assignments. */
function getInvocation({ words }: ScannedCommand): ScriptWord[] {
  const index = words.findIndex(({ text }) => !COMMAND_PREFIX.test(text) && !ASSIGNMENT.test(text));
  return index < 0 ? [] : words.slice(index);
}

/** `sh file argument` passes data. With -c, or with its input as the script, a shell parses it. */
function parsesItsInput(invocation: ScriptWord[]): boolean {
  const texts = invocation.map(({ text }) => text);
  const name = texts[0] ?? '';
  const searchedTexts = WRAPPER_PROGRAM.test(name) ? texts : [name];
  const shellIndex = searchedTexts.findIndex((text) => SHELL_PROGRAM.test(text));
  if (shellIndex < 0) {
    return EVALUATING_BUILTIN.test(name);
  }
  const operands = texts.slice(shellIndex + 1);
  const scriptPath = operands.find((text) => !text.startsWith('-'));
  return (
    texts[shellIndex]!.endsWith('su') ||
    scriptPath === undefined ||
    scriptPath.startsWith(VALUE_MARK) ||
    operands.slice(0, operands.indexOf(scriptPath)).some((flag) => /^-\w*[cs]/.test(flag))
  );
}

function checkCommand(command: ScannedCommand): void {
  const invocation = getInvocation(command);
  const name = invocation[0]?.text ?? '';
  if (name.includes(VALUE_MARK) && !name.includes('/')) {
    throw new UserError('shell.error.variableAsCommand');
  }
  if (command.pipeline.isDynamic && parsesItsInput(invocation)) {
    throw new UserError('shell.error.variableInEval');
  }
}

/** Lists the words that mksh evaluates as arithmetic, even when they are quoted. */
function listArithmeticWords(command: ScannedCommand): ScriptWord[] {
  const [name, ...operands] = getInvocation(command);
  const isIntegerDeclaration =
    NAMING_BUILTIN.test(name?.text ?? '') && operands.some(({ text }) => /^-\w*i/.test(text));
  if (ARITHMETIC_BUILTIN.test(name?.text ?? '') || isIntegerDeclaration) {
    return operands;
  }
  if (TEST_COMMAND.test(name?.text ?? '')) {
    return operands.filter((_, index) =>
      [operands[index - 1], operands[index + 1]].some((word) =>
        NUMERIC_OPERATOR.test(word?.text ?? ''),
      ),
    );
  }
  return command.words.filter(
    ({ text }) => SUBSCRIPTED_ASSIGNMENT.test(text) || INTEGER_ASSIGNMENT.test(text),
  );
}

/** Whether text that reached a shell variable could be evaluated as arithmetic by command. */
function mayEvaluateVariables(command: ScannedCommand): boolean {
  const [name, ...operands] = getInvocation(command);
  if (listArithmeticWords(command).some(({ text }) => !/^\d*$/.test(text))) {
    return true;
  }
  if (TEST_COMMAND.test(name?.text ?? '')) {
    return operands.some(({ text }) => text.includes('$') || text === '-v');
  }
  return (
    NAMING_BUILTIN.test(name?.text ?? '') &&
    operands.some(({ text, isDynamic }) => isDynamic && !/^\w+=/.test(text))
  );
}

/** Arithmetic runs a command only through a subscript with a substitution: `a[$(id)]`. */
function mayFormSubscriptCommand(values: string[]): boolean {
  return (
    values.some((value) => value.includes('[')) &&
    values.some((value) => /\$([({]|$)|`/.test(value))
  );
}

/**
 * Compiles a script that has one value between each two literalParts. The returned function gives
 * a script in which every value is literal text. Throws a UserError where a value would be code.
 */
export function compileScriptTemplate(literalParts: string[]): (values: string[]) => string {
  if (literalParts.some((part) => part.includes(VALUE_MARK))) {
    throw new UserError('shell.error.nulCharacter');
  }
  if (literalParts.length === 1) {
    return () => checkScriptSize(literalParts[0]!);
  }
  const { script, commands, arithmeticIndexes, hasArithmetic } = scanScript(
    literalParts.join(VALUE_MARK),
  );
  commands.forEach(checkCommand);
  const integerIndexes = [
    ...arithmeticIndexes,
    ...commands.flatMap(listArithmeticWords).flatMap(({ valueIndexes }) => valueIndexes),
  ];
  const evaluatesVariables = hasArithmetic || commands.some(mayEvaluateVariables);

  return (values) => {
    for (const value of integerIndexes.map((index) => values[index]!)) {
      if (!/^-?\d+$/.test(value)) {
        throw new UserError('shell.error.notInteger', { value: previewValue(value, 80) });
      }
    }
    if (evaluatesVariables && mayFormSubscriptCommand(values)) {
      throw new UserError('shell.error.unsafeWithArithmetic');
    }
    const assignments = values.map(
      (value, index) => `${getValueVariableName(index)}=${quoteShellArgument(value)}; `,
    );
    return checkScriptSize(assignments.join('') + script);
  };
}

function checkScriptSize(script: string): string {
  if (new TextEncoder().encode(script).length > MAX_SCRIPT_BYTES) {
    throw new UserError('shell.error.commandTooLong');
  }
  return script;
}
