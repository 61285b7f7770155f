import type { JSX } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FirstLine } from '../../components/FirstLine';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTranslate } from '../../hooks/useTranslate';

const DISCLOSURES = [
  { key: 'reads', icon: 'scan-text' },
  { key: 'acts', icon: 'pointer' },
  { key: 'private', icon: 'shield-check' },
] as const;

export interface AccessibilityDisclosureSheetProps {
  isOpen: boolean;
  /** Only the Agree button gives consent. */
  onAgree: () => void;
  onClose: () => void;
}

export function AccessibilityDisclosureSheet({
  isOpen,
  onAgree,
  onClose,
}: AccessibilityDisclosureSheetProps): JSX.Element {
  const translate = useTranslate();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={translate('setup.disclosure.title')}
      footer={
        <>
          <Button
            label={translate('setup.disclosure.decline')}
            variant="neutral"
            onPress={onClose}
            className="flex-1"
          />
          <Button
            label={translate('setup.disclosure.agree')}
            onPress={onAgree}
            className="flex-1"
          />
        </>
      }
    >
      <Text>{translate('setup.disclosure.intro')}</Text>
      {DISCLOSURES.map(({ key, icon }) => (
        <View key={key} className="flex-row gap-3 py-0.5">
          <FirstLine>
            <Icon name={icon} color="link" size={22} />
          </FirstLine>
          <View className="flex-1 gap-0.5">
            <Text weight="semibold">{translate(`setup.disclosure.${key}Title`)}</Text>
            <Text color="muted">{translate(`setup.disclosure.${key}`)}</Text>
          </View>
        </View>
      ))}
      <Text variant="caption" color="muted">
        {translate('setup.disclosure.next')}
      </Text>
    </Sheet>
  );
}
