import type { IntegrationsPlatform } from '../../platform/integrations';

export function createAndroidIntegrationsPlatform(): IntegrationsPlatform {
  return {};
}
