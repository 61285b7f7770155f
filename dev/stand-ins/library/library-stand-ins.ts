import type { LibraryPlatform } from '../../../src/platform/library';
import type { StandInEnvironment } from '../environment';

export type LibraryStandIns = LibraryPlatform;

export function createLibraryStandIns(
  _environment: StandInEnvironment,
  _standIns: object,
): LibraryStandIns {
  return {};
}
