import { UserError } from '../i18n/user-error';
import type { Bounds, Point, Size } from '../platform/automation';

/** How stored coordinates map to the screen. Without either field they are plain pixels. */
type CoordinateSpace = {
  unit?: 'pixels' | 'percent';
  /** The screen that pixels were picked on. They scale to a screen of another size. */
  screenSize?: Size;
};

/** The value of a `point` parameter. */
export type ScreenPoint = Point & CoordinateSpace;

/** The value of a `region` parameter. */
export type ScreenRegion = Point & Size & CoordinateSpace;

export function getCenter({ left, top, right, bottom }: Bounds): Point {
  return { x: Math.floor((left + right) / 2), y: Math.floor((top + bottom) / 2) };
}

export function getScreenBounds({ width, height }: Size): Bounds {
  return { left: 0, top: 0, right: width, bottom: height };
}

export function hasArea({ left, top, right, bottom }: Bounds): boolean {
  return right > left && bottom > top;
}

export function getArea(bounds: Bounds): number {
  return hasArea(bounds) ? (bounds.right - bounds.left) * (bounds.bottom - bounds.top) : 0;
}

export function containsPoint({ left, top, right, bottom }: Bounds, { x, y }: Point): boolean {
  return x >= left && x < right && y >= top && y < bottom;
}

/** The result has no area when the bounds do not overlap. */
export function intersectBounds(first: Bounds, second: Bounds): Bounds {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

export function areBoundsEqual(first: Bounds, second: Bounds): boolean {
  return (
    first.left === second.left &&
    first.top === second.top &&
    first.right === second.right &&
    first.bottom === second.bottom
  );
}

function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

function getScale({ unit, screenSize }: CoordinateSpace, currentSize: Size): Point {
  if (unit === 'percent') {
    return { x: currentSize.width / 100, y: currentSize.height / 100 };
  }
  if (screenSize && isLandscape(screenSize) !== isLandscape(currentSize)) {
    throw new UserError(
      isLandscape(screenSize) ? 'screen.error.pickedInLandscape' : 'screen.error.pickedInPortrait',
    );
  }
  const { width, height } = screenSize ?? currentSize;
  return { x: currentSize.width / width, y: currentSize.height / height };
}

/** Returns pixels on a screen of currentSize. Throws for another orientation or a point off screen. */
export function resolvePoint(point: ScreenPoint, currentSize: Size): Point {
  const scale = getScale(point, currentSize);
  const x = Math.round(point.x * scale.x);
  const y = Math.round(point.y * scale.y);
  if (x < 0 || y < 0 || x > currentSize.width || y > currentSize.height) {
    throw new UserError('screen.error.pointOffScreen', { x, y, ...currentSize });
  }
  return { x: Math.min(x, currentSize.width - 1), y: Math.min(y, currentSize.height - 1) };
}

/** Returns the part of region that is on a screen of currentSize. Throws when there is none. */
export function resolveRegion(region: ScreenRegion, currentSize: Size): Bounds {
  const scale = getScale(region, currentSize);
  const bounds = intersectBounds(getScreenBounds(currentSize), {
    left: Math.round(region.x * scale.x),
    top: Math.round(region.y * scale.y),
    right: Math.round((region.x + region.width) * scale.x),
    bottom: Math.round((region.y + region.height) * scale.y),
  });
  if (!hasArea(bounds)) {
    throw new UserError('screen.error.regionOffScreen', currentSize);
  }
  return bounds;
}
