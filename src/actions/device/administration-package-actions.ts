import { UserError } from '../../i18n/user-error';
import { checkPackageName, PackageManager } from '../../shell/package-manager';
import { defineAction, type UngroupedAction } from '../define-action';
import { defineBooleanParam, defineChoiceParam, definePathParam, defineTextParam } from '../params';
import { defineAppParam } from '../ui/screen-params';

const INSTALL_TIMEOUT_MS = 600_000;
const EXAMPLE_PACKAGE_NAME = 'com.example.notes';

/** The names in android.permission that the form offers. */
const PERMISSION_NAMES = {
  notifications: 'POST_NOTIFICATIONS',
  camera: 'CAMERA',
  microphone: 'RECORD_AUDIO',
  preciseLocation: 'ACCESS_FINE_LOCATION',
  approximateLocation: 'ACCESS_COARSE_LOCATION',
  backgroundLocation: 'ACCESS_BACKGROUND_LOCATION',
  contacts: 'READ_CONTACTS',
  calendar: 'READ_CALENDAR',
  photos: 'READ_MEDIA_IMAGES',
  bluetooth: 'BLUETOOTH_CONNECT',
  secureSettings: 'WRITE_SECURE_SETTINGS',
};
type PermissionOption = keyof typeof PERMISSION_NAMES;

function getPermissionName(option: PermissionOption | 'custom', customName: string): string {
  if (option !== 'custom') {
    return `android.permission.${PERMISSION_NAMES[option]}`;
  }
  if (!/^[A-Za-z][\w.]*$/.test(customName)) {
    throw new UserError('administration.error.notPermission', { name: customName });
  }
  return customName.includes('.') ? customName : `android.permission.${customName}`;
}

function checkApplied(isApplied: boolean): void {
  if (!isApplied) {
    throw new UserError('administration.error.notApplied');
  }
}

const installApk = defineAction({
  type: 'installApk',
  icon: 'package-plus',
  params: {
    path: definePathParam({ extensions: ['apk'] }),
    allowsUpdate: defineBooleanParam({ defaultValue: true }),
    grantsPermissions: defineBooleanParam({ isAdvanced: true }),
    allowsDowngrade: defineBooleanParam({ isAdvanced: true }),
  },
  effects: ['privilegedShell', 'fileReader'],
  privilege: 'shell',
  risks: ['runsCode'],
  suggestedNextTypes: ['setAppPermission'],
  example: { path: 'Downloads/notes.apk' },
  async executeStep(params, { privilegedShell, fileReader }) {
    const { sizeBytes } = await fileReader.getFileInfo(params.path);
    if (sizeBytes === 0) {
      throw new UserError('administration.error.emptyApk', { path: params.path });
    }
    const flags = [
      params.allowsUpdate ? '-r' : '-R',
      ...(params.grantsPermissions ? ['-g'] : []),
      ...(params.allowsDowngrade ? ['-d'] : []),
    ];
    // The package manager cannot open the app's files, so the APK goes through its input.
    const output = await fileReader.withLocalPath(params.path, (inputPath) =>
      new PackageManager(privilegedShell).runForUser(['install', ...flags], ['-S', sizeBytes], {
        inputPath,
        timeoutMs: INSTALL_TIMEOUT_MS,
      }),
    );
    checkApplied(output.includes('Success'));
  },
});

const uninstallApp = defineAction({
  type: 'uninstallApp',
  icon: 'package-minus',
  params: {
    appIdentifier: defineAppParam(),
    method: defineChoiceParam({ options: ['ask', 'silent'] }),
    keepsData: defineBooleanParam({ isVisible: ({ method }) => method === 'silent' }),
  },
  effects: ['privilegedShell', 'uninstallDialog'],
  risks: ['dataLoss'],
  example: { appIdentifier: EXAMPLE_PACKAGE_NAME },
  getSentenceVariant: ({ method }) => (method === 'silent' ? 'silent' : undefined),
  async executeStep({ appIdentifier, method, keepsData }, { privilegedShell, uninstallDialog }) {
    if (method === 'ask') {
      checkPackageName(appIdentifier);
      return uninstallDialog.showDialog(appIdentifier);
    }
    const packages = new PackageManager(privilegedShell);
    await packages.checkInstalled(appIdentifier);
    await packages.runForUser(['uninstall', ...(keepsData ? ['-k'] : [])], [appIdentifier]);
    checkApplied(!(await packages.isListed(appIdentifier)));
  },
});

const setAppEnabled = defineAction({
  type: 'setAppEnabled',
  icon: 'snowflake',
  params: {
    appIdentifier: defineAppParam(),
    state: defineChoiceParam({ options: ['disable', 'enable', 'toggle'] }),
  },
  effects: ['privilegedShell'],
  privilege: 'shell',
  output: { type: 'bool', defaultName: 'isAppEnabled', mock: false },
  example: { appIdentifier: EXAMPLE_PACKAGE_NAME, state: 'disable' },
  async executeStep({ appIdentifier, state }, { privilegedShell }) {
    const packages = new PackageManager(privilegedShell);
    await packages.checkInstalled(appIdentifier);
    const isEnabled =
      state === 'toggle' ? await packages.isListed(appIdentifier, '-d') : state === 'enable';
    await packages.runForUser([isEnabled ? 'enable' : 'disable-user'], [appIdentifier]);
    checkApplied((await packages.isListed(appIdentifier, '-d')) !== isEnabled);
    return isEnabled;
  },
});

const setAppPermission = defineAction({
  type: 'setAppPermission',
  icon: 'shield-check',
  params: {
    appIdentifier: defineAppParam(),
    change: defineChoiceParam({ options: ['grant', 'revoke'] }),
    permission: defineChoiceParam({
      options: [...(Object.keys(PERMISSION_NAMES) as PermissionOption[]), 'custom'],
    }),
    customName: defineTextParam({
      isIdentifier: true,
      placeholder: 'android.permission.READ_LOGS',
      isVisible: ({ permission }) => permission === 'custom',
    }),
  },
  effects: ['privilegedShell'],
  privilege: 'shell',
  example: { appIdentifier: EXAMPLE_PACKAGE_NAME, change: 'grant', permission: 'camera' },
  getSentenceVariant: ({ permission }) => (permission === 'custom' ? 'custom' : undefined),
  async executeStep({ appIdentifier, change, permission, customName }, { privilegedShell }) {
    const name = getPermissionName(permission, customName);
    const packages = new PackageManager(privilegedShell);
    await packages.checkInstalled(appIdentifier);
    await packages.runForUser([change], [appIdentifier, name]);
    if ((await packages.isPermissionGranted(appIdentifier, name)) !== (change === 'grant')) {
      throw new UserError('administration.error.permissionUnchanged', { name });
    }
  },
});

const clearAppData = defineAction({
  type: 'clearAppData',
  icon: 'eraser',
  params: { appIdentifier: defineAppParam() },
  effects: ['privilegedShell'],
  privilege: 'shell',
  risks: ['dataLoss'],
  example: { appIdentifier: EXAMPLE_PACKAGE_NAME },
  async executeStep({ appIdentifier }, { privilegedShell }) {
    const packages = new PackageManager(privilegedShell);
    await packages.checkInstalled(appIdentifier);
    checkApplied((await packages.runForUser(['clear'], [appIdentifier])).includes('Success'));
  },
});

export const packageActions: UngroupedAction[] = [
  installApk,
  uninstallApp,
  setAppEnabled,
  setAppPermission,
  clearAppData,
];
