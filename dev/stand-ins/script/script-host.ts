import path from 'node:path';
import { PlatformError } from '../../../src/platform/platform-error';
import type { ScriptOutcome, ScriptPlatform, SqlResult } from '../../../src/platform/script';
import type { HostOptions } from '../create-host-stand-ins';
import { EngineWorker } from './engine-worker';

const MAX_OUTPUT_LENGTH = 64_000;

export type ScriptHost = ScriptPlatform;

const workers = {
  javascript: new EngineWorker('quickjs-worker.mjs'),
  python: new EngineWorker('pyodide-worker.mjs'),
  sql: new EngineWorker('sqlite-worker.mjs'),
};

export function createScriptHost({ filesDirectory }: HostOptions): ScriptHost {
  return {
    scriptEngine: {
      async runScript(request, signal) {
        let output = '';
        const outcome = await workers[request.language].runJob<Omit<ScriptOutcome, 'output'>>(
          { ...request, filesDirectory: path.resolve(filesDirectory) },
          signal,
          (text) => (output += text.slice(0, MAX_OUTPUT_LENGTH - output.length)),
        );
        return { ...(outcome ?? { status: 'timeout' }), output };
      },
    },
    userDatabases: {
      async executeStatements(request, signal) {
        const databasePath =
          request.databaseName && path.join(filesDirectory, '.databases', request.databaseName);
        const result = await workers.sql.runJob<SqlResult | { code: string; message: string }>(
          { ...request, databasePath },
          signal,
        );
        if (!result) {
          throw new PlatformError('SQL_TIMEOUT', `timeoutMs ${request.timeoutMs} was exceeded.`);
        }
        if ('code' in result) {
          throw new PlatformError(result.code, result.message);
        }
        return result;
      },
    },
  };
}
