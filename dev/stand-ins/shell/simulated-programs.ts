import type { ShellRequest, ShellResult, ShellTarget } from '../../../src/platform/shell';

/** Returns the standard output, or undefined for arguments that it does not know. Throws to fail. */
export type Program = (
  operands: string[],
  request: ShellRequest,
  target: ShellTarget,
) => string | undefined;

const WORD_PATTERN = /(?:'[^']*'|\\.|[^\s'\\])+/g;

/** Understands what the app itself generates: quoted words, joined by `&&`. */
function parseScript(script: string): string[][] {
  const commands: string[][] = [[]];
  for (const word of script.match(WORD_PATTERN) ?? []) {
    if (word === '&&') {
      commands.push([]);
    } else {
      commands.at(-1)!.push(word.replace(/'([^']*)'|\\(.)/g, '$1$2'));
    }
  }
  return commands;
}

export function runSimulatedScript(
  programs: Record<string, Program>,
  request: ShellRequest,
  target: ShellTarget,
): ShellResult {
  let stdout = '';
  for (const [name = '', ...operands] of parseScript(request.command)) {
    try {
      const output = programs[name]?.(operands, request, target);
      if (output === undefined) {
        return {
          stdout,
          stderr: `The simulated phone lacks this ${name} command.\n`,
          exitCode: 127,
        };
      }
      stdout += output;
    } catch (error) {
      return { stdout, stderr: `${(error as Error).message}\n`, exitCode: 1 };
    }
  }
  return { stdout, stderr: '', exitCode: 0 };
}
