import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createActionSearch, type SearchActions } from '../../actions/action-search';
import type { ActionDefinition, ActionRegistry } from '../../engine/action-definition';
import { useRuntime } from '../../hooks/useRuntime';
import { i18n } from '../../i18n/i18n';

/** After the screen's transition, and before the user has typed. */
const INDEXING_DELAY_MS = 400;

const cachedSearches = new WeakMap<ActionRegistry, { key: string; searchActions: SearchActions }>();

function getSearch(registry: ActionRegistry, language: string): SearchActions {
  const key = `${language}/${registry.size}`;
  let cached = cachedSearches.get(registry);
  if (cached?.key !== key) {
    cached = { key, searchActions: createActionSearch([...registry.values()]) };
    cachedSearches.set(registry, cached);
  }
  return cached.searchActions;
}

/** Returns the visible actions that match query. The index is built once for each language. */
export function useActionSearch(query: string, visibleActions: ActionRegistry): ActionDefinition[] {
  const { registry } = useRuntime();
  const { language } = useTranslation(undefined, { i18n }).i18n;
  useEffect(() => {
    const timer = setTimeout(() => getSearch(registry, language), INDEXING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [registry, language]);
  return useMemo(
    () =>
      query.trim() === ''
        ? []
        : getSearch(registry, language)(query).filter(({ type }) => visibleActions.has(type)),
    [query, registry, language, visibleActions],
  );
}
