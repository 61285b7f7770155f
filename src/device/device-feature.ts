import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';

export type DeviceEffects = object;

export type DeviceFeature = Feature<DeviceEffects>;

export function createDeviceFeature(_core: CoreServices, _features: object): DeviceFeature {
  return { effects: {} };
}
