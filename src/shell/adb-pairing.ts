import { createStore } from 'zustand/vanilla';
import { translate } from '../i18n/i18n';
import { getErrorMessage, UserError } from '../i18n/user-error';
import type { ScreenBackend } from '../platform/automation-backend';
import type { UiTree } from '../platform/automation-tree';
import type { Platform } from '../platform/platform';
import type { AdbConnection } from './adb-connection';

const CODE_PATTERN = /^\d{6}$/;
const CODE_POLL_INTERVAL_MS = 1_000;
const CODE_WATCH_DURATION_MS = 3 * 60_000;

export interface PairingState {
  phase: 'idle' | 'waitingForCode' | 'pairing' | 'paired';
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
  private watchController: AbortController | undefined;

  constructor(
    private readonly platform: Pick<Platform, 'adbClient' | 'appLifecycle' | 'clock'>,
    private readonly connection: AdbConnection,
    private readonly rootBackend: ScreenBackend,
  ) {}

  start(): void {
    this.platform.adbClient.subscribeToPairingCodes((code) => void this.submitCode(code));
  }

  /** Shows the notification and opens Android's settings, where leaving would close the dialog. */
  async beginPairing(): Promise<void> {
    this.watchController?.abort();
    const { signal } = (this.watchController = new AbortController());
    this.state.setState({ phase: 'waitingForCode', errorMessage: undefined });
    await this.showPrompt(translate('pairing.promptText'), true);
    await this.platform.adbClient.openDeveloperSettings();
    // If root cannot read the screen, the user still types the code.
    this.watchForCode(signal).catch(() => undefined);
  }

  async endPairing(): Promise<void> {
    this.watchController?.abort();
    this.watchController = undefined;
    this.state.setState({ phase: 'idle', errorMessage: undefined });
    await this.platform.adbClient.setPairingPrompt(null);
  }

  /** Reports its outcome through state and the notification. */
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
      await this.showPrompt(errorMessage, true);
      return;
    }
    this.watchController?.abort();
    this.state.setState({ phase: 'paired' });
    await this.showPrompt(translate('pairing.promptPaired'), false);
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
    const { clock } = this.platform;
    const deadlineMs = clock.getElapsedMs() + CODE_WATCH_DURATION_MS;
    let triedCode: string | undefined;
    while (clock.getElapsedMs() < deadlineMs && (await this.rootBackend.isAvailable())) {
      await clock.sleep(CODE_POLL_INTERVAL_MS, signal);
      const tree = await this.rootBackend.readTree();
      const code = tree ? findPairingCode(tree) : undefined;
      if (code !== undefined && code !== triedCode && !signal.aborted) {
        triedCode = code;
        await this.submitCode(code);
      }
    }
  }

  /** In the app, the screen itself shows the outcome. */
  private showPrompt(text: string, hasInput: boolean): Promise<void> {
    const isShown = hasInput
      ? this.watchController !== undefined || !this.platform.appLifecycle.isInForeground()
      : !this.platform.appLifecycle.isInForeground();
    return this.platform.adbClient.setPairingPrompt(
      isShown
        ? {
            title: translate('pairing.promptTitle'),
            text,
            inputLabel: hasInput ? translate('pairing.promptInput') : null,
          }
        : null,
    );
  }
}
