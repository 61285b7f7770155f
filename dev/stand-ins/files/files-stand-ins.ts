import type { FilesPlatform } from '../../../src/platform/files';
import type { StandInEnvironment } from '../environment';

export type FilesStandIns = FilesPlatform;

export function createFilesStandIns(
  _environment: StandInEnvironment,
  _standIns: object,
): FilesStandIns {
  return {};
}
