import { strToU8 } from 'fflate';
import { createStore } from 'zustand/vanilla';
import type { FileReader } from '../../files/file-reader';
import type { FilesFeature } from '../../files/files-feature';
import { getFileName } from '../../files/user-path';
import { translate } from '../../i18n/i18n';
import { getErrorMessage } from '../../i18n/user-error';
import type { LanEvent, LanItem, LanItemKind } from '../../platform/lan';
import { getErrorCode, PlatformError } from '../../platform/platform-error';
import type { CoreServices } from '../../runtime/core-services';
import { logWarning } from '../../runtime/run-alerts';
import type { LanDevices, LanLease, PairedDevice } from './lan-devices';
import type { LanInbox } from './lan-inbox';

const MAX_FINISHED_COUNT = 10;

export interface Transfer {
  sessionId: string;
  direction: 'sent' | 'received';
  device: PairedDevice;
  item: LanItem;
  transferredBytes: number;
  status: 'active' | 'done' | 'cancelled' | 'failed';
  errorMessage: string;
  /** The user path of a received file. */
  path: string | null;
}

export interface SendOptions {
  signal?: AbortSignal;
  onProgress?(transferredBytes: number, sizeBytes: number): void;
}

interface Session {
  lease: LanLease;
  controller: AbortController;
  /** The callbacks of an outgoing session. */
  onProgress?(transferredBytes: number): void;
  onEnd?(errorCode: string | null): void;
  /** Set once an incoming item is complete. Resolves with the error of storing it, or null. */
  storing?: Promise<unknown>;
}

/** Sends items to paired devices, and hands the received ones to the inbox. */
export class LanTransfers {
  /** Newest first. */
  readonly state = createStore<{ transfers: Transfer[] }>(() => ({ transfers: [] }));
  private readonly sessions = new Map<string, Session>();

  constructor(
    private readonly core: CoreServices,
    private readonly files: FilesFeature,
    private readonly devices: LanDevices,
    private readonly inbox: LanInbox,
  ) {}

  async sendFile(
    device: PairedDevice,
    reader: FileReader,
    path: string,
    options: SendOptions = {},
  ): Promise<void> {
    const { sizeBytes } = await reader.getFileInfo(path);
    const item: LanItem = { kind: 'file', name: getFileName(path), sizeBytes };
    await reader.withLocalPath(path, (localPath) =>
      this.sendItem(device, item, localPath, options),
    );
  }

  sendText(
    device: PairedDevice,
    kind: LanItemKind,
    name: string,
    text: string,
    options: SendOptions = {},
  ): Promise<void> {
    const bytes = strToU8(text);
    return this.files.withFiles(async (writer) => {
      const localPath = await writer.createTemporaryPath();
      await this.core.platform.fileSystem.writeLocalFile(localPath, bytes);
      await this.sendItem(device, { kind, name, sizeBytes: bytes.length }, localPath, options);
    });
  }

  cancelTransfer(sessionId: string): void {
    this.sessions.get(sessionId)?.controller.abort();
  }

  async handleEvent(event: LanEvent): Promise<void> {
    if (event.type === 'incoming') {
      const device = this.devices.getPairedDevice(event.deviceId);
      this.openSession(event.sessionId, 'received', device, event.item);
      return;
    }
    const session = 'sessionId' in event && this.sessions.get(event.sessionId);
    if (!session) {
      return;
    }
    if (event.type === 'progress') {
      this.updateTransfer(event.sessionId, { transferredBytes: event.transferredBytes });
      session.onProgress?.(event.transferredBytes);
    } else if (event.type === 'received') {
      session.storing = this.storeItem(event.sessionId, event.localPath).then(
        () => null,
        (error: unknown) => error,
      );
      await this.core.platform.lanTransport.answerSession(
        event.sessionId,
        (await session.storing) === null,
      );
    } else if (event.type === 'ended') {
      if (session.onEnd) {
        session.onEnd(event.errorCode);
      } else {
        this.closeSession(
          event.sessionId,
          await (session.storing ?? createSessionError(event.errorCode)),
        );
      }
    }
  }

