import { useEffect, useRef, useState, type JSX } from 'react';
import type { AiProvider } from '../../ai/provider-settings';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmDialog';
import { Notice, type NoticeProps } from '../../components/Notice';
import { SwitchRow } from '../../components/Switch';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { formatDuration } from '../../i18n/format';
import { getErrorMessage } from '../../i18n/user-error';

interface ProviderProps {
  provider: AiProvider;
}

export function ProviderSwitch({ provider }: ProviderProps): JSX.Element {
  const translate = useTranslate();
  const runCommand = useCommandRunner();
  const { providers } = useRuntime().ai;
  return (
    <SwitchRow
      title={translate('aiSettings.enabled')}
      value={provider.enabled}
      onChange={(enabled) => runCommand(() => providers.updateProvider({ ...provider, enabled }))}
    />
  );
}

/** Give it a key that changes with the model, so that an old result is dropped. */
export function ConnectionTest({ provider }: ProviderProps): JSX.Element {
  const translate = useTranslate();
  const { providers } = useRuntime().ai;
  const [result, setResult] = useState<NoticeProps | 'pending' | null>(null);
  const requestRef = useRef<AbortController>(undefined);
  useEffect(() => () => requestRef.current?.abort(), []);

  async function testConnection(): Promise<void> {
    requestRef.current = new AbortController();
    setResult('pending');
    try {
      const duration = formatDuration(
        await providers.testConnection(provider, requestRef.current.signal),
      );
      setResult({ tone: 'success', message: translate('aiSettings.testPassed', { duration }) });
    } catch (error) {
      setResult({ tone: 'danger', message: getErrorMessage(error) });
    }
  }

  return (
    <>
      <Button
        variant="soft"
        icon="plug-zap"
        label={translate(
          provider.id === 'local' ? 'aiSettings.testModel' : 'aiSettings.testConnection',
        )}
        isBusy={result === 'pending'}
        onPress={() => void testConnection()}
      />
      {result && result !== 'pending' && <Notice {...result} />}
    </>
  );
}

export function useProviderRemoval(): (provider: AiProvider) => void {
  const translate = useTranslate();
  const confirm = useConfirm();
  const runCommand = useCommandRunner();
  const { providers } = useRuntime().ai;
  return (provider) =>
    runCommand(async () => {
      const label = translate(
        provider.id === 'local' ? 'aiSettings.removeFile' : 'aiSettings.removeKey',
      );
      const isConfirmed = await confirm({
        title: translate('aiSettings.removeTitle', {
          provider: translate(`ai.provider.${provider.id}`),
        }),
        message: translate('aiSettings.removeMessage'),
        confirmLabel: label,
        isDestructive: true,
      });
      if (isConfirmed) {
        await providers.removeProvider(provider);
      }
    });
}
