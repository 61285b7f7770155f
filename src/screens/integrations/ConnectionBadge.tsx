import type { JSX } from 'react';
import { Badge } from '../../components/Badge';
import { useTranslate } from '../../hooks/useTranslate';
import type { ConnectionRecord } from '../../integrations/connection-store';
import { needsConnection } from '../../integrations/connector';
import type { Connector } from '../../integrations/connector-schema';

export interface ConnectionBadgeProps {
  connector: Connector;
  record: ConnectionRecord | undefined;
}

export function ConnectionBadge({ connector, record }: ConnectionBadgeProps): JSX.Element | null {
  const translate = useTranslate();
  if (record) {
    const tone = record.status === 'connected' ? 'success' : 'warning';
    return <Badge label={translate(`integrations.status.${record.status}`)} tone={tone} />;
  }
  return needsConnection(connector) ? null : (
    <Badge label={translate('integrations.status.ready')} hasDot={false} />
  );
}
