import type { JSX } from 'react';
import { findProvider, parseProviderChoice } from '../../ai/provider-settings';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslate } from '../../hooks/useTranslate';
import { createStep, type Step } from '../../macro/macro';
import { ScreenConsentNotice } from './ScreenConsentNotice';
import { useAiSettings } from './useAiSettings';

/** In the form of an AI step: a provider that is missing, and consent that is. */
export function AiStepNotices(step: Pick<Step, 'macroId' | 'actionType' | 'params'>): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const settings = useAiSettings();
  const choice = parseProviderChoice(step.params);
  if (choice && !findProvider(settings, choice)) {
    return (
      <Notice
        tone="warning"
        icon="sparkles"
        message={translate('aiSettings.stepNeedsProvider')}
        action={{
          label: translate('form.setUp'),
          onPress: () => navigation.navigate('AiSettings'),
        }}
      />
    );
  }
  return <ScreenConsentNotice macroId={step.macroId} steps={[createStep({ ...step, id: '' })]} />;
}
