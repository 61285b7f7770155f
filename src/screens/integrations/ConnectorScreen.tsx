import { useCallback, useState, type JSX } from 'react';
import { useStore } from 'zustand';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';
import { findConnector } from '../../integrations/catalog';
import { needsConnection } from '../../integrations/connector';
import type { RouteProps } from '../../navigation/route-types';
import { ConnectForm } from './ConnectForm';
import { ConnectionOverview } from './ConnectionOverview';

/** The form of a service that is not connected yet, and otherwise its state. */
export function ConnectorScreen({ route }: RouteProps<'Connector'>): JSX.Element | null {
  const { connectorId } = route.params;
  const { connections } = useRuntime().integrations;
  const record = useStore(connections.records, (records) => records[connectorId]);
  const [isEditing, setIsEditing] = useState(false);
  // When the keystore cannot be read, the form starts empty and replaces the connection.
  const { data: savedConnection } = useAsyncData(
    useCallback(
      async () => record && connections.findConnection(connectorId),
      [connections, connectorId, record],
    ),
  );
  const connector = findConnector(connectorId);
  if (!connector) {
    return null;
  }
  return isEditing || (!record && needsConnection(connector)) ? (
    <ConnectForm
      connector={connector}
      savedConnection={record && savedConnection}
      onConnected={() => setIsEditing(false)}
      onCancel={isEditing ? () => setIsEditing(false) : undefined}
    />
  ) : (
    <ConnectionOverview connector={connector} record={record} onEdit={() => setIsEditing(true)} />
  );
}
