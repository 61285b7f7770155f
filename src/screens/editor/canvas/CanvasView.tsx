import { useCallback, useEffect, useMemo, useState, type JSX } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import {
  cullLayout,
  layOutCanvas,
  type CanvasPort,
  type Rect,
} from '../../../editor/canvas-layout';
import { getStepEntries, type InsertionPoint } from '../../../editor/step-entries';
import { storePositions, type Point } from '../../../editor/step-positions';
import { connectSteps, disconnectSteps } from '../../../editor/tree-edits';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTheme } from '../../../theme/ThemeProvider';
import { useEditor, useEditorState, useViewState } from '../editor-context';
import { useProblems } from '../ProblemsProvider';
import { CanvasGraph } from './CanvasGraph';
import { DotGrid, EdgeMenu, SelectedStepPanel } from './CanvasPanels';
import { CanvasPicture } from './CanvasPicture';
import { CanvasTools } from './CanvasTools';
import { DragLayer } from './DragLayer';
import type { EdgeEnds } from './EdgeButton';
import { BRANCH_COLORS } from './EdgeLine';
import { containsPoint, useCanvasGestures, type DragSource } from './useCanvasGestures';
import { useViewport, type Size } from './useViewport';

const PORT_TOUCH_SIZE = 44;
const PORT_SIZE = 14;
/** A dropped node this close to the column of a neighbour is aligned with it. */
const SNAP_DISTANCE = 10;

export function CanvasView(): JSX.Element {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && <Canvas size={size} />}
    </View>
  );
}

function createPortSource({ x, y, point }: CanvasPort): DragSource {
  const size = PORT_TOUCH_SIZE;
  return { type: 'port', point, x: x - size / 2, y: y - size / 2, width: size, height: size };
}

