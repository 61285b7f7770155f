import type { FlashListRef } from '@shopify/flash-list';
import { clamp, minBy } from 'es-toolkit';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import {
  isCurrentPoint,
  listAllowedTargets,
  type DropTarget,
  type StepListModel,
  type StepListRow,
} from '../../../editor/list-rows';
import { getStepEntries, type StepEntry } from '../../../editor/step-entries';
import { useRuntime } from '../../../hooks/useRuntime';
import { useEditor } from '../editor-context';

const SCROLL_ZONE_HEIGHT = 64;
const MAX_SCROLL_PER_FRAME = 18;

export interface DragControls {
  /** How far the finger has moved. The gesture writes it on the UI thread. */
  translationY: SharedValue<number>;
  startDrag(stepId: string): void;
  endDrag(isDropped: boolean): void;
}

export interface StepDrag {
  entry: StepEntry;
  /** The row's position in the list's viewport when the drag started. */
  top: number;
  height: number;
  allowedTargets: DropTarget[];
}

type StepListRef = FlashListRef<StepListRow>;

/** Returns the position of a row's upper edge in the list's viewport. */
function getRowTop(list: StepListRef, rowIndex: number): number {
  const layout = list.getLayout(rowIndex);
  const y = layout?.y ?? list.getChildContainerDimensions().height;
  return y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
}

function findNearestTarget(list: StepListRef, drag: StepDrag, fingerY: number): DropTarget | null {
  const target = minBy(drag.allowedTargets, ({ rowIndex }) =>
    Math.abs(getRowTop(list, rowIndex) - fingerY),
  );
  return target && !isCurrentPoint(drag.entry, target.point) ? target : null;
}

/** Scrolls towards the edge that the finger is near and has moved to. */
function scrollNearEdge(list: StepListRef, fingerY: number, translationY: number): void {
  const depth =
    translationY < 0
      ? Math.min(0, fingerY - SCROLL_ZONE_HEIGHT)
      : Math.max(0, fingerY - (list.getWindowSize().height - SCROLL_ZONE_HEIGHT));
  if (depth !== 0) {
    const distance = clamp(depth / SCROLL_ZONE_HEIGHT, -1, 1) * MAX_SCROLL_PER_FRAME;
    const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + distance);
    list.scrollToOffset({ offset, animated: false, skipFirstItemOffset: true });
  }
}

/** Tracks a dragged step, the gap under it and auto-scroll, and moves the step when it is dropped. */
export function useStepDrag(
  listRef: RefObject<StepListRef | null>,
  model: StepListModel,
): { drag: StepDrag | null; dropTarget: DropTarget | null; controls: DragControls } {
  const { haptics } = useRuntime().platform;
  const { store, commands } = useEditor();
  const translationY = useSharedValue(0);
  const [drag, setDrag] = useState<StepDrag | null>(null);
  const [dropTarget, setDropTarget] = useState<DropTarget | null>(null);
  // Refs keep the controls stable, so that an edit does not render every row again.
  const dragRef = useRef<StepDrag | null>(null);
  const modelRef = useRef(model);
  useEffect(() => {
    modelRef.current = model;
  }, [model]);

  const controls = useMemo<DragControls>(
    () => ({
      translationY,
      startDrag(stepId) {
        const { rows, dropTargets } = modelRef.current;
        const { tree } = store.getState().document;
        const entry = getStepEntries(tree).get(stepId);
        const rowIndex = rows.findIndex((row) => row.type === 'step' && row.step.id === stepId);
        const list = listRef.current;
        if (entry && list) {
          dragRef.current = {
            entry,
            top: getRowTop(list, rowIndex),
            height: list.getLayout(rowIndex)?.height ?? 0,
            allowedTargets: listAllowedTargets(tree, dropTargets, [stepId]),
          };
          setDrag(dragRef.current);
          haptics.playFeedback('longPress');
        }
      },
      endDrag(isDropped) {
        const endedDrag = dragRef.current;
        dragRef.current = null;
        setDrag(null);
        setDropTarget(null);
        if (isDropped && endedDrag && listRef.current) {
          const fingerY = endedDrag.top + endedDrag.height / 2 + translationY.get();
          const target = findNearestTarget(listRef.current, endedDrag, fingerY);
          if (target) {
            commands.moveSteps([endedDrag.entry.step.id], target.point);
            haptics.playFeedback('confirm');
          }
        }
      },
    }),
    [translationY, store, commands, haptics, listRef],
  );

  useEffect(() => {
    const list = listRef.current;
    if (!drag || !list) {
      return;
    }
    let previousTarget: DropTarget | null = null;
    let frameId = requestAnimationFrame(function trackFinger() {
      const distance = translationY.get();
      const fingerY = drag.top + drag.height / 2 + distance;
      scrollNearEdge(list, fingerY, distance);
      const target = findNearestTarget(list, drag, fingerY);
      if (target !== previousTarget) {
        previousTarget = target;
        setDropTarget(target);
        haptics.playFeedback('tick');
      }
      frameId = requestAnimationFrame(trackFinger);
    });
    return () => cancelAnimationFrame(frameId);
  }, [drag, listRef, translationY, haptics]);

  return { drag, dropTarget: drag && dropTarget, controls };
}
