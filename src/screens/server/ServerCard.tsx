import { useCallback, useState, type JSX } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowContent, RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/Switch';
import { Text } from '../../components/Text';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { translate as translateText } from '../../i18n/i18n';
import { getErrorMessage } from '../../i18n/user-error';
import type { ServerStatus } from '../../server/local-server';
import { createRandomPin } from '../../server/pin-guard';
import { AddressField } from './AddressField';
import { DigitsSheet } from './DigitsSheet';

function describeStatus({ type }: ServerStatus, ssid: string | null | undefined): string {
  if (type === 'listening' && ssid) {
    return translateText('server.status.listeningOn', { name: ssid });
  }
  return translateText(`server.status.${type === 'portInUse' ? 'failed' : type}`);
}

export function ServerCard(): JSX.Element {
  const translate = useTranslate();
  const runCommand = useCommandRunner();
  const { server, device, triggers, platform } = useRuntime();
  const { localServer } = server;
  const config = useStore(localServer.state, (state) => state.config);
  const status = useStore(localServer.state, (state) => state.status);
  const [openSheet, setOpenSheet] = useState<'port' | 'pin' | null>(null);
  const [isPinVisible, setIsPinVisible] = useState(false);
  const pin = useAsyncData(useCallback(() => localServer.getPin(), [localServer]));
  const { data: network } = useAsyncData(
    useCallback(() => device.events.getState('network'), [device]),
    platform.localNetwork.subscribeToChanges,
  );
  const { data: exposingTriggers } = useAsyncData(
    useCallback(
      async () => [
        ...(await triggers.listActiveTriggers('localServer')),
        ...(await triggers.listActiveTriggers('webhook')),
      ],
      [triggers],
    ),
    triggers.subscribeToChanges,
  );
  const pinLabel = translate('server.pin');

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="server"
          tileColor="emerald"
          title={translate('server.enabled')}
          subtitle={describeStatus(status, network?.ssid)}
          value={config.isEnabled}
          onChange={(isEnabled) => runCommand(() => localServer.updateConfig({ isEnabled }))}
        />
        {status.type === 'listening' && (
          <RowContent>
            <AddressField url={status.url} />
          </RowContent>
        )}
        {'message' in status && (
          <RowContent>
            <Notice
              tone="danger"
              message={status.message}
              action={
                status.type === 'portInUse'
                  ? { label: translate('server.port.change'), onPress: () => setOpenSheet('port') }
                  : {
                      label: translate('common.retry'),
                      onPress: () => void localServer.applyConfig(),
                    }
              }
            />
          </RowContent>
        )}
        <ListRow
          title={translate('server.port')}
          value={<Text weight="mono">{config.port}</Text>}
          hasChevron
          onPress={() => setOpenSheet('port')}
        />
        <ListRow
          title={pinLabel}
          subtitle={pin.error && getErrorMessage(pin.error)}
          value={
            <Text weight="mono">
              {isPinVisible && pin.data
                ? `${pin.data.slice(0, 3)} ${pin.data.slice(3)}`
                : '••• •••'}
            </Text>
          }
          onPress={() => setOpenSheet('pin')}
          action={
            <IconButton
              icon={isPinVisible ? 'eye-off' : 'eye'}
              color="link"
              label={translate(isPinVisible ? 'common.hideValue' : 'common.showValue', {
                label: pinLabel,
              })}
              onPress={() => setIsPinVisible(!isPinVisible)}
              className="-mx-3"
            />
          }
        />
      </RowGroup>
      {status.type === 'listening' && exposingTriggers?.length === 0 && (
        <Notice tone="info" message={translate('server.noMacros')} />
      )}
      {openSheet === 'port' && (
        <DigitsSheet
          title={translate('server.port.change')}
          label={translate('server.port')}
          hint={translate('server.port.hint')}
          initialText={String(config.port)}
          maxLength={5}
          onSave={(text) => localServer.updateConfig({ port: Number(text) })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'pin' && (
        <DigitsSheet
          title={translate('server.pin.change')}
          label={pinLabel}
          hint={translate('server.pin.hint')}
          initialText=""
          maxLength={6}
          generator={{
            label: translate('server.pin.generate'),
            createText: () => createRandomPin(platform.random),
          }}
          onSave={(text) => localServer.setPin(text).then(pin.reload)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
