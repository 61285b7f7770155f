import type { AdbClient, RootAnswer, ShellPlatform, ShellResult } from '../../platform/shell';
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

export function createAndroidShellPlatform(): ShellPlatform {
  return {
    adbClient,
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
