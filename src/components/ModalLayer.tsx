import type { JSX, ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope } from '../theme/ThemeProvider';

export interface ModalLayerProps {
  /** Called on system Back and on a tap outside the content. */
  onClose: () => void;
  className: string;
  children: ReactNode;
}

/** A dimmed window above the app, shown while it is mounted. */
export function ModalLayer({ onClose, className, children }: ModalLayerProps): JSX.Element {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemeScope className="flex-1">
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="absolute inset-0 bg-scrim/50"
          />
          <View
            pointerEvents="box-none"
            className={`flex-1 items-center ${className}`}
            style={{
              marginTop: insets.top + 56,
              marginLeft: insets.left,
              marginRight: insets.right,
            }}
          >
            {children}
          </View>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
