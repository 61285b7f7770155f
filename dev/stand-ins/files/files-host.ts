import type { FileSystem } from '../../../src/platform/files';
import type { HostOptions } from '../create-host-stand-ins';
import { createNodeFileSystem } from './node-file-system';

export interface FilesHost {
  fileSystem: FileSystem;
}

export function createFilesHost({ filesDirectory }: HostOptions): FilesHost {
  return { fileSystem: createNodeFileSystem(filesDirectory) };
}
