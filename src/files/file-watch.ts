import type { StepClock } from '../engine/step-context';
import { UserError } from '../i18n/user-error';
import type { FileInfo, FileReader } from './file-reader';
import { searchFiles, sortEntries } from './file-search';

const POLL_INTERVAL_MS = 500;
const PARTIAL_DOWNLOAD_PATTERN = /\.(crdownload|part|partial)$/i;

export interface FileWatch {
  /** A file, or a directory in which any file that matches namePattern counts. */
  path: string;
  namePattern?: string;
  /** Ignores files that have not changed since the wait began. */
  isNewOnly: boolean;
  stableSeconds: number;
  timeoutSeconds: number;
}

function getVersionKey({ path, sizeBytes, modifiedAtMs }: FileInfo): string {
  return `${sizeBytes}:${modifiedAtMs}:${path}`;
}

async function listCandidates(files: FileReader, watch: FileWatch): Promise<FileInfo[]> {
  const info = await files.findInfo(watch.path);
  if (!info?.isDirectory) {
    return info ? [info] : [];
  }
  const infos = await searchFiles(files, { ...watch, isRecursive: false });
  return sortEntries(infos, 'newest').filter(({ name }) => !PARTIAL_DOWNLOAD_PATTERN.test(name));
}

/** Returns the path of a file whose size and date have not changed for stableSeconds. */
export async function waitForStableFile(
  files: FileReader,
  clock: StepClock,
  watch: FileWatch,
): Promise<string> {
  const deadlineMs = clock.getElapsedMs() + watch.timeoutSeconds * 1000;
  const oldKeys = new Set(
    watch.isNewOnly ? (await listCandidates(files, watch)).map(getVersionKey) : [],
  );
  let lastSeen = { key: '', sinceMs: 0 };
  for (;;) {
    const info = (await listCandidates(files, watch)).find(
      (candidate) => !oldKeys.has(getVersionKey(candidate)),
    );
    const nowMs = clock.getElapsedMs();
    const key = info ? getVersionKey(info) : '';
    if (key !== lastSeen.key) {
      lastSeen = { key, sinceMs: nowMs };
    }
    if (info && nowMs - lastSeen.sinceMs >= watch.stableSeconds * 1000) {
      return info.path;
    }
    if (nowMs >= deadlineMs) {
      throw new UserError(info ? 'files.error.stillGrowing' : 'files.error.waitTimeout', {
        path: info?.path ?? watch.path,
        seconds: watch.timeoutSeconds,
      });
    }
    await clock.sleep(POLL_INTERVAL_MS);
  }
}
