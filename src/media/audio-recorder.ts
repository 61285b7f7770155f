import type { ConflictMode } from '../files/file-writer';
import type { FilesFeature } from '../files/files-feature';
import { translate } from '../i18n/i18n';
import { getErrorMessage, UserError } from '../i18n/user-error';
import type { Platform } from '../platform/platform';
import { logWarning } from '../runtime/run-alerts';
import type { Capture, CaptureRequest } from './capture';

const QUALITIES = {
  voice: { sampleRate: 22_050, bitRate: 48_000 },
  high: { sampleRate: 44_100, bitRate: 160_000 },
};

export interface RecordingOptions extends Omit<CaptureRequest, 'device'> {
  path: string;
  ifExists: ConflictMode;
  quality: keyof typeof QUALITIES;
  durationSeconds: number;
}

export type Recording = { path: string; durationSeconds: number };

/** Records independently of runs. However a recording is stopped, what it has so far is saved. */
export class AudioRecorder {
  private current: { controller: AbortController; result: Promise<Recording> } | undefined;

  constructor(
    private readonly platform: Pick<Platform, 'microphone' | 'appAlerts'>,
    private readonly files: FilesFeature,
    private readonly capture: Capture,
  ) {}

  recordAudio(
    options: RecordingOptions,
    stopSignal: AbortSignal,
    onStart: () => void,
  ): Promise<Recording> {
    return this.files.withFiles(async (files) => {
      await files.resolveDestination(options.path, options.ifExists);
      const outputPath = await files.createTemporaryPath('m4a');
      const request = {
        outputPath,
        maxDurationMs: options.durationSeconds * 1000,
        ...QUALITIES[options.quality],
      };
      const durationMs = await this.capture.runCapture(
        { ...options, device: 'microphone' },
        stopSignal,
        (signal) => this.platform.microphone.recordAudio(request, signal, onStart),
      );
      // A file that appeared meanwhile must not cost the recording.
      const path = await files.commitFile(
        outputPath,
        options.path,
        options.ifExists === 'fail' ? 'keepBoth' : options.ifExists,
      );
      return { path, durationSeconds: Math.round(durationMs / 100) / 10 };
    });
  }

  /** Resolves once the microphone is on. Until then stepSignal cancels. */
  async startRecording(options: RecordingOptions, stepSignal: AbortSignal): Promise<void> {
    const controller = new AbortController();
    const cancelStart = (): void => controller.abort();
    stepSignal.addEventListener('abort', cancelStart);
    try {
      await new Promise<void>((resolve, reject) => {
        const result = this.recordAudio(options, controller.signal, () => {
          this.current = { controller, result };
          result.catch((error: unknown) => this.reportFailure(error)).catch(logWarning);
          resolve();
        });
        result.catch(reject);
      });
    } finally {
      stepSignal.removeEventListener('abort', cancelStart);
    }
  }

  /** Also returns a recording that has reached its limit or was stopped by the user. */
  stopRecording(): Promise<Recording> {
    const { current } = this;
    if (!current) {
      throw new UserError('media.error.notRecording');
    }
    this.current = undefined;
    current.controller.abort();
    return current.result;
  }

  private reportFailure(error: unknown): Promise<void> {
    const title = translate('media.recordingFailed');
    return this.platform.appAlerts.showAlert({
      id: 'recording',
      title,
      text: getErrorMessage(error),
      link: 'tapwren://logs',
    });
  }
}
