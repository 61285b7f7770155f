import { compileSegments } from '../../engine/expressions/template';
import type { ParamDefinition } from '../../engine/param-definition';
import { UserError } from '../../i18n/user-error';
import { convertToText } from '../../macro/values/conversion';
import { getErrorCode } from '../../platform/platform-error';
import { createCommandError, type CommandRunner } from '../../shell/command-runner';
import { getPriorityLetter, LOG_LEVELS, parseLogcat } from '../../shell/logcat';
import { quoteShellArgument } from '../../shell/shell-quoting';
import { defineAction, type UngroupedAction } from '../define-action';
import {
  defineChoiceParam,
  defineNumberParam,
  defineParam,
  defineTextParam,
  makeOptional,
  type TextSettings,
} from '../params';

/** How many of the newest lines are searched when the step filters by text. */
const SEARCHED_LINE_COUNT = 20_000;

function definePropertyNameParam(suggestions: string[]): ParamDefinition<string, TextSettings> {
  return defineParam(
    'text',
    { isIdentifier: true, suggestions, labelKey: 'administration.param.propertyName' as const },
    {
      parseValue(value) {
        const name = convertToText(value).trim();
        if (!/^\w[\w.@:-]*$/.test(name)) {
          throw new UserError('administration.error.notPropertyName', { name });
        }
        return name;
      },
    },
  );
}

/** An absolute path. A leading template may supply the directory, and later ones cannot leave it. */
function defineSystemPathParam(): ParamDefinition<string, TextSettings> {
  return defineParam(
    'text',
    {
      isIdentifier: true,
      placeholder: '/sys/class/power_supply/battery/capacity',
      labelKey: 'administration.param.systemPath' as const,
    },
    {
      compileValue(stored) {
        const resolveSegments = compileSegments(convertToText(stored));
        return (scope) => {
          const path = resolveSegments(scope)
            .map((segment) =>
              segment.type === 'literal' ? segment.text : convertToText(segment.value),
            )
            .join('');
          if (!path.startsWith('/') || path.endsWith('/') || path.split('/').includes('..')) {
            throw new UserError('administration.error.notSystemPath', { path });
          }
          return path;
        };
      },
    },
  );
}

async function readProperty(runner: CommandRunner, name: string): Promise<string> {
  return (await runner.runCommand(['getprop', name])).replace(/\n$/, '');
}

/** The shell ends as the phone goes down, so losing it is the expected outcome. */
async function runPowerCommand(rootShell: CommandRunner, operands: string[]): Promise<void> {
  try {
    await rootShell.runCommand(['svc', 'power', ...operands]);
  } catch (error) {
    if (getErrorCode(error) !== 'SHELL_DISCONNECTED') {
      throw error;
    }
  }
}

const readLogcat = defineAction({
  type: 'readLogcat',
  icon: 'scroll-text',
  params: {
    lineCount: defineNumberParam({ defaultValue: 100, min: 1, max: 10_000, isInteger: true }),
    minLevel: defineChoiceParam({ options: LOG_LEVELS, defaultValue: 'info' }),
    tag: makeOptional(defineTextParam({ isIdentifier: true })),
    searchText: makeOptional(defineTextParam()),
    buffer: defineChoiceParam({
      options: ['default', 'crash', 'events', 'radio'],
      isAdvanced: true,
    }),
  },
  effects: ['privilegedShell'],
  privilege: 'shell',
  output: {
    type: 'table',
    defaultName: 'logLines',
    mock: [
      {
        time: '2027-01-11T08:00:00.000Z',
        level: 'info',
        tag: 'ActivityTaskManager',
        message: 'Displayed com.example.notes',
        processId: 1480,
      },
    ],
  },
  example: { lineCount: 50, minLevel: 'warning' },
  async executeStep({ lineCount, minLevel, tag, searchText = '', buffer }, { privilegedShell }) {
    // logcat counts lines before it filters them, so the limit is applied here.
    const output = await privilegedShell.runCommand([
      ...['logcat', '-v', 'epoch', '-b', buffer, '-t', SEARCHED_LINE_COUNT],
      `*:${getPriorityLetter(minLevel)}`,
    ]);
    return parseLogcat(output)
      .filter((row) => tag === undefined || row.tag === tag)
      .filter((row) => String(row.message).toLowerCase().includes(searchText.toLowerCase()))
      .slice(-lineCount);
  },
});

