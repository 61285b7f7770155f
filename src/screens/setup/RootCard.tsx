import type { JSX } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { BackendCard } from './BackendCard';
import type { BackendState } from './useBackendStates';
import { useReportedTask } from './useReportedTask';

export function RootCard({ state }: { state: BackendState }): JSX.Element {
  const translate = useTranslate();
  const { shell, settings } = useRuntime();
  const reportTask = useReportedTask();
  return (
    <BackendCard
      name="root"
      state={state}
      action={{
        label: translate('setup.grant'),
        accessibilityLabel: translate('setup.grantNamed', { name: translate('setup.root.title') }),
        onPress: () => reportTask(shell.root.grantAccess()),
      }}
    >
      {state === 'denied' && <Notice tone="warning" message={translate('setup.root.denied')} />}
      {state === 'missing' && <Notice message={translate('setup.root.missing')} />}
      {(state === 'ready' || state === 'denied') && (
        <Button
          label={translate('setup.root.turnOff')}
          variant="neutral"
          size="compact"
          onPress={() => reportTask(settings.updateSettings({ rootOptIn: false }))}
        />
      )}
    </BackendCard>
  );
}
