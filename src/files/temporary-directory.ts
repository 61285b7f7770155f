import type { FileWriter } from './file-writer';

/** Holds the user's temporary files. Unlike scratch files they have user paths and outlive a run. */
export const TEMPORARY_DIRECTORY = '.temporary';
const MAX_AGE_MS = 24 * 3_600_000;

export async function deleteExpiredFiles(files: FileWriter, nowMs: number): Promise<void> {
  if (!(await files.findInfo(TEMPORARY_DIRECTORY))) {
    return;
  }
  for (const { path, modifiedAtMs } of await files.listDirectory(TEMPORARY_DIRECTORY)) {
    if (nowMs - modifiedAtMs > MAX_AGE_MS) {
      await files.deleteEntry(path);
    }
  }
}
