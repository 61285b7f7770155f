import type { JSX } from 'react';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslate } from '../../hooks/useTranslate';
import { describeLicense, useLicense } from '../unlock/useLicense';
import { SettingsSection, type SectionProps } from './SettingsSection';

export function PurchaseSection(props: SectionProps): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const license = useLicense();
  return (
    <SettingsSection
      {...props}
      icon="badge-check"
      color="amber"
      title={translate('billing.title')}
      summary={describeLicense(license, translate)}
    >
      <ListRow
        title={translate(
          license.status === 'purchased' ? 'billing.yourPurchase' : 'billing.unlockOrRestore',
        )}
        hasChevron
        onPress={() => navigation.navigate('Unlock')}
      />
    </SettingsSection>
  );
}
