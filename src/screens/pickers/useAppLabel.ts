import { useCallback } from 'react';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';

/** Undefined while it loads and for an app that is not installed. */
export function useAppLabel(packageName: string | undefined): string | undefined {
  const { apps } = useRuntime().platform;
  return useAsyncData(
    useCallback(
      async () => (packageName ? (await apps.getAppDetails(packageName))?.label : undefined),
      [apps, packageName],
    ),
  ).data;
}
