import type { JSX } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { BackendCard } from './BackendCard';
import type { BackendState } from './useBackendStates';

export function AdbCard({ state }: { state: BackendState }): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const { adb, status } = useRuntime().shell;
  const { adbTransport, knownTransports } = useStore(status);
  const openGuide = (): void => navigation.navigate('AdbSetup');
  return (
    <BackendCard
      name="adb"
      state={state}
      description={adbTransport ? translate(`setup.adb.connected.${adbTransport}`) : undefined}
      action={
        state === 'disconnected'
          ? { label: translate('setup.adb.reconnect'), onPress: () => void adb.reconnect() }
          : { label: translate('setup.adb.pair'), onPress: openGuide }
      }
    >
      {state === 'disconnected' && (
        <Notice tone="warning" message={translate('setup.adb.disconnected')} />
      )}
      {knownTransports.length > 0 && (
        <Button
          label={translate('setup.adb.manage')}
          variant="neutral"
          size="compact"
          onPress={openGuide}
        />
      )}
    </BackendCard>
  );
}
