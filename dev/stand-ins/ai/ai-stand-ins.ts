import type { AiPlatform } from '../../../src/platform/ai';
import type { StandInEnvironment } from '../environment';

export type AiStandIns = AiPlatform;

export function createAiStandIns(_environment: StandInEnvironment, _standIns: object): AiStandIns {
  return {};
}
