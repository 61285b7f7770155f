import type { CoreServices } from '../runtime/core-services';
import { provideService, type Feature } from '../runtime/feature';
import { logWarning } from '../runtime/run-alerts';
import { startDebugControl } from './debug-control';
import { buildFloatingButton, type FloatingButtonContent } from './floating-button';
import { MacroOverlays } from './macro-overlays';
import { OVERLAY_POSITIONS, type PositionName } from './overlay-positions';
import { Prompts } from './prompts';
import { StepOverlays } from './step-overlays';
import { Toasts } from './toasts';
import { WindowManager } from './window-manager';

export interface OverlayEffects {
  overlays: StepOverlays;
  prompts: Prompts;
  toasts: Toasts;
}

export interface OverlayFeature extends Feature<OverlayEffects> {
  windows: WindowManager;
  /**
   * Shows or updates a button that stays until hideButton, holds the foreground service and
   * remembers where it was dragged. "Hide overlay" steps leave it. Rejects with OVERLAY_NOT_ALLOWED.
   */
  showButton(id: string, content: FloatingButtonContent, position?: PositionName): Promise<void>;
  hideButton(id: string): Promise<void>;
}

export function createOverlayFeature(core: CoreServices): OverlayFeature {
  const { platform, settings } = core;
  const windows = new WindowManager(core);
  const overlays = new MacroOverlays(windows, platform.clock);
  const services = { ...core, windows, overlays, lastOverlayIds: new Map<string, string>() };

  return {
    windows,
    showButton: (id, content, position = 'right') =>
      windows.showFloatingWindow(id, buildFloatingButton(content), OVERLAY_POSITIONS[position]),
    hideButton: (id) => windows.hideWindow(id),
    effects: {
      overlays: { createService: (context) => new StepOverlays(services, context) },
      prompts: { createService: (context) => new Prompts(windows, platform.clock, context) },
      toasts: provideService(new Toasts(windows, platform)),
    },
    start() {
      startDebugControl(core, windows);
      settings.subscribe((current, previous) => {
        if (current.theme !== previous.theme) {
          windows.renderAllWindows().catch(logWarning);
        }
      });
    },
  };
}
