import type { TriggersPlatform } from '../../platform/triggers';

export function createAndroidTriggersPlatform(): TriggersPlatform {
  return {};
}
