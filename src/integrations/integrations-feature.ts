import { UserError } from '../i18n/user-error';
import type { NetworkFeature } from '../network/network-feature';
import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';
import { ConnectionStore } from './connection-store';
import { needsConnection } from './connector';
import type { Connector } from './connector-schema';
import { ConnectorSession, type SessionOptions, type SessionServices } from './connector-session';

export interface IntegrationsEffects {
  integrations: { openSession(connector: Connector, timeoutMs: number): Promise<ConnectorSession> };
}

export interface IntegrationsFeature extends Feature<IntegrationsEffects> {
  connections: ConnectionStore;
  services: SessionServices;
  /** Rejects when the connector needs a connection and has none. */
  openSession(connector: Connector, options?: SessionOptions): Promise<ConnectorSession>;
}

export function createIntegrationsFeature(
  { platform }: CoreServices,
  { network }: { network: NetworkFeature; [featureName: string]: unknown },
): IntegrationsFeature {
  const connections = new ConnectionStore(platform.database, platform.keystore);
  const services = { platform, httpClient: network.httpClient, connections };

  const openSession: IntegrationsFeature['openSession'] = async (connector, options) => {
    const connection = await connections.findConnection(connector.id);
    if (!connection && needsConnection(connector)) {
      throw new UserError('integrations.error.notConnected', { service: connector.name });
    }
    return new ConnectorSession(services, connector, connection ?? { credentials: {} }, options);
  };

  return {
    connections,
    services,
    openSession,
    start: () => connections.loadRecords(),
    effects: {
      integrations: {
        createService: ({ signal, run }) => ({
          openSession: (connector, timeoutMs) =>
            openSession(connector, {
              signal,
              timeoutMs,
              registerSecret: (value) => run.registerSecret(value),
            }),
        }),
      },
    },
  };
}
