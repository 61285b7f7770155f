import { useMemo, type JSX } from 'react';
import { useStore } from 'zustand';
import { listScreenRecipients } from '../../ai/screen-consents';
import { useConfirm } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { Step } from '../../macro/macro';
import { useAiSettings } from './useAiSettings';

export interface ScreenConsentNoticeProps {
  macroId: string;
  steps: Step[];
}

/** Asks for consent while steps would send screen content to a cloud provider without it. */
export function ScreenConsentNotice({
  macroId,
  steps,
}: ScreenConsentNoticeProps): JSX.Element | null {
  const translate = useTranslate();
  const confirm = useConfirm();
  const runCommand = useCommandRunner();
  const { registry, ai } = useRuntime();
  const settings = useAiSettings();
  const allowedIds = useStore(ai.consents.state, (consents) => consents[macroId]);
  const recipientIds = useMemo(
    () => listScreenRecipients(registry, settings, steps),
    [registry, settings, steps],
  );
  const missingIds = recipientIds.filter((id) => !allowedIds?.includes(id));
  if (missingIds.length === 0) {
    return null;
  }
  const provider = missingIds.map((id) => translate(`ai.provider.${id}`)).join(', ');

  async function requestConsent(): Promise<void> {
    const isAllowed = await confirm({
      title: translate('aiConsent.title', { provider }),
      message: translate('aiConsent.message', { provider }),
      confirmLabel: translate('aiConsent.confirm'),
    });
    if (isAllowed) {
      await ai.consents.grantConsent(macroId, missingIds);
    }
  }

  return (
    <Notice
      tone="warning"
      icon="cloud-upload"
      message={translate('aiConsent.notice', { provider })}
      action={{ label: translate('aiConsent.allow'), onPress: () => runCommand(requestConsent) }}
    />
  );
}
