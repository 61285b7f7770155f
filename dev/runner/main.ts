/** Usage: npm run -s macro -- COMMAND. docs/runner.md describes the commands. */
import { getErrorMessage } from '../../src/i18n/user-error';
import { EXIT_CODES, printJson, type Command } from './command';
import { describeCatalog } from './commands/describe-catalog';
import { listNextRuns } from './commands/list-next-runs';
import { runMacro } from './commands/run-macro';
import { startServer } from './commands/start-server';

const COMMANDS = new Map<string, Command>([
  ['describe-catalog', describeCatalog],
  ['list-next-runs', listNextRuns],
  ['run-macro', runMacro],
  ['start-server', startServer],
]);

async function runCommand([name = '', ...args]: string[]): Promise<number> {
  try {
    const command = COMMANDS.get(name);
    if (!command) {
      throw new Error(`Unknown command "${name}". Commands: ${[...COMMANDS.keys()].join(', ')}.`);
    }
    return await command(args);
  } catch (error) {
    const message = error instanceof Error ? error.message : getErrorMessage(error);
    await printJson({ status: 'refused', error: message, warnings: [] });
    return EXIT_CODES.refused;
  }
}

// Standard output holds only the result, whatever a library logs.
globalThis.console = new console.Console(process.stderr);
// A stand-in may leave a worker or a timer running.
void runCommand(process.argv.slice(2)).then((exitCode) => process.exit(exitCode));
