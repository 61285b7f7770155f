import { useRef, useState, type JSX } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';
import { containsPoint, getCenter, getScreenBounds } from '../../automation/geometry';
import type { ScreenCapture } from '../../automation/picking/screen-capture';
import {
  dragArea,
  listCorners,
  PICK_SHAPES,
  selectAtPoint,
  type PickKind,
  type Selection,
} from '../../automation/picking/selection';
import { IconButton } from '../../components/IconButton';
import { useTranslate } from '../../hooks/useTranslate';
import type { Bounds, Point, Size } from '../../platform/automation';
import { useTheme } from '../../theme/ThemeProvider';
import { FLOATING_SHADOW } from '../../theme/tokens';
import {
  constrainViewport,
  convertToImagePoint,
  convertToViewBounds,
  getFitScale,
  zoomViewport,
  type Viewport,
} from './screenshot-viewport';
import { buildRectanglePath, SelectionMark } from './SelectionMarks';
import { useScreenshotGestures } from './useScreenshotGestures';

const GRIP_RADIUS = 24;
const ZOOM_STEP = 2;

export interface ScreenshotViewProps {
  capture: ScreenCapture;
  imageUri: string | undefined;
  viewSize: Size;
  kind: PickKind;
  /** The bounds of the elements that can be picked. */
  outlines: Bounds[];
  selection: Selection | undefined;
  onSelect(selection: Selection): void;
}

/** The zoomable screenshot with its outlines and the selection. */
export function ScreenshotView({
  capture,
  imageUri,
  viewSize,
  kind,
  outlines,
  selection,
  onSelect,
}: ScreenshotViewProps): JSX.Element {
  const translate = useTranslate();
  const { colors } = useTheme();
  const { size } = capture;
  const shape = PICK_SHAPES[kind];
  const [storedViewport, setStoredViewport] = useState<Viewport>({ x: 0, y: 0, scale: 0 });
  const viewport = constrainViewport(storedViewport, size, viewSize);
  const boundsBeforeDrag = useRef<Bounds | undefined>(undefined);
  const imageBounds = convertToViewBounds(viewport, getScreenBounds(size));
  const selectedBounds = selection && convertToViewBounds(viewport, selection.bounds);

  function changeViewport(change: (current: Viewport) => Viewport): void {
    setStoredViewport((stored) => change(constrainViewport(stored, size, viewSize)));
  }

  function applySelection(newSelection: Selection | undefined): void {
    if (newSelection) {
      onSelect(newSelection);
    }
  }

  function selectAtTap(point: Point): void {
    if (containsPoint(imageBounds, point)) {
      applySelection(selectAtPoint(capture, kind, convertToImagePoint(viewport, point)));
    }
  }

  function dragSelection(start: Point, end: Point): void {
    applySelection(
      dragArea(size, boundsBeforeDrag.current, {
        start: convertToImagePoint(viewport, start),
        end: convertToImagePoint(viewport, end),
        gripRadius: GRIP_RADIUS / viewport.scale,
      }),
    );
  }

  function zoomAtSelection(factor: number): void {
    const focus = getCenter(selectedBounds ?? getScreenBounds(viewSize));
    changeViewport((current) => zoomViewport(current, factor, focus));
  }

  const gesture = useScreenshotGestures({
    onTap: selectAtTap,
    onDrag: shape === 'area' ? dragSelection : undefined,
    onTouchStart: () => (boundsBeforeDrag.current = selection?.bounds),
    onZoom: (factor, focus) => changeViewport((current) => zoomViewport(current, factor, focus)),
    onPan: ({ x, y }) =>
      changeViewport((current) => ({ ...current, x: current.x + x, y: current.y + y })),
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <View
            testID="picker-screenshot"
            className="absolute left-0 top-0 bg-card"
            style={{
              ...size,
              transformOrigin: 'top left',
              transform: [
                { translateX: viewport.x },
                { translateY: viewport.y },
                { scale: viewport.scale },
              ],
            }}
          >
            {imageUri && (
              <Image
                aria-label={translate('picker.screenshot')}
                source={{ uri: imageUri }}
                resizeMethod="none"
                fadeDuration={0}
                style={size}
              />
            )}
          </View>
          <Svg {...viewSize} style={StyleSheet.absoluteFill} pointerEvents="none">
            <Path
              d={outlines
                .map((bounds) => buildRectanglePath(convertToViewBounds(viewport, bounds)))
                .join('')}
              fill="none"
              stroke={capture.screenshot ? colors.primary : colors.link}
              strokeOpacity={0.7}
            />
            <Path d={buildRectanglePath(imageBounds)} fill="none" stroke={colors.faint} />
            {selectedBounds && shape !== 'point' && capture.screenshot && (
              <Path
                d={buildRectanglePath(imageBounds) + buildRectanglePath(selectedBounds)}
                fillRule="evenodd"
                fill={colors.scrim}
                fillOpacity={0.3}
              />
            )}
            {selectedBounds && (
              <SelectionMark bounds={selectedBounds} isPoint={shape === 'point'} />
            )}
            {selectedBounds &&
              shape === 'area' &&
              listCorners(selectedBounds).map(({ x, y }, index) => (
                <Circle
                  key={index}
                  cx={x}
                  cy={y}
                  r={6}
                  fill={colors['on-primary']}
                  stroke={colors.primary}
                  strokeWidth={2.5}
                />
              ))}
          </Svg>
        </View>
      </GestureDetector>
      <View className="absolute bottom-3 right-2 rounded-control bg-card" style={FLOATING_SHADOW}>
        <IconButton
          icon="zoom-in"
          label={translate('picker.zoomIn')}
          iconSize={20}
          onPress={() => zoomAtSelection(ZOOM_STEP)}
        />
        <IconButton
          icon="zoom-out"
          label={translate('picker.zoomOut')}
          iconSize={20}
          isDisabled={viewport.scale <= getFitScale(size, viewSize)}
          onPress={() => zoomAtSelection(1 / ZOOM_STEP)}
        />
      </View>
    </>
  );
}
