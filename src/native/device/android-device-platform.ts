import type { DevicePlatform } from '../../platform/device';

export function createAndroidDevicePlatform(): DevicePlatform {
  return {};
}
