import type { ScriptPlatform } from '../../../src/platform/script';
import type { StandInEnvironment } from '../environment';

export type ScriptStandIns = ScriptPlatform;

export function createScriptStandIns({ host }: StandInEnvironment): ScriptStandIns {
  return {
    scriptEngine: { runScript: (request, signal) => host.scriptEngine.runScript(request, signal) },
    userDatabases: {
      executeStatements: (request, signal) => host.userDatabases.executeStatements(request, signal),
    },
  };
}
