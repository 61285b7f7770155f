import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import type { StepListRow } from '../../../editor/list-rows';

/** Scrolls once to the step of each new request, unless its row is already in view. */
export function useRowReveal(
  listRef: RefObject<FlashListRef<StepListRow> | null>,
  rows: StepListRow[],
  request: { stepId: string } | null,
): void {
  const handledRequestRef = useRef<typeof request>(null);
  // A list under another screen has no size to scroll within.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || !request || request === handledRequestRef.current) {
      return;
    }
    // The list has laid out the new rows by the next frame.
    const frameId = requestAnimationFrame(() => {
      handledRequestRef.current = request;
      const list = listRef.current;
      const index = rows.findIndex((row) => row.type === 'step' && row.step.id === request.stepId);
      if (!list || index === -1) {
        return;
      }
      const { startIndex, endIndex } = list.computeVisibleIndices();
      if (index < startIndex || index >= endIndex) {
        void list.scrollToIndex({ index, viewPosition: 0.5, animated: false });
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [listRef, rows, request, isFocused]);
}
