import { translate } from '../i18n/i18n';
import type { MacroNotifications } from '../platform/device-notifications';
import { logWarning } from '../runtime/run-alerts';
import type { ShellFeature } from '../shell/shell-feature';

const NOTIFICATION_ID = 'tapwren.screenRecording';
const FINISH_TIMEOUT_MS = 30_000;

export interface ScreenRecordingRequest {
  outputPath: string;
  durationSeconds: number;
  bitRate: number;
}

/** screenrecord cannot write to the app's directories, so the video is streamed from a file of the shell's. */
export async function recordScreen(
  { shell, notifications }: { shell: ShellFeature; notifications: MacroNotifications },
  { outputPath, durationSeconds, bitRate }: ScreenRecordingRequest,
  recordingId: string,
  signal: AbortSignal,
): Promise<void> {
  const runner = shell.createRunner('privilegedShell', signal);
  const shellPath = `/data/local/tmp/tapwren-${recordingId}.mp4`;
  const timeoutMs = durationSeconds * 1000 + FINISH_TIMEOUT_MS;
  await notifications.showNotification({
    id: NOTIFICATION_ID,
    title: translate('media.active.screen'),
    text: '',
    importance: 'silent',
    isOngoing: true,
    progressPercent: null,
    timeoutMs,
    tapMacroReference: null,
    tapUrl: null,
    buttons: [],
  });
  try {
    await runner.runCommand(
      [
        'screenrecord',
        '--time-limit',
        Math.ceil(durationSeconds),
        '--bit-rate',
        bitRate,
        shellPath,
      ],
      { timeoutMs },
    );
    await runner.runCommand(['cat', shellPath], { outputPath, timeoutMs });
  } finally {
    await notifications.cancelNotification(NOTIFICATION_ID);
    // Without the step's signal, so that it also runs after Stop.
    const cleanupRunner = shell.createRunner('privilegedShell');
    if (await cleanupRunner.isAvailable()) {
      await cleanupRunner.runCommand(['rm', '-f', shellPath]).catch(logWarning);
    }
  }
}
