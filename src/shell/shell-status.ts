import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AdbTransport, RootAnswer } from '../platform/shell';

export type AdbState = 'notSetUp' | 'connecting' | 'connected' | 'disconnected';
/** `off`: the user has not opted in. */
export type RootState = 'off' | 'checking' | RootAnswer;

export interface ShellStatus {
  adbState: AdbState;
  /** The transport in use; null unless connected. */
  adbTransport: AdbTransport | null;
  /** The transports that have connected before, which the app tries by itself. */
  knownTransports: AdbTransport[];
  rootState: RootState;
}

export type ShellStatusStore = StoreApi<ShellStatus>;

export function createShellStatusStore(): ShellStatusStore {
  return createStore<ShellStatus>(() => ({
    adbState: 'notSetUp',
    adbTransport: null,
    knownTransports: [],
    rootState: 'off',
  }));
}

/** Root actions are visible only while root is opted in and granted. */
export function selectAreRootActionsVisible(status: ShellStatus): boolean {
  return status.rootState === 'granted';
}

/** Whether an action with the privilege `shell` can run now. */
export function selectHasPrivilegedShell(status: ShellStatus): boolean {
  return status.adbState === 'connected' || status.rootState === 'granted';
}
