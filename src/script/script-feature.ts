import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';

export type ScriptEffects = object;

export type ScriptFeature = Feature<ScriptEffects>;

export function createScriptFeature(_core: CoreServices, _features: object): ScriptFeature {
  return { effects: {} };
}
