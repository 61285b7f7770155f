import type { ActionDefinition, ActionTraits } from '../../engine/action-definition';
import type { ValueObject } from '../../macro/values/value';
import { createCommandError, type CommandRunner } from '../../shell/command-runner';
import { defineAction, defineGroup, type ResolvedParams } from '../define-action';
import { defineBooleanParam, defineTextParam, defineTimeoutParam, makeOptional } from '../params';
import { defineShellCommandParam } from '../params/shell-params';

const commandParams = {
  command: defineShellCommandParam({ labelKey: 'shell.param.command' }),
  timeoutSeconds: defineTimeoutParam({ defaultValue: 30 }),
  failsOnError: defineBooleanParam({ labelKey: 'shell.param.failsOnError' }),
  inputText: makeOptional(
    defineTextParam({ isMultiline: true, isAdvanced: true, labelKey: 'shell.param.inputText' }),
  ),
  trimsOutput: defineBooleanParam({ isAdvanced: true, labelKey: 'shell.param.trimsOutput' }),
};

const commandTraits = {
  output: {
    type: 'json',
    defaultName: 'commandResult',
    mock: { stdout: 'Sample output\n', stderr: '', exitCode: 0 },
  },
  risks: ['runsCode'],
  suggestedNextTypes: ['evaluateCondition'],
} satisfies Partial<ActionTraits>;

async function runUserCommand(
  runner: CommandRunner,
  params: ResolvedParams<typeof commandParams>,
): Promise<ValueObject> {
  const { command, timeoutSeconds, inputText, failsOnError, trimsOutput } = params;
  const result = await runner.runScript(command, { timeoutMs: timeoutSeconds * 1000, inputText });
  if (failsOnError && result.exitCode !== 0) {
    throw createCommandError(result);
  }
  return { ...result, stdout: trimsOutput ? result.stdout.trim() : result.stdout };
}

export const shellActions: ActionDefinition[] = defineGroup('script', 'code', [
  defineAction({
    ...commandTraits,
    type: 'runShellCommand',
    icon: 'terminal',
    params: commandParams,
    effects: ['appShell'],
    example: { command: 'echo Hello' },
    executeStep: (params, { appShell }) => runUserCommand(appShell, params),
  }),
  defineAction({
    ...commandTraits,
    type: 'runAdbCommand',
    icon: 'cable',
    params: commandParams,
    effects: ['adbShell'],
    privilege: 'shell',
    example: { command: 'getprop ro.product.model' },
    executeStep: (params, { adbShell }) => runUserCommand(adbShell, params),
  }),
  defineAction({
    ...commandTraits,
    type: 'runRootCommand',
    icon: 'hash',
    params: commandParams,
    effects: ['rootShell'],
    privilege: 'root',
    example: { command: 'id' },
    executeStep: (params, { rootShell }) => runUserCommand(rootShell, params),
  }),
]);
