import type { HostOptions } from '../create-host-stand-ins';

export type IntegrationsHost = object;

export function createIntegrationsHost(_options: HostOptions): IntegrationsHost {
  return {};
}
