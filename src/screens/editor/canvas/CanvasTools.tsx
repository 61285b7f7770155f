import { memo, type JSX } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { layOutCanvas, type Rect } from '../../../editor/canvas-layout';
import { getEndPoint, getPointAfter } from '../../../editor/step-entries';
import { clearPositions } from '../../../editor/step-positions';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTranslate } from '../../../hooks/useTranslate';
import { useEditor } from '../editor-context';
import { choosePictureArea } from './CanvasPicture';
import type { Viewport } from './useViewport';

export interface CanvasToolsProps {
  viewport: Viewport;
  selectedId: string | undefined;
  onShare(pictureArea: Rect): void;
}

/** Reads the tree when a button is pressed, so that an edit does not render the buttons again. */
export const CanvasTools = memo(function CanvasTools({
  viewport,
  selectedId,
  onShare,
}: CanvasToolsProps): JSX.Element {
  const translate = useTranslate();
  const { registry } = useRuntime();
  const { store, commands } = useEditor();
  const measureBounds = (): Rect => layOutCanvas(store.getState().document.tree, registry).bounds;

  function addStep(): void {
    const { sequence } = store.getState().document.tree;
    void commands.addStep(
      selectedId === undefined ? getEndPoint(sequence) : getPointAfter(selectedId),
    );
  }

  function tidyLayout(): void {
    commands.applyEdit(clearPositions);
    viewport.fitBounds(measureBounds());
  }

  return (
    <View className="absolute right-3 top-2 rounded-card border border-border bg-card">
      <IconButton icon="plus" color="link" label={translate('editor.addStep')} onPress={addStep} />
      <IconButton
        icon="maximize"
        iconSize={19}
        label={translate('editor.canvas.fit')}
        onPress={() => viewport.fitBounds(measureBounds())}
      />
      <IconButton
        icon="network"
        iconSize={19}
        label={translate('editor.canvas.tidy')}
        onPress={tidyLayout}
      />
      <IconButton
        icon="share-2"
        iconSize={19}
        label={translate('editor.canvas.share')}
        onPress={() => onShare(choosePictureArea(measureBounds(), viewport.getVisibleArea()))}
      />
    </View>
  );
});
