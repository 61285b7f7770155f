import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';

export type LibraryEffects = object;

export type LibraryFeature = Feature<LibraryEffects>;

export function createLibraryFeature(_core: CoreServices, _features: object): LibraryFeature {
  return { effects: {} };
}
