import type { HostOptions } from '../create-host-stand-ins';

export type VisionHost = object;

export function createVisionHost(_options: HostOptions): VisionHost {
  return {};
}
