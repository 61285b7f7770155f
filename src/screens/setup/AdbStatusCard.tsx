import type { JSX } from 'react';
import { useStore } from 'zustand';
import { useConfirm } from '../../components/ConfirmDialog';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useSnackbar } from '../../components/Snackbar';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { BACKEND_TILES } from './useBackendStates';

/** The state of a connection that has been set up, and the ways to end it. */
export function AdbStatusCard(): JSX.Element | null {
  const translate = useTranslate();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const runCommand = useCommandRunner();
  const { adb, status } = useRuntime().shell;
  const { adbState, adbTransport, knownTransports } = useStore(status);
  if (knownTransports.length === 0) {
    return null;
  }

  async function closePort(): Promise<void> {
    await adb.closeUsbPort();
    showSnackbar({ message: translate('setup.usb.portClosed') });
  }

  async function forgetConnection(): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('setup.adb.forgetTitle'),
      message: translate('setup.adb.forgetMessage'),
      confirmLabel: translate('setup.adb.forget'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await adb.forgetTransports();
    }
  }

  const offlineKey =
    adbState === 'connecting' ? 'setup.state.connecting' : 'setup.state.disconnected';
  const switchKey = knownTransports.length > 1 ? 'setup.adb.switchReady' : 'setup.adb.switchHint';
  return (
    <RowGroup>
      <ListRow
        icon={BACKEND_TILES.adb.icon}
        tileColor={BACKEND_TILES.adb.color}
        title={translate(adbTransport ? `setup.adb.connected.${adbTransport}` : offlineKey)}
        subtitle={translate(adbTransport ? switchKey : 'setup.adb.disconnected')}
        trailing={adbTransport ? <Icon name="check" color="success" /> : null}
      />
      {adbState === 'disconnected' && (
        <ListRow
          icon="refresh-cw"
          title={translate('setup.adb.reconnect')}
          titleColor="link"
          onPress={() => void adb.reconnect()}
        />
      )}
      {adbTransport !== null && knownTransports.includes('usb') && (
        <ListRow
          icon="lock"
          title={translate('setup.usb.closePort')}
          subtitle={translate('setup.usb.closePortHint')}
          titleColor="link"
          onPress={() => runCommand(closePort)}
        />
      )}
      <ListRow
        icon="unplug"
        title={translate('setup.adb.forget')}
        titleColor="danger"
        onPress={() => runCommand(forgetConnection)}
      />
    </RowGroup>
  );
}
