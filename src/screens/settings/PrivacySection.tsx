import type { JSX } from 'react';
import { ListRow } from '../../components/ListRow';
import { useTranslate } from '../../hooks/useTranslate';
import { SettingsSection, type SectionProps } from './SettingsSection';

const TOPICS = [
  { name: 'tracking', icon: 'eye-off' },
  { name: 'storage', icon: 'smartphone' },
  { name: 'secrets', icon: 'key-round' },
  { name: 'screen', icon: 'pointer' },
] as const;

export function PrivacySection(props: SectionProps): JSX.Element {
  const translate = useTranslate();
  return (
    <SettingsSection
      {...props}
      icon="shield-check"
      color="emerald"
      title={translate('settings.privacy')}
      summary={translate('settings.privacySummary')}
    >
      {TOPICS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={translate(`settings.privacy.${name}`)}
          subtitle={translate(`settings.privacy.${name}Detail`)}
        />
      ))}
    </SettingsSection>
  );
}
