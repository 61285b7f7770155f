import { Mutex } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { translate } from '../i18n/i18n';
import { getErrorMessage, UserError } from '../i18n/user-error';
import { LIMITS } from '../macro/limits';
import type { Unsubscribe } from '../platform/core';
import { getErrorCode } from '../platform/platform-error';
import type { ServerLimits } from '../platform/server';
import type { CoreServices } from '../runtime/core-services';
import { logWarning } from '../runtime/run-alerts';
import { DocumentCollection } from '../storage/document-collection';
import { getOrCreateSecret } from './keystore-secret';
import type { MacroApi } from './macro-api';
import { createRandomPin, PIN_PATTERN, PinGuard } from './pin-guard';
import { MAX_WAIT_SECONDS } from './request-data';
import { routeRequest } from './router';

const PIN_ALIAS = 'server.pin';
const CONFIG_KEY = 'config';
const PORT_RANGE = { min: 1024, max: 65535 };
const MAX_REQUEST_ENTRY_COUNT = 20;

export const SERVER_LIMITS: ServerLimits = {
  maxHeaderBytes: 16 * 1024,
  maxBodyBytes: LIMITS.serverBodyBytes,
  maxConnectionCount: 64,
  maxClientConnectionCount: 32,
  readTimeoutMs: 5_000,
  responseTimeoutMs: (MAX_WAIT_SECONDS + 10) * 1000,
};

export interface ServerConfig {
  isEnabled: boolean;
  port: number;
}

export type ServerStatus =
  | { type: 'off' | 'noNetwork' }
  | { type: 'listening'; url: string }
  | { type: 'portInUse' | 'failed'; message: string };

export interface RequestEntry {
  id: number;
  text: string;
  isRefused: boolean;
  clientAddress: string;
  epochMs: number;
  /** Identical consecutive requests share an entry. */
  repeatCount: number;
}

export interface ServerState {
  config: ServerConfig;
  status: ServerStatus;
  /** Newest first. */
  requests: RequestEntry[];
}

export function validatePort(port: number): void {
  if (!Number.isInteger(port) || port < PORT_RANGE.min || port > PORT_RANGE.max) {
    throw new UserError('server.error.port');
  }
}

/** Keeps the HTTP server bound to the current LAN address while it is enabled. */
export class LocalServer {
  readonly state = createStore<ServerState>(() => ({
    config: { isEnabled: false, port: 8765 },
    status: { type: 'off' },
    requests: [],
  }));
  private readonly configs: DocumentCollection<ServerConfig>;
  private readonly mutex = new Mutex();
  private pinGuard: Promise<PinGuard> | undefined;
  private unsubscribeFromNetwork: Unsubscribe | undefined;

  constructor(
    private readonly core: CoreServices,
    private readonly api: MacroApi,
  ) {
    this.configs = new DocumentCollection(core.platform.database, 'server');
  }

  async restoreConfig(): Promise<void> {
    const config = await this.configs.findDocument(CONFIG_KEY);
    if (config) {
      this.state.setState({ config });
      await this.applyConfig();
    }
  }

  /** Resolves once the status reflects the changes. */
  async updateConfig(changes: Partial<ServerConfig>): Promise<void> {
    const config = { ...this.state.getState().config, ...changes };
    validatePort(config.port);
    await this.configs.saveDocument(CONFIG_KEY, config);
    this.state.setState((state) => ({ config: { ...state.config, ...changes } }));
    await this.applyConfig();
  }

  async getPin(): Promise<string> {
    return (await this.getPinGuard()).pin;
  }

  /** Also ends every lockout. */
  async setPin(pin: string): Promise<void> {
    if (!PIN_PATTERN.test(pin)) {
      throw new UserError('server.error.pin');
    }
    await this.core.platform.keystore.setSecret(PIN_ALIAS, pin);
    this.pinGuard = Promise.resolve(new PinGuard(pin, this.core.platform.clock));
  }

  /** Binds, rebinds or stops the server. A failure becomes the status. */
  async applyConfig(): Promise<void> {
    await this.mutex.acquire();
    try {
      const { config } = this.state.getState();
      this.watchNetwork(config.isEnabled);
      const status = await this.bindServer(config).catch((error: unknown): ServerStatus =>
        getErrorCode(error) === 'PORT_IN_USE'
          ? {
              type: 'portInUse',
              message: translate('server.error.portInUse', { port: String(config.port) }),
            }
          : { type: 'failed', message: getErrorMessage(error) },
      );
      this.state.setState({ status });
      const holdText = config.isEnabled ? translate('server.notification') : null;
      await this.core.backgroundService.setHold('server', holdText).catch(logWarning);
    } finally {
      this.mutex.release();
    }
  }

  private watchNetwork(isEnabled: boolean): void {
    if (isEnabled) {
      this.unsubscribeFromNetwork ??= this.core.platform.localNetwork.subscribeToChanges(
        () => void this.applyConfig(),
      );
    } else {
      this.unsubscribeFromNetwork?.();
      this.unsubscribeFromNetwork = undefined;
    }
  }

  private async bindServer({ isEnabled, port }: ServerConfig): Promise<ServerStatus> {
    const { httpServer, localNetwork } = this.core.platform;
    const { status } = this.state.getState();
    const address = isEnabled ? await localNetwork.findAddress() : null;
    if (address === null) {
      await httpServer.stopServer();
      return { type: isEnabled ? 'noNetwork' : 'off' };
    }
    const url = `http://${address}:${port}`;
    if (status.type === 'listening' && status.url === url) {
      return status;
    }
    await this.getPinGuard();
    // A browser sends localhost through a tunnel such as `ssh -L`. No other site can have that name.
    const ownHosts = [`${address}:${port}`, `localhost:${port}`];
    await httpServer.startServer({ address, port, limits: SERVER_LIMITS }, async (request) =>
      routeRequest(request, {
        api: this.api,
        pinGuard: await this.getPinGuard(),
        ownHosts,
        logRequest: (text, isRefused) => this.logRequest(text, isRefused, request.clientAddress),
      }),
    );
    return { type: 'listening', url };
  }

  private getPinGuard(): Promise<PinGuard> {
    const { keystore, random, clock } = this.core.platform;
    this.pinGuard ??= getOrCreateSecret(keystore, PIN_ALIAS, () => createRandomPin(random)).then(
      (pin) => new PinGuard(pin, clock),
      (error: unknown) => {
        this.pinGuard = undefined;
        throw error;
      },
    );
    return this.pinGuard;
  }

  private logRequest(text: string, isRefused: boolean, clientAddress: string): void {
    const { requests } = this.state.getState();
    const [last] = requests;
    const epochMs = this.core.platform.clock.getEpochMs();
    const entries =
      last?.text === text && last.clientAddress === clientAddress
        ? [{ ...last, epochMs, repeatCount: last.repeatCount + 1 }, ...requests.slice(1)]
        : [
            { id: (last?.id ?? 0) + 1, text, isRefused, clientAddress, epochMs, repeatCount: 1 },
            ...requests,
          ];
    this.state.setState({ requests: entries.slice(0, MAX_REQUEST_ENTRY_COUNT) });
  }
}
