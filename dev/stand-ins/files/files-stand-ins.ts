import type { FilesPlatform } from '../../../src/platform/files';
import type { StandInEnvironment } from '../environment';

export type FilesStandIns = FilesPlatform;

export function createFilesStandIns(
  { host }: StandInEnvironment,
  _standIns: object,
): FilesStandIns {
  return { fileSystem: host.fileSystem };
}
