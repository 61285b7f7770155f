import type { StepContext } from '../engine/step-context';
import type { Value } from '../macro/values/value';
import type { BoundStatement } from '../platform/script';
import type { Table } from '../macro/values/table';
import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';
import { runScript, type Script } from './run-script';
import { convertResultToTable } from './sql-tables';

/** Runs the statements in one transaction and returns the rows of the last one. */
type ExecuteStatements = (statements: BoundStatement[], timeoutSeconds: number) => Promise<Table>;

export interface ScriptEffects {
  scripts: { runScript(script: Script): Promise<Value> };
  userDatabases: { openDatabase(databaseName: string): ExecuteStatements };
  /** Each call starts with an empty database. */
  memoryDatabase: { executeStatements: ExecuteStatements };
}

export type ScriptFeature = Feature<ScriptEffects>;

export function createScriptFeature({ platform }: CoreServices): ScriptFeature {
  function openDatabase(databaseName: string | null, { signal }: StepContext): ExecuteStatements {
    return async (statements, timeoutSeconds) => {
      const request = { databaseName, statements, timeoutMs: timeoutSeconds * 1000 };
      return convertResultToTable(await platform.userDatabases.executeStatements(request, signal));
    };
  }

  return {
    effects: {
      scripts: {
        createService: (context) => ({
          runScript: (script) => runScript(platform.scriptEngine, script, context),
        }),
      },
      userDatabases: {
        createService: (context) => ({ openDatabase: (name) => openDatabase(name, context) }),
      },
      memoryDatabase: {
        isReadOnly: true,
        createService: (context) => ({ executeStatements: openDatabase(null, context) }),
      },
    },
  };
}
