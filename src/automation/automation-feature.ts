import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';

export type AutomationEffects = object;

export type AutomationFeature = Feature<AutomationEffects>;

export function createAutomationFeature(_core: CoreServices, _features: object): AutomationFeature {
  return { effects: {} };
}
