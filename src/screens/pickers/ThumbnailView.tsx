import { useState, type JSX } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useTranslate } from '../../hooks/useTranslate';
import type { Bounds } from '../../platform/automation';
import { getInlineImageUri, type InlineImage } from '../../vision/template-image';
import { convertToViewBounds } from './screenshot-viewport';
import { SelectionMark } from './SelectionMarks';

const MAX_HEIGHT = 132;
const PADDING = 8;
/** In dp for each pixel. A small icon is enlarged only a little. */
const MAX_SCALE = 0.42;

export interface ThumbnailViewProps {
  image: InlineImage;
  /** The selection to mark, in the pixels of image. */
  bounds?: Bounds;
  isPoint?: boolean;
}

export function ThumbnailView({ image, bounds, isPoint = false }: ThumbnailViewProps): JSX.Element {
  const translate = useTranslate();
  const [frameWidth, setFrameWidth] = useState(0);
  const scale = Math.min(
    Math.max(frameWidth - 2 * PADDING, 0) / image.width,
    MAX_HEIGHT / image.height,
    MAX_SCALE,
  );
  const size = { width: image.width * scale, height: image.height * scale };
  return (
    <View
      accessible
      role="img"
      aria-label={translate('picker.thumbnail')}
      className="min-h-16 items-center justify-center rounded-control border border-border py-2"
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
    >
      <View style={size} className="overflow-hidden rounded-md">
        <Image aria-hidden source={{ uri: getInlineImageUri(image) }} style={size} />
        {bounds && (
          <Svg {...size} style={StyleSheet.absoluteFill}>
            <SelectionMark
              bounds={convertToViewBounds({ x: 0, y: 0, scale }, bounds)}
              isPoint={isPoint}
            />
          </Svg>
        )}
      </View>
    </View>
  );
}
