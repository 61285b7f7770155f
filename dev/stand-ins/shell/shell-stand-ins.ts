import { PlatformError } from '../../../src/platform/platform-error';
import type {
  PrivilegedTarget,
  ShellPlatform,
  ShellRequest,
  ShellResult,
} from '../../../src/platform/shell';
import type { StandInEnvironment } from '../environment';
import { createSimulatedConnections, type SimulatedConnections } from './simulated-connections';

/** Returns undefined for a command that it does not know. */
export type CommandHandler = (
  request: ShellRequest,
  target: PrivilegedTarget,
) => Partial<ShellResult> | undefined | Promise<Partial<ShellResult> | undefined>;

export interface ShellStandIns extends ShellPlatform {
  simulatedShell: Pick<SimulatedConnections, 'conditions' | 'submitPairingCode'> & {
    /** Every command that ADB or root received. None of them runs on this computer. */
    commands: { target: PrivilegedTarget; command: string }[];
    /** The handler that was added last is asked first. */
    addCommandHandler(handler: CommandHandler): void;
  };
}

export function createShellStandIns(
  { host }: StandInEnvironment,
  _standIns: object,
): ShellStandIns {
  const { conditions, adbClient, rootAccess, submitPairingCode } = createSimulatedConnections();
  const commands: ShellStandIns['simulatedShell']['commands'] = [];
  const handlers: CommandHandler[] = [];

  function checkConnection(target: PrivilegedTarget): void {
    const { connectedTransport, isRootShellOpen, rootAnswer } = conditions.getState();
    if (target === 'adb' ? !connectedTransport : !isRootShellOpen || rootAnswer !== 'granted') {
      throw new PlatformError('SHELL_UNAVAILABLE', `No ${target} shell is open.`);
    }
  }

  async function executePrivilegedCommand(
    target: PrivilegedTarget,
    request: ShellRequest,
  ): Promise<ShellResult> {
    checkConnection(target);
    commands.push({ target, command: request.command });
    for (const handler of handlers) {
      const result = await handler(request, target);
      if (result) {
        return { stdout: '', stderr: '', exitCode: 0, ...result };
      }
    }
    return { stdout: '', stderr: 'The simulated phone lacks this command.\n', exitCode: 127 };
  }

  return {
    adbClient,
    rootAccess,
    shell: {
      executeCommand: (target, request, signal) =>
        target === 'app'
          ? host.systemShell.executeCommand(request, signal)
          : executePrivilegedCommand(target, request),
    },
    simulatedShell: {
      conditions,
      submitPairingCode,
      commands,
      addCommandHandler: (handler) => void handlers.unshift(handler),
    },
  };
}