  /** Resolves once the other device has checked and stored the item. */
  private async sendItem(
    device: PairedDevice,
    item: LanItem,
    localPath: string,
    { signal, onProgress }: SendOptions,
  ): Promise<void> {
    const sessionId = this.core.createId();
    const session = this.openSession(sessionId, 'sent', device, item);
    const cancelTransfer = (): void => session.controller.abort();
    const ended = new Promise<string | null>((resolve) => (session.onEnd = resolve));
    session.onProgress = (transferredBytes) => onProgress?.(transferredBytes, item.sizeBytes);
    signal?.addEventListener('abort', cancelTransfer);
    try {
      await session.lease.ready;
      const nearbyDevice = await this.devices.waitForDevice(device, session.controller.signal);
      if (signal?.aborted || session.controller.signal.aborted) {
        throw createSessionError('CANCELLED');
      }
      await this.core.platform.lanTransport.startSending(sessionId, nearbyDevice, item, localPath);
      const errorCode = await ended;
      if (errorCode !== null) {
        throw createSessionError(errorCode);
      }
      this.closeSession(sessionId, null);
    } catch (error) {
      this.closeSession(sessionId, error);
      throw error;
    } finally {
      signal?.removeEventListener('abort', cancelTransfer);
    }
  }

  private async storeItem(sessionId: string, localPath: string): Promise<void> {
    const { device, item } = this.state
      .getState()
      .transfers.find((transfer) => transfer.sessionId === sessionId)!;
    this.updateTransfer(sessionId, { path: await this.inbox.storeItem(device, item, localPath) });
  }

  private openSession(
    sessionId: string,
    direction: Transfer['direction'],
    device: PairedDevice,
    item: LanItem,
  ): Session {
    const session = { lease: this.devices.acquireLease(), controller: new AbortController() };
    session.controller.signal.addEventListener('abort', () => {
      this.core.platform.lanTransport.cancelSession(sessionId).catch(logWarning);
    });
    this.sessions.set(sessionId, session);
    const transfer: Transfer = {
      sessionId,
      direction,
      device,
      item,
      transferredBytes: 0,
      status: 'active',
      errorMessage: '',
      path: null,
    };
    this.state.setState(({ transfers }) => ({
      transfers: [transfer, ...transfers].filter(
        ({ status }, index) => status === 'active' || index < MAX_FINISHED_COUNT,
      ),
    }));
    this.updateServiceHold();
    return session;
  }

  /** error is null on success. */
  private closeSession(sessionId: string, error: unknown): void {
    this.sessions.get(sessionId)?.lease.release();
    this.sessions.delete(sessionId);
    if (error === null) {
      this.updateTransfer(sessionId, { status: 'done' });
    } else if (getErrorCode(error) === 'CANCELLED') {
      this.updateTransfer(sessionId, { status: 'cancelled' });
    } else {
      this.updateTransfer(sessionId, { status: 'failed', errorMessage: getErrorMessage(error) });
    }
    this.updateServiceHold();
  }

  private updateTransfer(sessionId: string, changes: Partial<Transfer>): void {
    this.state.setState(({ transfers }) => ({
      transfers: transfers.map((transfer) =>
        transfer.sessionId === sessionId ? { ...transfer, ...changes } : transfer,
      ),
    }));
  }

  private updateServiceHold(): void {
    const text = this.sessions.size > 0 ? translate('lan.transferNotification') : null;
    this.core.backgroundService.setHold('lanTransfer', text).catch(logWarning);
  }
}

function createSessionError(errorCode: string | null): PlatformError {
  return new PlatformError(errorCode ?? 'LAN_INTERRUPTED', `The transfer ended with ${errorCode}.`);
}
