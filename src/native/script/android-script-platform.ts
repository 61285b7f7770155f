import type { ScriptPlatform } from '../../platform/script';

export function createAndroidScriptPlatform(): ScriptPlatform {
  return {};
}
