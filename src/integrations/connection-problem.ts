import { translate } from '../i18n/i18n';
import { findConnector } from './catalog';
import type { ConnectionRecords } from './connection-store';
import { getConnectorId, needsConnection } from './connector';

export interface ConnectionProblem {
  connectorId: string;
  message: string;
  /** The label of the button that opens the connector's screen. */
  fixLabel: string;
}

/** Says why a step of actionType cannot reach its service yet. Loads no connector for other steps. */
export function findConnectionProblem(
  actionType: string,
  records: ConnectionRecords,
): ConnectionProblem | undefined {
  const connectorId = getConnectorId(actionType);
  const connector = connectorId && findConnector(connectorId);
  if (!connector || !needsConnection(connector) || records[connector.id]?.status === 'connected') {
    return undefined;
  }
  const isExpired = records[connector.id] !== undefined;
  const values = { service: connector.name };
  return {
    connectorId: connector.id,
    message: translate(
      isExpired ? 'integrations.problem.expired' : 'integrations.problem.missing',
      values,
    ),
    fixLabel: translate(
      isExpired ? 'integrations.reconnectService' : 'integrations.connectService',
      values,
    ),
  };
}
