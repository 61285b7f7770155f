import type { IntegrationsPlatform } from '../../../src/platform/integrations';
import type { StandInEnvironment } from '../environment';

export type IntegrationsStandIns = IntegrationsPlatform;

export function createIntegrationsStandIns(
  _environment: StandInEnvironment,
  _standIns: object,
): IntegrationsStandIns {
  return {};
}
