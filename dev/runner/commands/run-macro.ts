import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { UserError } from '../../../src/i18n/user-error';
import { formatSentence } from '../../../src/macro/sentence';
import { createRuntime } from '../../../src/runtime/create-runtime';
import { TEST_API_KEY } from '../../stand-ins/ai/test-api-key';
import { createStandInPlatform } from '../../stand-ins/create-stand-in-platform';
import { EXIT_CODES, printJson, type Command } from '../command';
import { createRunnerEnvironment, importMacroFile, resolveArgumentPath } from '../runner-runtime';

const OPTIONS = {
  'dry-run': { type: 'boolean' },
  'no-backend': { type: 'boolean' },
  'ui-dump': { type: 'string' },
  screenshot: { type: 'string' },
  offline: { type: 'boolean' },
  'files-directory': { type: 'string' },
} as const;

export const runMacro: Command = async (args) => {
  const { values: options, positionals } = parseArgs({
    args,
    options: OPTIONS,
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error(`run-macro takes one FILE, but received ${positionals.length}.`);
  }
  const environment = await createRunnerEnvironment(options['files-directory']);
  const platform = createStandInPlatform(environment);
  const runtime = await createRuntime(platform);
  if (options.offline) {
    await runtime.ai.providers.saveApiKey('openai', TEST_API_KEY);
    environment.conditions.setState({ isOnline: false });
  }
  if (options['no-backend'] || options['ui-dump']) {
    platform.simulatedAccessibility.setState({ status: 'off' });
  }
  if (options['ui-dump'] && !options['no-backend']) {
    platform.simulatedShell.serveUiDump(
      readFileSync(resolveArgumentPath(options['ui-dump']), 'utf8'),
    );
    await runtime.shell.adb.setUpTransport('usb');
  }
  if (options.screenshot) {
    await platform.simulatedDisplay.showImageFile(resolveArgumentPath(options.screenshot));
  }
  const { macros } = await importMacroFile(runtime, positionals[0]!);
  if (!macros[0]) {
    throw new UserError('import.error.noMacros');
  }

  const startMs = performance.now();
  const { run, log, variables } = await runtime.runs.startRun({
    macro: macros[0].macro,
    isDry: options['dry-run'],
    triggerData: await runtime.triggers.samples.loadMacroSample(macros[0].macro.id),
  }).result;
  await printJson({
    status: run.status,
    error: run.status === 'failed' ? run.message : null,
    warnings: macros.flatMap(({ warnings }) => warnings),
    durationMs: Math.round(performance.now() - startMs),
    backend: run.backend,
    variables,
    steps: log.entries.map(({ step, result, message }) => ({
      actionType: step.actionType,
      sentence: formatSentence(step.sentence),
      result,
      message,
    })),
    omittedStepCount: log.omittedCount,
    gestures: platform.simulatedPhone.state.getState().gestures,
  });
  return run.status === 'failed' ? EXIT_CODES.failed : EXIT_CODES.ok;
};
