import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';

export type NetworkEffects = object;

export type NetworkFeature = Feature<NetworkEffects>;

export function createNetworkFeature(_core: CoreServices, _features: object): NetworkFeature {
  return { effects: {} };
}
