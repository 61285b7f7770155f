import { useEffect, useRef, type JSX } from 'react';
import { View } from 'react-native';
import { useSnackbar } from '../../../components/Snackbar';
import { cullLayout, type CanvasLayout, type Rect } from '../../../editor/canvas-layout';
import { getStepEntries } from '../../../editor/step-entries';
import { useRuntime } from '../../../hooks/useRuntime';
import { getErrorMessage } from '../../../i18n/user-error';
import { useEditorState } from '../editor-context';
import { CanvasGraph } from './CanvasGraph';

const MARGIN = 32;
/** In square dp. At a density of 3, the bitmap takes 36 MB. */
const MAX_PICTURE_AREA = 1_000_000;
const MIN_LEGIBLE_SCALE = 0.5;

function getPictureScale({ width, height }: Rect): number {
  return Math.min(1, Math.sqrt(MAX_PICTURE_AREA / (width * height)));
}

/** The whole graph, or visibleArea when the whole would be illegible. */
export function choosePictureArea({ x, y, width, height }: Rect, visibleArea: Rect): Rect {
  const area = {
    x: x - MARGIN,
    y: y - MARGIN,
    width: width + 2 * MARGIN,
    height: height + 2 * MARGIN,
  };
  return getPictureScale(area) >= MIN_LEGIBLE_SCALE ? area : visibleArea;
}

export interface CanvasPictureProps {
  layout: CanvasLayout;
  area: Rect;
  /** Must be stable. */
  onDone(): void;
}

/** Draws area behind the canvas, captures it and opens the share sheet. */
export function CanvasPicture({ layout, area, onDone }: CanvasPictureProps): JSX.Element {
  const { viewCapture, sharing } = useRuntime().platform;
  const showSnackbar = useSnackbar();
  const tree = useEditorState((state) => state.document.tree);
  const viewRef = useRef<View>(null);
  const scale = getPictureScale(area);

  useEffect(() => {
    async function sharePicture(view: View): Promise<void> {
      try {
        const path = await viewCapture.captureView(view);
        await sharing.shareFile({ path, fileName: 'macro.png', mimeType: 'image/png' });
      } catch (error) {
        showSnackbar({ message: getErrorMessage(error) });
      }
      onDone();
    }
    // The native views exist by the next frame.
    const frameId = requestAnimationFrame(
      () => viewRef.current && void sharePicture(viewRef.current),
    );
    return () => cancelAnimationFrame(frameId);
  }, [viewCapture, sharing, showSnackbar, onDone]);

  return (
    <View
      ref={viewRef}
      aria-hidden
      collapsable={false}
      pointerEvents="none"
      className="absolute overflow-hidden bg-background"
      style={{ width: area.width * scale, height: area.height * scale }}
    >
      <View
        className="flex-1"
        style={{
          transformOrigin: 'left top',
          transform: [{ scale }, { translateX: -area.x }, { translateY: -area.y }],
        }}
      >
        <CanvasGraph layout={cullLayout(layout, area)} entries={getStepEntries(tree)} />
      </View>
    </View>
  );
}
