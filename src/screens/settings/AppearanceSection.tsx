import type { JSX } from 'react';
import { RowContent } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useTranslate } from '../../hooks/useTranslate';
import { SettingsSection, type SectionProps } from './SettingsSection';
import { useSetting } from './useSetting';

const THEMES = ['system', 'light', 'dark'] as const;

export function AppearanceSection(props: SectionProps): JSX.Element {
  const translate = useTranslate();
  const [theme, setTheme] = useSetting('theme');
  return (
    <SettingsSection
      {...props}
      icon="palette"
      color="indigo"
      title={translate('settings.appearance')}
      summary={translate(`settings.themeSummary.${theme}`)}
    >
      <RowContent>
        <SegmentedControl
          label={translate('settings.theme')}
          options={THEMES.map((value) => ({ value, label: translate(`settings.theme.${value}`) }))}
          value={theme}
          onChange={setTheme}
        />
      </RowContent>
    </SettingsSection>
  );
}
