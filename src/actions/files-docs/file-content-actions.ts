import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { appendText, encodeText, readTextFile } from '../../files/text-files';
import { applyReplacements, findReplacements } from '../../files/text-replacement';
import { formatJson, parseJson } from '../../formats/json';
import { UserError } from '../../i18n/user-error';
import { LIMITS } from '../../macro/limits';
import { defineAction } from '../define-action';
import {
  defineBooleanParam,
  defineJsonParam,
  defineNumberParam,
  defineTextParam,
  makeOptional,
} from '../params';
import { defineConflictParam, definePathParam } from '../params/path-params';
import { definePathOutput, ENCODING_PARAM, SEARCH_PARAMS } from './file-params';

const BASE64_BYTES_PER_CHARACTER = 3 / 4;

/** Accepts a data URL, line breaks and the URL-safe alphabet. */
function decodeBase64(text: string): Uint8Array {
  const data = text.replace(/^data:[^,]*,|\s/g, '').replaceAll('-', '+');
  try {
    return fromBase64(data.replaceAll('_', '/'));
  } catch {
    throw new UserError('files.error.notBase64');
  }
}

export const fileContentActions = [
  defineAction({
    type: 'readTextFile',
    icon: 'file-text',
    params: { path: definePathParam(), encoding: ENCODING_PARAM },
    effects: ['fileReader'],
    output: { type: 'text', defaultName: 'fileText', mock: 'Buy milk' },
    example: { path: 'notes.txt' },
    executeStep: async ({ path, encoding }, { fileReader }) =>
      (await readTextFile(fileReader, path, encoding)).text,
  }),
  defineAction({
    type: 'writeTextFile',
    icon: 'file-pen',
    params: {
      path: definePathParam({ access: 'write' }),
      text: defineTextParam({ isMultiline: true, defaultValue: '', labelKey: 'files.param.text' }),
      ifExists: defineConflictParam(),
      encoding: ENCODING_PARAM,
    },
    effects: ['fileWriter'],
    output: definePathOutput('notes.txt'),
    example: { path: 'notes.txt', text: 'Buy milk' },
    executeStep: ({ path, text, ifExists, encoding }, { fileWriter }) =>
      fileWriter.writeBytes(path, encodeText(text, { encoding }), ifExists),
  }),
  defineAction({
    type: 'appendTextFile',
    icon: 'file-plus',
    params: {
      path: definePathParam({ access: 'write' }),
      text: defineTextParam({ isMultiline: true, labelKey: 'files.param.text' }),
      isOwnLine: defineBooleanParam({ defaultValue: true }),
      encoding: ENCODING_PARAM,
    },
    effects: ['fileWriter'],
    example: { path: 'log.txt', text: 'Left home' },
    executeStep: ({ path, text, isOwnLine, encoding }, { fileWriter }) =>
      fileWriter.runExclusively(() =>
        appendText(fileWriter, path, text, { encoding, lineEnding: isOwnLine ? '\n' : '' }),
      ),
  }),
  defineAction({
    type: 'readFileLines',
    icon: 'list-ordered',
    params: {
      path: definePathParam(),
      startLine: defineNumberParam({ defaultValue: 1, isInteger: true }),
      lineCount: makeOptional(defineNumberParam({ min: 1, isInteger: true })),
      skipsEmptyLines: defineBooleanParam({ defaultValue: true }),
      encoding: ENCODING_PARAM,
    },
    effects: ['fileReader'],
    output: { type: 'list', defaultName: 'lines', mock: ['Milk', 'Bread'] },
    example: { path: 'notes.txt' },
    async executeStep({ path, startLine, lineCount, skipsEmptyLines, encoding }, { fileReader }) {
      const { text } = await readTextFile(fileReader, path, encoding);
      const lines = text.split(/\r\n?|\n/);
      if (lines.at(-1) === '') {
        lines.pop();
      }
      return lines
        .slice(startLine > 0 ? startLine - 1 : startLine)
        .slice(0, lineCount)
        .filter((line) => !skipsEmptyLines || line.trim() !== '');
    },
  }),
  defineAction({
    type: 'replaceInFile',
    icon: 'replace',
    params: { path: definePathParam(), ...SEARCH_PARAMS, encoding: ENCODING_PARAM },
    effects: ['fileWriter'],
    output: { type: 'number', defaultName: 'replacementCount', mock: 1 },
    example: { path: 'notes.txt', searchText: 'milk', replacement: 'tea' },
    getSentenceVariant: ({ isRegex }) => (isRegex === true ? 'pattern' : undefined),
    executeStep: ({ path, encoding, isMatchRequired, ...search }, { fileWriter }) =>
      fileWriter.runExclusively(async () => {
        const { text, ...format } = await readTextFile(fileWriter, path, encoding);
        const replacements = findReplacements(text, search);
        if (replacements.length > 0) {
          const bytes = encodeText(applyReplacements(text, replacements), format);
          await fileWriter.writeBytes(path, bytes, 'overwrite');
        } else if (isMatchRequired) {
          throw new UserError('files.error.noMatch', { path });
        }
        return replacements.length;
      }),
  }),
  defineAction({
    type: 'readJsonFile',
    icon: 'file-braces',
    params: { path: definePathParam(), encoding: ENCODING_PARAM },
    effects: ['fileReader'],
    output: { type: 'json', defaultName: 'data' },
    example: { path: 'settings.json' },
    executeStep: async ({ path, encoding }, { fileReader }) =>
      parseJson((await readTextFile(fileReader, path, encoding)).text),
  }),
  defineAction({
    type: 'writeJsonFile',
    icon: 'file-braces',
    params: {
      path: definePathParam({ access: 'write' }),
      value: defineJsonParam(),
      ifExists: defineConflictParam(),
      isIndented: defineBooleanParam({ defaultValue: true, isAdvanced: true }),
    },
    effects: ['fileWriter'],
    output: definePathOutput('settings.json'),
    example: { path: 'settings.json', value: { volume: 5 } },
    executeStep({ path, value, ifExists, isIndented }, { fileWriter }) {
      const text = `${formatJson(value, { indentSize: isIndented ? 2 : 0 })}\n`;
      return fileWriter.writeBytes(path, encodeText(text, { encoding: 'utf-8' }), ifExists);
    },
  }),
  defineAction({
    type: 'readBinaryFile',
    icon: 'binary',
    params: { path: definePathParam() },
    effects: ['fileReader'],
    output: { type: 'text', defaultName: 'base64', mock: 'SGVsbG8=' },
    example: { path: 'photo.jpg' },
    executeStep: async ({ path }, { fileReader }) =>
      toBase64(await fileReader.readBytes(path, LIMITS.valueBytes * BASE64_BYTES_PER_CHARACTER)),
  }),
  defineAction({
    type: 'writeBinaryFile',
    icon: 'binary',
    params: {
      path: definePathParam({ access: 'write' }),
      base64: defineTextParam({ isIdentifier: true }),
      ifExists: defineConflictParam(),
    },
    effects: ['fileWriter'],
    output: definePathOutput('photo.jpg'),
    example: { path: 'hello.bin', base64: 'SGVsbG8=' },
    executeStep: ({ path, base64, ifExists }, { fileWriter }) =>
      fileWriter.writeBytes(path, decodeBase64(base64), ifExists),
  }),
];