function Canvas({ size }: { size: Size }): JSX.Element {
  const problems = useProblems();
  const { registry, platform } = useRuntime();
  const { colors } = useTheme();
  const { commands, viewStore } = useEditor();
  const tree = useEditorState((state) => state.document.tree);
  const revealRequest = useViewState((state) => state.revealRequest);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [dragSource, setDragSource] = useState<DragSource | null>(null);
  const [menuPoint, setMenuPoint] = useState<InsertionPoint | null>(null);
  const [pictureArea, setPictureArea] = useState<Rect | null>(null);
  const closePicture = useCallback(() => setPictureArea(null), []);

  const entries = getStepEntries(tree);
  const layout = useMemo(() => layOutCanvas(tree, registry), [tree, registry]);
  const { viewport, renderedArea } = useViewport(size, layout.bounds);
  const visibleLayout = useMemo(() => cullLayout(layout, renderedArea), [layout, renderedArea]);
  const selectedEntry = entries.get(selectedId ?? '');
  const ports = layout.nodes.find(({ step }) => step.id === selectedId)?.ports ?? [];
  const visiblePorts =
    tree.sequence.length === 0 || selectedEntry?.isDetached ? [...ports, layout.startPort] : ports;

  useEffect(() => {
    const node = revealRequest && layout.nodes.find(({ step }) => step.id === revealRequest.stepId);
    if (node) {
      viewStore.setState({ revealRequest: null });
      setSelectedId(node.step.id);
      viewport.revealRect(node);
    }
  }, [revealRequest, layout, viewport, viewStore]);

  /** Every node gets a stored position, so that the others stay where they are. */
  function getCurrentPositions(): Map<string, Point> {
    return new Map(layout.nodes.map(({ step, x, y }) => [step.id, { x, y }]));
  }

  function moveNode(stepId: string, { x, y }: Point): void {
    const neighbor = visibleLayout.nodes.find(
      (node) => node.step.id !== stepId && Math.abs(node.x - x) < SNAP_DISTANCE,
    );
    const positions = getCurrentPositions().set(stepId, { x: neighbor?.x ?? x, y });
    commands.applyEdit((current) => storePositions(current, positions));
  }

  function dropConnection(point: InsertionPoint, end: Point): void {
    const target = layout.nodes.filter((node) => containsPoint(node, end)).at(-1);
    if (!target) {
      void commands.addStep(point);
    } else if (commands.applyEdit((current) => connectSteps(current, point, target.step.id))) {
      platform.haptics.playFeedback('confirm');
    }
  }

  const { gesture, dragOffset } = useCanvasGestures({
    transform: viewport.transform,
    sources: [
      ...visiblePorts.map(createPortSource),
      ...visibleLayout.nodes
        .map(({ step, ports: _ports, ...rect }): DragSource => ({
          type: 'node',
          stepId: step.id,
          ...rect,
        }))
        .reverse(),
    ],
    onDragStart(source) {
      setDragSource(source);
      platform.haptics.playFeedback('tick');
    },
    onDragEnd(source, offset) {
      setDragSource(null);
      if (!offset) {
        return;
      }
      const { x, y } = { x: source.x + offset.x, y: source.y + offset.y };
      if (source.type === 'node') {
        moveNode(source.stepId, { x, y });
      } else {
        dropConnection(source.point, { x: x + source.width / 2, y: y + source.height / 2 });
      }
    },
  });

  const handleNodePress = useCallback(
    (stepId: string) =>
      stepId === selectedId ? void commands.editStep(stepId) : setSelectedId(stepId),
    [selectedId, commands],
  );

  const handleEdgePress = useCallback(
    ({ point, targetId }: EdgeEnds): void => {
      if (point && targetId === null) {
        void commands.addStep(point);
      } else {
        setMenuPoint(point);
      }
    },
    [commands],
  );

  const { transform } = viewport;
  const worldStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const draggedId = dragSource?.type === 'node' ? dragSource.stepId : null;

  return (
    <>
      {pictureArea && <CanvasPicture layout={layout} area={pictureArea} onDone={closePicture} />}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1 bg-background">
          <DotGrid size={size} transform={transform} />
          <Pressable
            accessible={false}
            focusable={false}
            onPress={() => setSelectedId(null)}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            pointerEvents="box-none"
            style={[StyleSheet.absoluteFill, { transformOrigin: 'left top' }, worldStyle]}
          >
            <CanvasGraph
              layout={visibleLayout}
              entries={entries}
              problems={problems}
              selectedId={selectedId}
              draggedId={draggedId}
              onNodePress={handleNodePress}
              onEdgePress={handleEdgePress}
            />
            {draggedId === null &&
              visiblePorts.map(({ x, y, point }) => (
                <View
                  key={`${point.branch}:${point.anchorId}`}
                  testID={`port-${point.anchorId === null ? 'start' : point.branch}`}
                  pointerEvents="none"
                  className="absolute rounded-full border-[3px] bg-background"
                  style={{
                    left: x - PORT_SIZE / 2,
                    top: y - PORT_SIZE / 2,
                    width: PORT_SIZE,
                    height: PORT_SIZE,
                    borderColor:
                      colors[point.branch === 'none' ? 'link' : BRANCH_COLORS[point.branch]],
                  }}
                />
              ))}
            {dragSource && (
              <DragLayer source={dragSource} layout={visibleLayout} dragOffset={dragOffset} />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <CanvasTools
        viewport={viewport}
        selectedId={selectedEntry?.step.id}
        onShare={setPictureArea}
      />
      {selectedEntry && !dragSource && (
        <SelectedStepPanel entry={selectedEntry} problems={problems.get(selectedEntry.step.id)} />
      )}
      {menuPoint && (
        <EdgeMenu
          point={menuPoint}
          onClose={() => setMenuPoint(null)}
          onDisconnect={() =>
            commands.applyEdit((current) =>
              disconnectSteps(storePositions(current, getCurrentPositions()), menuPoint),
            )
          }
        />
      )}
    </>
  );
}
