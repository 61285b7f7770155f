import { noop } from 'es-toolkit';
import { runWithTimeout, waitForSubscription } from '../device/device-waits';
import { throwIfAborted } from '../engine/run-session';
import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import { buildDialog } from '../overlay/dialog';
import type { OverlayFeature } from '../overlay/overlay-feature';
import { createRefusalError } from '../overlay/prompts';
import type { CaptureDevice } from '../platform/media';
import type { CoreServices } from '../runtime/core-services';
import { PALETTES } from '../theme/tokens';

const ANSWER_TIMEOUT_MS = 60_000;
const AUTOMATIC_START_MS = 3_000;
const INDICATOR_ID = 'captureIndicator';

export interface CaptureRequest {
  device: CaptureDevice;
  macroName: string;
  /** The prompt confirms itself after 3 s. */
  startsAutomatically: boolean;
}

/** Gives one task at a time the microphone or the camera, and shows that it is on. */
export class Capture {
  private isActive = false;

  constructor(
    private readonly core: Pick<CoreServices, 'platform' | 'settings'>,
    private readonly overlay: OverlayFeature,
  ) {}

  /** The signal that task receives also aborts when the user presses Stop. */
  async runCapture<Result>(
    request: CaptureRequest,
    signal: AbortSignal,
    task: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    throwIfAborted(signal);
    if (this.isActive) {
      throw new UserError('media.error.captureBusy');
    }
    this.isActive = true;
    const { captureAccess } = this.core.platform;
    const controller = new AbortController();
    const stopCapture = (): void => controller.abort();
    const unsubscribe = captureAccess.subscribeToStopRequests(stopCapture);
    signal.addEventListener('abort', stopCapture);
    try {
      await this.startService(request, controller.signal);
      await this.showIndicator(request.device, stopCapture);
      return await task(controller.signal);
    } catch (error) {
      throw controller.signal.aborted ? createRefusalError('cancelled') : error;
    } finally {
      signal.removeEventListener('abort', stopCapture);
      unsubscribe();
      this.isActive = false;
      await Promise.all([captureAccess.stopService(), this.overlay.hideButton(INDICATOR_ID)]);
    }
  }

  private async startService(request: CaptureRequest, signal: AbortSignal): Promise<void> {
    const { captureAccess, appLifecycle } = this.core.platform;
    const notice = {
      title: translate(`media.active.${request.device}`),
      text: request.macroName,
      stopLabel: translate('common.stop'),
    };
    try {
      if (!appLifecycle.isInForeground()) {
        await this.confirmStart(request, signal);
      }
      await captureAccess.startService(request.device, notice);
    } finally {
      await captureAccess.closePrompt();
    }
  }

  private async confirmStart(
    { device, macroName, startsAutomatically }: CaptureRequest,
    signal: AbortSignal,
  ): Promise<void> {
    const { platform, settings } = this.core;
    const content = {
      macroName,
      title: translate(`media.prompt.${device}`),
      message: translate(startsAutomatically ? 'media.prompt.automatic' : 'media.prompt.manual'),
      confirmLabel: translate('media.prompt.start'),
    };
    const timeoutMs = startsAutomatically ? AUTOMATIC_START_MS : ANSWER_TIMEOUT_MS;
    let opening = Promise.resolve();
    const isConfirmed = await runWithTimeout(platform.clock, signal, timeoutMs, (waitSignal) =>
      waitForSubscription<boolean>(waitSignal, (accept, fail) => {
        const root = buildDialog(content, {
          areErrorsShown: false,
          onChange: noop,
          onConfirm: () => accept(true),
          onCancel: () => accept(false),
        });
        opening = platform.captureAccess.openPrompt({ root, theme: settings.getState().theme });
        opening.catch(fail);
        return noop;
      }),
    );
    await opening;
    if (!(isConfirmed ?? startsAutomatically)) {
      throw isConfirmed === false
        ? createRefusalError('cancelled')
        : new UserError('media.error.notConfirmed');
    }
  }

  private async showIndicator(device: CaptureDevice, onTap: () => void): Promise<void> {
    if (device === 'microphone' && (await this.overlay.windows.isAllowed())) {
      const label = translate('media.stopRecording');
      await this.overlay.showButton(
        INDICATOR_ID,
        { label, isLabelShown: true, icon: 'mic', color: PALETTES.light.danger, onTap },
        'top',
      );
    }
  }
}
