import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';

export type FilesEffects = object;

export type FilesFeature = Feature<FilesEffects>;

export function createFilesFeature(_core: CoreServices, _features: object): FilesFeature {
  return { effects: {} };
}
