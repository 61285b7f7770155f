import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';

export type ServerEffects = object;

export type ServerFeature = Feature<ServerEffects>;

export function createServerFeature(_core: CoreServices, _features: object): ServerFeature {
  return { effects: {} };
}
