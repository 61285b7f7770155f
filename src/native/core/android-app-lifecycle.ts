import { AppState } from 'react-native';
import type { AppLifecycle } from '../../platform/core';
import NativeAppLifecycle from '../specs/NativeAppLifecycle';

export const androidAppLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState === 'active',
  subscribeToResume(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
  bringToForeground: () => NativeAppLifecycle.bringToForeground(),
  getSystemLocale: () => NativeAppLifecycle.getSystemLocale(),
};
