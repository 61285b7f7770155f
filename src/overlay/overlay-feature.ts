import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';

export type OverlayEffects = object;

export type OverlayFeature = Feature<OverlayEffects>;

export function createOverlayFeature(_core: CoreServices, _features: object): OverlayFeature {
  return { effects: {} };
}
