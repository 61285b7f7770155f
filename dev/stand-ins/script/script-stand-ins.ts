import type { ScriptPlatform } from '../../../src/platform/script';
import type { StandInEnvironment } from '../environment';

export type ScriptStandIns = ScriptPlatform;

export function createScriptStandIns(
  _environment: StandInEnvironment,
  _standIns: object,
): ScriptStandIns {
  return {};
}
