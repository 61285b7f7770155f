import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';

export type AiEffects = object;

export type AiFeature = Feature<AiEffects>;

export function createAiFeature(_core: CoreServices, _features: object): AiFeature {
  return { effects: {} };
}
