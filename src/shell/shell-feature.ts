import type { EffectProvider } from '../engine/action-definition';
import { UserError } from '../i18n/user-error';
import type { ScreenBackend } from '../platform/automation-backend';
import { getErrorCode } from '../platform/platform-error';
import type { PrivilegedTarget, ShellRequest, ShellResult, ShellTarget } from '../platform/shell';
import type { CoreServices } from '../runtime/core-services';
import { provideService, type Feature } from '../runtime/feature';
import { AdbConnection } from './adb-connection';
import { AdbPairing } from './adb-pairing';
import { createCommandRunner, type CommandRunner } from './command-runner';
import { RootSession } from './root-session';
import { ShellScreenBackend } from './shell-screen-backend';
import { createShellStatusStore, type ShellStatusStore } from './shell-status';

interface CommandRunners {
  /** With the app's own rights. */
  appShell: CommandRunner;
  /** ADB or root, whichever is available and comes first in the backend order. */
  privilegedShell: CommandRunner;
  adbShell: CommandRunner;
  rootShell: CommandRunner;
}

export interface ShellEffects extends CommandRunners {
  /** Android's own confirmation, which needs neither ADB nor root. */
  uninstallDialog: { showDialog(packageName: string): Promise<void> };
}

export interface ShellFeature extends Feature<ShellEffects> {
  status: ShellStatusStore;
  adb: AdbConnection;
  pairing: AdbPairing;
  root: RootSession;
  screenBackends: Record<PrivilegedTarget, ScreenBackend>;
  /** For other features. In a step, pass its signal so that Stop ends the command. */
  createRunner(name: keyof CommandRunners, signal?: AbortSignal): CommandRunner;
}

export function createShellFeature(core: CoreServices): ShellFeature {
  const { platform, settings } = core;
  const status = createShellStatusStore();
  const adb = new AdbConnection(platform, status);
  const root = new RootSession(platform.rootAccess, settings, status);

  const listTargets: Record<keyof CommandRunners, () => ShellTarget[]> = {
    appShell: () => ['app'],
    privilegedShell: () =>
      settings.getState().backendOrder.filter((name) => name !== 'accessibility'),
    adbShell: () => ['adb'],
    rootShell: () => ['root'],
  };

  async function isTargetAvailable(target: ShellTarget): Promise<boolean> {
    return target === 'app' || (target === 'adb' ? adb.ensureConnected() : root.isGranted());
  }

  async function executeCommand(
    target: ShellTarget,
    request: ShellRequest,
    signal?: AbortSignal,
  ): Promise<ShellResult> {
    try {
      return await platform.shell.executeCommand(target, request, signal);
    } catch (error) {
      if (target === 'root' && getErrorCode(error) === 'SHELL_UNAVAILABLE') {
        // The root manager has withdrawn its grant.
        status.setState({ rootState: settings.getState().rootOptIn ? 'denied' : 'off' });
      }
      throw error;
    }
  }

  function createRunner(name: keyof CommandRunners, signal?: AbortSignal): CommandRunner {
    return createCommandRunner({
      async findTarget() {
        for (const target of listTargets[name]()) {
          if (await isTargetAvailable(target)) {
            return target;
          }
        }
        return undefined;
      },
      createUnavailableError: () => new UserError(`shell.error.unavailable.${name}`),
      executeCommand: (target, request) => executeCommand(target, request, signal),
    });
  }

  function provideRunner(name: keyof CommandRunners): EffectProvider<CommandRunner> {
    return { createService: ({ signal }) => createRunner(name, signal) };
  }

  const screenBackends = {
    adb: new ShellScreenBackend('adb', createRunner('adbShell'), status, platform),
    root: new ShellScreenBackend('root', createRunner('rootShell'), status, platform),
  };
  const pairing = new AdbPairing(platform, core.backgroundService, adb, screenBackends.root);

  return {
    status,
    adb,
    pairing,
    screenBackends,
    root,
    createRunner,
    effects: {
      appShell: provideRunner('appShell'),
      privilegedShell: provideRunner('privilegedShell'),
      adbShell: provideRunner('adbShell'),
      rootShell: provideRunner('rootShell'),
      uninstallDialog: provideService({
        showDialog: (packageName) =>
          platform.apps.sendIntent({
            target: 'activity',
            action: 'android.intent.action.DELETE',
            data: `package:${packageName}`,
          }),
      }),
    },
    async start() {
      root.start();
      pairing.start();
      await adb.start();
      platform.appLifecycle.subscribeToResume(() => void adb.ensureConnected());
    },
  };
}
