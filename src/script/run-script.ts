import type { StepContext } from '../engine/step-context';
import type { VariableScope } from '../engine/variables/variable-scope';
import { validateVariableName } from '../engine/variables/variable-store';
import { UserError } from '../i18n/user-error';
import { LIMITS } from '../macro/limits';
import type { Value, ValueObject } from '../macro/values/value';
import { createValueTooLargeError, measureValue } from '../macro/values/value-copy';
import type { ScriptEngine, ScriptLanguage, ScriptResponse } from '../platform/script';
import { createScriptError } from './script-error';
import { listScriptVariables } from './script-variables';

const CONTEXT_NAMES = ['loop', 'trigger', 'error', 'switch'];

export interface Script {
  language: ScriptLanguage;
  source: string;
  /** Further entries of `variables`, which are not written back. */
  inputs: ValueObject;
  timeoutSeconds: number;
}

/** Copies only the variables that the script names, since any other may hold 20 MB. */
function readVariables({ source, language }: Script, variables: VariableScope): ValueObject {
  const { hasDynamicAccess, usedNames } = listScriptVariables(source, language);
  const names = hasDynamicAccess
    ? [...Object.keys(variables.getAllValues()), ...CONTEXT_NAMES]
    : usedNames.filter((name) => name !== 'secret');
  return Object.fromEntries(
    names.flatMap((name) => {
      const value = variables.findValue(name);
      return value === undefined ? [] : [[name, value]];
    }),
  );
}

async function prepareSource({ language, source }: Script): Promise<string> {
  return language === 'javascript'
    ? (await import('./javascript-source')).adaptJavaScript(source)
    : source;
}

/** Returns the script's result. A script that fails changes no variable. */
export async function runScript(
  engine: ScriptEngine,
  script: Script,
  { variables, log, signal }: StepContext,
): Promise<Value> {
  const { language, inputs, timeoutSeconds } = script;
  const request = {
    language,
    source: await prepareSource(script),
    variablesJson: JSON.stringify({ ...readVariables(script, variables), ...inputs }),
    timeoutMs: timeoutSeconds * 1000,
  };
  const { status, output, responseJson = '' } = await engine.runScript(request, signal);
  if (output.trim() !== '') {
    log.addMessage(output.trimEnd());
  }
  if (status !== 'finished') {
    throw new UserError(`script.error.${status}`, { seconds: timeoutSeconds });
  }
  const response: ScriptResponse<Value> = JSON.parse(responseJson);
  if ('error' in response) {
    throw createScriptError(response.error.message, response.error.line);
  }
  const isVariable = (name: string): boolean => !Object.hasOwn(inputs, name);
  const changes = Object.entries(response.changedVariables).filter(([name]) => isVariable(name));
  for (const [name, value] of changes) {
    validateVariableName(name);
    if (measureValue(value) > LIMITS.valueBytes) {
      throw createValueTooLargeError();
    }
  }
  changes.forEach(([name, value]) => variables.setValue(name, value));
  response.deletedNames.filter(isVariable).forEach((name) => variables.deleteValue(name));
  return response.result;
}
