import {
  changeSystemSetting,
  verifyChange,
  type ShellSettingsContext,
} from '../../device/setting-changes';
import { captureSnapshot, restoreSnapshot, SNAPSHOT_PARTS } from '../../device/settings-snapshot';
import { UserError } from '../../i18n/user-error';
import type { StepParams } from '../../macro/macro';
import type { SettingsTable } from '../../platform/device-settings';
import type { PermissionName } from '../../platform/permissions';
import { getErrorCode } from '../../platform/platform-error';
import { defineAction } from '../define-action';
import { defineChoiceParam, defineMultiChoiceParam, defineTextParam } from '../params';
import { defineSwitchAction } from './define-switch-action';

const snapshotNameParam = defineTextParam({
  labelKey: 'device.param.snapshotName',
  defaultValue: 'default',
});

const settingParams = {
  table: defineChoiceParam({
    options: ['system', 'secure', 'global'],
    optionKeyPrefix: 'device.settingsTable',
    labelKey: 'device.param.settingsTable',
  }),
  name: defineTextParam({
    labelKey: 'device.param.settingName',
    isIdentifier: true,
    suggestions: [
      'haptic_feedback_enabled',
      'sound_effects_enabled',
      'time_12_24',
      'animator_duration_scale',
      'private_dns_mode',
    ],
  }),
};

const saveDeviceSettings = defineAction({
  type: 'saveDeviceSettings',
  icon: 'save',
  params: { snapshotName: snapshotNameParam },
  effects: ['deviceSettings', 'volumeControl', 'settingsSnapshots'],
  suggestedNextTypes: ['setRingerMode', 'setBrightness', 'restoreDeviceSettings'],
  example: { snapshotName: 'Before the meeting' },
  executeStep: async ({ snapshotName }, { deviceSettings, volumeControl, settingsSnapshots }) =>
    settingsSnapshots.saveDocument(
      snapshotName,
      await captureSnapshot(deviceSettings, volumeControl),
    ),
});

function listRestorePermissions({ parts }: StepParams): PermissionName[] {
  const partNames = Array.isArray(parts) ? parts : SNAPSHOT_PARTS;
  return [
    ...new Set(
      partNames.map((part) =>
        part === 'brightness' || part === 'rotation' ? 'writeSettings' : 'doNotDisturb',
      ),
    ),
  ];
}

const restoreDeviceSettings = defineAction({
  type: 'restoreDeviceSettings',
  icon: 'undo-2',
  params: {
    snapshotName: snapshotNameParam,
    parts: defineMultiChoiceParam({ options: SNAPSHOT_PARTS, defaultValue: [...SNAPSHOT_PARTS] }),
  },
  effects: ['deviceSettings', 'volumeControl', 'settingsSnapshots', 'privilegedShell'],
  permissions: listRestorePermissions,
  example: { snapshotName: 'Before the meeting' },
  async executeStep({ snapshotName, parts }, context) {
    const snapshot = await context.settingsSnapshots.findDocument(snapshotName);
    if (!snapshot) {
      throw new UserError('device.error.snapshotNotFound', { name: snapshotName });
    }
    await restoreSnapshot(context, snapshot, parts);
  },
});

/** Rethrows error unless it is about a protected setting that ADB or root can reach. */
async function assertShellCanHelp(
  { privilegedShell }: ShellSettingsContext,
  error: unknown,
): Promise<void> {
  if (getErrorCode(error) !== 'SETTING_PROTECTED' || !(await privilegedShell.isAvailable())) {
    throw error;
  }
}

async function readSetting(
  context: ShellSettingsContext,
  table: SettingsTable,
  name: string,
): Promise<string | null> {
  try {
    return await context.deviceSettings.getSetting(table, name);
  } catch (error) {
    await assertShellCanHelp(context, error);
    const output = (
      await context.privilegedShell.runCommand(['settings', 'get', table, name])
    ).replace(/\r?\n$/, '');
    return output === 'null' ? null : output;
  }
}

const getSystemSetting = defineAction({
  type: 'getSystemSetting',
  icon: 'settings',
  params: settingParams,
  effects: ['deviceSettings', 'privilegedShell'],
  output: { type: 'text', defaultName: 'settingValue', mock: '1' },
  suggestedNextTypes: ['setSystemSetting'],
  example: { table: 'system', name: 'screen_off_timeout' },
  executeStep: async ({ table, name }, context) => (await readSetting(context, table, name)) ?? '',
});

const setSystemSetting = defineAction({
  type: 'setSystemSetting',
  icon: 'settings-2',
  params: { ...settingParams, value: defineTextParam({ isIdentifier: true, defaultValue: '' }) },
  effects: ['deviceSettings', 'privilegedShell'],
  permissions: ({ table }) => (table === 'system' ? ['writeSettings'] : []),
  // Secure settings can enable another app's accessibility service or keyboard.
  risks: ['runsCode'],
  example: { table: 'system', name: 'screen_off_timeout', value: '60000' },
  async executeStep({ table, name, value }, context) {
    if (table === 'system') {
      try {
        return await changeSystemSetting(context, name, value);
      } catch (error) {
        await assertShellCanHelp(context, error);
      }
    }
    await context.privilegedShell.runCommand(['settings', 'put', table, name, value]);
    await verifyChange(
      context.clock,
      async () => (await readSetting(context, table, name)) ?? '',
      value,
    );
  },
});

export const settingsActions = [
  defineSwitchAction('setBatterySaver', 'batterySaver', {
    icon: 'battery-plus',
    privilege: 'shell',
  }),
  saveDeviceSettings,
  restoreDeviceSettings,
  getSystemSetting,
  setSystemSetting,
];
