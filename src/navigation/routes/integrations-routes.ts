import { ConnectorScreen } from '../../screens/integrations/ConnectorScreen';
import type { ScreenMap } from '../route-types';

export type IntegrationsParamList = { Connector: { connectorId: string } };

export const integrationsScreens: ScreenMap<IntegrationsParamList> = {
  Connector: { component: ConnectorScreen },
};
