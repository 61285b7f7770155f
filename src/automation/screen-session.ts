import type { RunContext, RunResource } from '../engine/step-context';
import { throwIfAborted } from '../engine/run-session';
import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import type { WindowManager } from '../overlay/window-manager';
import type { Bounds, Point, ScreenBackend, Screenshot, Size } from '../platform/automation';
import type { Unsubscribe } from '../platform/core';
import type { Platform } from '../platform/platform';
import { logWarning } from '../runtime/run-alerts';
import type { BackendSelector } from './backend-selection';
import { containsPoint } from './geometry';
import type { ScreenMutex } from './screen-mutex';
import { WakeSignal } from './wake-signal';

/** A removed window receives touches until the next frames are composed. */
const WINDOW_REMOVAL_MS = 100;
/** Three frames at 60 Hz: a changed view is drawn, then composed. */
const REDRAW_MS = 50;

export interface ScreenDependencies {
  platform: Pick<Platform, 'clock' | 'screenControl' | 'apps'>;
  backends: BackendSelector;
  mutex: ScreenMutex;
  overlays: Pick<WindowManager, 'avoidOverlays' | 'runWithoutOverlays'>;
  /** Brings an app to the front, also from the background. */
  launchApp(packageName: string): Promise<void>;
}

/** What a run holds while it uses the screen: the mutex, the display, the events and the Stop button. */
export class ScreenSession implements RunResource {
  readonly changes: WakeSignal;
  /** The app that was in front when the run last gave up the screen. The next step checks it. */
  suspendedPackageName = '';
  private backend: ScreenBackend | undefined;
  private unsubscribeFromChanges: Unsubscribe | undefined;
  private isHeld = false;
  private screenWidth: number | undefined;
  /** Acquisition and release run one after the other, also when Stop interrupts a step. */
  private lastTransition: Promise<unknown> = Promise.resolve();
  private stopButtonEdge: 'left' | 'right' = 'right';
  private stopButtonBounds: Bounds | null = null;

  constructor(
    private readonly run: RunContext,
    private readonly dependencies: ScreenDependencies,
  ) {
    this.changes = new WakeSignal(dependencies.platform.clock);
  }

  /** Takes the screen unless the run has it, and returns a backend that is available now. */
  acquire(signal: AbortSignal, needsShell = false): Promise<ScreenBackend> {
    return this.enqueueTransition(async () => {
      throwIfAborted(signal);
      const { mutex, platform } = this.dependencies;
      const backend = await this.selectBackend(needsShell);
      if (!this.isHeld) {
        await mutex.acquire(this.run, signal);
        this.isHeld = true;
        await Promise.all([platform.screenControl.setKeptOn(true), this.showStopButton()]);
      }
      if (backend !== this.backend) {
        this.unsubscribeFromChanges?.();
        this.unsubscribeFromChanges = backend.subscribeToChanges(() => this.changes.wake());
        this.backend = backend;
        this.run.setBackend(backend.name);
      }
      return backend;
    });
  }

  /** Runs performGesture with the Stop button out of the way of touchPoints. */
  async avoidStopButton(touchPoints: Point[], performGesture: () => Promise<void>): Promise<void> {
    const bounds = this.stopButtonBounds;
    if (!bounds || !touchPoints.some((point) => containsPoint(bounds, point))) {
      return performGesture();
    }
    const { screenControl, clock } = this.dependencies.platform;
    await screenControl.hideStopButton();
    await clock.sleep(WINDOW_REMOVAL_MS);
    this.stopButtonEdge = this.stopButtonEdge === 'right' ? 'left' : 'right';
    try {
      await performGesture();
    } finally {
      await this.refreshStopButton();
    }
  }

  /** Takes a screenshot that does not show the Stop button. */
  async takeScreenshot(backend: ScreenBackend): Promise<Screenshot> {
    if (!this.isHeld || !this.stopButtonBounds) {
      return backend.takeScreenshot();
    }
    const { screenControl, clock } = this.dependencies.platform;
    await screenControl.setStopButtonTransparent(true);
    try {
      await clock.sleep(REDRAW_MS);
      return await backend.takeScreenshot();
    } finally {
      await screenControl.setStopButtonTransparent(false);
    }
  }

  /** Places the Stop button again when the screen has rotated, because that changes its bounds. */
  async applyScreenSize({ width }: Size): Promise<void> {
    const previousWidth = this.screenWidth;
    this.screenWidth = width;
    if (previousWidth !== undefined && previousWidth !== width) {
      await this.refreshStopButton();
    }
  }

  forgetSuspendedApp(): Promise<void> {
    return this.enqueueTransition(async () => {
      this.suspendedPackageName = '';
    });
  }

  private async selectBackend(needsShell: boolean): Promise<ScreenBackend> {
    const { backends } = this.dependencies;
    if (needsShell) {
      const shellBackend = await backends.findShellBackend();
      if (!shellBackend) {
        throw new UserError('shell.error.unavailable.privilegedShell');
      }
      return shellBackend;
    }
    return this.backend && (await this.backend.isAvailable())
      ? this.backend
      : backends.getActiveBackend();
  }

  private refreshStopButton(): Promise<void> {
    return this.enqueueTransition(async () => (this.isHeld ? this.showStopButton() : undefined));
  }

  suspend(): void {
    this.enqueueTransition(async () => {
      try {
        if (this.backend) {
          this.suspendedPackageName = (await this.backend.readTree())?.packageName ?? '';
        }
      } finally {
        await this.releaseScreen();
      }
    }).catch(logWarning);
  }

  release(): Promise<void> {
    return this.enqueueTransition(() => this.releaseScreen());
  }

  private enqueueTransition<Result>(transition: () => Promise<Result>): Promise<Result> {
    const result = this.lastTransition.then(transition, transition);
    this.lastTransition = result;
    return result;
  }

  private async showStopButton(): Promise<void> {
    this.stopButtonBounds = await this.dependencies.platform.screenControl.showStopButton(
      translate('screen.stopButton', { name: this.run.macro.name }),
      this.stopButtonEdge,
    );
  }

  private async releaseScreen(): Promise<void> {
    if (!this.isHeld) {
      return;
    }
    const { mutex, platform } = this.dependencies;
    this.unsubscribeFromChanges?.();
    this.isHeld = false;
    this.backend = this.unsubscribeFromChanges = undefined;
    try {
      await Promise.all([
        platform.screenControl.setKeptOn(false),
        platform.screenControl.hideStopButton(),
      ]);
    } finally {
      mutex.release(this.run);
    }
  }
}
