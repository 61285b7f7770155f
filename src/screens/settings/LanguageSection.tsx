import type { JSX } from 'react';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useTranslate } from '../../hooks/useTranslate';
import { LANGUAGE_NAMES, LANGUAGES, type LanguagePreference } from '../../i18n/languages';
import { SettingsSection, type SectionProps } from './SettingsSection';
import { useSetting } from './useSetting';

const PREFERENCES: LanguagePreference[] = ['system', ...LANGUAGES];

export function LanguageSection(props: SectionProps): JSX.Element {
  const translate = useTranslate();
  const [language, setLanguage] = useSetting('language');
  const getLabel = (preference: LanguagePreference): string =>
    preference === 'system' ? translate('settings.systemLanguage') : LANGUAGE_NAMES[preference];
  return (
    <SettingsSection
      {...props}
      icon="languages"
      color="sky"
      title={translate('settings.language')}
      summary={getLabel(language)}
    >
      {PREFERENCES.map((preference) => (
        <ListRow
          key={preference}
          role="radio"
          aria-checked={preference === language}
          title={getLabel(preference)}
          hasChevron={false}
          trailing={preference === language && <Icon name="check" color="link" />}
          onPress={() => setLanguage(preference)}
        />
      ))}
    </SettingsSection>
  );
}
