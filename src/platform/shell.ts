import type { NodeAction, NodeLocator, Screenshot, Stroke } from './automation-backend';
import type { Size } from './automation-tree';
import type { Unsubscribe } from './core';

export type PrivilegedTarget = 'adb' | 'root';
/** `app` runs with the app's own rights, in its files directory. */
export type ShellTarget = 'app' | PrivilegedTarget;

export interface ShellRequest {
  /** A script for `sh`. It runs in a process of its own. */
  command: string;
  timeoutMs: number;
  /** Text for the standard input. Without it and inputPath, the input is empty. */
  inputText?: string;
  /** A file that the app can read, streamed to the standard input. */
  inputPath?: string;
  /** A file that the app can write. It receives the standard output, and stdout is then empty. */
  outputPath?: string;
}

export interface ShellResult {
  stdout: string;
  stderr: string;
  exitCode: number;
}

export interface Shell {
  /**
   * Rejects with SHELL_TIMEOUT, SHELL_OUTPUT_TOO_LARGE, CANCELLED, SHELL_UNAVAILABLE (the command
   * was not sent) or SHELL_DISCONNECTED (it was sent and may have run).
   */
  executeCommand(
    target: ShellTarget,
    request: ShellRequest,
    signal?: AbortSignal,
  ): Promise<ShellResult>;
}

/** `usb` is the loopback port that `adb tcpip 5555` opens from a PC. */
export type AdbTransport = 'usb' | 'wifi';

export interface PairingPrompt {
  title: string;
  text: string;
  /** Label of the notification's input field; null shows the notification without one. */
  inputLabel: string | null;
}

export interface AdbClient {
  /** Replaces the current connection. Rejects with ADB_UNREACHABLE or ADB_UNAUTHORIZED. */
  connect(transport: AdbTransport, timeoutMs: number): Promise<void>;
  /** Does not notify the subscribers to connection loss. */
  disconnect(): Promise<void>;
  subscribeToConnectionLoss(listener: () => void): Unsubscribe;
  /**
   * Finds this phone's pairing port through mDNS and pairs with it. Rejects with
   * ADB_PAIRING_NOT_FOUND or ADB_PAIRING_REFUSED.
   */
  pair(code: string): Promise<void>;
  /** Restarts the ADB daemon without its TCP port. Needs a connection, and ends it. */
  closeTcpPort(): Promise<void>;
  /** Shows the notification into which the user types the code; null removes it. */
  setPairingPrompt(prompt: PairingPrompt | null): Promise<void>;
  subscribeToPairingCodes(listener: (code: string) => void): Unsubscribe;
  /** Opens the developer options, or "About phone" when Android reports that they are off. */
  openDeveloperSettings(): Promise<void>;
}

export type RootAnswer = 'granted' | 'denied' | 'missing';

export interface RootAccess {
  /** Starts `su`, which may show the root manager's dialog. */
  requestAccess(): Promise<RootAnswer>;
  /** Ends every root process of the app. */
  releaseAccess(): Promise<void>;
}

/** readTree is answered with a UiTree or null, the others with whether they succeeded. */
export type UiServerRequest =
  | { type: 'readTree'; screenSize: Size }
  | { type: 'performGesture'; strokes: Stroke[] }
  | { type: 'performNodeAction'; node: NodeLocator; action: NodeAction }
  | { type: 'typeText'; text: string };

/** The calls also reject with SHELL_UNAVAILABLE and SHELL_DISCONNECTED, as those of Shell do. */
export interface ShellScreen {
  /**
   * Asks the resident UiAutomation server, which starts on demand and ends when it is idle. Rejects
   * with UI_SERVER_UNAVAILABLE when it cannot start; request was then not sent.
   */
  sendServerRequest(
    target: PrivilegedTarget,
    request: UiServerRequest,
    timeoutMs: number,
  ): Promise<unknown>;
  /** Reports changes of the screen while the server runs on target. */
  subscribeToChanges(target: PrivilegedTarget, listener: () => void): Unsubscribe;
  /** Runs `screencap`. Rejects with SECURE_WINDOW or SCREENSHOT_FAILED. */
  takeScreenshot(target: PrivilegedTarget): Promise<Screenshot>;
}

export interface ShellPlatform {
  shellScreen: ShellScreen;
  shell: Shell;
  adbClient: AdbClient;
  rootAccess: RootAccess;
}
