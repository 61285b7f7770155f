import type { ShellPlatform } from '../../../src/platform/shell';
import type { StandInEnvironment } from '../environment';

export type ShellStandIns = ShellPlatform;

export function createShellStandIns(
  _environment: StandInEnvironment,
  _standIns: object,
): ShellStandIns {
  return {};
}
