import { scryptSync } from 'node:crypto';
import type { KeyDerivation } from '../../../src/platform/core';

export interface CoreHost {
  keyDerivation: KeyDerivation;
}

export function createCoreHost(): CoreHost {
  return {
    keyDerivation: {
      deriveKey: async (passphrase, salt) =>
        new Uint8Array(scryptSync(passphrase, salt, 32, { N: 16_384, r: 8, p: 1 })),
    },
  };
}
