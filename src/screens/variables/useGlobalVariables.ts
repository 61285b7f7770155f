import { throttle } from 'es-toolkit';
import { useEffect, useState } from 'react';
import type { GlobalVariables } from '../../engine/variables/global-variables';
import { useRuntime } from '../../hooks/useRuntime';
import type { Value } from '../../macro/values/value';

/** A running loop can change a global thousands of times a second. */
const REFRESH_INTERVAL_MS = 250;

export interface NamedValue {
  name: string;
  value: Value;
}

export function listGlobalVariables({ store }: GlobalVariables): NamedValue[] {
  return store
    .listNames()
    .sort((left, right) => (left.toLowerCase() < right.toLowerCase() ? -1 : 1))
    .map((name) => ({ name, value: store.findValue(name) ?? null }));
}

/** The globals by name, kept current. The values are the store's own and must not be changed. */
export function useGlobalVariables(): NamedValue[] {
  const { globals } = useRuntime();
  const [variables, setVariables] = useState(() => listGlobalVariables(globals));
  useEffect(() => {
    const refresh = throttle(() => setVariables(listGlobalVariables(globals)), REFRESH_INTERVAL_MS);
    const unsubscribe = globals.subscribeToChanges(refresh);
    return () => {
      unsubscribe();
      refresh.cancel();
    };
  }, [globals]);
  return variables;
}
