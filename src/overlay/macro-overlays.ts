import { UserError } from '../i18n/user-error';
import type { Bounds } from '../platform/automation';
import type { Clock, Unsubscribe } from '../platform/core';
import type { OverlayPosition, StackNode } from '../platform/overlay';
import { logWarning } from '../runtime/run-alerts';
import { buildFloatingButton, type FloatingButtonContent } from './floating-button';
import { buildHighlight, buildPanel, type PanelContent } from './panels';
import type { WindowManager } from './window-manager';

const MAX_OVERLAY_COUNT = 20;

export type OverlayContent =
  | ({ kind: 'panel' } & PanelContent)
  | ({ kind: 'button' } & Pick<FloatingButtonContent, 'label' | 'isLabelShown' | 'icon' | 'color'>)
  | { kind: 'highlight'; color: string; bounds: Bounds };

/** A closed overlay has no tap. */
export type OverlayEvent = { overlayId: string; tap: { label: string; epochMs: number } | null };

export interface MacroOverlay {
  id: string;
  /** The macro whose run showed it. */
  macroId: string;
  content: OverlayContent;
  position: OverlayPosition;
  closesOnTap?: boolean;
  /** index is that of the button or the menu item. */
  onTap?(index: number, label: string): void;
}

interface ShownOverlay extends MacroOverlay {
  /** Aborts when the overlay is hidden or replaced. */
  controller: AbortController;
  isCloseShown: boolean;
}

export interface OverlayCallbacks {
  onTap(index: number, label: string): void;
  onClose(): void;
  onLongPress?(): void;
  isCloseShown?: boolean;
}

export function buildOverlay(content: OverlayContent, callbacks: OverlayCallbacks): StackNode {
  const { onTap, onClose, onLongPress, isCloseShown } = callbacks;
  if (content.kind === 'highlight') {
    return buildHighlight(content.color);
  }
  if (content.kind === 'button') {
    return buildFloatingButton({
      ...content,
      onTap: () => onTap(0, content.label),
      onLongPress,
      onClose: isCloseShown ? onClose : undefined,
    });
  }
  const labels = content.menuLabels ?? content.buttonLabels ?? [];
  return buildPanel(content, { onTap: (index) => onTap(index, labels[index]!), onClose });
}

/** The overlays that steps have shown. They outlive their runs, and any macro can address them. */
export class MacroOverlays {
  private readonly overlays = new Map<string, ShownOverlay>();
  /** The last tap of each overlay that no step has taken yet. */
  private readonly pendingTaps = new Map<string, NonNullable<OverlayEvent['tap']>>();
  private readonly listeners = new Set<(event: OverlayEvent) => void>();

  constructor(
    private readonly windows: WindowManager,
    private readonly clock: Clock,
  ) {}

  findOverlay(id: string): MacroOverlay | undefined {
    return this.overlays.get(id);
  }

  listOverlays(): MacroOverlay[] {
    return [...this.overlays.values()];
  }

  /** Returns a signal that aborts when the overlay is hidden or replaced. */
  async showOverlay(overlay: MacroOverlay): Promise<AbortSignal> {
    const previous = this.overlays.get(overlay.id);
    if (!previous && this.overlays.size >= MAX_OVERLAY_COUNT) {
      throw new UserError('overlay.error.tooMany', { limit: MAX_OVERLAY_COUNT });
    }
    const shown = { ...overlay, controller: new AbortController(), isCloseShown: false };
    previous?.controller.abort();
    this.pendingTaps.delete(overlay.id);
    this.overlays.set(overlay.id, shown);
    try {
      await this.renderOverlay(shown);
    } catch (error) {
      await this.hideOverlay(overlay.id);
      throw error;
    }
    return shown.controller.signal;
  }

  /** Does nothing once the overlay is hidden. */
  async setContent(id: string, content: OverlayContent): Promise<void> {
    const overlay = this.overlays.get(id);
    if (overlay) {
      overlay.content = content;
      await this.renderOverlay(overlay);
    }
  }

  async hideOverlay(id: string): Promise<void> {
    const overlay = this.overlays.get(id);
    if (overlay) {
      this.overlays.delete(id);
      overlay.controller.abort();
      this.emitEvent({ overlayId: id, tap: null });
      await this.windows.hideWindow(id);
    }
  }

  takePendingTap(id: string): OverlayEvent['tap'] {
    const tap = this.pendingTaps.get(id) ?? null;
    this.pendingTaps.delete(id);
    return tap;
  }

  subscribeToEvents(listener: (event: OverlayEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private emitEvent(event: OverlayEvent): void {
    [...this.listeners].forEach((listener) => listener(event));
  }

  private renderOverlay(overlay: ShownOverlay): Promise<void> {
    const { id, content, position, isCloseShown } = overlay;
    const onClose = (): void => void this.hideOverlay(id).catch(logWarning);
    const root = buildOverlay(content, {
      isCloseShown,
      onClose,
      onLongPress: () => {
        overlay.isCloseShown = !overlay.isCloseShown;
        this.setContent(id, overlay.content).catch(logWarning);
      },
      onTap: (index, label) => {
        const tap = { label, epochMs: this.clock.getEpochMs() };
        this.pendingTaps.set(id, tap);
        this.emitEvent({ overlayId: id, tap });
        if (overlay.closesOnTap) {
          onClose();
        }
        overlay.onTap?.(index, label);
      },
    });
    return content.kind === 'highlight'
      ? this.windows.showWindow(id, root, { type: 'region', bounds: content.bounds })
      : this.windows.showFloatingWindow(id, root, position);
  }
}
