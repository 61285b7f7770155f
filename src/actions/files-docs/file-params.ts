import type { FileInfo } from '../../files/file-reader';
import type { ConflictMode, FileWriter } from '../../files/file-writer';
import { TEXT_ENCODINGS } from '../../files/text-files';
import { splitFileName } from '../../files/user-path';
import { formatDateTime } from '../../macro/values/date-time';
import type { ValueObject } from '../../macro/values/value';
import type { OutputDefinition } from '../../engine/action-definition';
import {
  defineBooleanParam,
  defineChoiceParam,
  definePatternParam,
  defineTextParam,
  makeOptional,
} from '../params';
import { defineConflictParam, definePathParam } from '../params/path-params';

/** Documents are edited in memory, where they take several times their size. */
export const MAX_DOCUMENT_BYTES = 50 * 1024 * 1024;

export const ENCODING_PARAM = defineChoiceParam({
  options: TEXT_ENCODINGS,
  optionKeyPrefix: 'files.encoding',
  labelKey: 'files.param.encoding',
  isAdvanced: true,
});

export const NAME_PATTERN_PARAM = makeOptional(
  defineTextParam({
    isIdentifier: true,
    placeholder: '*.jpg, *.png',
    suggestions: ['*.pdf', '*.jpg, *.png', '*.csv', '*.txt'],
    labelKey: 'files.param.namePattern',
  }),
);

/** Spread into an action's params. The resolved values are SearchOptions. */
export const SEARCH_PARAMS = {
  searchText: defineTextParam({
    labelKey: 'files.param.searchText',
    isVisible: ({ isRegex }) => isRegex !== true,
  }),
  pattern: definePatternParam({
    labelKey: 'files.param.pattern',
    isVisible: ({ isRegex }) => isRegex === true,
  }),
  replacement: defineTextParam({
    defaultValue: '',
    isMultiline: true,
    labelKey: 'files.param.replacement',
  }),
  ignoreCase: defineBooleanParam({ labelKey: 'files.param.ignoreCase' }),
  isRegex: defineBooleanParam({ isAdvanced: true, labelKey: 'files.param.isRegex' }),
  isMatchRequired: defineBooleanParam({
    isAdvanced: true,
    labelKey: 'files.param.isMatchRequired',
  }),
};

/** Spread into the params of an action that changes its file unless the user names a copy. */
export const SAVE_AS_PARAMS = {
  outputPath: makeOptional(
    definePathParam({ access: 'write', labelKey: 'files.param.saveCopyAs' }),
  ),
  ifExists: defineConflictParam({ isVisible: ({ outputPath }) => Boolean(outputPath) }),
};

/** Spread into the params of an action that always makes a new file. */
export const OUTPUT_PARAMS = {
  outputPath: definePathParam({ access: 'write', labelKey: 'files.param.saveAs' }),
  ifExists: defineConflictParam(),
};

export interface EditTarget {
  path: string;
  outputPath: string | undefined;
  ifExists: ConflictMode;
}

/** Saves the changed bytes to outputPath, or else over the file, and returns the path written. */
export function editFile(
  files: FileWriter,
  { path, outputPath, ifExists }: EditTarget,
  changeBytes: (bytes: Uint8Array) => Promise<Uint8Array>,
): Promise<string> {
  return files.runExclusively(async () => {
    const bytes = await changeBytes(await files.readBytes(path, MAX_DOCUMENT_BYTES));
    return outputPath === undefined
      ? files.writeBytes(path, bytes, 'overwrite')
      : files.writeBytes(outputPath, bytes, ifExists);
  });
}

export function definePathOutput(mock: string): OutputDefinition {
  return { type: 'text', defaultName: 'filePath', mock };
}

export const MOCK_FILE_ROW = {
  name: 'june.pdf',
  path: 'Reports/june.pdf',
  extension: 'pdf',
  isDirectory: false,
  sizeBytes: 48_213,
  modifiedAt: '2026-06-30T18:05:00+02:00',
};

export function createFileRow(info: FileInfo, timeZone: string): ValueObject {
  return {
    name: info.name,
    path: info.path,
    extension: info.isDirectory ? '' : splitFileName(info.name).extension,
    isDirectory: info.isDirectory,
    sizeBytes: info.sizeBytes,
    modifiedAt: formatDateTime(info.modifiedAtMs, timeZone),
  };
}
