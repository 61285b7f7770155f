import { z } from 'zod/mini';
import type { Platform } from '../platform/platform';
import type { AdbTransport } from '../platform/shell';
import type { ShellStatusStore } from './shell-status';

const STORAGE_KEY = 'adbTransports';
const RETRY_INTERVAL_MS = 5_000;
/** After a minute the timer stops, to save battery. Each step that needs ADB still tries again. */
const MAX_RETRY_COUNT = 12;
const AUTOMATIC_CONNECT_TIMEOUT_MS = 2_500;
/** Leaves time to answer Android's "Allow USB debugging?" dialog. */
const MANUAL_CONNECT_TIMEOUT_MS = 30_000;

const transportsSchema = z.catch(z.array(z.enum(['usb', 'wifi'])), []);

/** Keeps ADB connected, and switches between USB and Wi-Fi when the connection drops. */
export class AdbConnection {
  private pendingAttempt: Promise<boolean> | undefined;
  private lastFailureMs = -Infinity;
  private retryController: AbortController | undefined;

  constructor(
    private readonly platform: Pick<Platform, 'adbClient' | 'clock' | 'keyValueStorage'>,
    private readonly status: ShellStatusStore,
  ) {}

  async start(): Promise<void> {
    const storedJson = await this.platform.keyValueStorage.getItem(STORAGE_KEY);
    this.status.setState({
      knownTransports: transportsSchema.parse(JSON.parse(storedJson ?? '[]')),
    });
    this.markDisconnected();
    this.platform.adbClient.subscribeToConnectionLoss(() => this.handleConnectionLoss());
    void this.ensureConnected();
  }

  /** Tries the known transports, at most once in 5 s. Never rejects. */
  async ensureConnected(): Promise<boolean> {
    if (this.status.getState().adbState === 'connected') {
      return true;
    }
    const isDue = this.platform.clock.getElapsedMs() - this.lastFailureMs >= RETRY_INTERVAL_MS;
    return this.pendingAttempt ?? (isDue && this.reconnect());
  }

  /** Tries the known transports now. Never rejects. */
  reconnect(transports = this.status.getState().knownTransports): Promise<boolean> {
    this.pendingAttempt ??= this.tryTransports(transports).finally(() => {
      this.pendingAttempt = undefined;
    });
    return this.pendingAttempt;
  }

  /** Connects at the user's request and remembers the transport. */
  async setUpTransport(transport: AdbTransport): Promise<void> {
    this.retryController?.abort();
    await this.pendingAttempt;
    const connection = this.connect(transport, MANUAL_CONNECT_TIMEOUT_MS);
    const otherTransports = this.listOtherTransports(transport);
    this.pendingAttempt = connection
      .then(
        () => true,
        () => this.tryTransports(otherTransports),
      )
      .finally(() => {
        this.pendingAttempt = undefined;
      });
    await connection;
    await this.rememberTransport(transport);
  }

  rememberTransport(transport: AdbTransport): Promise<void> {
    return this.saveTransports([transport, ...this.listOtherTransports(transport)]);
  }

  /** Closes the port that `adb tcpip` opened, and continues over Wi-Fi if that is paired. */
  async closeUsbPort(): Promise<void> {
    await this.platform.adbClient.closeTcpPort();
    await this.saveTransports(this.listOtherTransports('usb'));
    this.handleConnectionLoss();
  }

  /** Closes the USB port if there is a connection, and stops connecting automatically. */
  async forgetTransports(): Promise<void> {
    this.retryController?.abort();
    await this.pendingAttempt;
    const { adbState, knownTransports } = this.status.getState();
    if (adbState === 'connected' && knownTransports.includes('usb')) {
      await this.platform.adbClient.closeTcpPort();
    }
    await this.saveTransports([]);
    await this.platform.adbClient.disconnect();
    this.markDisconnected();
  }

  private handleConnectionLoss(): void {
    const { adbTransport, knownTransports } = this.status.getState();
    if (adbTransport === null) {
      return;
    }
    this.markDisconnected();
    const lostTransports = knownTransports.filter((transport) => transport === adbTransport);
    this.retryController?.abort();
    this.retryController = new AbortController();
    // The only rejection is that of the aborted sleep.
    this.retryUntilConnected(
      [...this.listOtherTransports(adbTransport), ...lostTransports],
      this.retryController.signal,
    ).catch(() => undefined);
  }

  private async retryUntilConnected(
    transports: AdbTransport[],
    signal: AbortSignal,
  ): Promise<void> {
    for (let retryCount = 0; transports.length > 0 && retryCount <= MAX_RETRY_COUNT; retryCount++) {
      if (retryCount > 0) {
        await this.platform.clock.sleep(RETRY_INTERVAL_MS, signal);
      }
      if (this.status.getState().adbState === 'connected' || (await this.reconnect(transports))) {
        return;
      }
    }
  }

  private async tryTransports(transports: AdbTransport[]): Promise<boolean> {
    for (const transport of transports) {
      try {
        await this.connect(transport, AUTOMATIC_CONNECT_TIMEOUT_MS);
        return true;
      } catch {
        this.lastFailureMs = this.platform.clock.getElapsedMs();
      }
    }
    this.markDisconnected();
    return false;
  }

  private async connect(transport: AdbTransport, timeoutMs: number): Promise<void> {
    this.status.setState({ adbState: 'connecting', adbTransport: null });
    await this.platform.adbClient.connect(transport, timeoutMs);
    this.lastFailureMs = -Infinity;
    this.status.setState({ adbState: 'connected', adbTransport: transport });
  }

  private markDisconnected(): void {
    this.status.setState(({ knownTransports }) => ({
      adbState: knownTransports.length > 0 ? 'disconnected' : 'notSetUp',
      adbTransport: null,
    }));
  }

  private listOtherTransports(transport: AdbTransport): AdbTransport[] {
    return this.status.getState().knownTransports.filter((other) => other !== transport);
  }

  private saveTransports(knownTransports: AdbTransport[]): Promise<void> {
    this.status.setState({ knownTransports });
    return this.platform.keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(knownTransports));
  }
}
