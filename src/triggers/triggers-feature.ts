import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';

export type TriggersEffects = object;

export type TriggersFeature = Feature<TriggersEffects>;

export function createTriggersFeature(_core: CoreServices, _features: object): TriggersFeature {
  return { effects: {} };
}
