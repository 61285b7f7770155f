import { useRef } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { Point } from '../../platform/automation';

const TOUCH_SLOP = 8;

/** All points are in the view's dp. */
export interface ScreenshotGestureOptions {
  onTap(point: Point): void;
  onPan(offset: Point): void;
  onZoom(factor: number, focus: Point): void;
  /** Receives one-finger drags, which pan when it is missing. */
  onDrag?(start: Point, end: Point): void;
  /** Called when a finger lands, before a drag can begin. */
  onTouchStart(): void;
}

export function useScreenshotGestures({
  onTap,
  onPan,
  onZoom,
  onDrag,
  onTouchStart,
}: ScreenshotGestureOptions): ReturnType<typeof useCompetingGestures> {
  // null once a second finger has joined, so that lifting it does not start a drag.
  const dragStart = useRef<Point | null>(null);

  function beginTouch({ x, y }: Point): void {
    dragStart.current = { x, y };
    onTouchStart();
  }

  function updatePan(
    event: Point & { changeX: number; changeY: number; numberOfPointers: number },
  ): void {
    if (event.numberOfPointers > 1) {
      dragStart.current = null;
    }
    if (onDrag && dragStart.current) {
      onDrag(dragStart.current, event);
    } else {
      onPan({ x: event.changeX, y: event.changeY });
    }
  }

  const tap = useTapGesture({ runOnJS: true, maxDistance: TOUCH_SLOP, onActivate: onTap });
  const pan = usePanGesture({
    runOnJS: true,
    averageTouches: true,
    minDistance: TOUCH_SLOP,
    onBegin: beginTouch,
    onUpdate: updatePan,
  });
  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange, focalX, focalY }) => onZoom(scaleChange, { x: focalX, y: focalY }),
  });
  return useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);
}
