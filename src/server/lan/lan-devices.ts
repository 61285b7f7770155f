import { Mutex } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { runWithTimeout, waitForSubscription } from '../../device/device-waits';
import { translate } from '../../i18n/i18n';
import { getErrorMessage, UserError } from '../../i18n/user-error';
import type { Unsubscribe } from '../../platform/core';
import type { NearbyDevice } from '../../platform/lan';
import type { CoreServices } from '../../runtime/core-services';
import { logWarning } from '../../runtime/run-alerts';
import { DocumentCollection } from '../../storage/document-collection';
import { getOrCreateSecret } from '../keystore-secret';

const IDENTITY_ALIAS = 'server.lanIdentity';
const CONFIG_KEY = 'config';
const DISCOVERY_TIMEOUT_MS = 10_000;

export interface PairedDevice {
  id: string;
  /** As it was at pairing. An advertised name is not authenticated. */
  name: string;
}

export interface LanConfig {
  pairedDevices: PairedDevice[];
  isReceivingInBackground: boolean;
}

export type LanStatus =
  | { type: 'off' | 'noNetwork' }
  | { type: 'active'; address: string; deviceName: string }
  | { type: 'failed'; message: string };

export interface LanDevicesState {
  config: LanConfig;
  status: LanStatus;
  nearbyDevices: NearbyDevice[];
}

export interface DeviceEntry extends PairedDevice {
  isPaired: boolean;
  /** null while the device is not on the network. */
  address: string | null;
}

export interface LanLease {
  /** Resolves once the status reflects the lease. */
  ready: Promise<void>;
  release(): void;
}

/** Paired devices first. */
export function listDeviceEntries({ config, nearbyDevices }: LanDevicesState): DeviceEntry[] {
  const pairedIds = config.pairedDevices.map(({ id }) => id);
  return [
    ...config.pairedDevices,
    ...nearbyDevices.filter(({ id }) => !pairedIds.includes(id)),
  ].map(({ id, name }) => ({
    id,
    name,
    isPaired: pairedIds.includes(id),
    address: nearbyDevices.find((device) => device.id === id)?.address ?? null,
  }));
}

/** The paired and the nearby devices. This device is visible only while something holds a lease. */
export class LanDevices {
  readonly state = createStore<LanDevicesState>(() => ({
    config: { pairedDevices: [], isReceivingInBackground: false },
    status: { type: 'off' },
    nearbyDevices: [],
  }));
  private readonly configs: DocumentCollection<LanConfig>;
  private readonly leases = new Set<{ isPairingAllowed: boolean }>();
  private readonly mutex = new Mutex();
  private unsubscribeFromNetwork: Unsubscribe | undefined;

  constructor(private readonly core: CoreServices) {
    this.configs = new DocumentCollection(core.platform.database, 'lan');
  }

  async restoreConfig(): Promise<void> {
    const config = await this.configs.findDocument(CONFIG_KEY);
    if (config) {
      this.state.setState({ config });
      await this.applyConfig();
    }
  }

  async updateConfig(changes: Partial<LanConfig>): Promise<void> {
    await this.configs.saveDocument(CONFIG_KEY, { ...this.state.getState().config, ...changes });
    this.state.setState(({ config }) => ({ config: { ...config, ...changes } }));
    await this.applyConfig();
  }

  addPairedDevice(device: PairedDevice): Promise<void> {
    return this.updateConfig({
      pairedDevices: [...this.listOtherPairedDevices(device.id), device],
    });
  }

  removePairedDevice(deviceId: string): Promise<void> {
    return this.updateConfig({ pairedDevices: this.listOtherPairedDevices(deviceId) });
  }

  acquireLease(isPairingAllowed = false): LanLease {
    const lease = { isPairingAllowed };
    this.leases.add(lease);
    return {
      ready: this.applyConfig(),
      release: () => {
        this.leases.delete(lease);
        void this.applyConfig();
      },
    };
  }

