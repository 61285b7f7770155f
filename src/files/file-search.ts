import { compilePattern, escapePattern } from '../engine/expressions/pattern';
import type { FileInfo, FileReader } from './file-reader';

/** Matches names against comma-separated wildcards such as `*.jpg, scan-??.pdf`, ignoring case. */
export function compileNameFilter(wildcards = ''): (name: string) => boolean {
  const sources = wildcards
    .split(/[,;]/)
    .filter((wildcard) => wildcard.trim() !== '')
    .map((wildcard) =>
      escapePattern(wildcard.trim()).replaceAll('\\*', '.*').replaceAll('\\?', '.'),
    );
  const pattern = compilePattern(sources.join('|') || '.*', { ignoreCase: true });
  return (name) => pattern.matcher(name).matches();
}

export interface FileQuery {
  path: string;
  namePattern?: string;
  isRecursive: boolean;
  includesHidden?: boolean;
}

/** An entry is hidden when its name, or a directory between it and the query's path, starts with a dot. */
export async function searchEntries(files: FileReader, query: FileQuery): Promise<FileInfo[]> {
  const matchesName = compileNameFilter(query.namePattern);
  return (await files.listDirectory(query.path, query.isRecursive)).filter(
    ({ name, path }) =>
      matchesName(name) &&
      (query.includesHidden || !/(^|\/)\./.test(path.slice(query.path.length))),
  );
}

export async function searchFiles(files: FileReader, query: FileQuery): Promise<FileInfo[]> {
  return (await searchEntries(files, query)).filter(({ isDirectory }) => !isDirectory);
}

export const SORT_ORDERS = ['name', 'newest', 'oldest', 'largest'] as const;

/** Sorts by name so that `scan 2` precedes `scan 10`. */
export function sortEntries(infos: FileInfo[], order: (typeof SORT_ORDERS)[number]): FileInfo[] {
  const getRank = (info: FileInfo): number =>
    ({ name: 0, newest: -info.modifiedAtMs, oldest: info.modifiedAtMs, largest: -info.sizeBytes })[
      order
    ];
  return infos
    .map((info) => ({
      info,
      rank: getRank(info),
      key: info.path.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(20, '0')),
    }))
    .sort((left, right) => left.rank - right.rank || (left.key < right.key ? -1 : 1))
    .map(({ info }) => info);
}
