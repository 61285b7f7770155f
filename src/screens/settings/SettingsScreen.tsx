import { useState, type ComponentType, type JSX } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useTranslate } from '../../hooks/useTranslate';
import { AiSection } from '../ai-settings/AiSection';
import { AboutSection } from './AboutSection';
import { AppearanceSection } from './AppearanceSection';
import { BackupSection } from './BackupSection';
import { LanguageSection } from './LanguageSection';
import { PermissionsSection, ServerSection } from './LinkSections';
import { LogsSection } from './LogsSection';
import { PrivacySection } from './PrivacySection';
import { PurchaseSection } from './PurchaseSection';
import { ScreenControlSection } from './ScreenControlSection';
import type { SectionProps } from './SettingsSection';

const SECTIONS: ComponentType<SectionProps>[] = [
  AppearanceSection,
  LanguageSection,
  ScreenControlSection,
  PermissionsSection,
  AiSection,
  ServerSection,
  LogsSection,
  BackupSection,
  PurchaseSection,
  PrivacySection,
  AboutSection,
];

export function SettingsScreen(): JSX.Element {
  const translate = useTranslate();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <Screen header={<Header variant="large" title={translate('tabs.settings')} />}>
      {SECTIONS.map((Section, index) => (
        <Section
          key={index}
          isOpen={index === openIndex}
          onToggle={() => setOpenIndex(index === openIndex ? null : index)}
        />
      ))}
    </Screen>
  );
}
