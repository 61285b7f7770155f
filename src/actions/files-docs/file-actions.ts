import mime from 'mime/lite';
import type { FileReader } from '../../files/file-reader';
import { deleteExpiredFiles, TEMPORARY_DIRECTORY } from '../../files/temporary-directory';
import { encodeText } from '../../files/text-files';
import {
  getFileName,
  getParentPath,
  joinPath,
  sanitizeFileName,
  splitFileName,
} from '../../files/user-path';
import { UserError } from '../../i18n/user-error';
import { createUuid } from '../../macro/uuid';
import { defineAction } from '../define-action';
import { defineBooleanParam, defineChoiceParam, defineTextParam } from '../params';
import { defineConflictParam, definePathParam } from '../params/path-params';
import { createFileRow, definePathOutput, MOCK_FILE_ROW } from './file-params';

const PICKER_MIME_TYPES = {
  any: ['*/*'],
  image: ['image/*'],
  audio: ['audio/*'],
  video: ['video/*'],
  pdf: ['application/pdf'],
  text: ['text/*', 'application/json'],
};

const TRANSFER_PARAMS = {
  directoryPath: definePathParam({
    target: 'directory',
    access: 'write',
    labelKey: 'files.param.toDirectory',
  }),
  newName: defineTextParam({
    defaultValue: '',
    isIdentifier: true,
    labelKey: 'files.param.newName',
  }),
  ifExists: defineConflictParam(),
};

function joinName(directoryPath: string, name: string): string {
  if (name.includes('/') || /^\.*$/.test(name.trim())) {
    throw new UserError('files.error.invalidName', { name });
  }
  return joinPath(directoryPath, name.trim());
}

async function hasEntry(files: FileReader, path: string, kind: string): Promise<boolean> {
  const info = await files.findInfo(path);
  return info !== null && (kind === 'any' || info.isDirectory === (kind === 'directory'));
}

