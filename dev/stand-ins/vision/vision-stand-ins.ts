import type { VisionPlatform } from '../../../src/platform/vision';
import type { StandInEnvironment } from '../environment';

export type VisionStandIns = VisionPlatform;

export function createVisionStandIns(
  _environment: StandInEnvironment,
  _standIns: object,
): VisionStandIns {
  return {};
}
