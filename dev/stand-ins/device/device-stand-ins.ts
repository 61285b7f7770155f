import type { DevicePlatform } from '../../../src/platform/device';
import type { StandInEnvironment } from '../environment';

export type DeviceStandIns = DevicePlatform;

export function createDeviceStandIns(
  _environment: StandInEnvironment,
  _standIns: object,
): DeviceStandIns {
  return {};
}
