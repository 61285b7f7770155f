import type { HostOptions } from '../create-host-stand-ins';

export type FilesHost = object;

export function createFilesHost(_options: HostOptions): FilesHost {
  return {};
}
