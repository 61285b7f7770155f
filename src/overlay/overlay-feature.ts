import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';
import { logWarning } from '../runtime/run-alerts';
import { buildFloatingButton, type FloatingButtonContent } from './floating-button';
import { OVERLAY_POSITIONS, type PositionName } from './overlay-positions';
import { WindowManager } from './window-manager';

export type OverlayEffects = object;

export interface OverlayFeature extends Feature<OverlayEffects> {
  windows: WindowManager;
  /**
   * Shows or updates a button that stays until hideButton, holds the foreground service and
   * remembers where it was dragged. "Hide overlay" steps leave it. Rejects with OVERLAY_NOT_ALLOWED.
   */
  showButton(id: string, content: FloatingButtonContent, position?: PositionName): Promise<void>;
  hideButton(id: string): Promise<void>;
}

export function createOverlayFeature(core: CoreServices, _features: object): OverlayFeature {
  const windows = new WindowManager(core);

  return {
    windows,
    showButton: (id, content, position = 'right') =>
      windows.showFloatingWindow(id, buildFloatingButton(content), OVERLAY_POSITIONS[position]),
    hideButton: (id) => windows.hideWindow(id),
    effects: {},
    start() {
      core.settings.subscribe((current, previous) => {
        if (current.theme !== previous.theme) {
          windows.renderAllWindows().catch(logWarning);
        }
      });
    },
  };
}
