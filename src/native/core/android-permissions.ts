import type { Permission } from 'react-native-permissions';
import { checkMultiple, openSettings, requestMultiple } from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../../platform/permissions';
import NativeSpecialAccess from '../specs/NativeSpecialAccess';
import { getPermissionMappings } from './permission-mapping';

export function createAndroidPermissions(apiLevel: number): Permissions {
  const mappings = getPermissionMappings(apiLevel);
  // Android tells that it no longer shows a dialog only in the result of a request.
  const blockedNames = new Set<PermissionName>();

  function getDialogPermissions(name: PermissionName): Permission[] {
    return mappings[name].manifestNames.map(
      (manifestName) => `android.permission.${manifestName}` as Permission,
    );
  }

  async function isGranted(name: PermissionName): Promise<boolean> {
    if (mappings[name].grantMethod === 'settingsPage') {
      return NativeSpecialAccess.isAccessGranted(name);
    }
    const results = await checkMultiple(getDialogPermissions(name));
    return Object.values(results).every((result) => result === 'granted');
  }

  async function getStatus(name: PermissionName): Promise<PermissionStatus> {
    if (await isGranted(name)) {
      blockedNames.delete(name);
      return 'granted';
    }
    return blockedNames.has(name) ? 'blocked' : 'denied';
  }

  async function showDialog(name: PermissionName): Promise<void> {
    const results = await requestMultiple(getDialogPermissions(name));
    if (Object.values(results).includes('blocked')) {
      blockedNames.add(name);
    } else {
      blockedNames.delete(name);
    }
  }

  async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (await isGranted(name)) {
      return 'granted';
    }
    // Android ignores a request for the background location until the foreground one is granted.
    if (name === 'backgroundLocation') {
      const locationStatus = await requestPermission('location');
      if (locationStatus !== 'granted') {
        return locationStatus;
      }
    }
    if (mappings[name].grantMethod === 'settingsPage') {
      await NativeSpecialAccess.openAccessSettings(name);
    } else {
      await showDialog(name);
    }
    return getStatus(name);
  }

  return { getStatus, requestPermission, openAppSettings: () => openSettings('application') };
}
