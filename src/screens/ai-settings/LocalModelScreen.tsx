import { useCallback, type JSX } from 'react';
import { checkMemory, type ModelFile } from '../../ai/local/model-import';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { RowContent, RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { formatByteSize } from '../../i18n/format';
import { PROVIDER_TILES } from './provider-tiles';
import { ConnectionTest, ProviderSwitch, useProviderRemoval } from './ProviderControls';
import { useAiSettings } from './useAiSettings';
import { useModelImport, type ModelImport } from './useModelImport';

const VERDICT_TONES = { fits: 'neutral', tight: 'warning', tooLarge: 'danger' } as const;

function MemoryNotice({ sizeBytes }: Pick<ModelFile, 'sizeBytes'>): JSX.Element | undefined {
  const translate = useTranslate();
  const { platform } = useRuntime();
  const { data } = useAsyncData(
    useCallback(() => checkMemory(platform, sizeBytes), [platform, sizeBytes]),
  );
  return (
    data && (
      <Notice
        tone={VERDICT_TONES[data.verdict]}
        icon="memory-stick"
        message={translate(`ai.memory.${data.verdict}`, {
          required: formatByteSize(data.requiredBytes),
          total: formatByteSize(data.totalBytes),
        })}
      />
    )
  );
}

function CopyProgress({
  name,
  sizeBytes,
  copiedBytes,
}: NonNullable<ModelImport['copy']>): JSX.Element {
  const translate = useTranslate();
  const label = translate(sizeBytes ? 'aiSettings.copyingOf' : 'aiSettings.copying', {
    copied: formatByteSize(copiedBytes),
    total: formatByteSize(sizeBytes ?? 0),
  });
  return (
    <>
      <RowGroup>
        <ListRow {...PROVIDER_TILES.local} title={name} subtitle={label} />
        <RowContent>
          {sizeBytes ? <ProgressBar label={label} progress={copiedBytes / sizeBytes} /> : null}
          <Text variant="caption" color="muted">
            {translate('aiSettings.copyHint')}
          </Text>
        </RowContent>
      </RowGroup>
      {sizeBytes ? <MemoryNotice sizeBytes={sizeBytes} /> : null}
    </>
  );
}

export function LocalModelScreen(): JSX.Element {
  const translate = useTranslate();
  const removeProvider = useProviderRemoval();
  const { providers, modelFile } = useAiSettings();
  const { copy, error, pickAndImport, cancelCopy } = useModelImport();
  const provider = providers.local;
  const header = <Header title={translate('ai.provider.local')} />;
  useUnsavedChangesGuard(copy !== null);

  if (copy) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            variant="neutral"
            label={translate('common.cancel')}
            onPress={cancelCopy}
            className="flex-1"
          />
        }
      >
        <CopyProgress {...copy} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {error && <Notice tone="danger" message={error} />}
      {provider && modelFile ? (
        <>
          <RowGroup>
            <ListRow
              {...PROVIDER_TILES.local}
              title={modelFile.name}
              subtitle={formatByteSize(modelFile.sizeBytes)}
            />
            <ProviderSwitch provider={provider} />
          </RowGroup>
          <MemoryNotice sizeBytes={modelFile.sizeBytes} />
          <ConnectionTest provider={provider} />
          <RowGroup>
            <ListRow
              title={translate('aiSettings.replaceFile')}
              titleColor="link"
              onPress={() => void pickAndImport()}
            />
            <ListRow
              title={translate('aiSettings.removeFile')}
              titleColor="danger"
              onPress={() => removeProvider(provider)}
            />
          </RowGroup>
        </>
      ) : (
        <EmptyState
          icon="cpu"
          title={translate('aiSettings.localTitle')}
          message={translate('aiSettings.localMessage')}
          action={{
            label: translate('aiSettings.chooseFile'),
            icon: 'folder-open',
            onPress: () => void pickAndImport(),
          }}
        />
      )}
    </Screen>
  );
}
