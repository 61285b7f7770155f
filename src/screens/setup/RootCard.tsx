import type { JSX } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { BackendCard } from './BackendCard';
import type { BackendState } from './useBackendStates';

export function RootCard({ state }: { state: BackendState }): JSX.Element {
  const translate = useTranslate();
  const { shell, settings } = useRuntime();
  const runCommand = useCommandRunner();
  return (
    <BackendCard
      name="root"
      state={state}
      action={{
        label: translate('setup.grant'),
        accessibilityLabel: translate('setup.grantNamed', { name: translate('setup.root.title') }),
        onPress: () => runCommand(() => shell.root.grantAccess()),
      }}
    >
      {state === 'denied' && <Notice tone="warning" message={translate('setup.root.denied')} />}
      {state === 'missing' && <Notice message={translate('setup.root.missing')} />}
      {(state === 'ready' || state === 'denied') && (
        <Button
          label={translate('setup.root.turnOff')}
          variant="neutral"
          size="compact"
          onPress={() => runCommand(() => settings.updateSettings({ rootOptIn: false }))}
        />
      )}
    </BackendCard>
  );
}
