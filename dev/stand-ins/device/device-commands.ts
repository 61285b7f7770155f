import { SWITCH_SCRIPTS } from '../../../src/device/setting-changes';
import type { DoNotDisturbMode, SwitchName } from '../../../src/platform/device-settings';
import type { ShellResult } from '../../../src/platform/shell';
import type { DeviceSimulator } from './device-simulator';

/** Applies a privileged command to the simulated phone. Returns undefined for an unknown one. */
export function executeDeviceCommand(
  device: DeviceSimulator,
  command: string,
): Partial<ShellResult> | undefined {
  const switchEntry = Object.entries(SWITCH_SCRIPTS).find(([, scripts]) =>
    scripts.includes(command),
  );
  const [program, verb, ...words] = (command.match(/'[^']*'|\S+/g) ?? []).map((word) =>
    word.replaceAll("'", ''),
  );
  const [first = '', second = '', third = ''] = words;
  if (switchEntry) {
    device.setSwitch(switchEntry[0] as SwitchName, switchEntry[1][0] === command);
  } else if (program === 'settings' && verb === 'put') {
    device.putSetting(first, second, third);
  } else if (verb === 'wifi' && first === 'connect-network') {
    device.applyChange({ ssid: second });
  } else if (verb === 'notification' && first === 'set_dnd') {
    device.applyChange({
      doNotDisturbMode: second === 'none' ? 'silence' : (second as DoNotDisturbMode),
    });
  } else {
    return undefined;
  }
  return {};
}
