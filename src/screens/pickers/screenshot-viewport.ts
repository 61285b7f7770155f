import { clamp } from 'es-toolkit';
import type { Bounds, Point, Size } from '../../platform/automation';

/** A pixel of the screenshot appears in the view at `pixel * scale + (x, y)`. */
export interface Viewport extends Point {
  scale: number;
}

/** In dp for each pixel, so that single pixels can be told apart. */
const MAX_SCALE = 6;
/** Keeps the corners of a selection at the edge within reach. */
const PADDING = 12;

export function getFitScale(image: Size, view: Size): number {
  return Math.min(
    (view.width - 2 * PADDING) / image.width,
    (view.height - 2 * PADDING) / image.height,
  );
}

function clampOffset(offset: number, imageLength: number, viewLength: number): number {
  return imageLength <= viewLength - 2 * PADDING
    ? (viewLength - imageLength) / 2
    : clamp(offset, viewLength - imageLength - PADDING, PADDING);
}

/** Centres an image that fits, and keeps a larger one covering the view. Scale 0 gives the fit. */
export function constrainViewport(viewport: Viewport, image: Size, view: Size): Viewport {
  const scale = clamp(viewport.scale, getFitScale(image, view), MAX_SCALE);
  return {
    scale,
    x: clampOffset(viewport.x, image.width * scale, view.width),
    y: clampOffset(viewport.y, image.height * scale, view.height),
  };
}

/** The pixel at focus, a point of the view, stays there. */
export function zoomViewport({ x, y, scale }: Viewport, factor: number, focus: Point): Viewport {
  const ratio = Math.min(factor, MAX_SCALE / scale);
  return {
    scale: scale * ratio,
    x: focus.x - (focus.x - x) * ratio,
    y: focus.y - (focus.y - y) * ratio,
  };
}

export function convertToImagePoint({ x, y, scale }: Viewport, point: Point): Point {
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

export function convertToViewBounds({ x, y, scale }: Viewport, bounds: Bounds): Bounds {
  return {
    left: bounds.left * scale + x,
    top: bounds.top * scale + y,
    right: bounds.right * scale + x,
    bottom: bounds.bottom * scale + y,
  };
}
