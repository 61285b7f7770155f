import { readTextFile } from '../../files/text-files';
import { UserError } from '../../i18n/user-error';
import type { ScriptLanguage } from '../../platform/script';
import { defineAction, defineGroup, type UngroupedAction } from '../define-action';
import {
  defineChoiceParam,
  defineKeyValueParam,
  definePathParam,
  defineTextParam,
} from '../params';
import { defineScriptParam, timeoutSeconds } from './script-params';

const inputs = defineKeyValueParam({ isAdvanced: true, labelKey: 'script.param.inputs' });
const output = { type: 'any', defaultName: 'result', mock: 42 } as const;

function defineScriptAction(
  type: 'runJavaScript' | 'runPython',
  language: ScriptLanguage,
  exampleCode: string,
): UngroupedAction {
  return defineAction({
    type,
    icon: language === 'javascript' ? 'braces' : 'code',
    params: { code: defineScriptParam(language), inputs, timeoutSeconds },
    effects: ['scripts'],
    output,
    risks: ['runsCode'],
    example: { code: exampleCode },
    executeStep: (params, { scripts }) =>
      scripts.runScript({
        language,
        source: params.code,
        inputs: Object.fromEntries(params.inputs),
        timeoutSeconds: params.timeoutSeconds,
      }),
  });
}

function getFileLanguage(path: string): ScriptLanguage {
  if (!/\.(js|py)$/i.test(path)) {
    throw new UserError('script.error.unknownLanguage', { path });
  }
  return /\.py$/i.test(path) ? 'python' : 'javascript';
}

const runScriptFile = defineAction({
  type: 'runScriptFile',
  icon: 'file-code',
  params: {
    path: definePathParam(),
    language: defineChoiceParam({ options: ['auto', 'javascript', 'python'], isAdvanced: true }),
    inputs,
    timeoutSeconds,
  },
  effects: ['fileReader', 'scripts'],
  output,
  risks: ['runsCode'],
  example: { path: 'Scripts/report.js' },
  async executeStep({ path, language, ...params }, { fileReader, scripts }) {
    return scripts.runScript({
      language: language === 'auto' ? getFileLanguage(path) : language,
      source: (await readTextFile(fileReader, path)).text,
      inputs: Object.fromEntries(params.inputs),
      timeoutSeconds: params.timeoutSeconds,
    });
  },
});

const renderTemplate = defineAction({
  type: 'renderTemplate',
  icon: 'file-text',
  params: { template: defineTextParam({ isMultiline: true }) },
  output: { type: 'text', defaultName: 'text' },
  suggestedNextTypes: ['writeTextFile', 'showNotification'],
  example: { template: 'Items: {{2 + 3}}\nThank you!' },
  executeStep: ({ template }) => template,
});

export const codeActions = defineGroup('script', 'code', [
  defineScriptAction(
    'runJavaScript',
    'javascript',
    'variables.count = (variables.count ?? 0) + 1;\nconsole.log("Count:", variables.count);\nreturn variables.count * 2;',
  ),
  defineScriptAction(
    'runPython',
    'python',
    'variables["count"] = variables.get("count", 0) + 1\nprint("Count:", variables["count"])\nresult = variables["count"] * 2',
  ),
  runScriptFile,
  renderTemplate,
]);
