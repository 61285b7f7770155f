import type { HostOptions } from '../create-host-stand-ins';

export type ScriptHost = object;

export function createScriptHost(_options: HostOptions): ScriptHost {
  return {};
}
