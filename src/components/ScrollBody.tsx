import {
  createContext,
  useEffect,
  useRef,
  useState,
  type JSX,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Leaves room for a label above the field. */
const ERROR_SCROLL_MARGIN = 72;

/** The views of the Fields that show an error. Each Field adds and removes its own. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

export interface ScrollBodyProps {
  /** Receives the ScrollView of a `scroll` body. */
  scrollRef?: RefObject<ScrollView | null>;
  /** Each increment scrolls a `scroll` body to its first Field with an error. */
  rejectedSubmitCount?: number;
  children?: ReactNode;
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_x, y) => resolve(y)));
}

/** The scrolling content of a Screen. */
export function ScrollBody({
  scrollRef: parentScrollRef,
  rejectedSubmitCount = 0,
  className,
  children,
}: ScrollBodyProps & { className: string }): JSX.Element {
  const isMotionReduced = useReducedMotion();
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = parentScrollRef ?? ownScrollRef;
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());

  useEffect(() => {
    // A section that holds an invalid field has opened by the next frame.
    const frameId = requestAnimationFrame(async () => {
      const content = contentRef.current;
      if (rejectedSubmitCount > 0 && invalidFields.size > 0 && content) {
        const tops = await Promise.all([...invalidFields].map((view) => measureTop(view, content)));
        const y = Math.max(0, Math.min(...tops) - ERROR_SCROLL_MARGIN);
        scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [rejectedSubmitCount, invalidFields, scrollRef, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View ref={contentRef} collapsable={false} className={className}>
        <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
      </View>
    </ScrollView>
  );
}
