import type { Bounds, Point, Stroke } from '../platform/automation';
import { getCenter } from './geometry';

export const DIRECTIONS = ['up', 'down', 'left', 'right'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const OPPOSITE_DIRECTIONS: Record<Direction, Direction> = {
  up: 'down',
  down: 'up',
  left: 'right',
  right: 'left',
};

export const TAP_DURATION_MS = 50;
/** Android takes two taps for a double tap when 40 to 300 ms lie between them. */
const DOUBLE_TAP_GAP_MS = 100;
/** Above the longest default long-press timeout, which starts a drag. */
const DRAG_HOLD_MS = 700;
/** Android's velocity tracker forgets movement that is older than 100 ms. */
export const NO_FLING_REST_MS = 150;
/** A swipe that starts nearer to the screen's edge is a system gesture, such as Back. */
const MAX_SWIPE_SHARE = 0.8;

export function createPress(point: Point, durationMs = TAP_DURATION_MS, startMs = 0): Stroke {
  return { points: [point], startMs, durationMs };
}

export function createDoubleTap(point: Point): Stroke[] {
  return [
    createPress(point),
    createPress(point, TAP_DURATION_MS, TAP_DURATION_MS + DOUBLE_TAP_GAP_MS),
  ];
}

export function createSwipe(points: Point[], durationMs: number): Stroke {
  return { points, startMs: 0, durationMs };
}

export function createDrag(points: Point[], durationMs: number, holdMs = DRAG_HOLD_MS): Stroke {
  return { ...createSwipe(points, durationMs), holdMs, restMs: NO_FLING_REST_MS };
}

/** The ends of a finger's movement in direction, centred in bounds, over that share of its size. */
export function getSwipePoints(bounds: Bounds, direction: Direction, share: number): Point[] {
  const { x, y } = getCenter(bounds);
  const sign = direction === 'down' || direction === 'right' ? 1 : -1;
  const halfShare = (sign * Math.min(share, MAX_SWIPE_SHARE)) / 2;
  const isVertical = direction === 'up' || direction === 'down';
  const offsetX = isVertical ? 0 : Math.round((bounds.right - bounds.left) * halfShare);
  const offsetY = isVertical ? Math.round((bounds.bottom - bounds.top) * halfShare) : 0;
  return [
    { x: x - offsetX, y: y - offsetY },
    { x: x + offsetX, y: y + offsetY },
  ];
}
