import type { JSX } from 'react';
import { useStore } from 'zustand';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { UiProviders } from './src/components/UiProviders';
import { RuntimeContext } from './src/hooks/useRuntime';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Runtime } from './src/runtime/create-runtime';
import './src/theme/global.css';

export function App({ runtime }: { runtime: Runtime }): JSX.Element {
  const theme = useStore(runtime.settings, (settings) => settings.theme);
  const isSetupDone = useStore(runtime.settings, (settings) => settings.isSetupDone);
  return (
    <RuntimeContext value={runtime}>
      <UiProviders preference={theme}>
        <ErrorBoundary>
          <RootNavigator isSetupDone={isSetupDone} />
        </ErrorBoundary>
      </UiProviders>
    </RuntimeContext>
  );
}
