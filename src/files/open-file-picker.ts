import { UserError } from '../i18n/user-error';
import type { Platform } from '../platform/platform';

const FOREGROUND_POLL_MS = 100;
const FOREGROUND_POLL_COUNT = 30;

/** The system picker needs a visible activity, so this first brings the app to the front. */
export async function openFilePicker(
  { appLifecycle, clock, filePicker }: Platform,
  mimeTypes: string[],
  localPath: string,
  signal?: AbortSignal,
): Promise<string | null> {
  if (!appLifecycle.isInForeground()) {
    await appLifecycle.bringToForeground();
  }
  for (let pollCount = 0; !appLifecycle.isInForeground(); pollCount++) {
    if (pollCount === FOREGROUND_POLL_COUNT) {
      throw new UserError('files.error.pickerInBackground');
    }
    await clock.sleep(FOREGROUND_POLL_MS, signal);
  }
  return filePicker.pickFile(mimeTypes, localPath, signal);
}
