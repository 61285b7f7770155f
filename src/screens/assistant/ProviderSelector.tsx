import { useState, type JSX } from 'react';
import { View } from 'react-native';
import { listUsableProviderIds, type ProviderId } from '../../ai/provider-settings';
import { Chip } from '../../components/Chip';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslate } from '../../hooks/useTranslate';
import { PROVIDER_TILES } from '../ai-settings/provider-tiles';
import { useAiSettings } from '../ai-settings/useAiSettings';

export interface ProviderSelectorProps {
  value: ProviderId;
  onChange: (providerId: ProviderId) => void;
}

export function ProviderSelector({ value, onChange }: ProviderSelectorProps): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const settings = useAiSettings();
  const [isOpen, setIsOpen] = useState(false);
  const label = translate(`ai.provider.${value}`);
  return (
    <View className="pr-3">
      <Chip
        label={label}
        accessibilityLabel={`${translate('ai.param.provider')}: ${label}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet<ProviderId | 'manage'>
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={translate('ai.param.provider')}
        value={value}
        options={[
          ...listUsableProviderIds(settings).map((id) => ({
            ...PROVIDER_TILES[id],
            value: id,
            label: translate(`ai.provider.${id}`),
            description: settings.providers[id]?.model,
          })),
          {
            value: 'manage',
            label: translate('assistant.manageProviders'),
            icon: 'settings',
            tileColor: 'slate',
          },
        ]}
        onChange={(choice) =>
          choice === 'manage' ? navigation.navigate('AiSettings') : onChange(choice)
        }
      />
    </View>
  );
}
