import { useCallback } from 'react';
import { useAsyncData, type AsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';
import { loadMacroList, type MacroListItem } from '../../library/macro-list';

export function useMacroList(): AsyncData<MacroListItem[]> {
  const runtime = useRuntime();
  const subscribe = useCallback(
    (listener: () => void) => {
      const { macroRepository, triggerRepository, runRepository } = runtime;
      const unsubscribers = [macroRepository, triggerRepository, runRepository].map((repository) =>
        repository.subscribeToChanges(listener),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [runtime],
  );
  return useAsyncData(
    useCallback(() => loadMacroList(runtime), [runtime]),
    subscribe,
  );
}
