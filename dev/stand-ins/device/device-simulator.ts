import { createStore } from 'zustand/vanilla';
import type {
  DeviceEvent,
  DeviceEventPayloads,
  DeviceEventSource,
  DeviceEventSources,
  DeviceStates,
  NetworkState,
} from '../../../src/platform/device-events';
import type {
  ActiveNotification,
  NotificationButton,
  NotificationTap,
} from '../../../src/platform/device-notifications';
import type { SwitchName } from '../../../src/platform/device-settings';
import { PlatformError } from '../../../src/platform/platform-error';
import type { StandInEnvironment } from '../environment';
import { createInitialDeviceState, type SimulatedDeviceState } from './simulated-device-state';

/** The phone's state, and what its user and other apps do to it. Changing `state` raises events. */
export class DeviceSimulator {
  readonly state = createStore<SimulatedDeviceState>(createInitialDeviceState);
  wakeSources: DeviceEventSource[] = [];
  readonly storedEvents: DeviceEvent[] = [];
  readonly storedTaps: NotificationTap[] = [];
  readonly tapListeners = new Set<() => void>();
  private readonly eventListeners = new Set<(event: DeviceEvent) => void>();
  private notificationCount = 0;

  readonly eventSources: DeviceEventSources = {
    setSourceEnabled: async (source, isEnabled) =>
      this.state.setState(({ enabledSources }) => ({
        enabledSources: [
          ...enabledSources.filter((name) => name !== source),
          ...(isEnabled ? [source] : []),
        ],
      })),
    getState: async (source) => this.getStates()[source],
    subscribeToEvents: (listener) => {
      this.eventListeners.add(listener);
      return () => this.eventListeners.delete(listener);
    },
  };

  constructor(readonly environment: StandInEnvironment) {
    this.state.subscribe(() => this.emitStates());
    environment.conditions.subscribe(() => this.emitStates());
  }

  getStates(): DeviceStates {
    const { screen, battery, headphones } = this.state.getState();
    return { screen, battery, headphones, network: this.getNetworkState() };
  }

  /** Posts a notification of another app. The same key updates it. */
  postNotification(fields: Partial<ActiveNotification> = {}): void {
    const notification: ActiveNotification = {
      key: `notification-${++this.notificationCount}`,
      packageName: 'com.example.chat',
      appName: 'Chat',
      title: 'Anna',
      text: 'Are you on your way?',
      postedEpochMs: this.environment.clock.getEpochMs(),
      contentEpochMs: this.environment.clock.getEpochMs(),
      isGroupSummary: false,
      isOwn: false,
      isOwnReply: false,
      isOngoing: false,
      isClearable: true,
      actions: [
        { label: 'Reply', acceptsReply: true },
        { label: 'Mark as read', acceptsReply: false },
      ],
      ...fields,
    };
    this.state.setState(({ notifications }) => ({
      notifications: [notification, ...notifications.filter(({ key }) => key !== notification.key)],
    }));
    this.emitEvent('notification', notification);
  }

  tapNotificationButton(notificationId: string, button: NotificationButton): void {
    this.storedTaps.push({
      ...button,
      notificationId,
      epochMs: this.environment.clock.getEpochMs(),
    });
    this.tapListeners.forEach((listener) => listener());
  }

  setBluetoothConnected(address: string, isConnected: boolean): void {
    const bluetoothDevices = this.state
      .getState()
      .bluetoothDevices.map((device) =>
        device.address === address ? { ...device, isConnected } : device,
      );
    this.state.setState({ bluetoothDevices });
    bluetoothDevices
      .filter((device) => device.address === address)
      .forEach((device) => this.emitEvent('bluetooth', device));
  }

  /** Applies a change that the app asked for, unless the phone ignores changes. */
  applyChange(change: Partial<SimulatedDeviceState>): void {
    if (!this.state.getState().ignoresChanges) {
      this.state.setState(change);
    }
  }

  setSwitch(name: SwitchName, isOn: boolean): void {
    this.applyChange({ switches: { ...this.state.getState().switches, [name]: isOn } });
  }

  putSetting(table: string, name: string, value: string): void {
    this.applyChange({
      settings: { ...this.state.getState().settings, [`${table}.${name}`]: value },
    });
  }

  assertCanStartActivity(): void {
    const { isAppInForeground, permissionStatuses, defaultPermissionStatus } =
      this.environment.conditions.getState();
    if (
      !isAppInForeground &&
      (permissionStatuses.overlay ?? defaultPermissionStatus) !== 'granted'
    ) {
      throw new PlatformError('BACKGROUND_START_BLOCKED', 'The app may not start an activity.');
    }
  }

  addHistory(entry: string): void {
    this.state.setState(({ history }) => ({ history: [...history.slice(-49), entry] }));
  }

  emitEvent<Source extends DeviceEventSource>(
    source: Source,
    payload: DeviceEventPayloads[Source],
  ): void {
    const event = { source, payload, epochMs: this.environment.clock.getEpochMs() } as DeviceEvent;
    if (this.state.getState().enabledSources.includes(source)) {
      this.eventListeners.forEach((listener) => listener(event));
    } else if (this.wakeSources.includes(source)) {
      this.storedEvents.push(event);
    }
  }

  private emitStates(): void {
    const states = this.getStates();
    (Object.keys(states) as (keyof DeviceStates)[]).forEach((source) =>
      this.emitEvent(source, states[source]),
    );
  }

  private getNetworkState(): NetworkState {
    const { switches, ssid } = this.state.getState();
    const isWifiConnected = switches.wifi && !switches.airplaneMode && ssid !== null;
    const fallbackType = switches.mobileData && !switches.airplaneMode ? 'mobile' : 'none';
    const type = isWifiConnected ? 'wifi' : fallbackType;
    return {
      type,
      isOnline: type !== 'none' && this.environment.conditions.getState().isOnline,
      isMetered: type === 'mobile',
      isVpn: false,
      isWifiConnected,
      ssid: isWifiConnected && switches.location ? ssid : null,
    };
  }
}
