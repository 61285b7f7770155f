import { useCallback, useMemo, useState, type JSX, type ReactNode } from 'react';
import { AsyncContent } from '../../components/AsyncContent';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { listRequiredPermissions, loadCheckEnvironment } from '../../editor/check-environment';
import { EditorStorage } from '../../editor/editor-storage';
import type { EditorStore } from '../../editor/editor-store';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { RouteProps } from '../../navigation/route-types';
import { createViewStore, EditorContext } from './editor-context';
import { MacroEditor } from './MacroEditor';
import { ProblemsProvider } from './ProblemsProvider';
import { useStepCommands } from './step-commands';

export function EditorScreen({ route, navigation }: RouteProps<'Editor'>): JSX.Element {
  const runtime = useRuntime();
  const translate = useTranslate();
  const macroId = route.params?.macroId;
  const storage = useMemo(() => new EditorStorage(runtime), [runtime]);
  const loading = useAsyncData(
    useCallback(async () => {
      const store = await storage.openMacro(macroId);
      if (!store) {
        return null;
      }
      const permissions = listRequiredPermissions(store.getState().document.tree, runtime.registry);
      return { store, environment: await loadCheckEnvironment(runtime, permissions) };
    }, [runtime, storage, macroId]),
  );

  if (loading.data && !loading.error && !loading.isLoading) {
    const { store, environment } = loading.data;
    return (
      <EditorProvider key={store.getState().baseMacro.id} store={store}>
        <ProblemsProvider initialEnvironment={environment}>
          <MacroEditor
            storage={storage}
            initialEnvironment={environment}
            requestedStepId={route.params?.stepId}
          />
        </ProblemsProvider>
      </EditorProvider>
    );
  }
  return (
    <Screen header={<Header title="" />}>
      <AsyncContent state={loading.isLoading ? { ...loading, data: undefined } : loading}>
        {() => (
          <EmptyState
            icon="search-x"
            title={translate('editor.notFound.title')}
            action={{
              label: translate('editor.notFound.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Macros' }),
            }}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}

function EditorProvider({
  store,
  children,
}: {
  store: EditorStore;
  children: ReactNode;
}): JSX.Element {
  const [viewStore] = useState(createViewStore);
  const commands = useStepCommands(store, viewStore);
  const editor = useMemo(() => ({ store, viewStore, commands }), [store, viewStore, commands]);
  return <EditorContext value={editor}>{children}</EditorContext>;
}
