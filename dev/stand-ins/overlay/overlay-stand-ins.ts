import type { OverlayPlatform } from '../../../src/platform/overlay';
import type { StandInEnvironment } from '../environment';

export type OverlayStandIns = OverlayPlatform;

export function createOverlayStandIns(
  _environment: StandInEnvironment,
  _standIns: object,
): OverlayStandIns {
  return {};
}
