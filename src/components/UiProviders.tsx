import type { JSX } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { NotifierWrapper } from 'react-native-notifier';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider, type ThemeProviderProps } from '../theme/ThemeProvider';
import { ConfirmProvider } from './ConfirmDialog';
import { SnackbarProvider } from './Snackbar';

/** Everything that the shared components need above them, apart from a navigation container. */
export function UiProviders({ preference, children }: ThemeProviderProps): JSX.Element {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <ThemeProvider preference={preference}>
          <SnackbarProvider>
            <ConfirmProvider>
              <NotifierWrapper>{children}</NotifierWrapper>
            </ConfirmProvider>
          </SnackbarProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
