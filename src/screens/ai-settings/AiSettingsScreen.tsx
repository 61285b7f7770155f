import type { JSX } from 'react';
import { findProvider, listUsableProviderIds, type ProviderId } from '../../ai/provider-settings';
import { Badge } from '../../components/Badge';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { SelectRow } from '../../components/SelectRow';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { CLOUD_PROVIDER_IDS } from '../../platform/ai';
import { ConsentList } from './ConsentList';
import { PROVIDER_TILES } from './provider-tiles';
import { useAiSettings } from './useAiSettings';

function ProviderRow({ providerId }: { providerId: ProviderId }): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const provider = useAiSettings().providers[providerId];
  const isLocal = providerId === 'local';
  return (
    <ListRow
      {...PROVIDER_TILES[providerId]}
      title={translate(`ai.provider.${providerId}`)}
      subtitle={provider?.model ?? translate(isLocal ? 'aiSettings.addFile' : 'aiSettings.addKey')}
      value={
        provider && (
          <Badge
            label={translate(provider.enabled ? 'aiSettings.ready' : 'aiSettings.off')}
            tone={provider.enabled ? 'success' : 'neutral'}
            hasDot={provider.enabled}
          />
        )
      }
      hasChevron
      onPress={() =>
        isLocal
          ? navigation.navigate('LocalModel')
          : navigation.navigate('CloudProvider', { providerId })
      }
    />
  );
}

export function AiSettingsScreen(): JSX.Element {
  const translate = useTranslate();
  const runCommand = useCommandRunner();
  const { providers } = useRuntime().ai;
  const settings = useAiSettings();
  const usableIds = listUsableProviderIds(settings);
  return (
    <Screen header={<Header title={translate('aiSettings.title')} />}>
      {usableIds.length > 0 && (
        <RowGroup>
          <SelectRow
            title={translate('ai.provider.default')}
            subtitle={translate('aiSettings.defaultHint')}
            options={usableIds.map((id) => ({
              ...PROVIDER_TILES[id],
              value: id,
              label: translate(`ai.provider.${id}`),
            }))}
            value={findProvider(settings, 'default')?.id}
            placeholder={translate('common.notSet')}
            onChange={(id) => runCommand(() => providers.setDefaultProvider(id))}
          />
        </RowGroup>
      )}
      <SectionHeading title={translate('aiSettings.cloud')} />
      <RowGroup>
        {CLOUD_PROVIDER_IDS.map((id) => (
          <ProviderRow key={id} providerId={id} />
        ))}
      </RowGroup>
      <Text variant="caption" color="muted" className="px-1">
        {translate('aiSettings.cloudHint')}
      </Text>
      <SectionHeading title={translate('aiSettings.onPhone')} />
      <RowGroup>
        <ProviderRow providerId="local" />
      </RowGroup>
      <Text variant="caption" color="muted" className="px-1">
        {translate('aiSettings.localHint')}
      </Text>
      <ConsentList />
    </Screen>
  );
}
