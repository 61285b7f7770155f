import type { StepContext } from '../engine/step-context';
import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import type {
  DeviceSettings,
  DoNotDisturbMode,
  RingerMode,
  SwitchName,
} from '../platform/device-settings';
import { getErrorCode } from '../platform/platform-error';
import type { CommandRunner } from '../shell/command-runner';
import { pollUntil } from './device-waits';

const READ_BACK_TIMEOUT_MS = 2_000;
/** A radio takes several seconds to start. */
const SWITCH_TIMEOUT_MS = 10_000;
export const PROMPT_TIMEOUT_MS = 30_000;

export type SettingsContext = Pick<StepContext, 'clock' | 'log'> & {
  deviceSettings: DeviceSettings;
};
export type ShellSettingsContext = SettingsContext & { privilegedShell: CommandRunner };

/** The script that turns each switch on, and the one that turns it off. */
export const SWITCH_SCRIPTS: Record<Exclude<SwitchName, 'autoSync'>, [on: string, off: string]> = {
  wifi: ['cmd wifi set-wifi-enabled enabled', 'cmd wifi set-wifi-enabled disabled'],
  mobileData: ['svc data enable', 'svc data disable'],
  airplaneMode: ['cmd connectivity airplane-mode enable', 'cmd connectivity airplane-mode disable'],
  bluetooth: ['cmd bluetooth_manager enable', 'cmd bluetooth_manager disable'],
  // `svc nfc` is killed on some builds of Android 16, and older versions lack the `cmd nfc` verbs.
  nfc: ['svc nfc enable || cmd nfc enable-nfc', 'svc nfc disable || cmd nfc disable-nfc'],
  location: ['cmd location set-location-enabled true', 'cmd location set-location-enabled false'],
  batterySaver: ['cmd power set-mode 1', 'cmd power set-mode 0'],
  darkMode: ['cmd uimode night yes', 'cmd uimode night no'],
};

const DO_NOT_DISTURB_ARGUMENTS: Record<DoNotDisturbMode, string> = {
  off: 'off',
  priority: 'priority',
  alarms: 'alarms',
  silence: 'none',
};

/** Fails the step when Android accepted a change without applying it. */
export async function verifyChange<Setting>(
  clock: StepContext['clock'],
  readValue: () => Promise<Setting>,
  expected: Setting,
): Promise<void> {
  if (
    !(await pollUntil(clock, READ_BACK_TIMEOUT_MS, async () => (await readValue()) === expected))
  ) {
    throw new UserError('device.error.changeIgnored');
  }
}

export async function changeSystemSetting(
  { deviceSettings, clock }: SettingsContext,
  name: string,
  value: string,
): Promise<void> {
  await deviceSettings.putSystemSetting(name, value);
  await verifyChange(clock, () => deviceSettings.getSetting('system', name), value);
}

export async function changeRingerMode(
  { deviceSettings, clock }: SettingsContext,
  mode: RingerMode,
): Promise<void> {
  await deviceSettings.setRingerMode(mode);
  await verifyChange(clock, () => deviceSettings.getRingerMode(), mode);
}

/** From Android 15 an app controls only its own mode, so ending another one needs the shell. */
export async function changeDoNotDisturbMode(
  { deviceSettings, privilegedShell, clock }: ShellSettingsContext,
  mode: DoNotDisturbMode,
): Promise<void> {
  const isApplied = async (): Promise<boolean> =>
    (await deviceSettings.getDoNotDisturbMode()) === mode;
  if (await isApplied()) {
    return;
  }
  await deviceSettings.setDoNotDisturbMode(mode);
  if (await pollUntil(clock, READ_BACK_TIMEOUT_MS, isApplied)) {
    return;
  }
  if (!(await privilegedShell.isAvailable())) {
    throw new UserError('device.error.doNotDisturbHeld');
  }
  await privilegedShell.runCommand([
    'cmd',
    'notification',
    'set_dnd',
    DO_NOT_DISTURB_ARGUMENTS[mode],
  ]);
  await verifyChange(clock, isApplied, true);
}

/** Uses the first of these that works here: Android's API, ADB or root, the system's prompt. */
export async function changeSwitch(
  context: ShellSettingsContext,
  name: SwitchName,
  isOn: boolean,
): Promise<void> {
  const { deviceSettings, privilegedShell, clock, log } = context;
  const isApplied = async (): Promise<boolean> => (await deviceSettings.isSwitchOn(name)) === isOn;
  if (await isApplied()) {
    return;
  }
  if (!(await deviceSettings.trySetSwitch(name, isOn)) && name !== 'autoSync') {
    if ((name === 'wifi' || name === 'bluetooth') && !(await privilegedShell.isAvailable())) {
      await deviceSettings.openSwitchPrompt(name, isOn);
      log.addMessage(translate('device.log.promptOpened'));
      if (!(await pollUntil(clock, PROMPT_TIMEOUT_MS, isApplied))) {
        throw new UserError('device.error.promptUnanswered');
      }
      return;
    }
    await privilegedShell.runScript(SWITCH_SCRIPTS[name][isOn ? 0 : 1]).catch(ignoreDisconnection);
  }
  if (!(await pollUntil(clock, SWITCH_TIMEOUT_MS, isApplied))) {
    throw new UserError('device.error.changeIgnored');
  }
}

/** A change of network ends a wireless ADB connection mid-command, so the read-back decides. */
export function ignoreDisconnection(error: unknown): void {
  if (getErrorCode(error) !== 'SHELL_DISCONNECTED') {
    throw error;
  }
}
