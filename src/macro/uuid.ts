import { hex } from '@scure/base';
import type { RandomSource } from '../platform/core';

/** Returns a version 4 UUID. */
export function createUuid(random: RandomSource): string {
  const bytes = random.getRandomBytes(16);
  bytes[6] = (bytes[6]! & 0x0f) | 0x40;
  bytes[8] = (bytes[8]! & 0x3f) | 0x80;
  return hex.encode(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
