import type { JSX } from 'react';
import { Pressable, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import type { IconName } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  className = '',
}: NoticeProps): JSX.Element {
  const { color, tintClassName, icon: toneIcon } = TONES[tone];
  const isStacked = useIsLargeText() || Boolean(title);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className={`overflow-hidden rounded-control bg-card ${className}`}
    >
      <View className={`${tintClassName} ${isStacked ? '' : 'flex-row items-center'}`}>
        <View className={`min-h-12 flex-row items-center pl-3 ${isStacked ? '' : 'flex-1'}`}>
          <Icon name={icon ?? toneIcon} color={color} size={18} />
          <View className="flex-1 px-2.5 py-2.5">
            {title ? <Text weight="semibold">{title}</Text> : null}
            <Text variant="caption">{message}</Text>
          </View>
        </View>
        {action && (
          <Pressable
            role="button"
            onPress={action.onPress}
            className={`min-h-12 min-w-12 justify-center pl-1 pr-3 active:opacity-70 ${isStacked ? '-mt-2.5' : 'max-w-[40%]'}`}
          >
            <Text
              variant="caption"
              weight="semibold"
              color="link"
              className="text-right"
              maxFontSizeMultiplier={1.4}
            >
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
