import { useCallback, useState, type JSX } from 'react';
import type { AiProvider } from '../../ai/provider-settings';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowContent, RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { SelectRow } from '../../components/SelectRow';
import { TextField } from '../../components/TextField';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { getErrorMessage } from '../../i18n/user-error';
import type { RouteProps } from '../../navigation/route-types';
import type { CloudProviderId } from '../../platform/ai';
import { PROVIDER_TILES } from './provider-tiles';
import { ConnectionTest, ProviderSwitch, useProviderRemoval } from './ProviderControls';
import { useAiSettings } from './useAiSettings';

const KEY_PAGES: Record<CloudProviderId, string> = {
  openai: 'platform.openai.com',
  anthropic: 'platform.claude.com',
  gemini: 'aistudio.google.com',
};

interface KeyFormProps {
  providerId: CloudProviderId;
  /** Set while an existing key is being replaced. */
  onClose?: () => void;
}

function KeyForm({ providerId, onClose }: KeyFormProps): JSX.Element {
  const translate = useTranslate();
  const { providers } = useRuntime().ai;
  const [apiKey, setApiKey] = useState('');
  const [error, setError] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);
  const provider = translate(`ai.provider.${providerId}`);
  const { icon, tileColor } = PROVIDER_TILES[providerId];
  useUnsavedChangesGuard(apiKey !== '');

  async function saveKey(): Promise<void> {
    setIsSaving(true);
    try {
      await providers.saveApiKey(providerId, apiKey);
      onClose?.();
    } catch (cause) {
      setError(getErrorMessage(cause));
    } finally {
      setIsSaving(false);
    }
  }

  return (
    <Screen
      header={<Header title={provider} />}
      footer={
        <>
          {onClose && (
            <Button
              variant="neutral"
              label={translate('common.cancel')}
              onPress={onClose}
              className="flex-1"
            />
          )}
          <Button
            label={translate('aiSettings.saveKey')}
            isDisabled={apiKey.trim() === ''}
            isBusy={isSaving}
            onPress={() => void saveKey()}
            className="flex-1"
          />
        </>
      }
    >
      <RowGroup>
        <ListRow
          icon={icon}
          tileColor={tileColor}
          title={translate('aiSettings.keyTitle', { provider })}
          subtitle={translate('aiSettings.keyOrigin', { page: KEY_PAGES[providerId] })}
        />
        <RowContent>
          <TextField
            label={translate('aiSettings.key')}
            isSecure
            isMono
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            value={apiKey}
            error={error}
            onChangeText={(text) => {
              setApiKey(text);
              setError(undefined);
            }}
            onSubmitEditing={() => void saveKey()}
          />
        </RowContent>
      </RowGroup>
      <Notice
        tone="neutral"
        icon="shield-check"
        message={translate('aiSettings.keyPrivacy', { provider })}
      />
    </Screen>
  );
}

interface ConnectedProviderProps {
  providerId: CloudProviderId;
  provider: AiProvider;
  onReplaceKey: () => void;
}

function ConnectedProvider({
  providerId,
  provider,
  onReplaceKey,
}: ConnectedProviderProps): JSX.Element {
  const translate = useTranslate();
  const runCommand = useCommandRunner();
  const removeProvider = useProviderRemoval();
  const { providers } = useRuntime().ai;
  const models = useAsyncData(
    useCallback(() => providers.listModels(providerId), [providers, providerId]),
  );
  return (
    <Screen header={<Header title={translate(`ai.provider.${providerId}`)} />}>
      <RowGroup>
        <ProviderSwitch provider={provider} />
        <SelectRow
          title={translate('aiSettings.model')}
          subtitle={models.isLoading ? translate('aiSettings.loadingModels') : undefined}
          isDisabled={!models.data}
          options={(models.data ?? []).map(({ id, label }) => ({ value: id, label }))}
          value={provider.model}
          placeholder={provider.model}
          onChange={(model) => runCommand(() => providers.updateProvider({ ...provider, model }))}
        />
      </RowGroup>
      {models.error && (
        <Notice
          tone="warning"
          title={translate('aiSettings.modelsFailed')}
          message={getErrorMessage(models.error)}
          action={{ label: translate('common.retry'), onPress: models.reload }}
        />
      )}
      <ConnectionTest key={provider.model} provider={provider} />
      <SectionHeading title={translate('aiSettings.key')} />
      <RowGroup>
        <ListRow
          icon="key-round"
          title="•••• •••• ••••"
          accessibilityLabel={translate('aiSettings.keyStored')}
          subtitle={translate('aiSettings.keyStored')}
        />
        <ListRow
          title={translate('aiSettings.replaceKey')}
          titleColor="link"
          onPress={onReplaceKey}
        />
        <ListRow
          title={translate('aiSettings.removeKey')}
          titleColor="danger"
          onPress={() => removeProvider(provider)}
        />
      </RowGroup>
    </Screen>
  );
}

export function CloudProviderScreen({ route }: RouteProps<'CloudProvider'>): JSX.Element {
  const { providerId } = route.params;
  const provider = useAiSettings().providers[providerId];
  const [isReplacingKey, setIsReplacingKey] = useState(false);
  if (!provider || isReplacingKey) {
    return (
      <KeyForm providerId={providerId} onClose={provider && (() => setIsReplacingKey(false))} />
    );
  }
  return (
    <ConnectedProvider
      providerId={providerId}
      provider={provider}
      onReplaceKey={() => setIsReplacingKey(true)}
    />
  );
}
