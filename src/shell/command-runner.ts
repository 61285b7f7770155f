import { UserError } from '../i18n/user-error';
import type { ShellRequest, ShellResult, ShellTarget } from '../platform/shell';
import { buildCommand, type ShellArgument } from './shell-quoting';

const DEFAULT_TIMEOUT_MS = 30_000;
const MAX_DETAIL_LENGTH = 300;

export type CommandOptions = Partial<Omit<ShellRequest, 'command'>>;

export interface CommandRunner {
  isAvailable(): Promise<boolean>;
  /** Runs a program with literal arguments and returns its output. A non-zero exit code throws. */
  runCommand(words: readonly ShellArgument[], options?: CommandOptions): Promise<string>;
  /** Runs a script and returns any exit code. Put values in with quoteShellArgument. */
  runScript(script: string, options?: CommandOptions): Promise<ShellResult>;
}

export interface CommandRoute {
  findTarget(): Promise<ShellTarget | undefined>;
  createUnavailableError(): UserError;
  executeCommand(target: ShellTarget, request: ShellRequest): Promise<ShellResult>;
}

export function createCommandError({ stdout, stderr, exitCode }: ShellResult): UserError {
  // Android's tools print a Java stack trace after the line that explains the failure.
  const lines = (stderr.trim() || stdout.trim()).split('\n');
  const detail = lines
    .filter((line) => !/^\s+at /.test(line))
    .join(' ')
    .slice(0, MAX_DETAIL_LENGTH);
  return new UserError(
    detail ? 'shell.error.commandFailed' : 'shell.error.commandFailedSilently',
    { exitCode, detail },
    { stdout, stderr, exitCode },
  );
}

export function createCommandRunner(route: CommandRoute): CommandRunner {
  async function runScript(command: string, options?: CommandOptions): Promise<ShellResult> {
    const target = await route.findTarget();
    if (!target) {
      throw route.createUnavailableError();
    }
    const timeoutMs = options?.timeoutMs ?? DEFAULT_TIMEOUT_MS;
    return route.executeCommand(target, { ...options, command, timeoutMs });
  }

  return {
    isAvailable: async () => (await route.findTarget()) !== undefined,
    runScript,
    async runCommand(words, options) {
      const result = await runScript(buildCommand(words), options);
      if (result.exitCode !== 0) {
        throw createCommandError(result);
      }
      return result.stdout;
    },
  };
}
