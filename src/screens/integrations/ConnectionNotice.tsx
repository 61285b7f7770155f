import type { JSX } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { findConnectionProblem } from '../../integrations/connection-problem';

/** "Connect Telegram first", on the form of a step whose service is not connected. */
export function ConnectionNotice({ actionType }: { actionType: string }): JSX.Element | null {
  const navigation = useAppNavigation();
  const records = useStore(useRuntime().integrations.connections.records);
  const problem = findConnectionProblem(actionType, records);
  return problem ? (
    <Notice
      tone="warning"
      icon="plug"
      message={problem.message}
      action={{
        label: problem.fixLabel,
        onPress: () => navigation.navigate('Connector', { connectorId: problem.connectorId }),
      }}
    />
  ) : null;
}
