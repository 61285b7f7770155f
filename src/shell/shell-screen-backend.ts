import type {
  GlobalAction,
  NodeAction,
  NodeLocator,
  ScreenBackend,
  Screenshot,
  Stroke,
} from '../platform/automation-backend';
import type { UiTree } from '../platform/automation-tree';
import type { Unsubscribe } from '../platform/core';
import type { Platform } from '../platform/platform';
import { getErrorCode, PlatformError } from '../platform/platform-error';
import type { PrivilegedTarget, ShellResult, UiServerRequest } from '../platform/shell';
import type { CommandRunner } from './command-runner';
import {
  buildGestureScript,
  buildKeyCommand,
  buildTypingScript,
  DUMP_COMMAND,
  getStrokeEndMs,
  GLOBAL_ACTION_COMMANDS,
  PASTE_COMMAND,
} from './input-commands';
import type { ShellStatusStore } from './shell-status';
import { parseUiDump } from './ui-dump';

const REQUEST_TIMEOUT_MS = 20_000;
/** A start that fails takes seconds, so the fallback is kept for this long before the next try. */
const SERVER_RETRY_INTERVAL_MS = 60_000;

/** The server could not start, and the request was not sent. */
const NOT_SENT = Symbol('NOT_SENT');

async function translateConnectionLoss<Result>(call: Promise<Result>): Promise<Result> {
  try {
    return await call;
  } catch (error) {
    const code = getErrorCode(error);
    throw code === 'SHELL_UNAVAILABLE' || code === 'SHELL_DISCONNECTED'
      ? new PlatformError('BACKEND_DISCONNECTED', (error as Error).message)
      : error;
  }
}

/**
 * Operates the screen through ADB or root: with the resident UiAutomation server, or with `input`
 * and `uiautomator dump` when it cannot start. A request that was sent is never sent again.
 */
export class ShellScreenBackend implements ScreenBackend {
  private serverRetryAtMs = -Infinity;

  constructor(
    readonly name: PrivilegedTarget,
    private readonly runner: CommandRunner,
    private readonly status: ShellStatusStore,
    private readonly platform: Pick<
      Platform,
      'shellScreen' | 'screenControl' | 'clipboard' | 'clock'
    >,
  ) {}

  isAvailable(): Promise<boolean> {
    return this.runner.isAvailable();
  }

  subscribeToAvailability(listener: () => void): Unsubscribe {
    // `connecting` is left out: a listener's call of isAvailable would itself cause that state.
    return this.status.subscribe((state, previous) => {
      const hasChanged =
        this.name === 'adb'
          ? state.adbTransport !== previous.adbTransport
          : state.rootState !== previous.rootState;
      if (hasChanged) {
        listener();
      }
    });
  }

  subscribeToChanges(listener: () => void): Unsubscribe {
    return this.platform.shellScreen.subscribeToChanges(this.name, listener);
  }

  async readTree(): Promise<UiTree | null> {
    const { size } = await this.platform.screenControl.getState();
    const tree = await this.askServer<UiTree | null>({ type: 'readTree', screenSize: size });
    return tree === NOT_SENT
      ? parseUiDump((await this.runScript(DUMP_COMMAND)).stdout, size)
      : tree;
  }

  async performGesture(strokes: Stroke[]): Promise<void> {
    const durationMs = Math.max(...strokes.map(getStrokeEndMs));
    let isDone = await this.askServer<boolean>({ type: 'performGesture', strokes }, durationMs);
    if (isDone === NOT_SENT) {
      isDone = await this.tryScript(buildGestureScript(strokes), durationMs);
    }
    if (!isDone) {
      throw new PlatformError('GESTURE_CANCELLED', 'Android refused the injected touch events.');
    }
  }

  async performNodeAction(node: NodeLocator, action: NodeAction): Promise<boolean> {
    const { bounds, className, resourceId } = node;
    const locator = { bounds, className, resourceId };
    return (await this.askServer({ type: 'performNodeAction', node: locator, action })) === true;
  }

  async typeText(text: string): Promise<void> {
    if (text === '' || (await this.askServer({ type: 'typeText', text })) === true) {
      return;
    }
    const typingScript = buildTypingScript(text);
    if (typingScript === undefined) {
      await this.platform.clipboard.writeText(text, true);
    }
    if (!(await this.tryScript(typingScript ?? PASTE_COMMAND))) {
      throw new PlatformError('TEXT_INPUT_FAILED', 'The input command failed.');
    }
  }

  pressKey(keyCode: number, isLongPress: boolean): Promise<boolean> {
    return this.tryScript(buildKeyCommand(keyCode, isLongPress));
  }

  async performGlobalAction(action: GlobalAction): Promise<void> {
    if (!(await this.tryScript(GLOBAL_ACTION_COMMANDS[action]))) {
      throw new PlatformError('GLOBAL_ACTION_FAILED', `The command for ${action} failed.`);
    }
  }

  async takeScreenshot(): Promise<Screenshot> {
    await this.checkAvailability();
    return translateConnectionLoss(this.platform.shellScreen.takeScreenshot(this.name));
  }

  private async askServer<Response>(
    request: UiServerRequest,
    extraTimeoutMs = 0,
  ): Promise<Response | typeof NOT_SENT> {
    const { clock, shellScreen } = this.platform;
    await this.checkAvailability();
    if (clock.getElapsedMs() < this.serverRetryAtMs) {
      return NOT_SENT;
    }
    try {
      const timeoutMs = REQUEST_TIMEOUT_MS + extraTimeoutMs;
      const response = shellScreen.sendServerRequest(this.name, request, timeoutMs);
      return (await translateConnectionLoss(response)) as Response;
    } catch (error) {
      if (getErrorCode(error) !== 'UI_SERVER_UNAVAILABLE') {
        throw error;
      }
      this.serverRetryAtMs = clock.getElapsedMs() + SERVER_RETRY_INTERVAL_MS;
      return NOT_SENT;
    }
  }

  private async runScript(script: string, extraTimeoutMs = 0): Promise<ShellResult> {
    await this.checkAvailability();
    const timeoutMs = REQUEST_TIMEOUT_MS + extraTimeoutMs;
    return translateConnectionLoss(this.runner.runScript(script, { timeoutMs }));
  }

  private async tryScript(script: string, extraTimeoutMs = 0): Promise<boolean> {
    return (await this.runScript(script, extraTimeoutMs)).exitCode === 0;
  }

  private async checkAvailability(): Promise<void> {
    if (!(await this.isAvailable())) {
      throw new PlatformError('BACKEND_DISCONNECTED', `The ${this.name} shell is not available.`);
    }
  }
}
