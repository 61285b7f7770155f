import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';

export type ShellEffects = object;

export type ShellFeature = Feature<ShellEffects>;

export function createShellFeature(_core: CoreServices, _features: object): ShellFeature {
  return { effects: {} };
}
