import type { Platform } from '../platform/platform';
import { createAndroidAiPlatform } from './ai/android-ai-platform';
import { createAndroidAutomationPlatform } from './automation/android-automation-platform';
import { createAndroidBillingPlatform } from './billing/android-billing-platform';
import { createAndroidCorePlatform } from './core/android-core-platform';
import { createAndroidDevicePlatform } from './device/android-device-platform';
import { createAndroidFilesPlatform } from './files/android-files-platform';
import { createAndroidIntegrationsPlatform } from './integrations/android-integrations-platform';
import { createAndroidLibraryPlatform } from './library/android-library-platform';
import { createAndroidMediaPlatform } from './media/android-media-platform';
import { createAndroidNetworkPlatform } from './network/android-network-platform';
import { createAndroidOverlayPlatform } from './overlay/android-overlay-platform';
import { createAndroidScriptPlatform } from './script/android-script-platform';
import { createAndroidServerPlatform } from './server/android-server-platform';
import { createAndroidShellPlatform } from './shell/android-shell-platform';
import { createAndroidTriggersPlatform } from './triggers/android-triggers-platform';
import { createAndroidVisionPlatform } from './vision/android-vision-platform';

export function createAndroidPlatform(): Platform {
  return {
    ...createAndroidCorePlatform(),
    ...createAndroidBillingPlatform(),
    ...createAndroidFilesPlatform(),
    ...createAndroidNetworkPlatform(),
    ...createAndroidShellPlatform(),
    ...createAndroidDevicePlatform(),
    ...createAndroidOverlayPlatform(),
    ...createAndroidAutomationPlatform(),
    ...createAndroidVisionPlatform(),
    ...createAndroidScriptPlatform(),
    ...createAndroidMediaPlatform(),
    ...createAndroidLibraryPlatform(),
    ...createAndroidTriggersPlatform(),
    ...createAndroidAiPlatform(),
    ...createAndroidIntegrationsPlatform(),
    ...createAndroidServerPlatform(),
  };
}
