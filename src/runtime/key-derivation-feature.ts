import type { KeyDerivation } from '../platform/core';
import type { CoreServices } from './core-services';
import type { Feature } from './feature';

export interface KeyDerivationEffects {
  keyDerivation: KeyDerivation;
}

export type KeyDerivationFeature = Feature<KeyDerivationEffects>;

export function createKeyDerivationFeature({ platform }: CoreServices): KeyDerivationFeature {
  return {
    effects: { keyDerivation: { isReadOnly: true, createService: () => platform.keyDerivation } },
  };
}
