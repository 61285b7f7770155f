import { useCallback, useEffect, useState } from 'react';
import type { Unsubscribe } from '../platform/core';

export interface AsyncData<Data> {
  /** The latest result. It stays set during a reload and after a failed one. */
  data: Data | undefined;
  error: Error | undefined;
  /** True until the current loadData has settled for the first time. */
  isLoading: boolean;
  reload: () => void;
}

interface LoadResult<Data> {
  loadData: () => Promise<Data>;
  data?: Data;
  error?: Error;
}

/**
 * Calls loadData on mount, when its identity changes and whenever subscribe reports a change.
 * Both functions must be stable, for example from useCallback. Superseded results are ignored.
 */
export function useAsyncData<Data>(
  loadData: () => Promise<Data>,
  subscribe?: (listener: () => void) => Unsubscribe,
): AsyncData<Data> {
  const [result, setResult] = useState<LoadResult<Data>>();
  const [reloadCount, setReloadCount] = useState(0);
  const reload = useCallback(() => setReloadCount((count) => count + 1), []);

  useEffect(() => subscribe?.(reload), [subscribe, reload]);

  useEffect(() => {
    let isCurrent = true;
    loadData().then(
      (data) => {
        if (isCurrent) {
          setResult({ loadData, data });
        }
      },
      (cause: unknown) => {
        if (isCurrent) {
          const error = cause instanceof Error ? cause : new Error(String(cause));
          setResult((previous) => ({ loadData, data: previous?.data, error }));
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [loadData, reloadCount]);

  const isLoading = result?.loadData !== loadData;
  return { data: result?.data, error: isLoading ? undefined : result?.error, isLoading, reload };
}
