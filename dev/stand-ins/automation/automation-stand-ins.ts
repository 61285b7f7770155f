import { createStore, type StoreApi } from 'zustand/vanilla';
import { KEY_CODES } from '../../../src/automation/key-codes';
import type {
  AccessibilityBackend,
  Apps,
  AutomationPlatform,
  ScreenControl,
} from '../../../src/platform/automation';
import { PlatformError } from '../../../src/platform/platform-error';
import { OWN_PACKAGE_NAME } from '../../../src/shell/package-manager';
import type { StandInEnvironment } from '../environment';
import { SIMULATED_APPS } from './phone-apps';
import { createPickerOverlayStandIn, type SimulatedPickerOverlay } from './picker-overlay-stand-in';
import { renderAppIconSvg } from './render-phone-svg';
import { SimulatedPhone } from './simulated-phone';
import { createBounds } from './widgets';

const STORAGE_KEY = 'simulatedAccessibility';
const ACCESSIBILITY_KEY_CODES: number[] = [KEY_CODES.back, KEY_CODES.home, KEY_CODES.recents];

/** `unbound`: switched on in Android's settings, but the service is not running. */
export type AccessibilityStatus = 'bound' | 'unbound' | 'off';

export interface AutomationStandIns extends AutomationPlatform {
  simulatedPhone: SimulatedPhone;
  /** Granting or denying all permissions also sets this status. */
  simulatedAccessibility: StoreApi<{ status: AccessibilityStatus }>;
  simulatedStopButton: { press(): void };
  simulatedPickerOverlay: SimulatedPickerOverlay;
}

function createAccessibilityStore({
  conditions,
  storage,
}: StandInEnvironment): AutomationStandIns['simulatedAccessibility'] {
  const getDefaultStatus = (): AccessibilityStatus =>
    conditions.getState().defaultPermissionStatus === 'granted' ? 'bound' : 'off';
  const store = createStore(() => ({ status: getDefaultStatus() }));
  conditions.subscribe((current, previous) => {
    if (current.defaultPermissionStatus !== previous.defaultPermissionStatus) {
      store.setState({ status: getDefaultStatus() });
    }
  });
  void storage
    .getItem(STORAGE_KEY)
    .then((status) => status && store.setState({ status: status as AccessibilityStatus }));
  store.subscribe(({ status }) => void storage.setItem(STORAGE_KEY, status));
  return store;
}

function createAccessibility(
  phone: SimulatedPhone,
  store: AutomationStandIns['simulatedAccessibility'],
  { conditions }: StandInEnvironment,
): AccessibilityBackend {
  function getPhone(): SimulatedPhone {
    if (store.getState().status !== 'bound') {
      throw new PlatformError('BACKEND_DISCONNECTED', 'The accessibility service is not bound.');
    }
    return phone;
  }
  return {
    name: 'accessibility',
    isAvailable: async () => store.getState().status === 'bound',
    isEnabledInSettings: async () => store.getState().status !== 'off',
    async openSettings() {
      if (conditions.getState().permissionAnswer === 'granted') {
        store.setState({ status: 'bound' });
      }
    },
    subscribeToAvailability: (listener) => store.subscribe(() => listener()),
    subscribeToChanges: (listener) => phone.state.subscribe(() => listener()),
    readTree: async () => getPhone().readTree(),
    performGesture: async (strokes) => getPhone().performGesture(strokes),
    performNodeAction: async (node, action) => getPhone().performNodeAction(node, action),
    performGlobalAction: async (action) => getPhone().performGlobalAction(action),
    typeText: async (text) => getPhone().typeText(text),
    takeScreenshot: async () => getPhone().takeScreenshot(),
    async pressKey(keyCode, isLongPress) {
      const isSupported = ACCESSIBILITY_KEY_CODES.includes(keyCode) && !isLongPress;
      if (isSupported) {
        getPhone().pressKey(keyCode);
      }
      return isSupported;
    },
  };
}

function createScreenControl(
  { state }: SimulatedPhone,
  stopListeners: Set<() => void>,
): ScreenControl {
  return {
    async getState() {
      const { isOn, isLocked, screenSize } = state.getState();
      return { isOn, isLocked, size: screenSize };
    },
    setKeptOn: async (isKeptOn) =>
      state.setState(({ isOn }) => ({ isKeptOn, isOn: isOn || isKeptOn })),
    async showStopButton(_label, edge) {
      const stopButton = createBounds(edge === 'left' ? 16 : 938, 600, 126, 126);
      state.setState({ stopButton });
      return stopButton;
    },
    setStopButtonTransparent: async (isStopButtonTransparent) =>
      state.setState({ isStopButtonTransparent }),
    hideStopButton: async () => state.setState({ stopButton: null }),
    subscribeToStopButton(listener) {
      stopListeners.add(listener);
      return () => stopListeners.delete(listener);
    },
  };
}

function createApps(phone: SimulatedPhone, { conditions }: StandInEnvironment): Apps {
  const findApp = (packageName: string | undefined): (typeof SIMULATED_APPS)[number] | undefined =>
    SIMULATED_APPS.find((app) => app.packageName === packageName);
  function requireApp(packageName: string): void {
    if (!findApp(packageName)) {
      throw new PlatformError('NO_MATCHING_APP', `${packageName} is not installed.`);
    }
  }
  return {
    listApps: async () =>
      SIMULATED_APPS.map(({ packageName, label }) => ({
        packageName,
        label,
        isSystem: label === 'Clock',
      })),
    async getAppDetails(packageName) {
      const label = findApp(packageName)?.label;
      return label === undefined
        ? null
        : {
            packageName,
            label,
            isSystem: label === 'Clock',
            isEnabled: true,
            versionName: '2.4.0',
            versionCode: 240,
            installedAtMs: Date.parse('2026-03-02T10:00:00Z'),
            updatedAtMs: Date.parse('2026-12-14T10:00:00Z'),
          };
    },
    async getIconUri(packageName) {
      const app = findApp(packageName);
      return app ? `data:image/svg+xml;base64,${btoa(renderAppIconSvg(app))}` : null;
    },
    async launchApp(packageName, isRestarted) {
      if (packageName === OWN_PACKAGE_NAME) {
        conditions.setState({ isAppInForeground: true });
        return;
      }
      requireApp(packageName);
      phone.launchApp(packageName, isRestarted);
    },
    async sendIntent(request) {
      if (request.packageName === OWN_PACKAGE_NAME) {
        conditions.setState({ isAppInForeground: true });
      } else if (request.packageName && request.target === 'activity') {
        requireApp(request.packageName);
        phone.launchApp(request.packageName);
      }
      phone.state.setState(({ intents }) => ({ intents: [...intents, request] }));
    },
    endBackgroundProcess: async () => true,
  };
}

export function createAutomationStandIns(environment: StandInEnvironment): AutomationStandIns {
  const phone = new SimulatedPhone();
  const simulatedAccessibility = createAccessibilityStore(environment);
  const stopListeners = new Set<() => void>();
  return {
    accessibility: createAccessibility(phone, simulatedAccessibility, environment),
    screenControl: createScreenControl(phone, stopListeners),
    ...createPickerOverlayStandIn(),
    apps: createApps(phone, environment),
    simulatedPhone: phone,
    simulatedAccessibility,
    simulatedStopButton: { press: () => stopListeners.forEach((listener) => listener()) },
  };
}
