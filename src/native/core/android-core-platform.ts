import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { CorePlatform } from '../../platform/core';
import NativeAppAlerts from '../specs/NativeAppAlerts';
import NativeHaptics from '../specs/NativeHaptics';
import NativeKeystore from '../specs/NativeKeystore';
import { androidAppLifecycle } from './android-app-lifecycle';
import { androidClock } from './android-clock';
import { androidDatabase } from './android-database';
import { androidForegroundService } from './android-foreground-service';
import { androidKeyDerivation } from './android-key-derivation';
import { createAndroidPermissions } from './android-permissions';
import { androidRandom } from './android-random';

export function createAndroidCorePlatform(): CorePlatform {
  return {
    clock: androidClock,
    database: androidDatabase,
    keystore: NativeKeystore,
    keyValueStorage: AsyncStorage,
    foregroundService: androidForegroundService,
    appLifecycle: androidAppLifecycle,
    appAlerts: {
      showAlert: ({ id, title, text, link }) => NativeAppAlerts.showAlert(id, title, text, link),
    },
    haptics: NativeHaptics,
    permissions: createAndroidPermissions(Number(Platform.Version)),
    random: androidRandom,
    keyDerivation: androidKeyDerivation,
  };
}
