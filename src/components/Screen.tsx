import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type JSX, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { ScrollBody, type ScrollBodyProps } from './ScrollBody';
import { SnackbarOutlet } from './Snackbar';

export interface ScreenProps extends ScrollBodyProps {
  header?: ReactNode;
  /**
   * `scroll`: padded content with 10 dp gaps. `fixed`: an unpadded column, for a ScreenList.
   * `fullWidth`: the same without the maximum width, for a canvas.
   */
  body?: 'scroll' | 'fixed' | 'fullWidth';
  /** A row of controls that stays above the keyboard. Give its buttons `flex-1`. */
  footer?: ReactNode;
  footerVariant?: 'bar' | 'plain';
  floatingAction?: ReactNode;
}

export function Screen({
  header,
  body = 'scroll',
  footer,
  footerVariant = 'bar',
  floatingAction,
  children,
  ...scrollProps
}: ScreenProps): JSX.Element {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isFocused = useIsFocused();
  // The tab bar covers the bottom inset, and hides while the keyboard is open.
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined && keyboardHeight === 0;
  const bottomPadding = isAboveTabBar ? 0 : insets.bottom + keyboardHeight;
  const sidePadding = { paddingLeft: insets.left, paddingRight: insets.right };
  const widthClassName = body === 'fullWidth' ? 'w-full' : 'w-full max-w-content self-center';

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="flex-1" style={sidePadding}>
        <View className={`flex-1 ${widthClassName}`}>
          {header}
          {body === 'scroll' ? (
            <ScrollBody
              {...scrollProps}
              className={`grow gap-2.5 px-4 pt-1 ${floatingAction ? 'pb-24' : 'pb-6'}`}
            >
              {children}
            </ScrollBody>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          <View
            pointerEvents="box-none"
            className="absolute bottom-4 left-4 right-4 items-end gap-3"
          >
            {isFocused && <SnackbarOutlet />}
            {floatingAction}
          </View>
        </View>
      </View>
      <View
        className={
          footer && footerVariant === 'bar' ? 'border-t border-border bg-card' : 'bg-background'
        }
        style={{ ...sidePadding, paddingBottom: bottomPadding }}
      >
        {footer ? (
          <View className="w-full max-w-content flex-row items-center gap-2 self-center px-4 py-2.5">
            {footer}
          </View>
        ) : null}
      </View>
    </View>
  );
}
