import type { JSX } from 'react';
import { View } from 'react-native';
import type { ProviderId } from '../../ai/provider-settings';
import { FirstLine } from '../../components/FirstLine';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useTranslate } from '../../hooks/useTranslate';

const EXAMPLES = [
  { name: 'battery', icon: 'battery-low' },
  { name: 'headphones', icon: 'headphones' },
  { name: 'messages', icon: 'message-square' },
] as const;

export interface IntroductionProps {
  providerId: ProviderId;
  onPickExample: (description: string) => void;
}

export function Introduction({ providerId, onPickExample }: IntroductionProps): JSX.Element {
  const translate = useTranslate();
  const isLocal = providerId === 'local';
  return (
    <View className="grow gap-2.5">
      <View className="grow items-center justify-center gap-2 px-4 py-6">
        <IconTile icon="sparkles" color="violet" size="large" />
        <Text role="heading" variant="headline" className="mt-2 text-center">
          {translate('assistant.intro.title')}
        </Text>
        <Text color="muted" className="text-center">
          {translate('assistant.intro.message')}
        </Text>
      </View>
      <SectionHeading title={translate('assistant.intro.examples')} />
      <RowGroup>
        {EXAMPLES.map(({ name, icon }) => {
          const description = translate(`assistant.example.${name}`);
          return (
            <ListRow
              key={name}
              icon={icon}
              title={description}
              onPress={() => onPickExample(description)}
            />
          );
        })}
      </RowGroup>
      <View className="flex-row items-center gap-2 px-1">
        <FirstLine>
          <Icon
            name={isLocal ? 'shield-check' : 'cloud-upload'}
            color={isLocal ? 'success' : 'muted'}
            size={16}
          />
        </FirstLine>
        <Text variant="caption" color="muted" className="flex-1">
          {translate(isLocal ? 'assistant.privacy.local' : 'assistant.privacy.cloud', {
            provider: translate(`ai.provider.${providerId}`),
          })}
        </Text>
      </View>
    </View>
  );
}
