import type { JSX } from 'react';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslate } from '../../hooks/useTranslate';
import { describeLicense, useLicense } from './useLicense';

export function TrialNotice(): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const license = useLicense();
  return (
    <Notice
      tone={license.status === 'expired' ? 'warning' : 'info'}
      title={describeLicense(license, translate)}
      message={translate('billing.unlockToRun')}
      action={{
        label: translate('billing.unlockShort'),
        onPress: () => navigation.navigate('Unlock'),
      }}
    />
  );
}
