import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type JSX,
  type ReactNode,
} from 'react';
import { Pressable, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useTranslate } from '../hooks/useTranslate';
import { FLOATING_SHADOW } from '../theme/tokens';
import { Text } from './Text';

const PLAIN_DURATION_MS = 4000;
const ACTIONABLE_DURATION_MS = 8000;

export interface SnackbarOptions {
  message: string;
  /** Adds an Undo button. */
  onUndo?: () => void;
  action?: { label: string; onPress: () => void };
}

interface SnackbarState {
  snackbar: SnackbarOptions | null;
  /** Mounted outlets, oldest first. The newest is on top and shows the snackbar. */
  outletIds: string[];
  showSnackbar: (options: SnackbarOptions) => void;
}

const SnackbarContext = createContext<StoreApi<SnackbarState> | null>(null);

function useSnackbarStore(): StoreApi<SnackbarState> {
  const store = useContext(SnackbarContext);
  if (!store) {
    throw new Error('Snackbars require a SnackbarProvider ancestor.');
  }
  return store;
}

/** Returns a function that shows a snackbar in place of the current one. It outlives the screen. */
export function useSnackbar(): (options: SnackbarOptions) => void {
  return useSnackbarStore().getState().showSnackbar;
}

export function SnackbarProvider({ children }: { children: ReactNode }): JSX.Element {
  const [store] = useState(() =>
    createStore<SnackbarState>((setState) => ({
      snackbar: null,
      outletIds: [],
      showSnackbar: (snackbar) => setState({ snackbar }),
    })),
  );
  const snackbar = useStore(store, (state) => state.snackbar);
  useEffect(() => {
    if (!snackbar) {
      return;
    }
    const durationMs =
      snackbar.onUndo || snackbar.action ? ACTIONABLE_DURATION_MS : PLAIN_DURATION_MS;
    const timer = setTimeout(() => store.setState({ snackbar: null }), durationMs);
    return () => clearTimeout(timer);
  }, [snackbar, store]);
  return <SnackbarContext value={store}>{children}</SnackbarContext>;
}

/** Where the snackbar appears. Screen and Sheet each hold one, clear of their own controls. */
export function SnackbarOutlet({ className = '' }: { className?: string }): JSX.Element | null {
  const translate = useTranslate();
  const store = useSnackbarStore();
  const outletId = useId();
  const snackbar = useStore(store, (state) =>
    state.outletIds.at(-1) === outletId ? state.snackbar : null,
  );
  useEffect(() => {
    store.setState(({ outletIds }) => ({ outletIds: [...outletIds, outletId] }));
    return () =>
      store.setState(({ outletIds }) => ({ outletIds: outletIds.filter((id) => id !== outletId) }));
  }, [store, outletId]);

  if (!snackbar) {
    return null;
  }
  const action = snackbar.onUndo
    ? { label: translate('common.undo'), onPress: snackbar.onUndo }
    : snackbar.action;
  return (
    <View className={`w-full ${className}`}>
      <View
        role="status"
        aria-live="polite"
        style={FLOATING_SHADOW}
        className="min-h-12 flex-row items-center rounded-control bg-text"
      >
        <Text color="background" className="flex-1 px-4 py-3">
          {snackbar.message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => {
              store.setState({ snackbar: null });
              action.onPress();
            }}
            className="min-h-12 justify-center px-4 active:opacity-70"
          >
            <Text weight="bold" color="primary-soft" maxFontSizeMultiplier={1.4}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
