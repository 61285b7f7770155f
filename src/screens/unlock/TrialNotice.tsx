import type { JSX } from 'react';
import { TRIAL_WARNING_DAYS } from '../../billing/billing';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslate } from '../../hooks/useTranslate';
import { describeLicense, useLicense } from './useLicense';

/** Shown in the last days of the trial and after it. */
export function TrialNotice(): JSX.Element | null {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const license = useLicense();
  const isEnding = license.status === 'trial' && license.remainingDays <= TRIAL_WARNING_DAYS;
  if (!isEnding && license.status !== 'expired') {
    return null;
  }
  return (
    <Notice
      tone={isEnding ? 'info' : 'warning'}
      title={describeLicense(license, translate)}
      message={translate('billing.unlockToRun')}
      action={{
        label: translate('billing.unlockShort'),
        onPress: () => navigation.navigate('Unlock'),
      }}
    />
  );
}
