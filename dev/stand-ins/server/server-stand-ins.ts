import type { ServerPlatform } from '../../../src/platform/server';
import type { StandInEnvironment } from '../environment';

export type ServerStandIns = ServerPlatform;

export function createServerStandIns(
  _environment: StandInEnvironment,
  _standIns: object,
): ServerStandIns {
  return {};
}
