import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Rect } from '../../../editor/canvas-layout';
import type { InsertionPoint } from '../../../editor/step-entries';
import type { Point } from '../../../editor/step-positions';
import { MAX_SCALE, MIN_SCALE, type Transform } from './useViewport';

/** An area of the canvas that a finger drags instead of panning. */
export type DragSource = Rect &
  ({ type: 'node'; stepId: string } | { type: 'port'; point: InsertionPoint });

export interface CanvasGestureOptions {
  transform: SharedValue<Transform>;
  /** The first source under the finger wins. */
  sources: DragSource[];
  onDragStart(source: DragSource): void;
  /** offset is in canvas units; null when the drag was cancelled. */
  onDragEnd(source: DragSource, offset: Point | null): void;
}

export function containsPoint({ x, y, width, height }: Rect, point: Point): boolean {
  'worklet';
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** Pan, pinch and drag. They run on the UI thread, and call JavaScript only to start and end a drag. */
export function useCanvasGestures({
  transform,
  sources,
  onDragStart,
  onDragEnd,
}: CanvasGestureOptions): {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  dragOffset: SharedValue<Point>;
} {
  const touchStart = useSharedValue({ x: 0, y: 0 });
  const activeSource = useSharedValue<DragSource | null>(null);
  const dragOffset = useSharedValue({ x: 0, y: 0 });

  const pan = usePanGesture({
    averageTouches: true,
    minDistance: 6,
    onBegin: ({ x, y }) => {
      'worklet';
      touchStart.set({ x, y });
    },
    onActivate: ({ numberOfPointers }) => {
      'worklet';
      cancelAnimation(transform);
      const { x, y, scale } = transform.get();
      const point = { x: (touchStart.get().x - x) / scale, y: (touchStart.get().y - y) / scale };
      const source =
        numberOfPointers === 1 ? sources.find((rect) => containsPoint(rect, point)) : undefined;
      activeSource.set(source ?? null);
      if (source) {
        dragOffset.set({ x: 0, y: 0 });
        scheduleOnRN(onDragStart, source);
      }
    },
    onUpdate: (event) => {
      'worklet';
      const { x, y, scale } = transform.get();
      if (activeSource.get()) {
        const start = touchStart.get();
        dragOffset.set({ x: (event.x - start.x) / scale, y: (event.y - start.y) / scale });
      } else {
        transform.set({ x: x + event.changeX, y: y + event.changeY, scale });
      }
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      const source = activeSource.get();
      activeSource.set(null);
      if (source) {
        scheduleOnRN(onDragEnd, source, canceled ? null : dragOffset.get());
      }
    },
  });

  const pinch = usePinchGesture({
    onActivate: () => {
      'worklet';
      const source = activeSource.get();
      activeSource.set(null);
      if (source) {
        scheduleOnRN(onDragEnd, source, null);
      }
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const previous = transform.get();
      const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, previous.scale * scaleChange));
      const ratio = scale / previous.scale;
      transform.set({
        x: focalX - (focalX - previous.x) * ratio,
        y: focalY - (focalY - previous.y) * ratio,
        scale,
      });
    },
  });

  return { gesture: useSimultaneousGestures(pan, pinch), dragOffset };
}
