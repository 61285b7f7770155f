import { createStore } from 'zustand/vanilla';
import { getErrorMessage, UserError } from '../../i18n/user-error';
import type { LanEvent } from '../../platform/lan';
import { PlatformError } from '../../platform/platform-error';
import type { CoreServices } from '../../runtime/core-services';
import type { LanDevices } from './lan-devices';

export interface Pairing {
  sessionId: string;
  deviceId: string;
  deviceName: string;
  /** `confirmed`: this user has confirmed the code, and the other has not yet. */
  stage: 'connecting' | 'comparing' | 'confirmed' | 'paired' | 'failed';
  code: string;
  errorMessage: string;
}

/** The one pairing that the screen shows, whichever device started it. */
export class LanPairing {
  readonly state = createStore<{ pairing: Pairing | null }>(() => ({ pairing: null }));

  constructor(
    private readonly core: CoreServices,
    private readonly devices: LanDevices,
  ) {}

  async startPairing(deviceId: string): Promise<void> {
    const device = this.devices.state.getState().nearbyDevices.find(({ id }) => id === deviceId);
    if (!device) {
      throw new UserError('platformError.LAN_UNREACHABLE');
    }
    const sessionId = this.core.createId();
    this.state.setState({
      pairing: {
        sessionId,
        deviceId,
        deviceName: device.name,
        stage: 'connecting',
        code: '',
        errorMessage: '',
      },
    });
    await this.core.platform.lanTransport
      .startPairing(sessionId, device)
      .catch((error: unknown) => this.failPairing(error));
  }

  async confirmCode(): Promise<void> {
    const { pairing } = this.state.getState();
    if (pairing?.stage === 'comparing') {
      this.updatePairing({ stage: 'confirmed' });
      await this.core.platform.lanTransport.answerSession(pairing.sessionId, true);
    }
  }

  /** Declines a pairing that is in progress. */
  async closePairing(): Promise<void> {
    const { lanTransport } = this.core.platform;
    const { pairing } = this.state.getState();
    this.state.setState({ pairing: null });
    if (pairing) {
      await (pairing.stage === 'comparing'
        ? lanTransport.answerSession(pairing.sessionId, false)
        : lanTransport.cancelSession(pairing.sessionId));
    }
  }

  async handleEvent(event: LanEvent): Promise<void> {
    const { pairing } = this.state.getState();
    if (event.type === 'pairingCode') {
      const { sessionId, deviceId, deviceName, code } = event;
      // Another device must not replace the code that the user is comparing.
      if (pairing && pairing.sessionId !== sessionId && pairing.stage !== 'failed') {
        await this.core.platform.lanTransport.answerSession(sessionId, false);
      } else {
        this.state.setState({
          pairing: { sessionId, deviceId, deviceName, code, stage: 'comparing', errorMessage: '' },
        });
      }
    } else if (event.type === 'ended' && event.sessionId === pairing?.sessionId) {
      await this.finishPairing(pairing, event.errorCode).catch((error: unknown) =>
        this.failPairing(error),
      );
    }
  }

  private async finishPairing(
    { deviceId, deviceName }: Pairing,
    errorCode: string | null,
  ): Promise<void> {
    if (errorCode !== null) {
      throw new PlatformError(errorCode, `Pairing ended with ${errorCode}.`);
    }
    await this.devices.addPairedDevice({ id: deviceId, name: deviceName });
    this.updatePairing({ stage: 'paired' });
  }

  private failPairing(error: unknown): void {
    this.updatePairing({ stage: 'failed', errorMessage: getErrorMessage(error) });
  }

  private updatePairing(changes: Partial<Pairing>): void {
    this.state.setState(({ pairing }) => ({ pairing: pairing && { ...pairing, ...changes } }));
  }
}
