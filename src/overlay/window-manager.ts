import { isEqual, Mutex } from 'es-toolkit';
import { translate } from '../i18n/i18n';
import type { Point } from '../platform/automation';
import type {
  OverlayExclusion,
  OverlayPlacement,
  OverlayPosition,
  StackNode,
} from '../platform/overlay';
import type { CoreServices } from '../runtime/core-services';
import { logWarning } from '../runtime/run-alerts';
import { DocumentCollection } from '../storage/document-collection';

/** A hidden or removed window stays on the display until the next frames are composed. */
const COMPOSITION_DELAY_MS = 100;

/** A dragged position applies only while the window asks for the same defaultPosition. */
interface SavedPosition {
  defaultPosition: OverlayPosition;
  position: OverlayPosition;
}

interface ShownWindow {
  root: StackNode;
  placement: OverlayPlacement;
  defaultPosition?: OverlayPosition;
}

/** Every overlay goes through it. It applies the theme, remembers positions and holds the service. */
export class WindowManager {
  private readonly windows = new Map<string, ShownWindow>();
  private readonly exclusions = new Set<OverlayExclusion>();
  private readonly savedPositions: DocumentCollection<SavedPosition>;
  /** Keeps the calls in order, so that a slow show cannot outlive the hide that follows it. */
  private readonly mutex = new Mutex();
  private lastRemovalMs = -Infinity;

  constructor(
    private readonly core: Pick<CoreServices, 'platform' | 'settings' | 'backgroundService'>,
  ) {
    this.savedPositions = new DocumentCollection(core.platform.database, 'overlayPositions');
  }

  async isAllowed(): Promise<boolean> {
    return (await this.core.platform.permissions.getStatus('overlay')) === 'granted';
  }

  showWindow(id: string, root: StackNode, placement: OverlayPlacement): Promise<void> {
    return this.runInOrder(() => this.renderWindow(id, { root, placement }));
  }

  /** The window keeps its current position, or takes the one that it was last dragged to. */
  showFloatingWindow(id: string, root: StackNode, defaultPosition: OverlayPosition): Promise<void> {
    return this.runInOrder(async () => {
      const current = this.windows.get(id);
      if (current && isEqual(current.defaultPosition, defaultPosition)) {
        return this.renderWindow(id, { ...current, root });
      }
      const saved = await this.savedPositions.findDocument(id);
      const onMove = (position: OverlayPosition): void => {
        Promise.all([
          this.moveWindow(id, position),
          this.savedPositions.saveDocument(id, { defaultPosition, position }),
        ]).catch(logWarning);
      };
      const position =
        saved && isEqual(saved.defaultPosition, defaultPosition) ? saved.position : defaultPosition;
      return this.renderWindow(id, {
        root,
        placement: { type: 'floating', position, onMove },
        defaultPosition,
      });
    });
  }

  moveWindow(id: string, position: OverlayPosition): Promise<void> {
    return this.runInOrder(async () => {
      const current = this.windows.get(id);
      if (current?.placement.type === 'floating') {
        await this.renderWindow(id, { ...current, placement: { ...current.placement, position } });
      }
    });
  }

  hideWindow(id: string): Promise<void> {
    return this.runInOrder(async () => {
      if (this.windows.delete(id)) {
        await this.core.platform.overlayWindows.hideWindow(id);
        this.lastRemovalMs = this.core.platform.clock.getElapsedMs();
        this.updateServiceHold();
      }
    });
  }

  /** Applies a changed theme. */
  renderAllWindows(): Promise<void> {
    return this.runInOrder(async () => {
      for (const [id, window] of this.windows) {
        await this.renderWindow(id, window);
      }
    });
  }

  /** Runs performGesture while no overlay can receive a touch at one of touchPoints. */
  avoidOverlays<Result>(
    touchPoints: Point[],
    performGesture: () => Promise<Result>,
  ): Promise<Result> {
    return this.runWithExclusion({ isWholeScreen: false, points: touchPoints }, performGesture);
  }

  /** Runs captureScreen while no overlay is visible. */
  runWithoutOverlays<Result>(captureScreen: () => Promise<Result>): Promise<Result> {
    return this.runWithExclusion({ isWholeScreen: true, points: [] }, captureScreen);
  }

  private async runWithExclusion<Result>(
    exclusion: OverlayExclusion,
    task: () => Promise<Result>,
  ): Promise<Result> {
    const { clock } = this.core.platform;
    const isRemovalPending = clock.getElapsedMs() - this.lastRemovalMs < COMPOSITION_DELAY_MS;
    if (this.windows.size === 0 && !isRemovalPending) {
      return task();
    }
    this.exclusions.add(exclusion);
    try {
      if ((await this.applyExclusions()) || isRemovalPending) {
        await clock.sleep(COMPOSITION_DELAY_MS);
      }
      return await task();
    } finally {
      this.exclusions.delete(exclusion);
      await this.applyExclusions();
    }
  }

  private applyExclusions(): Promise<boolean> {
    const exclusions = [...this.exclusions];
    return this.core.platform.overlayWindows.setExclusion({
      isWholeScreen: exclusions.some(({ isWholeScreen }) => isWholeScreen),
      points: exclusions.flatMap(({ points }) => points),
    });
  }

  private async renderWindow(id: string, window: ShownWindow): Promise<void> {
    const { root, placement } = window;
    const { theme } = this.core.settings.getState();
    await this.core.platform.overlayWindows.showWindow({ id, root, placement, theme });
    this.windows.set(id, window);
    this.updateServiceHold();
  }

  private updateServiceHold(): void {
    const text = this.windows.size > 0 ? translate('overlay.serviceText') : null;
    this.core.backgroundService.setHold('overlay', text).catch(logWarning);
  }

  private async runInOrder(task: () => Promise<void>): Promise<void> {
    await this.mutex.acquire();
    try {
      await task();
    } finally {
      this.mutex.release();
    }
  }
}
