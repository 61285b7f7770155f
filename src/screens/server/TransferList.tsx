import mime from 'mime';
import type { JSX } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, type IconProps } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { getFileName } from '../../files/user-path';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { formatByteSize } from '../../i18n/format';
import { translate as translateText } from '../../i18n/i18n';
import type { Transfer } from '../../server/lan/lan-transfers';

const STATUS_ICONS: Record<Transfer['status'], IconProps> = {
  active: { name: 'arrow-up-down', color: 'link' },
  done: { name: 'circle-check', color: 'success' },
  cancelled: { name: 'circle-minus', color: 'muted' },
  failed: { name: 'circle-x', color: 'danger' },
};

function describeTransfer({
  status,
  direction,
  device: { name },
  item,
  transferredBytes,
  errorMessage,
}: Transfer): string {
  const total = formatByteSize(item.sizeBytes);
  switch (status) {
    case 'active':
      return [
        translateText(direction === 'sent' ? 'lan.transfer.sending' : 'lan.transfer.receiving', {
          name,
        }),
        translateText('lan.transfer.progress', {
          transferred: formatByteSize(transferredBytes),
          total,
        }),
      ].join(' · ');
    case 'done':
      return `${translateText(`lan.transfer.${direction}`, { name })} · ${total}`;
    case 'cancelled':
      return translateText('lan.transfer.cancelled');
    case 'failed':
      return errorMessage;
  }
}

function TransferRow({ transfer }: { transfer: Transfer }): JSX.Element {
  const translate = useTranslate();
  const runCommand = useCommandRunner();
  const { server, files, platform } = useRuntime();
  const { sessionId, status, item, transferredBytes, path } = transfer;
  const name = path ?? (item.name || translate('lan.transfer.data'));

  function shareFile(userPath: string): Promise<void> {
    const fileName = getFileName(userPath);
    const mimeType = mime.getType(fileName) ?? 'application/octet-stream';
    return files.withFiles((reader) =>
      reader.withLocalPath(userPath, (localPath) =>
        platform.sharing.shareFile({ path: localPath, fileName, mimeType }),
      ),
    );
  }

  const action =
    status === 'active' ? (
      <IconButton
        icon="x"
        color="muted"
        iconSize={18}
        label={translate('lan.transfer.cancel', { name })}
        onPress={() => server.transfers.cancelTransfer(sessionId)}
        className="-mx-3"
      />
    ) : (
      path !== null && (
        <IconButton
          icon="share-2"
          color="link"
          iconSize={20}
          label={translate('lan.transfer.share', { name })}
          onPress={() => runCommand(() => shareFile(path))}
          className="-mx-3"
        />
      )
    );
  return (
    <ListRow
      leading={<Icon {...STATUS_ICONS[status]} size={20} />}
      title={name}
      subtitle={describeTransfer(transfer)}
      action={action}
    >
      {status === 'active' && (
        <View className="pb-1 pt-2">
          <ProgressBar label={name} progress={transferredBytes / Math.max(item.sizeBytes, 1)} />
        </View>
      )}
    </ListRow>
  );
}

export function TransferList(): JSX.Element | null {
  const translate = useTranslate();
  const { transfers } = useStore(useRuntime().server.transfers.state);
  if (transfers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={translate('lan.transfers')} />
      <RowGroup>
        {transfers.map((transfer) => (
          <TransferRow key={transfer.sessionId} transfer={transfer} />
        ))}
      </RowGroup>
    </>
  );
}
