import type { OverlayPosition } from '../platform/overlay';

/** In reading order of a 3 by 3 grid. The rows keep clear of other apps' toolbars. */
export const OVERLAY_POSITIONS = {
  topLeft: { x: 0, y: 0.08 },
  top: { x: 0.5, y: 0.08 },
  topRight: { x: 1, y: 0.08 },
  left: { x: 0, y: 0.5 },
  center: { x: 0.5, y: 0.5 },
  right: { x: 1, y: 0.5 },
  bottomLeft: { x: 0, y: 0.9 },
  bottom: { x: 0.5, y: 0.9 },
  bottomRight: { x: 1, y: 0.9 },
} satisfies Record<string, OverlayPosition>;

export type PositionName = keyof typeof OVERLAY_POSITIONS;
export const POSITION_NAMES = Object.keys(OVERLAY_POSITIONS) as PositionName[];
