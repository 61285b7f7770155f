import type { AutomationPlatform } from '../../../src/platform/automation';
import type { StandInEnvironment } from '../environment';

export type AutomationStandIns = AutomationPlatform;

export function createAutomationStandIns(
  _environment: StandInEnvironment,
  _standIns: object,
): AutomationStandIns {
  return {};
}
