import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../../src/platform/core';
import type { FileSystem } from '../../../src/platform/files';
import type {
  LanAccess,
  LanEvent,
  LanItem,
  LanItemKind,
  LanTransport,
  NearbyDevice,
} from '../../../src/platform/lan';
import { getErrorCode, PlatformError } from '../../../src/platform/platform-error';

export const KITCHEN_TABLET: NearbyDevice = {
  id: 'kitchen-tablet',
  name: 'Kitchen tablet',
  address: '127.0.0.1',
  port: 0,
};
export const WORK_PHONE: NearbyDevice = { ...KITCHEN_TABLET, id: 'work-phone', name: 'Work phone' };
const NO_ACCESS: LanAccess = { pairedIds: [], isPairingAllowed: false };
const PROGRESS_STEP_COUNT = 5;
const STEP_MS = 150;

export const PEER_BEHAVIORS = ['accept', 'refuse', 'disconnect', 'stall'] as const;

export interface SimulatedLanState {
  devices: NearbyDevice[];
  peerBehavior: (typeof PEER_BEHAVIORS)[number];
  isNodeStarted: boolean;
  /** What the app has sent to the simulated devices. */
  deliveries: { deviceId: string; item: LanItem; bytes: Uint8Array }[];
}

interface Session {
  id: string;
  signal: AbortSignal;
  answer: Promise<boolean>;
}

/** Other devices, simulated in this process. No socket is opened. */
export class SimulatedLan {
  readonly state = createStore<SimulatedLanState>(() => ({
    devices: [KITCHEN_TABLET, WORK_PHONE],
    peerBehavior: 'accept',
    isNodeStarted: false,
    deliveries: [],
  }));
  private readonly listeners = new Set<(event: LanEvent) => void>();
  private readonly sessions = new Map<
    string,
    { answer(isAccepted: boolean): void; cancel(): void }
  >();
  private access = NO_ACCESS;
  private sessionCount = 0;

  readonly transport: LanTransport = {
    createIdentity: async () => 'simulated identity',
    startNode: async () => {
      this.state.setState({ isNodeStarted: true });
      return 'Pixel 9';
    },
    stopNode: async () => {
      this.access = NO_ACCESS;
      this.sessions.forEach((session) => session.cancel());
      this.state.setState({ isNodeStarted: false });
    },
    setAccess: async (access) => void (this.access = access),
    startPairing: async (sessionId, device) =>
      void this.runSession(sessionId, (session) => this.compareCodes(session, device)),
    startSending: async (sessionId, device, item, localPath) =>
      void this.runSession(sessionId, async (session) => {
        this.failIf(this.state.getState().peerBehavior === 'refuse', 'LAN_NOT_PAIRED');
        await this.reportProgress(session, item.sizeBytes);
        const delivery = {
          deviceId: device.id,
          item,
          bytes: await this.fileSystem.readLocalFile(localPath),
        };
        this.state.setState(({ deliveries }) => ({ deliveries: [...deliveries, delivery] }));
      }),
    answerSession: async (sessionId, isAccepted) =>
      this.sessions.get(sessionId)?.answer(isAccepted),
    cancelSession: async (sessionId) => this.sessions.get(sessionId)?.cancel(),
    subscribeToEvents: (listener) => {
      this.listeners.add(listener);
      return () => this.listeners.delete(listener);
    },
  };

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly clock: Clock,
  ) {
    this.state.subscribe(({ isNodeStarted, devices }) => {
      if (isNodeStarted) {
        this.emitEvent({ type: 'devices', devices });
      }
    });
  }

  /** device asks to pair. Resolves with the error code that it sees, or null. */
  requestPairing(device = KITCHEN_TABLET): Promise<string | null> {
    return this.runSession(`incoming-${++this.sessionCount}`, async (session) => {
      this.failIf(!this.access.isPairingAllowed, 'LAN_PAIRING_CLOSED');
      await this.compareCodes(session, device);
    });
  }

  /** device sends an item to the app. Resolves with the error code that it sees, or null. */
  sendItem(
    kind: LanItemKind,
    name: string,
    text: string,
    device = KITCHEN_TABLET,
  ): Promise<string | null> {
    return this.runSession(`incoming-${++this.sessionCount}`, async (session) => {
      this.failIf(!this.access.pairedIds.includes(device.id), 'LAN_NOT_PAIRED');
      const bytes = new TextEncoder().encode(text);
      this.emitEvent({
        type: 'incoming',
        sessionId: session.id,
        deviceId: device.id,
        item: { kind, name, sizeBytes: bytes.length },
      });
      await this.reportProgress(session, bytes.length);
      const localPath = await this.fileSystem.createTemporaryPath('');
      await this.fileSystem.writeLocalFile(localPath, bytes);
      this.emitEvent({ type: 'received', sessionId: session.id, localPath });
      const isStored = await session.answer;
      await this.fileSystem.deleteLocalFile(localPath);
      this.failIf(!isStored, 'LAN_REJECTED');
    });
  }

  private async runSession(
    id: string,
    exchange: (session: Session) => Promise<void>,
  ): Promise<string | null> {
    const controller = new AbortController();
    const answer = new Promise<boolean>((resolve) => {
      controller.signal.addEventListener('abort', () => resolve(false));
      this.sessions.set(id, { answer: resolve, cancel: () => controller.abort() });
    });
    const errorCode = await exchange({ id, signal: controller.signal, answer }).then(
      () => null,
      (error: unknown) =>
        controller.signal.aborted ? 'CANCELLED' : (getErrorCode(error) ?? 'LAN_INTERRUPTED'),
    );
    this.sessions.delete(id);
    this.emitEvent({ type: 'ended', sessionId: id, errorCode });
    return errorCode;
  }

  private async compareCodes(
    session: Session,
    { id: deviceId, name: deviceName }: NearbyDevice,
  ): Promise<void> {
    await this.clock.sleep(STEP_MS, session.signal);
    this.emitEvent({
      type: 'pairingCode',
      sessionId: session.id,
      deviceId,
      deviceName,
      code: '482916',
    });
    const isConfirmed = await session.answer;
    this.failIf(
      !isConfirmed || this.state.getState().peerBehavior === 'refuse',
      'LAN_PAIRING_DECLINED',
    );
    await this.applyBehavior(session);
  }

  private async reportProgress(session: Session, sizeBytes: number): Promise<void> {
    for (let stepNumber = 1; stepNumber <= PROGRESS_STEP_COUNT; stepNumber++) {
      await this.clock.sleep(STEP_MS, session.signal);
      const transferredBytes = Math.round((sizeBytes * stepNumber) / PROGRESS_STEP_COUNT);
      this.emitEvent({ type: 'progress', sessionId: session.id, transferredBytes });
      if (stepNumber === 3) {
        await this.applyBehavior(session);
      }
    }
  }

  private async applyBehavior({ signal }: Session): Promise<void> {
    const { peerBehavior } = this.state.getState();
    if (peerBehavior === 'stall' && !signal.aborted) {
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
    }
    this.failIf(peerBehavior === 'disconnect' || signal.aborted, 'LAN_INTERRUPTED');
  }

  private failIf(hasFailed: boolean, errorCode: string): void {
    if (hasFailed) {
      throw new PlatformError(errorCode, `The simulated session ended with ${errorCode}.`);
    }
  }

  private emitEvent(event: LanEvent): void {
    this.listeners.forEach((listener) => listener(event));
  }
}
