import { useState, type JSX } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { SwitchRow } from '../../components/Switch';
import { Text } from '../../components/Text';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { listDeviceEntries, type DeviceEntry } from '../../server/lan/lan-devices';
import { DeviceMenu } from './DeviceMenu';

/** Anyone on the network can advertise devices, so their number is capped. */
const MAX_ROW_COUNT = 30;

function DeviceRow({
  device,
  onOpenMenu,
}: {
  device: DeviceEntry;
  onOpenMenu(): void;
}): JSX.Element {
  const translate = useTranslate();
  const runCommand = useCommandRunner();
  const { pairing } = useRuntime().server;
  const { id, name, isPaired, address } = device;
  if (!isPaired) {
    return (
      <ListRow
        icon="smartphone"
        tileColor="slate"
        title={name}
        subtitle={translate('lan.notPaired')}
        button={
          <Button
            size="compact"
            variant="neutral"
            label={translate('lan.pair')}
            accessibilityLabel={translate('lan.pairWith', { name })}
            onPress={() => runCommand(() => pairing.startPairing(id))}
          />
        }
      />
    );
  }
  const isNearby = address !== null;
  return (
    <ListRow
      icon="smartphone"
      tileColor={isNearby ? 'sky' : 'slate'}
      title={name}
      subtitle={translate(isNearby ? 'lan.paired' : 'lan.pairedAway')}
      hasChevron={!isNearby}
      onPress={onOpenMenu}
      button={
        isNearby && (
          <Button
            size="compact"
            variant="soft"
            label={translate('lan.send')}
            accessibilityLabel={translate('lan.sendTo', { name })}
            onPress={onOpenMenu}
          />
        )
      }
    />
  );
}

export function DeviceList(): JSX.Element | null {
  const translate = useTranslate();
  const runCommand = useCommandRunner();
  const { devices } = useRuntime().server;
  const state = useStore(devices.state);
  const [menuDeviceId, setMenuDeviceId] = useState<string | null>(null);
  const { status, config } = state;
  const entries = listDeviceEntries(state).slice(0, MAX_ROW_COUNT);
  const menuDevice = entries.find(({ id }) => id === menuDeviceId);
  if (status.type === 'noNetwork' && entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        title={translate('lan.devices')}
        trailing={
          status.type === 'active' && (
            <View className="flex-row items-center gap-1.5">
              <Icon name="radar" color="muted" size={14} />
              <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
                {translate('lan.searching')}
              </Text>
            </View>
          )
        }
      />
      {status.type === 'failed' && (
        <Notice
          tone="danger"
          message={status.message}
          action={{ label: translate('common.retry'), onPress: () => void devices.applyConfig() }}
        />
      )}
      <RowGroup>
        {entries.length === 0 && (
          <ListRow
            icon="radar"
            title={translate('lan.empty.title')}
            subtitle={translate('lan.empty.message')}
          />
        )}
        {entries.map((device) => (
          <DeviceRow
            key={device.id}
            device={device}
            onOpenMenu={() => setMenuDeviceId(device.id)}
          />
        ))}
        {config.pairedDevices.length > 0 && (
          <SwitchRow
            title={translate('lan.background')}
            subtitle={translate('lan.background.hint')}
            value={config.isReceivingInBackground}
            onChange={(isReceivingInBackground) =>
              runCommand(() => devices.updateConfig({ isReceivingInBackground }))
            }
          />
        )}
      </RowGroup>
      {status.type === 'active' && (
        <Text variant="caption" color="muted" className="px-1">
          {translate('lan.visibleAs', { name: status.deviceName })}
        </Text>
      )}
      {menuDevice?.isPaired && (
        <DeviceMenu device={menuDevice} onClose={() => setMenuDeviceId(null)} />
      )}
    </>
  );
}