  /** reference is an id or a name. */
  getPairedDevice(reference: string): PairedDevice {
    const devices = this.state
      .getState()
      .config.pairedDevices.filter(
        ({ id, name }) => id === reference || name.toLowerCase() === reference.trim().toLowerCase(),
      );
    if (devices.length !== 1) {
      throw new UserError(
        devices.length === 0 ? 'lan.error.unknownDevice' : 'lan.error.ambiguousDevice',
      );
    }
    return devices[0]!;
  }

  checkIsActive(): void {
    const { status } = this.state.getState();
    if (status.type === 'failed') {
      throw new UserError('lan.error.failed', { detail: status.message });
    }
    if (status.type !== 'active') {
      throw new UserError('lan.error.noNetwork');
    }
  }

  /** Waits for discovery, which takes a few seconds after the first lease. */
  async waitForDevice({ id, name }: PairedDevice, signal: AbortSignal): Promise<NearbyDevice> {
    this.checkIsActive();
    const findDevice = (): NearbyDevice | undefined =>
      this.state.getState().nearbyDevices.find((device) => device.id === id);
    const device =
      findDevice() ??
      (await runWithTimeout(this.core.platform.clock, signal, DISCOVERY_TIMEOUT_MS, (waitSignal) =>
        waitForSubscription<NearbyDevice>(waitSignal, (accept) =>
          this.state.subscribe(() => {
            const foundDevice = findDevice();
            if (foundDevice) {
              accept(foundDevice);
            }
          }),
        ),
      ));
    if (!device) {
      throw new UserError('lan.error.notNearby', { name });
    }
    return device;
  }

  /** Starts, moves or stops the node. A failure becomes the status. */
  async applyConfig(): Promise<void> {
    await this.mutex.acquire();
    try {
      const { pairedDevices, isReceivingInBackground } = this.state.getState().config;
      const isAlwaysOn = isReceivingInBackground && pairedDevices.length > 0;
      const status = await this.bindNode(isAlwaysOn || this.leases.size > 0).catch(
        (error: unknown): LanStatus => ({ type: 'failed', message: getErrorMessage(error) }),
      );
      this.state.setState({ status });
      await this.core.backgroundService
        .setHold('lan', isAlwaysOn ? translate('lan.notification') : null)
        .catch(logWarning);
    } finally {
      this.mutex.release();
    }
  }

  private listOtherPairedDevices(deviceId: string): PairedDevice[] {
    return this.state.getState().config.pairedDevices.filter(({ id }) => id !== deviceId);
  }

  private async bindNode(isNeeded: boolean): Promise<LanStatus> {
    const { lanTransport, localNetwork } = this.core.platform;
    if (isNeeded) {
      this.unsubscribeFromNetwork ??= localNetwork.subscribeToChanges(
        () => void this.applyConfig(),
      );
    } else {
      this.unsubscribeFromNetwork?.();
      this.unsubscribeFromNetwork = undefined;
    }
    const address = isNeeded ? await localNetwork.findAddress() : null;
    if (address === null) {
      await lanTransport.stopNode();
      this.state.setState({ nearbyDevices: [] });
      return { type: isNeeded ? 'noNetwork' : 'off' };
    }
    const { status } = this.state.getState();
    const activeStatus =
      status.type === 'active' && status.address === address
        ? status
        : await this.startNode(address);
    await lanTransport.setAccess({
      pairedIds: this.state.getState().config.pairedDevices.map(({ id }) => id),
      isPairingAllowed: [...this.leases].some(({ isPairingAllowed }) => isPairingAllowed),
    });
    return activeStatus;
  }

  private async startNode(address: string): Promise<LanStatus> {
    const { lanTransport, keystore } = this.core.platform;
    const identity = await getOrCreateSecret(keystore, IDENTITY_ALIAS, () =>
      lanTransport.createIdentity(),
    );
    this.state.setState({ nearbyDevices: [] });
    return { type: 'active', address, deviceName: await lanTransport.startNode(identity, address) };
  }
}
