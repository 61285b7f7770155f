import { useEffect, useState, type JSX } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { getErrorMessage } from '../../i18n/user-error';
import type { RouteProps } from '../../navigation/route-types';
import type { AdbTransport } from '../../platform/shell';
import { AdbStatusCard } from './AdbStatusCard';
import { UsbGuide } from './UsbGuide';

import { WifiGuide } from './WifiGuide';

const TRANSPORTS = ['wifi', 'usb'] as const;

export function AdbSetupScreen({ navigation }: RouteProps<'AdbSetup'>): JSX.Element {
  const translate = useTranslate();
  const runCommand = useCommandRunner();
  const { shell, platform } = useRuntime();
  const { adbState, adbTransport, rootState } = useStore(shell.status);
  const [transport, setTransport] = useState<AdbTransport>(adbTransport ?? 'wifi');
  const [usbError, setUsbError] = useState<string>();
  const [areNotificationsOff, setAreNotificationsOff] = useState(false);
  const isConnected = adbTransport === transport;

  useEffect(() => () => runCommand(() => shell.pairing.endPairing()), [shell, runCommand]);

  async function startPairing(): Promise<void> {
    const canEnterCode =
      rootState === 'granted' ||
      (await platform.permissions.requestPermission('notifications')) === 'granted';
    setAreNotificationsOff(!canEnterCode);
    if (canEnterCode) {
      await shell.pairing.beginPairing();
    }
  }

  function connectUsb(): void {
    setUsbError(undefined);
    shell.adb.setUpTransport('usb').catch((error) => setUsbError(getErrorMessage(error)));
  }

  const guideButtons = {
    wifi: { label: translate('setup.wifi.start'), onPress: () => runCommand(startPairing) },
    usb: { label: translate('setup.usb.connect'), onPress: connectUsb },
  };
  const doneButton = { label: translate('common.done'), onPress: () => navigation.goBack() };

  return (
    <Screen
      header={<Header title={translate('setup.adb.screenTitle')} />}
      footer={
        <Button
          {...(isConnected ? doneButton : guideButtons[transport])}
          isBusy={adbState === 'connecting'}
          className="flex-1"
        />
      }
    >
      <AdbStatusCard />
      <SegmentedControl
        label={translate('setup.adb.method')}
        options={TRANSPORTS.map((value) => ({ value, label: translate(`setup.adb.${value}`) }))}
        value={transport}
        onChange={setTransport}
      />
      {transport === 'wifi' && !isConnected && areNotificationsOff && (
        <Notice
          tone="warning"
          message={translate('setup.wifi.notificationsOff')}
          action={{
            label: translate('setup.wifi.allowNotifications'),
            onPress: () => runCommand(() => platform.permissions.openAppSettings()),
          }}
        />
      )}
      {transport === 'usb' && usbError ? <Notice tone="danger" message={usbError} /> : null}
      {transport === 'usb' && !isConnected && <UsbGuide />}
      {transport === 'usb' && (
        <Notice tone="warning" message={translate('setup.usb.portWarning')} />
      )}
      {transport === 'wifi' && !isConnected && <WifiGuide />}
      {transport === 'wifi' && isConnected && (
        <Notice tone="success" message={translate('setup.wifi.paired')} />
      )}
    </Screen>
  );
}