export const fileActions = [
  defineAction({
    type: 'copyFile',
    icon: 'copy',
    params: { path: definePathParam(), ...TRANSFER_PARAMS },
    effects: ['fileWriter'],
    output: definePathOutput('Backup/notes.txt'),
    example: { path: 'notes.txt', directoryPath: 'Backup' },
    executeStep: ({ path, directoryPath, newName, ifExists }, { fileWriter }) =>
      fileWriter.copyFile(path, joinName(directoryPath, newName || getFileName(path)), ifExists),
  }),
  defineAction({
    type: 'moveFile',
    icon: 'folder-input',
    params: {
      path: definePathParam({ target: 'any', labelKey: 'files.param.fileOrDirectory' }),
      ...TRANSFER_PARAMS,
    },
    effects: ['fileWriter'],
    output: definePathOutput('Archive/notes.txt'),
    example: { path: 'notes.txt', directoryPath: 'Archive' },
    executeStep: ({ path, directoryPath, newName, ifExists }, { fileWriter }) =>
      fileWriter.moveEntry(path, joinName(directoryPath, newName || getFileName(path)), ifExists),
  }),
  defineAction({
    type: 'renameFile',
    icon: 'pencil',
    params: {
      path: definePathParam({ target: 'any', labelKey: 'files.param.fileOrDirectory' }),
      newName: defineTextParam({ isIdentifier: true }),
      ifExists: defineConflictParam(),
    },
    effects: ['fileWriter'],
    output: definePathOutput('old notes.txt'),
    example: { path: 'notes.txt', newName: 'old notes.txt' },
    executeStep: ({ path, newName, ifExists }, { fileWriter }) =>
      fileWriter.moveEntry(path, joinName(getParentPath(path), newName), ifExists),
  }),
  defineAction({
    type: 'deleteFile',
    icon: 'file-x',
    params: {
      path: definePathParam(),
      isMissingAllowed: defineBooleanParam({ labelKey: 'files.param.isMissingAllowed' }),
    },
    effects: ['fileWriter'],
    risks: ['dataLoss'],
    example: { path: 'notes.txt' },
    async executeStep({ path, isMissingAllowed }, { fileWriter }) {
      if (!isMissingAllowed || (await fileWriter.findInfo(path))) {
        await fileWriter.getFileInfo(path);
        await fileWriter.deleteEntry(path);
      }
    },
  }),
  defineAction({
    type: 'hasFile',
    icon: 'file-check',
    params: {
      path: definePathParam({ target: 'any', labelKey: 'files.param.fileOrDirectory' }),
      kind: defineChoiceParam({ options: ['any', 'file', 'directory'], isAdvanced: true }),
    },
    effects: ['fileReader'],
    isCondition: true,
    output: { type: 'bool', defaultName: 'fileExists' },
    example: { path: 'notes.txt' },
    executeStep: ({ path, kind }, { fileReader }) => hasEntry(fileReader, path, kind),
  }),
  defineAction({
    type: 'getFileInfo',
    icon: 'info',
    params: { path: definePathParam({ target: 'any', labelKey: 'files.param.fileOrDirectory' }) },
    effects: ['fileReader'],
    output: {
      type: 'json',
      defaultName: 'file',
      mock: { ...MOCK_FILE_ROW, mimeType: 'application/pdf' },
    },
    example: { path: 'notes.txt' },
    executeStep: async ({ path }, { fileReader, clock }) => ({
      ...createFileRow(await fileReader.getInfo(path), clock.getTimeZone()),
      mimeType: mime.getType(splitFileName(path).extension) ?? '',
    }),
  }),
  defineAction({
    type: 'hashFile',
    icon: 'hash',
    params: {
      path: definePathParam(),
      algorithm: defineChoiceParam({
        options: ['SHA-256', 'SHA-512', 'SHA-1', 'MD5'],
        isVerbatim: true,
      }),
    },
    effects: ['fileReader'],
    output: { type: 'text', defaultName: 'checksum', mock: '9f86d081884c7d65' },
    example: { path: 'notes.txt' },
    executeStep: ({ path, algorithm }, { fileReader }) => fileReader.hashFile(path, algorithm),
  }),
  defineAction({
    type: 'createTemporaryFile',
    icon: 'file-clock',
    params: {
      extension: defineTextParam({
        defaultValue: 'txt',
        isIdentifier: true,
        suggestions: ['txt', 'csv', 'json', 'html'],
      }),
      text: defineTextParam({ isMultiline: true, defaultValue: '', labelKey: 'files.param.text' }),
    },
    effects: ['fileWriter'],
    output: definePathOutput(`${TEMPORARY_DIRECTORY}/3f2a.txt`),
    example: {},
    async executeStep({ extension, text }, { fileWriter, random, clock }) {
      await deleteExpiredFiles(fileWriter, clock.getEpochMs());
      const name = createUuid(random) + extension.replace(/^\.?(?=.)/, '.');
      const bytes = encodeText(text, { encoding: 'utf-8' });
      return fileWriter.writeBytes(joinName(TEMPORARY_DIRECTORY, name), bytes);
    },
  }),
  defineAction({
    type: 'parsePath',
    icon: 'folder-tree',
    params: { path: defineTextParam({ isIdentifier: true }) },
    output: {
      type: 'json',
      defaultName: 'pathParts',
      mock: { directory: 'Reports', name: 'june.pdf', baseName: 'june', extension: 'pdf' },
    },
    example: { path: 'Reports/june.pdf' },
    executeStep({ path }) {
      const trimmedPath = path.endsWith('/') ? path.slice(0, -1) : path;
      return {
        directory: getParentPath(trimmedPath) || (path.startsWith('/') ? '/' : '.'),
        name: getFileName(trimmedPath),
        ...splitFileName(trimmedPath),
      };
    },
  }),
  defineAction({
    type: 'pickFile',
    icon: 'file-search',
    params: {
      fileType: defineChoiceParam({ options: ['any', 'image', 'audio', 'video', 'pdf', 'text'] }),
      directoryPath: definePathParam({
        target: 'directory',
        access: 'write',
        defaultValue: TEMPORARY_DIRECTORY,
        isAdvanced: true,
      }),
    },
    effects: ['fileWriter', 'filePicker'],
    output: definePathOutput(`${TEMPORARY_DIRECTORY}/invoice.pdf`),
    suggestedNextTypes: ['getFileInfo', 'readTextFile', 'copyFile'],
    example: {},
    async executeStep({ fileType, directoryPath }, { fileWriter, filePicker, clock, signal }) {
      const localPath = await fileWriter.createTemporaryPath();
      const name = await clock.waitIdle(() =>
        filePicker.pickFile(PICKER_MIME_TYPES[fileType], localPath, signal),
      );
      if (name === null) {
        throw new UserError('files.error.nothingPicked');
      }
      const path = joinPath(directoryPath, sanitizeFileName(name));
      return fileWriter.commitFile(localPath, path, 'keepBoth');
    },
  }),
];
