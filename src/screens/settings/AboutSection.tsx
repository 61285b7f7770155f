import type { JSX } from 'react';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslate } from '../../hooks/useTranslate';
import about from './about.json';
import { SettingsSection, type SectionProps } from './SettingsSection';

export function AboutSection(props: SectionProps): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  return (
    <SettingsSection
      {...props}
      icon="info"
      color="slate"
      title={translate('settings.about')}
      summary={translate('settings.version', { version: about.appVersion })}
    >
      <ListRow
        icon="scale"
        title={translate('settings.licenses')}
        subtitle={translate('settings.licensesHint')}
        hasChevron
        onPress={() => navigation.navigate('Licenses')}
      />
    </SettingsSection>
  );
}
