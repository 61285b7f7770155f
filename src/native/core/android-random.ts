import { base64 } from '@scure/base';
import type { RandomSource } from '../../platform/core';
import NativeRandom from '../specs/NativeRandom';

export const androidRandom: RandomSource = {
  getRandomBytes: (byteCount) => base64.decode(NativeRandom.getRandomBase64(byteCount)),
};
