import type { HostOptions } from '../create-host-stand-ins';

export type ShellHost = object;

export function createShellHost(_options: HostOptions): ShellHost {
  return {};
}
