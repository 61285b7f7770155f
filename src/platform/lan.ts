import type { Unsubscribe } from './core';

export interface NearbyDevice {
  /** The SHA-256 of the device's certificate. A connection fails unless the device proves it. */
  id: string;
  /** As advertised, so it is untrusted. */
  name: string;
  address: string;
  port: number;
}

/** `data` is a value that one macro sends to another. */
export const LAN_ITEM_KINDS = ['macro', 'file', 'variable', 'data'] as const;
export type LanItemKind = (typeof LAN_ITEM_KINDS)[number];

export interface LanItem {
  kind: LanItemKind;
  name: string;
  sizeBytes: number;
}

export interface LanAccess {
  /** Items go only to and come only from these devices. */
  pairedIds: string[];
  isPairingAllowed: boolean;
}

/**
 * A session is one pairing or one item, started by either device. `pairingCode` and `received` wait
 * for answerSession. Every session has one `ended` event, whose errorCode is null on success, or
 * CANCELLED, LAN_UNREACHABLE, LAN_NOT_PAIRED, LAN_PAIRING_CLOSED, LAN_PAIRING_DECLINED,
 * LAN_INTERRUPTED, LAN_DAMAGED, LAN_NO_SPACE or LAN_REJECTED.
 */
export type LanEvent =
  | { type: 'devices'; devices: NearbyDevice[] }
  | { type: 'pairingCode'; sessionId: string; deviceId: string; deviceName: string; code: string }
  | { type: 'incoming'; sessionId: string; deviceId: string; item: LanItem }
  | { type: 'progress'; sessionId: string; transferredBytes: number }
  /** The content is complete and matches its hash. localPath is deleted when the session ends. */
  | { type: 'received'; sessionId: string; localPath: string }
  | { type: 'ended'; sessionId: string; errorCode: string | null };

/** Discovery, pairing and transfer between devices. Calls execute in the order made. */
export interface LanTransport {
  /** Resolves with a new certificate and private key. */
  createIdentity(): Promise<string>;
  /** Listens, advertises and discovers, without any access yet. Resolves with this device's name. */
  startNode(identity: string, address: string): Promise<string>;
  /** Cancels all sessions. */
  stopNode(): Promise<void>;
  setAccess(access: LanAccess): Promise<void>;
  startPairing(sessionId: string, device: NearbyDevice): Promise<void>;
  startSending(
    sessionId: string,
    device: NearbyDevice,
    item: LanItem,
    localPath: string,
  ): Promise<void>;
  answerSession(sessionId: string, isAccepted: boolean): Promise<void>;
  cancelSession(sessionId: string): Promise<void>;
  subscribeToEvents(listener: (event: LanEvent) => void): Unsubscribe;
}
