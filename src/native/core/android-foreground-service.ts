import type { ForegroundService } from '../../platform/core';
import NativeForegroundService from '../specs/NativeForegroundService';

/** The headless task that RuntimeService.kt starts. index.js registers runRuntimeTask under it. */
export const RUNTIME_TASK_NAME = 'TapwrenRuntime';

/** Stays pending while the service runs, so that React Native keeps serving the runtime. */
export function runRuntimeTask(): Promise<void> {
  return NativeForegroundService.waitForStop();
}

export const androidForegroundService: ForegroundService = {
  setStatus(status) {
    if (status === null) {
      return NativeForegroundService.stopService();
    }
    const { title, text, stopLabel, isWakeLockHeld } = status;
    return NativeForegroundService.startService(title, text, stopLabel, isWakeLockHeld);
  },
  subscribeToStopRequests(listener) {
    const subscription = NativeForegroundService.onStopRequested(listener);
    return () => subscription.remove();
  },
};
