import type { ScriptEngine, ScriptPlatform, UserDatabases } from '../../platform/script';
import { callCancellable } from '../call-cancellable';
import NativeScripts from '../specs/NativeScripts';
import NativeUserDatabases from '../specs/NativeUserDatabases';

const scriptEngine: ScriptEngine = {
  async runScript({ language, source, variablesJson, timeoutMs }, signal) {
    const outcomeJson = await callCancellable(
      signal,
      (requestId) => NativeScripts.runScript(requestId, language, source, variablesJson, timeoutMs),
      (requestId) => NativeScripts.cancelScript(requestId),
    );
    return JSON.parse(outcomeJson);
  },
};

const userDatabases: UserDatabases = {
  async executeStatements({ databaseName, statements, timeoutMs }, signal) {
    const statementsJson = JSON.stringify(
      statements.map(({ sql, parameters }) => ({ sql, parameterRows: [parameters] })),
    );
    const resultJson = await callCancellable(
      signal,
      (requestId) =>
        NativeUserDatabases.executeStatements(requestId, databaseName, statementsJson, timeoutMs),
      (requestId) => NativeUserDatabases.cancelStatements(requestId),
    );
    return JSON.parse(resultJson);
  },
};

export function createAndroidScriptPlatform(): ScriptPlatform {
  return { scriptEngine, userDatabases };
}
