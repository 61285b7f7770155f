import { createStore, type StoreApi } from 'zustand/vanilla';
import { PlatformError } from '../../../src/platform/platform-error';
import type {
  AdbClient,
  AdbTransport,
  PairingPrompt,
  RootAccess,
  RootAnswer,
} from '../../../src/platform/shell';

export const SIMULATED_PAIRING_CODE = '482915';

export interface ConnectionConditions {
  /** A PC has run `adb tcpip 5555`. */
  isUsbPortOpen: boolean;
  isWirelessDebuggingOn: boolean;
  isPairingDialogOpen: boolean;
  isPaired: boolean;
  connectedTransport: AdbTransport | null;
  pairingPrompt: PairingPrompt | null;
  /** What the root manager answers. */
  rootAnswer: RootAnswer;
  isRootShellOpen: boolean;
  /** false makes the backends fall back to `input` and `uiautomator dump`. */
  canStartUiServer: boolean;
}

export interface SimulatedConnections {
  conditions: StoreApi<ConnectionConditions>;
  adbClient: AdbClient;
  rootAccess: RootAccess;
  /** Types code into the pairing notification. */
  submitPairingCode(code: string): void;
}

function isReachable(conditions: ConnectionConditions, transport: AdbTransport): boolean {
  return transport === 'usb' ? conditions.isUsbPortOpen : conditions.isWirelessDebuggingOn;
}

/** The phone's ADB daemon and root manager. */
export function createSimulatedConnections(): SimulatedConnections {
  const conditions = createStore<ConnectionConditions>(() => ({
    isUsbPortOpen: false,
    isWirelessDebuggingOn: true,
    isPairingDialogOpen: false,
    isPaired: false,
    connectedTransport: null,
    pairingPrompt: null,
    rootAnswer: 'missing',
    isRootShellOpen: false,
    canStartUiServer: true,
  }));
  const lossListeners = new Set<() => void>();
  const codeListeners = new Set<(code: string) => void>();

  conditions.subscribe((state) => {
    if (state.connectedTransport && !isReachable(state, state.connectedTransport)) {
      conditions.setState({ connectedTransport: null });
      lossListeners.forEach((listener) => listener());
    }
  });

  const adbClient: AdbClient = {
    async connect(transport) {
      conditions.setState({ connectedTransport: null });
      if (!isReachable(conditions.getState(), transport)) {
        throw new PlatformError('ADB_UNREACHABLE', `No daemon listens on ${transport}.`);
      }
      if (transport === 'wifi' && !conditions.getState().isPaired) {
        throw new PlatformError('ADB_UNAUTHORIZED', 'The key is not paired.');
      }
      conditions.setState({ connectedTransport: transport });
    },
    async pair(code) {
      if (!conditions.getState().isPairingDialogOpen) {
        throw new PlatformError('ADB_PAIRING_NOT_FOUND', 'No pairing service is announced.');
      }
      if (code !== SIMULATED_PAIRING_CODE) {
        throw new PlatformError('ADB_PAIRING_REFUSED', 'The pairing code is wrong.');
      }
      conditions.setState({ isPaired: true, isPairingDialogOpen: false });
    },
    disconnect: async () => conditions.setState({ connectedTransport: null }),
    closeTcpPort: async () =>
      conditions.setState({ connectedTransport: null, isUsbPortOpen: false }),
    setPairingPrompt: async (pairingPrompt) => conditions.setState({ pairingPrompt }),
    // The simulated user goes straight on to the pairing dialog.
    openDeveloperSettings: async () =>
      conditions.setState((state) => ({ isPairingDialogOpen: state.isWirelessDebuggingOn })),
    subscribeToConnectionLoss(listener) {
      lossListeners.add(listener);
      return () => lossListeners.delete(listener);
    },
    subscribeToPairingCodes(listener) {
      codeListeners.add(listener);
      return () => codeListeners.delete(listener);
    },
  };

  return {
    conditions,
    adbClient,
    rootAccess: {
      async requestAccess() {
        const { rootAnswer } = conditions.getState();
        conditions.setState({ isRootShellOpen: rootAnswer === 'granted' });
        return rootAnswer;
      },
      releaseAccess: async () => conditions.setState({ isRootShellOpen: false }),
    },
    submitPairingCode: (code) => codeListeners.forEach((listener) => listener(code)),
  };
}
