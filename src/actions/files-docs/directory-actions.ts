import { millisecondsInDay } from 'date-fns/constants';
import { sumBy } from 'es-toolkit';
import type { FileInfo, FileReader } from '../../files/file-reader';
import { searchEntries, searchFiles, SORT_ORDERS, sortEntries } from '../../files/file-search';
import { readTextFile } from '../../files/text-files';
import { formatByteSize } from '../../i18n/format';
import { UserError } from '../../i18n/user-error';
import { LIMITS } from '../../macro/limits';
import { createTable, type Table } from '../../macro/values/table';
import { defineAction } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineDurationParam,
  defineNumberParam,
  defineTextParam,
  makeOptional,
} from '../params';
import { defineConflictParam, definePathParam } from '../params/path-params';
import { createFileRow, definePathOutput, MOCK_FILE_ROW, NAME_PATTERN_PARAM } from './file-params';

const KILOBYTE = 1024;
const NOT_TEXT_ERROR_KEYS = ['files.error.wrongEncoding', 'files.error.notText'];

const DIRECTORY_PARAM = definePathParam({ target: 'directory' });
const QUERY_PARAMS = {
  path: DIRECTORY_PARAM,
  namePattern: NAME_PATTERN_PARAM,
  isRecursive: defineBooleanParam({ labelKey: 'files.param.isRecursive' }),
  includesHidden: defineBooleanParam({ isAdvanced: true, labelKey: 'files.param.includesHidden' }),
};
const SORT_PARAM = defineChoiceParam({
  options: SORT_ORDERS,
  optionKeyPrefix: 'files.sort',
  labelKey: 'files.param.sortOrder',
});
const FILES_OUTPUT = { type: 'table' as const, defaultName: 'files', mock: [MOCK_FILE_ROW] };
const AGE_PARAM = makeOptional(defineDurationParam({ isAdvanced: true }));
const SIZE_PARAM = makeOptional(
  defineNumberParam({ min: 0, isAdvanced: true, unitKey: 'files.unit.kilobytes' }),
);

function createFileTable(infos: FileInfo[], timeZone: string): Table {
  const rows = infos.map((info) => createFileRow(info, timeZone));
  return createTable(Object.keys(MOCK_FILE_ROW), rows);
}

function isInRange(value: number, min = -Infinity, max = Infinity): boolean {
  return value >= min && value <= max;
}

async function containsText(files: FileReader, path: string, searchText: string): Promise<boolean> {
  try {
    return (await readTextFile(files, path)).text.toLowerCase().includes(searchText.toLowerCase());
  } catch (error) {
    if (error instanceof UserError && NOT_TEXT_ERROR_KEYS.includes(error.key)) {
      return false;
    }
    throw error;
  }
}

