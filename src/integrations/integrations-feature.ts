import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';

export type IntegrationsEffects = object;

export type IntegrationsFeature = Feature<IntegrationsEffects>;

export function createIntegrationsFeature(
  _core: CoreServices,
  _features: object,
): IntegrationsFeature {
  return { effects: {} };
}
