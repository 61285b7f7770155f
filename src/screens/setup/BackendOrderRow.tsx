import type { JSX } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { BACKEND_NAMES, type BackendName } from '../../macro/run';
import { BACKEND_TILES, type BackendState } from './useBackendStates';

const LAST_INDEX = BACKEND_NAMES.length - 1;

/** The drag in progress, shared by the rows so that the others can make room. */
export interface RowDrag {
  sourceIndex: number;
  targetIndex: number;
  offset: number;
  rowHeight: number;
}

export interface BackendOrderRowProps {
  name: BackendName;
  index: number;
  state: BackendState;
  isInUse: boolean;
  drag: SharedValue<RowDrag | null>;
  onMove: (sourceIndex: number, targetIndex: number) => void;
  onPress: () => void;
}

function getRowOffset(index: number, drag: RowDrag | null): number {
  'worklet';
  if (!drag) {
    return 0;
  }
  const { sourceIndex, targetIndex, offset, rowHeight } = drag;
  if (index === sourceIndex) {
    return offset;
  }
  const isPassed = (index - sourceIndex) * (index - targetIndex) <= 0;
  return isPassed ? Math.sign(sourceIndex - index) * rowHeight : 0;
}

export function BackendOrderRow({
  name,
  index,
  state,
  isInUse,
  drag,
  onMove,
  onPress,
}: BackendOrderRowProps): JSX.Element {
  const translate = useTranslate();
  const { haptics } = useRuntime().platform;
  // The subtitle says the same as the check mark, which leaves large text too little room.
  const hasCheckMark = !useIsLargeText() && isInUse;
  const height = useSharedValue(1);
  const playTick = (): void => haptics.playFeedback('tick');
  const title = translate(`setup.${name}.title`);

  const dragGesture = usePanGesture({
    activeOffsetY: [-4, 4],
    onUpdate: ({ translationY }) => {
      'worklet';
      const rowHeight = height.get();
      const rowOffset = Math.min(Math.max(translationY / rowHeight, -index), LAST_INDEX - index);
      const targetIndex = index + Math.round(rowOffset);
      if (targetIndex !== drag.get()?.targetIndex) {
        scheduleOnRN(playTick);
      }
      drag.set({ sourceIndex: index, targetIndex, offset: rowOffset * rowHeight, rowHeight });
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onMove, index, drag.get()?.targetIndex ?? index);
    },
  });
  const dragStyle = useAnimatedStyle(() => ({
    zIndex: drag.get()?.sourceIndex === index ? 1 : 0,
    transform: [{ translateY: getRowOffset(index, drag.get()) }],
  }));

  return (
    <Animated.View
      style={dragStyle}
      onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
    >
      <View className={`flex-row bg-card ${index > 0 ? 'border-t border-border' : ''}`}>
        <View className="flex-1">
          <ListRow
            icon={BACKEND_TILES[name].icon}
            tileColor={BACKEND_TILES[name].color}
            title={title}
            subtitle={translate(isInUse ? 'setup.order.inUse' : `setup.state.${state}`)}
            trailing={hasCheckMark ? <Icon name="check" color="success" /> : null}
            onPress={onPress}
          />
        </View>
        <GestureDetector gesture={dragGesture}>
          <View
            testID={`backend-handle-${name}`}
            aria-hidden
            collapsable={false}
            className="w-12 items-center justify-center"
          >
            <Icon name="grip-vertical" color="faint" />
          </View>
        </GestureDetector>
      </View>
    </Animated.View>
  );
}
