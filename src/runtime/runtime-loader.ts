import { createStore, type StoreApi } from 'zustand/vanilla';
import { getErrorMessage } from '../i18n/user-error';
import type { Platform } from '../platform/platform';
import { getErrorCode } from '../platform/platform-error';
import { createRuntime, type Runtime } from './create-runtime';

export type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; message: string; isDatabaseCorrupt: boolean };

export interface RuntimeLoader {
  state: StoreApi<StartupState>;
  retryStartup(): Promise<void>;
  /** Sets the corrupt database aside, where it is kept, and starts with an empty one. */
  startWithEmptyDatabase(): Promise<void>;
}

/** Starts creating the runtime at once, and holds the outcome for the screens. */
export function createRuntimeLoader(
  platform: Platform,
  archiveDatabase: () => Promise<void>,
): RuntimeLoader {
  const state = createStore<StartupState>(() => ({ status: 'loading' }));

  async function loadRuntime(prepareStorage?: () => Promise<void>): Promise<void> {
    state.setState({ status: 'loading' }, true);
    try {
      await prepareStorage?.();
      state.setState({ status: 'ready', runtime: await createRuntime(platform) }, true);
    } catch (error) {
      const isDatabaseCorrupt = getErrorCode(error) === 'DATABASE_CORRUPT';
      state.setState(
        { status: 'failed', message: getErrorMessage(error), isDatabaseCorrupt },
        true,
      );
    }
  }

  void loadRuntime();
  return {
    state,
    retryStartup: () => loadRuntime(),
    startWithEmptyDatabase: () => loadRuntime(archiveDatabase),
  };
}
