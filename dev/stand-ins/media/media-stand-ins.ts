import type { MediaPlatform } from '../../../src/platform/media';
import type { StandInEnvironment } from '../environment';

export type MediaStandIns = MediaPlatform;

export function createMediaStandIns(
  _environment: StandInEnvironment,
  _standIns: object,
): MediaStandIns {
  return {};
}
