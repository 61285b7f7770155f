import type { JSX } from 'react';
import { useStore } from 'zustand';
import type { ServiceBehavior } from '../../stand-ins/integrations/service-server';
import { Panel } from '../Panel';
import type { PreviewProps } from '../preview-props';

const BEHAVIOR_LABELS: Record<ServiceBehavior, string> = {
  ok: '200 with sample data',
  unauthorized: '401 Unauthorized',
  rateLimited: '429 Too Many Requests',
  timeout: 'Nothing (timeout)',
};

export function IntegrationsPanel({ platform: { simulatedServices } }: PreviewProps): JSX.Element {
  const { behavior, requests } = useStore(simulatedServices);
  return (
    <Panel title="Integrations">
      <p>A loopback server stands in for every service and accepts any credentials.</p>
      <label>
        Services answer
        <select
          value={behavior}
          onChange={(event) =>
            simulatedServices.setState({ behavior: event.target.value as ServiceBehavior })
          }
        >
          {Object.entries(BEHAVIOR_LABELS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
      {requests.slice(-5).map(({ method, url, body }, index) => (
        <code key={index} style={{ overflowWrap: 'anywhere' }}>
          {method} {url} {body?.slice(0, 200)}
        </code>
      ))}
    </Panel>
  );
}
