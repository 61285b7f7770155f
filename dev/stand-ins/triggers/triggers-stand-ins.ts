import type { TriggersPlatform } from '../../../src/platform/triggers';
import type { StandInEnvironment } from '../environment';

export type TriggersStandIns = TriggersPlatform;

export function createTriggersStandIns(
  _environment: StandInEnvironment,
  _standIns: object,
): TriggersStandIns {
  return {};
}
