import { PlatformError } from '../../../src/platform/platform-error';
import type {
  PrivilegedTarget,
  ShellPlatform,
  ShellRequest,
  ShellResult,
  ShellScreen,
  UiServerRequest,
} from '../../../src/platform/shell';
import { DUMP_COMMAND } from '../../../src/shell/input-commands';
import { parseUiDump } from '../../../src/shell/ui-dump';
import type { AutomationStandIns } from '../automation/automation-stand-ins';
import type { SimulatedPhone } from '../automation/simulated-phone';
import { executeDeviceCommand } from '../device/device-commands';
import type { DeviceStandIns } from '../device/device-stand-ins';
import type { StandInEnvironment } from '../environment';
import { createScreenPrograms, formatUiDump } from './screen-programs';
import { createSimulatedConnections, type SimulatedConnections } from './simulated-connections';
import { runSimulatedScript } from './simulated-programs';
import {
  createSimulatedSystem,
  createSystemPrograms,
  type SimulatedSystem,
} from './system-programs';

/** Returns undefined for a command that it does not know. */
export type CommandHandler = (
  request: ShellRequest,
  target: PrivilegedTarget,
) => Partial<ShellResult> | undefined | Promise<Partial<ShellResult> | undefined>;

export interface ShellStandIns extends ShellPlatform {
  simulatedShell: Pick<SimulatedConnections, 'conditions' | 'submitPairingCode'> & {
    system: SimulatedSystem;
    /** Every command that ADB or root received. None of them runs on this computer. */
    commands: { target: PrivilegedTarget; command: string }[];
    /** The handler that was added last is asked first. */
    addCommandHandler(handler: CommandHandler): void;
    /**
     * Makes `uiautomator dump` print xml, stops the resident server and opens the USB port. Connect
     * with `runtime.shell.adb.setUpTransport('usb')`. The simulated phone records the gestures.
     */
    serveUiDump(xml: string): void;
  };
}

function answerServerRequest(phone: SimulatedPhone, request: UiServerRequest): unknown {
  switch (request.type) {
    case 'readTree':
      return phone.readTree();
    case 'performNodeAction':
      return phone.performNodeAction(request.node, request.action);
    case 'performGesture':
      phone.performGesture(request.strokes);
      return true;
    case 'typeText': {
      // The server inserts text into a field's content, which it does not read from a password field.
      const field = phone.readTree()?.nodes.find((node) => node.isFocused && node.isEditable);
      const canType = field !== undefined && !field.isPassword;
      if (canType) {
        phone.typeText(request.text);
      }
      return canType;
    }
  }
}

export function createShellStandIns(
  { host }: StandInEnvironment,
  { simulatedPhone: phone, simulatedDevice }: AutomationStandIns & DeviceStandIns,
): ShellStandIns {
  const { conditions, adbClient, rootAccess, submitPairingCode } = createSimulatedConnections();
  const system = createSimulatedSystem();
  const programs = {
    ...createSystemPrograms(system),
    ...createScreenPrograms(phone, () => simulatedDevice.state.getState().clipboardText),
  };
  // The simulated phone's fields paste from the device's clipboard.
  simulatedDevice.state.subscribe(({ clipboardText }, previous) => {
    if (clipboardText !== previous.clipboardText) {
      phone.state.setState({ clipboard: clipboardText });
    }
  });
  const commands: ShellStandIns['simulatedShell']['commands'] = [];
  const handlers: CommandHandler[] = [
    ({ command }) => executeDeviceCommand(simulatedDevice, command),
    ({ command }) => {
      const packageName = /^am force-stop (\S+)$/.exec(command)?.[1];
      if (packageName === undefined) {
        return undefined;
      }
      phone.closeApp(packageName);
      return {};
    },
  ];
  handleDumpCommand(() => {
    const tree = phone.readTree();
    return tree ? { stdout: formatUiDump(tree) } : { stderr: 'ERROR: could not get idle state.\n' };
  });

  function handleDumpCommand(getResult: () => Partial<ShellResult>): void {
    handlers.unshift(({ command }) => (command === DUMP_COMMAND ? getResult() : undefined));
  }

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
    return runSimulatedScript(programs, request, target);
  }

  const shellScreen: ShellScreen = {
    async sendServerRequest(target, request) {
      checkConnection(target);
      if (!conditions.getState().canStartUiServer) {
        throw new PlatformError('UI_SERVER_UNAVAILABLE', 'canStartUiServer is false.');
      }
      return answerServerRequest(phone, request);
    },
    subscribeToChanges: (_target, listener) =>
      phone.state.subscribe(() => conditions.getState().canStartUiServer && listener()),
    async takeScreenshot(target) {
      checkConnection(target);
      return phone.takeScreenshot();
    },
  };

  return {
    adbClient,
    rootAccess,
    shellScreen,
    shell: {
      async executeCommand(target, request, signal) {
        if (target !== 'app') {
          return executePrivilegedCommand(target, request);
        }
        // This computer has no getprop.
        return /^getprop \S+$/.test(request.command)
          ? runSimulatedScript(programs, request, target)
          : host.systemShell.executeCommand(request, signal);
      },
    },
    simulatedShell: {
      conditions,
      submitPairingCode,
      system,
      commands,
      addCommandHandler: (handler) => void handlers.unshift(handler),
      serveUiDump(xml) {
        handleDumpCommand(() => ({ stdout: xml }));
        conditions.setState({ canStartUiServer: false, isUsbPortOpen: true });
        const tree = parseUiDump(xml);
        phone.treeSource = () => tree;
        phone.state.setState(tree ? { screenSize: tree.screenSize } : {});
      },
    },
  };
}