const getSystemProperty = defineAction({
  type: 'getSystemProperty',
  icon: 'list-tree',
  params: {
    name: definePropertyNameParam([
      'ro.product.model',
      'ro.build.version.release',
      'ro.build.version.security_patch',
      'persist.sys.timezone',
    ]),
    fallbackValue: makeOptional(defineTextParam({ isAdvanced: true })),
  },
  effects: ['appShell', 'privilegedShell'],
  output: { type: 'text', defaultName: 'propertyValue', mock: 'Pixel 9' },
  example: { name: 'ro.product.model' },
  async executeStep({ name, fallbackValue }, { appShell, privilegedShell }) {
    let value = await readProperty(appShell, name);
    // Android hides some properties from apps.
    if (value === '' && (await privilegedShell.isAvailable())) {
      value = await readProperty(privilegedShell, name);
    }
    if (value === '' && fallbackValue === undefined) {
      throw new UserError('administration.error.propertyNotSet', { name });
    }
    return value || fallbackValue;
  },
});

const setSystemProperty = defineAction({
  type: 'setSystemProperty',
  icon: 'wrench',
  params: {
    name: definePropertyNameParam(['debug.layout', 'debug.hwui.overdraw']),
    value: defineTextParam({ defaultValue: '', isIdentifier: true }),
  },
  effects: ['rootShell'],
  privilege: 'root',
  risks: ['dataLoss'],
  example: { name: 'debug.layout', value: 'true' },
  async executeStep({ name, value }, { rootShell }) {
    await rootShell.runCommand(['setprop', name, value]);
    if ((await readProperty(rootShell, name)) !== value) {
      throw new UserError('administration.error.notApplied');
    }
  },
});

const rebootDevice = defineAction({
  type: 'rebootDevice',
  icon: 'rotate-ccw',
  params: { mode: defineChoiceParam({ options: ['normal', 'recovery', 'bootloader'] }) },
  effects: ['rootShell'],
  privilege: 'root',
  risks: ['dataLoss'],
  example: {},
  getSentenceVariant: ({ mode }) => (mode === 'normal' ? undefined : 'mode'),
  executeStep: ({ mode }, { rootShell }) =>
    runPowerCommand(rootShell, mode === 'normal' ? ['reboot'] : ['reboot', mode]),
});

const shutDownDevice = defineAction({
  type: 'shutDownDevice',
  icon: 'power',
  params: {},
  effects: ['rootShell'],
  privilege: 'root',
  risks: ['dataLoss'],
  example: {},
  executeStep: (_params, { rootShell }) => runPowerCommand(rootShell, ['shutdown']),
});

const readProtectedFile = defineAction({
  type: 'readProtectedFile',
  icon: 'file-lock',
  params: { path: defineSystemPathParam() },
  effects: ['rootShell'],
  privilege: 'root',
  output: { type: 'text', defaultName: 'fileText', mock: '87\n' },
  example: { path: '/sys/class/power_supply/battery/capacity' },
  executeStep: ({ path }, { rootShell }) => rootShell.runCommand(['cat', path]),
});

const writeProtectedFile = defineAction({
  type: 'writeProtectedFile',
  icon: 'file-pen',
  params: {
    path: defineSystemPathParam(),
    text: defineTextParam({ isMultiline: true }),
    mode: defineChoiceParam({ options: ['replace', 'append'] }),
  },
  effects: ['rootShell'],
  privilege: 'root',
  risks: ['dataLoss'],
  example: { path: '/data/local/tmp/note.txt', text: 'Hello' },
  getSentenceVariant: ({ mode }) => (mode === 'append' ? 'append' : undefined),
  async executeStep({ path, text, mode }, { rootShell }) {
    // Writing in place keeps the file's owner and SELinux label, and works for kernel files.
    const script = `cat ${mode === 'append' ? '>>' : '>'} ${quoteShellArgument(path)}`;
    const result = await rootShell.runScript(script, { inputText: text });
    if (result.exitCode !== 0) {
      throw createCommandError(result);
    }
    // A kernel file reports its own state instead of the text that was written.
    const isKernelFile = /^\/(sys|proc|dev)\//.test(path);
    if (
      !isKernelFile &&
      mode === 'replace' &&
      (await rootShell.runCommand(['cat', path])) !== text
    ) {
      throw new UserError('administration.error.notApplied');
    }
  },
});

export const systemActions: UngroupedAction[] = [
  readLogcat,
  getSystemProperty,
  setSystemProperty,
  rebootDevice,
  shutDownDevice,
  readProtectedFile,
  writeProtectedFile,
];
