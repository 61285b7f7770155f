import { base64 } from '@scure/base';
import type { KeyDerivation } from '../../platform/core';
import NativeKeyDerivation from '../specs/NativeKeyDerivation';

export const androidKeyDerivation: KeyDerivation = {
  deriveKey: async (passphrase, salt) =>
    base64.decode(
      await NativeKeyDerivation.deriveKey(base64.encode(passphrase), base64.encode(salt)),
    ),
};
