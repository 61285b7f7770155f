import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { ErrorBoundary } from '../../src/components/ErrorBoundary';
import { UiProviders } from '../../src/components/UiProviders';
import type { Platform } from '../../src/platform/platform';
import { createRuntimeLoader } from '../../src/runtime/runtime-loader';
import { StartupGate } from '../../src/screens/startup/StartupGate';

function replaceApp(screen: ReactNode): void {
  const appElement = document.getElementById('app')!;
  const container = appElement.cloneNode() as HTMLElement;
  appElement.replaceWith(container);
  createRoot(container).render(screen);
}

function BrokenScreen(): never {
  throw new TypeError("Cannot read property 'name' of undefined");
}

/** Replaces the app with the screen of a start that found its database corrupt. */
export function showStartupFailure(platform: Platform): void {
  const error = Object.assign(new Error('SQLITE_CORRUPT'), { code: 'DATABASE_CORRUPT' });
  const rejectQuery = (): Promise<never> => Promise.reject(error);
  const database = { queryRows: rejectQuery, executeTransaction: rejectQuery };
  const runtimeLoader = createRuntimeLoader({ ...platform, database }, async () => {});
  replaceApp(<StartupGate runtimeLoader={runtimeLoader}>{() => null}</StartupGate>);
}

/** Replaces the app with the screen that follows a rendering error. */
export function showRenderFailure(): void {
  replaceApp(
    <UiProviders preference="system">
      <ErrorBoundary>
        <BrokenScreen />
      </ErrorBoundary>
    </UiProviders>,
  );
}
