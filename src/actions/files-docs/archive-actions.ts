import { sumBy } from 'es-toolkit';
import type { FileReader } from '../../files/file-reader';
import { compileNameFilter } from '../../files/file-search';
import { getFileName, getParentPath, getRelativePath, joinPath } from '../../files/user-path';
import { UserError } from '../../i18n/user-error';
import { createTable } from '../../macro/values/table';
import { defineAction } from '../define-action';
import { defineNumberParam } from '../params';
import { defineConflictParam, definePathListParam, definePathParam } from '../params/path-params';
import { definePathOutput, NAME_PATTERN_PARAM, OUTPUT_PARAMS } from './file-params';

const MEGABYTE = 1024 * 1024;
const ARCHIVE_PARAM = definePathParam({ extensions: ['zip'], labelKey: 'files.param.archive' });
const MOCK_ENTRY = {
  name: 'june.pdf',
  isDirectory: false,
  sizeBytes: 48_213,
  compressedSizeBytes: 40_127,
};

function checkUniqueNames(names: string[]): void {
  const seenNames = new Set<string>();
  for (const name of names) {
    if (seenNames.has(name)) {
      throw new UserError('files.error.duplicateEntry', { name });
    }
    seenNames.add(name);
  }
}

/** A directory is stored under its own name, with its contents. */
async function listSources(files: FileReader, paths: string[]) {
  const sources: { entryName: string; path: string }[] = [];
  for (const path of paths) {
    const info = await files.getInfo(path);
    const contents = info.isDirectory ? await files.listDirectory(path, true) : [];
    for (const entry of path === '' ? contents : [info, ...contents]) {
      const name = getRelativePath(getParentPath(path), entry.path).replace(/^\//, '');
      sources.push({ entryName: entry.isDirectory ? `${name}/` : name, path: entry.path });
    }
  }
  return sources;
}

function getEntryPath(directoryPath: string, entryName: string): string {
  const name = entryName.replaceAll('\\', '/');
  if (name.startsWith('/') || name.split('/').includes('..')) {
    throw new UserError('files.error.unsafeEntry', { name: entryName });
  }
  return joinPath(directoryPath, name);
}

export const archiveActions = [
  defineAction({
    type: 'createZipArchive',
    icon: 'file-archive',
    params: { paths: definePathListParam({ target: 'any' }), ...OUTPUT_PARAMS },
    effects: ['fileWriter'],
    output: definePathOutput('reports.zip'),
    example: { paths: ['Reports'], outputPath: 'reports.zip' },
    async executeStep({ paths, outputPath, ifExists }, { fileWriter }) {
      const sources = (await listSources(fileWriter, paths)).filter(
        ({ path }) => path !== outputPath,
      );
      checkUniqueNames(sources.map(({ entryName }) => entryName));
      return fileWriter.createZip(sources, outputPath, ifExists);
    },
  }),
  defineAction({
    type: 'extractZipArchive',
    icon: 'package-open',
    params: {
      path: ARCHIVE_PARAM,
      directoryPath: definePathParam({
        target: 'directory',
        access: 'write',
        labelKey: 'files.param.toDirectory',
      }),
      ifExists: defineConflictParam(),
      namePattern: { ...NAME_PATTERN_PARAM, isAdvanced: true },
      maxMegabytes: defineNumberParam({ defaultValue: 2048, min: 1, isAdvanced: true }),
    },
    effects: ['fileWriter'],
    output: { type: 'list', defaultName: 'extractedFiles', mock: ['Unpacked/june.pdf'] },
    example: { path: 'reports.zip', directoryPath: 'Unpacked' },
    async executeStep(
      { path, directoryPath, ifExists, namePattern, maxMegabytes },
      { fileWriter },
    ) {
      const matchesName = compileNameFilter(namePattern);
      const entries = (await fileWriter.listZipEntries(path))
        .map((entry) => ({ ...entry, path: getEntryPath(directoryPath, entry.entryName) }))
        .filter((entry) => matchesName(getFileName(entry.path)));
      if (sumBy(entries, ({ sizeBytes }) => sizeBytes) > maxMegabytes * MEGABYTE) {
        throw new UserError('files.error.archiveTooLarge', { limit: maxMegabytes });
      }
      const targets = entries.filter(({ isDirectory }) => !isDirectory);
      for (const target of targets) {
        target.path = await fileWriter.resolveDestination(target.path, ifExists);
      }
      checkUniqueNames(targets.map((target) => target.path));
      for (const directory of entries.filter(({ isDirectory }) => isDirectory)) {
        await fileWriter.createDirectory(directory.path);
      }
      await fileWriter.extractZip(path, targets);
      return targets.map((target) => target.path);
    },
  }),
  defineAction({
    type: 'listZipEntries',
    icon: 'folder-archive',
    params: { path: ARCHIVE_PARAM },
    effects: ['fileReader'],
    output: { type: 'table', defaultName: 'entries', mock: [MOCK_ENTRY] },
    example: { path: 'reports.zip' },
    async executeStep({ path }, { fileReader }) {
      const entries = await fileReader.listZipEntries(path);
      const rows = entries.map(({ entryName, ...details }) => ({ name: entryName, ...details }));
      return createTable(Object.keys(MOCK_ENTRY), rows);
    },
  }),
];