export const directoryActions = [
  defineAction({
    type: 'createDirectory',
    icon: 'folder-plus',
    params: { path: definePathParam({ target: 'directory', access: 'write' }) },
    effects: ['fileWriter'],
    example: { path: 'Reports/2026' },
    executeStep: ({ path }, { fileWriter }) => fileWriter.createDirectory(path),
  }),
  defineAction({
    type: 'listDirectory',
    icon: 'folder-open',
    params: {
      ...QUERY_PARAMS,
      kind: defineChoiceParam({ options: ['any', 'file', 'directory'] }),
      sortOrder: SORT_PARAM,
    },
    effects: ['fileReader'],
    output: FILES_OUTPUT,
    example: { path: '.' },
    async executeStep({ kind, sortOrder, ...query }, { fileReader, clock }) {
      const infos = (await searchEntries(fileReader, query)).filter(
        ({ isDirectory }) => kind === 'any' || isDirectory === (kind === 'directory'),
      );
      return createFileTable(sortEntries(infos, sortOrder), clock.getTimeZone());
    },
  }),
  defineAction({
    type: 'findFiles',
    icon: 'folder-search',
    params: {
      ...QUERY_PARAMS,
      isRecursive: defineBooleanParam({ defaultValue: true, labelKey: 'files.param.isRecursive' }),
      content: makeOptional(defineTextParam()),
      minAgeSeconds: AGE_PARAM,
      maxAgeSeconds: AGE_PARAM,
      minKilobytes: SIZE_PARAM,
      maxKilobytes: SIZE_PARAM,
      sortOrder: SORT_PARAM,
    },
    effects: ['fileReader'],
    output: FILES_OUTPUT,
    suggestedNextTypes: ['createZipArchive', 'mergePdfs'],
    example: { path: '.', namePattern: '*.pdf' },
    async executeStep(params, { fileReader, clock }) {
      const { content, minAgeSeconds, maxAgeSeconds, minKilobytes, maxKilobytes } = params;
      const matches: FileInfo[] = [];
      for (const info of await searchFiles(fileReader, params)) {
        await clock.yieldControl();
        const ageSeconds = (clock.getEpochMs() - info.modifiedAtMs) / 1000;
        if (
          isInRange(ageSeconds, minAgeSeconds, maxAgeSeconds) &&
          isInRange(info.sizeBytes / KILOBYTE, minKilobytes, maxKilobytes) &&
          (!content ||
            (info.sizeBytes <= LIMITS.valueBytes &&
              (await containsText(fileReader, info.path, content))))
        ) {
          matches.push(info);
        }
      }
      return createFileTable(sortEntries(matches, params.sortOrder), clock.getTimeZone());
    },
  }),
  defineAction({
    type: 'getNewestFile',
    icon: 'file-clock',
    params: QUERY_PARAMS,
    effects: ['fileReader'],
    output: definePathOutput(MOCK_FILE_ROW.path),
    suggestedNextTypes: ['moveFile', 'getFileInfo'],
    example: { path: '.' },
    async executeStep(query, { fileReader }) {
      const [newestFile] = sortEntries(await searchFiles(fileReader, query), 'newest');
      if (!newestFile) {
        throw new UserError('files.error.noMatchingFile');
      }
      return newestFile.path;
    },
  }),
  defineAction({
    type: 'copyDirectory',
    icon: 'folders',
    params: {
      path: DIRECTORY_PARAM,
      directoryPath: definePathParam({ target: 'directory', access: 'write' }),
      ifExists: defineConflictParam(),
    },
    effects: ['fileWriter'],
    example: { path: 'Reports', directoryPath: 'Backup/Reports' },
    executeStep: ({ path, directoryPath, ifExists }, { fileWriter }) =>
      fileWriter.copyDirectory(path, directoryPath, ifExists),
  }),
  defineAction({
    type: 'deleteDirectory',
    icon: 'folder-x',
    params: {
      path: DIRECTORY_PARAM,
      deletesContents: defineBooleanParam(),
      isMissingAllowed: defineBooleanParam({ labelKey: 'files.param.isMissingAllowed' }),
    },
    effects: ['fileWriter'],
    risks: ['dataLoss'],
    example: { path: 'Old reports' },
    getSentenceVariant: ({ deletesContents }) => (deletesContents === true ? 'all' : undefined),
    async executeStep({ path, deletesContents, isMissingAllowed }, { fileWriter }) {
      if (isMissingAllowed && !(await fileWriter.findInfo(path))) {
        return;
      }
      if ((await fileWriter.listDirectory(path)).length > 0 && !deletesContents) {
        throw new UserError('files.error.notEmpty', { path });
      }
      await fileWriter.deleteEntry(path);
    },
  }),
  defineAction({
    type: 'deleteFilesByAge',
    icon: 'calendar-x',
    params: {
      ...QUERY_PARAMS,
      ageDays: defineNumberParam({ defaultValue: 30, min: 0.001 }),
      keptFileCount: defineNumberParam({ defaultValue: 0, min: 0, isInteger: true }),
    },
    effects: ['fileWriter'],
    risks: ['dataLoss'],
    output: { type: 'list', defaultName: 'deletedFiles', mock: [MOCK_FILE_ROW.path] },
    example: { path: 'Reports', ageDays: 30 },
    async executeStep({ ageDays, keptFileCount, ...query }, { fileWriter, clock }) {
      const cutoffMs = clock.getEpochMs() - ageDays * millisecondsInDay;
      // A storage provider that does not know a file's date reports 0.
      const expiredPaths = sortEntries(await searchFiles(fileWriter, query), 'newest')
        .slice(keptFileCount)
        .filter(({ modifiedAtMs }) => modifiedAtMs > 0 && modifiedAtMs < cutoffMs)
        .map(({ path }) => path);
      for (const path of expiredPaths) {
        await clock.yieldControl();
        await fileWriter.deleteEntry(path);
      }
      return expiredPaths;
    },
  }),
  defineAction({
    type: 'getDirectorySize',
    icon: 'hard-drive',
    params: { path: DIRECTORY_PARAM, namePattern: NAME_PATTERN_PARAM },
    effects: ['fileReader'],
    output: {
      type: 'json',
      defaultName: 'folderSize',
      mock: { sizeBytes: 48_213, sizeText: '48 kB', fileCount: 3 },
    },
    example: { path: '.' },
    async executeStep(params, { fileReader }) {
      const query = { ...params, isRecursive: true, includesHidden: true };
      const infos = await searchFiles(fileReader, query);
      const sizeBytes = sumBy(infos, (info) => info.sizeBytes);
      return { sizeBytes, sizeText: formatByteSize(sizeBytes), fileCount: infos.length };
    },
  }),
];
