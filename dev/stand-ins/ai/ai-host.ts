import type { HostOptions } from '../create-host-stand-ins';

export type AiHost = object;

export function createAiHost(_options: HostOptions): AiHost {
  return {};
}
