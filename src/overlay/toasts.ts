import type { Platform } from '../platform/platform';
import { logWarning } from '../runtime/run-alerts';
import { OVERLAY_POSITIONS, type PositionName } from './overlay-positions';
import { buildToast, type ToastTone } from './panels';
import type { WindowManager } from './window-manager';

const WINDOW_ID = 'toast';
/** Android's short toast lasts 2 s and its long one 3.5 s. */
const MAX_SHORT_TOAST_SECONDS = 2.5;

export interface ToastRequest {
  text: string;
  tone: ToastTone;
  position: PositionName;
  durationSeconds: number;
}

/** Each toast replaces the previous one. Without the overlay permission it is Android's own. */
export class Toasts {
  private timeout = new AbortController();

  constructor(
    private readonly windows: WindowManager,
    private readonly platform: Pick<Platform, 'clock' | 'overlayWindows'>,
  ) {}

  async showToast({ text, tone, position, durationSeconds }: ToastRequest): Promise<void> {
    if (!(await this.windows.isAllowed())) {
      return this.platform.overlayWindows.showSystemToast(
        text,
        durationSeconds > MAX_SHORT_TOAST_SECONDS,
      );
    }
    this.timeout.abort();
    this.timeout = new AbortController();
    const hideToast = (): void => void this.windows.hideWindow(WINDOW_ID).catch(logWarning);
    this.platform.clock
      .sleep(durationSeconds * 1000, this.timeout.signal)
      .then(hideToast, () => undefined);
    await this.windows.showFloatingWindow(
      WINDOW_ID,
      buildToast(text, tone, hideToast),
      OVERLAY_POSITIONS[position],
    );
  }
}
