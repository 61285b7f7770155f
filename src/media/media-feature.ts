import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';

export type MediaEffects = object;

export type MediaFeature = Feature<MediaEffects>;

export function createMediaFeature(_core: CoreServices, _features: object): MediaFeature {
  return { effects: {} };
}
