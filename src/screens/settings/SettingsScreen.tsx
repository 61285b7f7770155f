import { useRef, useState, type ComponentType, type JSX } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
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

const SCROLL_MARGIN = 4;

export function SettingsScreen(): JSX.Element {
  const translate = useTranslate();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const isScrollPending = useRef(false);

  function toggleSection(index: number): void {
    isScrollPending.current = index !== openIndex;
    setOpenIndex(index === openIndex ? null : index);
  }

  /** A section near the bottom would otherwise open out of sight. */
  function scrollToOpenedSection(index: number, { nativeEvent }: LayoutChangeEvent): void {
    if (index === openIndex && isScrollPending.current) {
      isScrollPending.current = false;
      const y = nativeEvent.layout.y - SCROLL_MARGIN;
      requestAnimationFrame(() => scrollRef.current?.scrollTo({ y, animated: !isMotionReduced }));
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<Header variant="large" title={translate('tabs.settings')} />}
    >
      {SECTIONS.map((Section, index) => (
        <View key={index} onLayout={(event) => scrollToOpenedSection(index, event)}>
          <Section isOpen={index === openIndex} onToggle={() => toggleSection(index)} />
        </View>
      ))}
    </Screen>
  );
}
