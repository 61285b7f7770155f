import { useEffect, useReducer } from 'react';
import { useRuntime } from './useRuntime';

/** Reads the platform's clock, and renders again every intervalMs and when the app resumes. */
export function useCurrentTime(intervalMs = 30_000): { nowMs: number; timeZone: string } {
  const { clock, appLifecycle } = useRuntime().platform;
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => appLifecycle.subscribeToResume(renderAgain), [appLifecycle]);
  useEffect(() => {
    const timer = setInterval(renderAgain, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return { nowMs: clock.getEpochMs(), timeZone: clock.getTimeZone() };
}
