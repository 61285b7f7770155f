import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';

export type VisionEffects = object;

export type VisionFeature = Feature<VisionEffects>;

export function createVisionFeature(_core: CoreServices, _features: object): VisionFeature {
  return { effects: {} };
}
