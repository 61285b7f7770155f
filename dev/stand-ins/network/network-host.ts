import type { HostOptions } from '../create-host-stand-ins';

export type NetworkHost = object;

export function createNetworkHost(_options: HostOptions): NetworkHost {
  return {};
}
