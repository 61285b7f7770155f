import type { HostOptions } from '../create-host-stand-ins';

export type ServerHost = object;

export function createServerHost(_options: HostOptions): ServerHost {
  return {};
}
