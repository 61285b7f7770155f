import { parseArgs } from 'node:util';
import { createRuntime, type Runtime } from '../../../src/runtime/create-runtime';
import { createStandInPlatform } from '../../stand-ins/create-stand-in-platform';
import type { HttpServer } from '../../../src/platform/server';
import { EXIT_CODES, type Command } from '../command';
import { createRunnerEnvironment, importMacroFile } from '../runner-runtime';

const OPTIONS = {
  port: { type: 'string' },
  pin: { type: 'string' },
  'files-directory': { type: 'string' },
} as const;

export interface ServedFile {
  runtime: Runtime;
  url: string;
}

export interface ServeOptions {
  port?: number;
  pin?: string;
  filesDirectory?: string;
  /** Replaces the Node transport. */
  httpServer?: HttpServer;
}

/** Imports a file into a fresh install, enables its macros and triggers, and starts the server. */
export async function serveMacroFile(
  file: string,
  { port, pin, filesDirectory, httpServer }: ServeOptions,
): Promise<ServedFile> {
  const platform = createStandInPlatform(await createRunnerEnvironment(filesDirectory));
  const runtime = await createRuntime({
    ...platform,
    httpServer: httpServer ?? platform.httpServer,
  });
  const {
    triggerRepository,
    server: { localServer },
  } = runtime;
  await importMacroFile(runtime, file);
  for (const trigger of await triggerRepository.listTriggers()) {
    await triggerRepository.saveTrigger({ ...trigger, enabled: true });
  }
  if (pin !== undefined) {
    await localServer.setPin(pin);
  }
  await localServer.updateConfig({ isEnabled: true, ...(port !== undefined && { port }) });
  const { status } = localServer.state.getState();
  if (status.type !== 'listening') {
    throw new Error('message' in status ? status.message : `The server status is ${status.type}.`);
  }
  return { runtime, url: status.url };
}

export const startServer: Command = async (args) => {
  const { values: options, positionals } = parseArgs({
    args,
    options: OPTIONS,
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error(`start-server takes one FILE, but received ${positionals.length}.`);
  }
  const { runtime, url } = await serveMacroFile(positionals[0]!, {
    port: options.port === undefined ? undefined : Number(options.port),
    pin: options.pin,
    filesDirectory: options['files-directory'],
  });
  const pin = await runtime.server.localServer.getPin();
  process.stdout.write(`${JSON.stringify({ status: 'listening', url, pin })}\n`);
  await new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  return EXIT_CODES.ok;
};
