import { useCallback } from 'react';
import { useAsyncData, type AsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';

export function useSecretNames(): AsyncData<string[]> {
  const { secrets } = useRuntime();
  return useAsyncData(
    useCallback(() => secrets.listNames(), [secrets]),
    secrets.subscribeToChanges,
  );
}
