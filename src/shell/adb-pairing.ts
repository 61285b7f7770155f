import { createStore } from 'zustand/vanilla';
import { translate } from '../i18n/i18n';
import { getErrorMessage, UserError } from '../i18n/user-error';
import type { ScreenBackend } from '../platform/automation-backend';
import type { UiTree } from '../platform/automation-tree';
import type { Platform } from '../platform/platform';
import type { BackgroundService } from '../runtime/background-service';
import type { AdbConnection } from './adb-connection';

const CODE_PATTERN = /^\d{6}$/;
const CODE_POLL_INTERVAL_MS = 1_000;
const SESSION_DURATION_MS = 5 * 60_000;
const HOLD_NAME = 'adbPairing';

export interface PairingState {
  phase: 'idle' | 'waitingForCode' | 'pairing';
  /** Why the last attempt failed. */
  errorMessage?: string;
}

/** Only Settings is trusted: a six-digit number in another app may be a one-time password. */
export function findPairingCode({ nodes, windows }: UiTree): string | undefined {
  return nodes
    .filter(({ windowIndex }) => windows[windowIndex]?.packageName === 'com.android.settings')
    .filter(({ resourceId }) => resourceId.endsWith(':id/pairing_code'))
    .map(({ text }) => text.replace(/\s/g, ''))
    .find((text) => CODE_PATTERN.test(text));
}

/** Pairs over Wi-Fi with a code from the notification, from the app, or read through root. */
export class AdbPairing {
  readonly state = createStore<PairingState>(() => ({ phase: 'idle' }));
  /** Set while the user is expected in Android's settings. */
  private session: AbortController | undefined;

  constructor(
    private readonly platform: Pick<Platform, 'adbClient' | 'appLifecycle' | 'clock'>,
    private readonly backgroundService: BackgroundService,
    private readonly connection: AdbConnection,
    private readonly rootBackend: ScreenBackend,
  ) {}

  start(): void {
    this.platform.adbClient.subscribeToPairingCodes((code) => void this.submitCode(code));
  }

  /** Shows the notification and opens Android's settings, where leaving would close the dialog. */
  async beginPairing(): Promise<void> {
    this.session?.abort();
    this.session = new AbortController();
    const { signal } = this.session;
    this.state.setState({ phase: 'waitingForCode', errorMessage: undefined });
    // Android would otherwise freeze the app behind its settings.
    await this.backgroundService.setHold(HOLD_NAME, translate('pairing.serviceText'));
    await this.showPrompt(translate('pairing.promptText'), translate('pairing.promptInput'));
    await this.platform.adbClient.openDeveloperSettings();
    // Both reject when the session ends. If root cannot read the screen, the user types the code.
    this.watchForCode(signal).catch(() => undefined);
    this.platform.clock
      .sleep(SESSION_DURATION_MS, signal)
      .then(() => this.endPairing())
      .catch(() => undefined);
  }

  async endPairing(): Promise<void> {
    this.session?.abort();
    this.session = undefined;
    this.state.setState({ phase: 'idle', errorMessage: undefined });
    await this.platform.adbClient.setPairingPrompt(null);
    await this.backgroundService.setHold(HOLD_NAME, null);
  }

  /** Reports a failure through state and the notification. */
  async submitCode(input: string): Promise<void> {
    if (this.state.getState().phase === 'pairing') {
      return;
    }
    this.state.setState({ phase: 'pairing', errorMessage: undefined });
    try {
      await this.pair(input.replace(/\s/g, ''));
    } catch (error) {
      const errorMessage = getErrorMessage(error);
      this.state.setState({ phase: 'waitingForCode', errorMessage });
      if (this.session) {
        await this.showPrompt(errorMessage, translate('pairing.promptInput'));
      }
      return;
    }
    await this.endPairing();
    if (!this.platform.appLifecycle.isInForeground()) {
      await this.showPrompt(translate('pairing.promptPaired'), null);
    }
  }

  private async pair(code: string): Promise<void> {
    if (!CODE_PATTERN.test(code)) {
      throw new UserError('pairing.codeInvalid');
    }
    await this.platform.adbClient.pair(code);
    // Android now trusts the key, even if the first connection fails.
    await this.connection.rememberTransport('wifi');
    await this.connection.setUpTransport('wifi');
  }

  private async watchForCode(signal: AbortSignal): Promise<void> {
    let triedCode: string | undefined;
    while (!signal.aborted && (await this.rootBackend.isAvailable())) {
      await this.platform.clock.sleep(CODE_POLL_INTERVAL_MS, signal);
      const tree = await this.rootBackend.readTree();
      const code = tree ? findPairingCode(tree) : undefined;
      if (code !== undefined && code !== triedCode && !signal.aborted) {
        triedCode = code;
        await this.submitCode(code);
      }
    }
  }

  private showPrompt(text: string, inputLabel: string | null): Promise<void> {
    const title = translate('pairing.promptTitle');
    return this.platform.adbClient.setPairingPrompt({ title, text, inputLabel });
  }
}
