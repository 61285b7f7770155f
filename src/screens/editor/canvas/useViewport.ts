import { clamp } from 'es-toolkit';
import { useMemo, useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Rect } from '../../../editor/canvas-layout';

export const MIN_SCALE = 0.3;
export const MAX_SCALE = 1.6;
const MIN_INITIAL_SCALE = 0.75;
const PADDING = 16;
/** The rendered area grows and moves in cells, so that panning rarely renders. */
const CELL_SIZE = 140;
const MOVE_TIMING = { duration: 220 };

export interface Size {
  width: number;
  height: number;
}

/** A canvas point appears on the screen at `point * scale + translation`. */
export interface Transform {
  x: number;
  y: number;
  scale: number;
}

export interface Viewport {
  transform: SharedValue<Transform>;
  /** Shows all of bounds, or its top when it does not fit at the minimum scale. */
  fitBounds(bounds: Rect): void;
  /** Centres rect, unless it is already in view. */
  revealRect(rect: Rect): void;
  getVisibleArea(): Rect;
}

function getVisibleArea({ x, y, scale }: Transform, { width, height }: Size): Rect {
  'worklet';
  return { x: -x / scale, y: -y / scale, width: width / scale, height: height / scale };
}

function expandToCells({ x, y, width, height }: Rect): Rect {
  'worklet';
  return {
    x: (Math.floor(x / CELL_SIZE) - 1) * CELL_SIZE,
    y: (Math.floor(y / CELL_SIZE) - 1) * CELL_SIZE,
    width: (Math.ceil(width / CELL_SIZE) + 3) * CELL_SIZE,
    height: (Math.ceil(height / CELL_SIZE) + 3) * CELL_SIZE,
  };
}

/** Centres bounds horizontally when it fits at scale, and the start of the macro otherwise. */
function alignToTop(bounds: Rect, size: Size, scale: number): Transform {
  const centerX = bounds.width * scale <= size.width ? bounds.x + bounds.width / 2 : 0;
  return { x: size.width / 2 - centerX * scale, y: PADDING - bounds.y * scale, scale };
}

export function useViewport(
  size: Size,
  initialBounds: Rect,
): { viewport: Viewport; renderedArea: Rect } {
  const [initialTransform] = useState(() =>
    alignToTop(
      initialBounds,
      size,
      clamp((size.width - 2 * PADDING) / initialBounds.width, MIN_INITIAL_SCALE, 1),
    ),
  );
  const transform = useSharedValue(initialTransform);
  const [renderedArea, setRenderedArea] = useState(() =>
    expandToCells(getVisibleArea(initialTransform, size)),
  );

  useAnimatedReaction(
    () => expandToCells(getVisibleArea(transform.get(), size)),
    (area, previous) => {
      if (
        area.x !== previous?.x ||
        area.y !== previous.y ||
        area.width !== previous.width ||
        area.height !== previous.height
      ) {
        scheduleOnRN(setRenderedArea, area);
      }
    },
  );

  const viewport = useMemo<Viewport>(
    () => ({
      transform,
      getVisibleArea: () => getVisibleArea(transform.get(), size),
      fitBounds(bounds) {
        const fitScale = Math.min(
          (size.width - 2 * PADDING) / bounds.width,
          (size.height - 2 * PADDING) / bounds.height,
        );
        transform.set(
          withTiming({ ...alignToTop(bounds, size, clamp(fitScale, MIN_SCALE, 1)) }, MOVE_TIMING),
        );
      },
      revealRect(rect) {
        const { scale } = transform.get();
        const area = getVisibleArea(transform.get(), size);
        const isVisible =
          rect.x >= area.x &&
          rect.y >= area.y &&
          rect.x + rect.width <= area.x + area.width &&
          rect.y + 3 * rect.height <= area.y + area.height;
        if (!isVisible) {
          const x = size.width / 2 - (rect.x + rect.width / 2) * scale;
          const y = size.height / 2 - (rect.y + rect.height / 2) * scale;
          transform.set(withTiming({ x, y, scale }, MOVE_TIMING));
        }
      },
    }),
    [transform, size],
  );
  return { viewport, renderedArea };
}
