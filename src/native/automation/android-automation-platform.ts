import type { AutomationPlatform } from '../../platform/automation';

export function createAndroidAutomationPlatform(): AutomationPlatform {
  return {};
}
