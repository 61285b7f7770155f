import type { EventSubscription } from 'react-native';
import { KEY_CODES } from '../../automation/key-codes';
import type {
  AccessibilityBackend,
  Apps,
  AutomationPlatform,
  GlobalAction,
  PickerOverlay,
  ScreenControl,
} from '../../platform/automation';
import type { Unsubscribe } from '../../platform/core';
import NativeAccessibility from '../specs/NativeAccessibility';
import NativeApps from '../specs/NativeApps';
import NativePickerOverlay from '../specs/NativePickerOverlay';
import NativeScreenControl from '../specs/NativeScreenControl';

/** An accessibility service cannot inject keys. These have a global action. */
const KEY_ACTIONS: Record<number, GlobalAction> = {
  [KEY_CODES.back]: 'back',
  [KEY_CODES.home]: 'home',
  [KEY_CODES.recents]: 'recents',
};

async function parseResult<Result>(json: Promise<string | null>): Promise<Result> {
  return JSON.parse((await json) ?? 'null');
}

function createUnsubscribe(subscription: EventSubscription): Unsubscribe {
  return () => subscription.remove();
}

function createAccessibility(): AccessibilityBackend {
  const changeSubscriptions = new Set<EventSubscription>();
  return {
    name: 'accessibility',
    isAvailable: () => NativeAccessibility.isServiceBound(),
    isEnabledInSettings: () => NativeAccessibility.isEnabledInSettings(),
    openSettings: () => NativeAccessibility.openSettings(),
    subscribeToAvailability: (listener) =>
      createUnsubscribe(NativeAccessibility.onAvailabilityChanged(listener)),
    subscribeToChanges(listener) {
      const subscription = NativeAccessibility.onScreenChanged(listener);
      changeSubscriptions.add(subscription);
      NativeAccessibility.setChangeEventsEnabled(true);
      return () => {
        subscription.remove();
        changeSubscriptions.delete(subscription);
        NativeAccessibility.setChangeEventsEnabled(changeSubscriptions.size > 0);
      };
    },
    readTree: () => parseResult(NativeAccessibility.readTree()),
    performGesture: (strokes) => NativeAccessibility.performGesture(JSON.stringify(strokes)),
    performNodeAction: (node, action) =>
      NativeAccessibility.performNodeAction(JSON.stringify(node), JSON.stringify(action)),
    typeText: (text) => NativeAccessibility.typeText(text),
    performGlobalAction: (action) => NativeAccessibility.performGlobalAction(action),
    takeScreenshot: () => parseResult(NativeAccessibility.takeScreenshot()),
    async pressKey(keyCode, isLongPress) {
      const action = isLongPress ? undefined : KEY_ACTIONS[keyCode];
      if (action) {
        await NativeAccessibility.performGlobalAction(action);
      }
      return action !== undefined;
    },
  };
}

const screenControl: ScreenControl = {
  getState: () => parseResult(NativeScreenControl.getScreenState()),
  setKeptOn: (isKeptOn) => NativeScreenControl.setKeptOn(isKeptOn),
  showStopButton: (label, edge) =>
    parseResult(NativeScreenControl.showStopButton(label, edge === 'left')),
  setStopButtonTransparent: (isTransparent) =>
    NativeScreenControl.setStopButtonTransparent(isTransparent),
  hideStopButton: () => NativeScreenControl.hideStopButton(),
  subscribeToStopButton: (listener) =>
    createUnsubscribe(NativeScreenControl.onStopPressed(listener)),
};

const pickerOverlay: PickerOverlay = {
  requestInput: (content) => parseResult(NativePickerOverlay.requestInput(JSON.stringify(content))),
  hide: () => NativePickerOverlay.hideOverlay(),
};

const apps: Apps = {
  listApps: () => parseResult(NativeApps.listApps()),
  getAppDetails: (packageName) => parseResult(NativeApps.getAppDetails(packageName)),
  getIconUri: (packageName) => NativeApps.getIconUri(packageName),
  launchApp: (packageName, isRestarted) => NativeApps.launchApp(packageName, isRestarted),
  sendIntent: (request) => NativeApps.sendIntent(JSON.stringify(request)),
  endBackgroundProcess: (packageName) => NativeApps.endBackgroundProcess(packageName),
};

export function createAndroidAutomationPlatform(): AutomationPlatform {
  return { accessibility: createAccessibility(), screenControl, pickerOverlay, apps };
}
