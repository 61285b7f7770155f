import { useEffect, type JSX } from 'react';
import { useStore } from 'zustand';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { logWarning } from '../../runtime/run-alerts';
import { DeviceList } from './DeviceList';
import { InboxList } from './InboxList';
import { PairingSheet } from './PairingSheet';
import { RequestList } from './RequestList';
import { ServerCard } from './ServerCard';
import { TransferList } from './TransferList';

export function ServerScreen(): JSX.Element {
  const translate = useTranslate();
  const { devices, pairing } = useRuntime().server;
  const hasNoNetwork = useStore(devices.state, ({ status }) => status.type === 'noNetwork');

  // Other devices can ask to pair only while this screen is open.
  useEffect(() => {
    const lease = devices.acquireLease(true);
    return () => {
      pairing.closePairing().catch(logWarning);
      lease.release();
    };
  }, [devices, pairing]);

  return (
    <Screen header={<Header title={translate('server.title')} />}>
      {hasNoNetwork && (
        <Notice
          tone="warning"
          icon="wifi-off"
          title={translate('server.noNetwork.title')}
          message={translate('server.noNetwork.message')}
        />
      )}
      <ServerCard />
      <InboxList />
      <TransferList />
      <DeviceList />
      <RequestList />
      <PairingSheet />
    </Screen>
  );
}
