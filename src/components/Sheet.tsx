import { useEffect, type JSX, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { useTranslate } from '../hooks/useTranslate';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { SnackbarOutlet } from './Snackbar';
import { Text } from './Text';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: 200 };

export interface SheetProps {
  isOpen: boolean;
  /** Called on system Back, the close button, a downward drag and a tap outside. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /**
   * `scroll`: padded content with 12 dp gaps. `rows`: scrolling ListRows. `fixed`: a column of
   * full height, for a virtualized list.
   */
  body?: 'scroll' | 'rows' | 'fixed';
  /** A row of buttons that stays above the keyboard. Give each `flex-1`. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet. Its children are mounted only while it is open. */
export function Sheet({ isOpen, ...props }: SheetProps): JSX.Element | null {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  title,
  subtitle,
  body = 'scroll',
  footer,
  children,
}: Omit<SheetProps, 'isOpen'>): JSX.Element {
  const translate = useTranslate();
  const bottomPadding = useSafeAreaInsets().bottom + useKeyboardHeight() + 8;
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  const dismissGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      'worklet';
      offset.set(Math.max(0, translationY));
    },
    onDeactivate: () => {
      'worklet';
      if (offset.get() > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
      // onClose may keep the sheet open, for example to guard unsaved text.
      offset.set(withTiming(0, SLIDE_TIMING));
    },
  });

  const flexGrow = body === 'fixed' ? 1 : 0;
  return (
    <ModalLayer onClose={onClose} className="justify-end">
      <Animated.View
        style={[{ width: '100%', maxWidth: 720, flexShrink: 1, flexGrow }, slideStyle]}
      >
        <View
          className="shrink rounded-t-3xl bg-card"
          style={{ flexGrow, paddingBottom: bottomPadding }}
        >
          <GestureDetector gesture={dismissGesture}>
            <View collapsable={false}>
              <View className="mt-2 h-1 w-9 self-center rounded-full bg-faint" />
              <View className="flex-row items-center py-1 pl-4 pr-1">
                <View className="flex-1 py-1.5">
                  <Text role="heading" variant="title" numberOfLines={2}>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text variant="caption" color="muted" numberOfLines={3}>
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                <IconButton
                  icon="x"
                  label={translate('common.close')}
                  color="muted"
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          {body === 'fixed' ? (
            <View className="flex-1">{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" persistentScrollbar>
              <View className={body === 'scroll' ? 'gap-3 px-4 pb-2' : 'px-0.5'}>{children}</View>
            </ScrollView>
          )}
          <SnackbarOutlet className="px-4 py-1" />
          {footer ? <View className="flex-row gap-2 px-4 pb-1 pt-2">{footer}</View> : null}
        </View>
      </Animated.View>
    </ModalLayer>
  );
}
