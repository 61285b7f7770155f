import { UserError } from '../../i18n/user-error';
import { convertToText } from '../../macro/values/conversion';
import { defineAction, defineGroup } from '../define-action';
import {
  defineBooleanParam,
  defineKeyValueParam,
  defineMacroParam,
  defineParam,
  defineTextParam,
  defineValueParam,
  type KindOptions,
  type TextSettings,
} from '../params';

const runMacro = defineAction({
  type: 'runMacro',
  icon: 'workflow',
  params: { macro: defineMacroParam(), inputs: defineKeyValueParam() },
  output: { type: 'any', defaultName: 'result' },
  example: { macro: 'Sign in' },
  executeStep: ({ macro, inputs }, { flow }) => flow.callMacro(macro, Object.fromEntries(inputs)),
});

const startMacro = defineAction({
  type: 'startMacro',
  icon: 'play',
  params: { macro: defineMacroParam(), inputs: defineKeyValueParam() },
  effects: ['macroControl'],
  example: { macro: 'Sign in' },
  executeStep: ({ macro, inputs }, { macroControl }) =>
    macroControl.startMacro(macro, Object.fromEntries(inputs)),
});

const stopMacro = defineAction({
  type: 'stopMacro',
  icon: 'square',
  params: { macro: defineMacroParam() },
  effects: ['macroControl'],
  example: { macro: 'Sign in' },
  executeStep: ({ macro }, { macroControl }) => macroControl.stopMacro(macro),
});

const returnValue = defineAction({
  type: 'returnValue',
  icon: 'corner-up-left',
  canFail: false,
  params: { value: defineValueParam({ defaultValue: '' }) },
  example: { value: 'Done' },
  executeStep: ({ value }, { flow }) => flow.returnValue(value),
});

const setMacroEnabled = defineAction({
  type: 'setMacroEnabled',
  icon: 'toggle-right',
  params: { macro: defineMacroParam(), isEnabled: defineBooleanParam({ defaultValue: true }) },
  effects: ['macroControl'],
  example: { macro: 'Sign in', isEnabled: false },
  executeStep: ({ macro, isEnabled }, { macroControl }) =>
    macroControl.setMacroEnabled(macro, isEnabled),
});

const isMacroRunning = defineAction({
  type: 'isMacroRunning',
  icon: 'activity',
  isCondition: true,
  params: { macro: defineMacroParam() },
  output: { type: 'bool', defaultName: 'isRunning' },
  effects: ['macroReader'],
  example: { macro: 'Sign in' },
  executeStep: ({ macro }, { macroReader }) => macroReader.isMacroRunning(macro),
});

const listMacros = defineAction({
  type: 'listMacros',
  icon: 'list',
  params: { isEnabledOnly: defineBooleanParam() },
  output: {
    type: 'table',
    defaultName: 'macros',
    mock: [{ id: '', name: '', enabled: true, lastRunStatus: 'ok' }],
  },
  effects: ['macroReader'],
  example: {},
  async executeStep({ isEnabledOnly }, { macroReader }) {
    const macros = await macroReader.listMacros();
    return macros
      .filter(({ enabled }) => enabled || !isEnabledOnly)
      .map(({ id, name, enabled, lastRunStatus }) => ({ id, name, enabled, lastRunStatus }));
  },
});

const getLastRun = defineAction({
  type: 'getLastRun',
  icon: 'rotate-ccw-clock',
  params: { macro: defineMacroParam() },
  output: {
    type: 'json',
    defaultName: 'lastRun',
    mock: { status: 'ok', cause: 'manual', message: '', startedAt: '', endedAt: '' },
  },
  effects: ['macroReader'],
  example: { macro: 'Sign in' },
  async executeStep({ macro }, { macroReader }) {
    const run = await macroReader.findLastRun(macro);
    if (!run) {
      throw new UserError('error.noLastRun');
    }
    const { status, cause, message, startedAt, endedAt } = run;
    return { status, cause, message, startedAt, endedAt };
  },
});

const getRunInfo = defineAction({
  type: 'getRunInfo',
  icon: 'info',
  params: {},
  output: {
    type: 'json',
    defaultName: 'run',
    mock: { id: '', macroName: '', cause: 'manual', mode: 'real', startedAt: '' },
  },
  example: {},
  executeStep(_params, { run }) {
    const { id, cause, mode, startedAt } = run.record;
    return { id, macroName: run.macro.name, cause, mode, startedAt };
  },
});

const writeLog = defineAction({
  type: 'writeLog',
  icon: 'scroll-text',
  params: { message: defineTextParam({ isMultiline: true }) },
  example: { message: 'Checked the balance' },
  executeStep: ({ message }, { log }) => log.addMessage(message),
});

const addComment = defineAction({
  type: 'addComment',
  icon: 'message-square-text',
  canFail: false,
  params: {
    // A comment may mention variables that do not exist, so its templates are not evaluated.
    text: defineParam('text', { isMultiline: true } as KindOptions<TextSettings>, {
      compileValue: () => () => undefined,
      describeValue: (stored) => [{ type: 'text', text: convertToText(stored) }],
      listReferences: () => ({ required: [], optional: [] }),
    }),
  },
  example: { text: 'Sign in first' },
  executeStep: () => undefined,
});

export const macroActions = defineGroup('logic', 'macros', [
  runMacro,
  startMacro,
  stopMacro,
  returnValue,
  setMacroEnabled,
  isMacroRunning,
  listMacros,
  getLastRun,
  getRunInfo,
  writeLog,
  addComment,
]);
