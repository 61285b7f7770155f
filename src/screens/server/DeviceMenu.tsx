import { useCallback, useState, type JSX } from 'react';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { useConfirm } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useSnackbar } from '../../components/Snackbar';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { previewValue } from '../../macro/values/value-preview';
import { getErrorCode } from '../../platform/platform-error';
import type { DeviceEntry } from '../../server/lan/lan-devices';
import { FileBrowserSheet } from '../files/FileBrowserSheet';

export interface DeviceMenuProps {
  device: DeviceEntry;
  onClose(): void;
}

/** Chooses what to send to a paired device. Mount it while it is open. */
export function DeviceMenu({ device, onClose }: DeviceMenuProps): JSX.Element {
  const translate = useTranslate();
  const runCommand = useCommandRunner();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { server, library, files, globals, macroRepository } = useRuntime();
  const [kind, setKind] = useState<'macro' | 'file' | 'variable'>();
  const { data: macros = [] } = useAsyncData(
    useCallback(() => macroRepository.listSummaries(), [macroRepository]),
  );
  const variableNames = globals.store.listNames();
  const isAway = device.address === null;

  function startTransfer(sendItem: () => Promise<void>): void {
    runCommand(() =>
      sendItem().catch((error: unknown) => {
        if (getErrorCode(error) !== 'CANCELLED') {
          throw error;
        }
      }),
    );
  }

  async function sendMacro(macroId: string): Promise<void> {
    const { text, redactedNames } = await library.exportMacro(macroId);
    if (redactedNames.length > 0) {
      showSnackbar({ message: translate('lan.send.secretsRemoved') });
    }
    await server.transfers.sendText(
      device,
      'macro',
      macros.find(({ id }) => id === macroId)!.name,
      text,
    );
  }

  async function forgetDevice(): Promise<void> {
    onClose();
    const isConfirmed = await confirm({
      title: translate('lan.forget.title', { name: device.name }),
      message: translate('lan.forget.message'),
      confirmLabel: translate('lan.forget.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await server.devices.removePairedDevice(device.id);
    }
  }

  switch (kind) {
    case 'macro':
      return (
        <ChoiceSheet
          isOpen
          onClose={onClose}
          title={translate('lan.send.macro')}
          options={macros.map(({ id, name, icon, color }) => ({
            value: id,
            label: name,
            icon,
            tileColor: color,
          }))}
          onChange={(macroId) => startTransfer(() => sendMacro(macroId))}
        />
      );
    case 'variable':
      return (
        <ChoiceSheet
          isOpen
          onClose={onClose}
          title={translate('lan.send.variable')}
          options={variableNames.map((name) => ({
            value: name,
            label: name,
            description: previewValue(globals.store.findValue(name) ?? null, 60),
          }))}
          onChange={(name) =>
            startTransfer(() =>
              server.transfers.sendText(
                device,
                'variable',
                name,
                JSON.stringify(globals.store.findValue(name) ?? null),
              ),
            )
          }
        />
      );
    case 'file':
      return (
        <FileBrowserSheet
          settings={{}}
          onClose={onClose}
          onSelect={(path) =>
            startTransfer(() =>
              files.withFiles((reader) => server.transfers.sendFile(device, reader, path)),
            )
          }
        />
      );
    default:
      return (
        <Sheet
          isOpen
          onClose={onClose}
          body="rows"
          title={device.name}
          subtitle={translate(isAway ? 'lan.pairedAway' : 'lan.paired')}
        >
          <ListRow
            icon="workflow"
            title={translate('lan.send.macro')}
            subtitle={macros.length === 0 ? translate('lan.send.noMacros') : undefined}
            isDisabled={isAway || macros.length === 0}
            onPress={() => setKind('macro')}
          />
          <ListRow
            icon="file"
            title={translate('lan.send.file')}
            isDisabled={isAway}
            onPress={() => setKind('file')}
          />
          <ListRow
            icon="braces"
            title={translate('lan.send.variable')}
            subtitle={variableNames.length === 0 ? translate('lan.send.noVariables') : undefined}
            isDisabled={isAway || variableNames.length === 0}
            onPress={() => setKind('variable')}
          />
          <ListRow
            icon="link-off"
            titleColor="danger"
            title={translate('lan.forget')}
            onPress={() => runCommand(forgetDevice)}
          />
        </Sheet>
      );
  }
}
