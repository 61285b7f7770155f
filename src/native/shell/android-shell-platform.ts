import type { Screenshot } from '../../platform/automation-backend';
import type {
  ShellScreen,
  AdbClient,
  RootAnswer,
  ShellPlatform,
  ShellResult,
} from '../../platform/shell';
import { callCancellable } from '../call-cancellable';
import NativeAdb from '../specs/NativeAdb';
import NativeShell from '../specs/NativeShell';

const adbClient: AdbClient = {
  connect: (transport, timeoutMs) => NativeAdb.connect(transport, timeoutMs),
  disconnect: () => NativeAdb.disconnect(),
  pair: (code) => NativeAdb.pair(code),
  closeTcpPort: () => NativeAdb.closeTcpPort(),
  openDeveloperSettings: () => NativeAdb.openDeveloperSettings(),
  setPairingPrompt: (prompt) =>
    prompt
      ? NativeAdb.showPairingPrompt(prompt.title, prompt.text, prompt.inputLabel)
      : NativeAdb.hidePairingPrompt(),
  subscribeToConnectionLoss(listener) {
    const subscription = NativeAdb.onConnectionLoss(listener);
    return () => subscription.remove();
  },
  subscribeToPairingCodes(listener) {
    const subscription = NativeAdb.onPairingCode(listener);
    return () => subscription.remove();
  },
};

const shellScreen: ShellScreen = {
  sendServerRequest: async (target, request, timeoutMs) =>
    JSON.parse(await NativeShell.sendServerRequest(target, JSON.stringify(request), timeoutMs)),
  takeScreenshot: async (target) =>
    JSON.parse(await NativeShell.takeScreenshot(target)) as Screenshot,
  subscribeToChanges(target, listener) {
    const subscription = NativeShell.onScreenChange((changedTarget) => {
      if (changedTarget === target) {
        listener();
      }
    });
    return () => subscription.remove();
  },
};

export function createAndroidShellPlatform(): ShellPlatform {
  return {
    adbClient,
    shellScreen,
    shell: {
      async executeCommand(target, request, signal) {
        const resultJson = await callCancellable(
          signal,
          (requestId) => NativeShell.executeCommand(requestId, target, JSON.stringify(request)),
          (requestId) => NativeShell.cancelRequest(requestId),
        );
        return JSON.parse(resultJson) as ShellResult;
      },
    },
    rootAccess: {
      requestAccess: () => NativeShell.requestRootAccess() as Promise<RootAnswer>,
      releaseAccess: () => NativeShell.releaseRootAccess(),
    },
  };
}
