import type { JSX } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Notifier } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

/** Leaves the header's Back button uncovered, also while the banner slides in. */
const CONTAINER_STYLE = { left: 52, right: 0, width: 'auto' } as const;

export interface BannerOptions {
  tone: Tone;
  title: string;
  message?: string;
  onPress?: () => void;
}

/** Slides a result in from the top, in place of the current one. A swipe up dismisses it. */
export function showBanner(options: BannerOptions): void {
  AccessibilityInfo.announceForAccessibility([options.title, options.message].join('. '));
  Notifier.showNotification({
    Component: Banner,
    componentProps: options,
    containerStyle: CONTAINER_STYLE,
    duration: options.tone === 'danger' ? 6000 : 3000,
    animationDuration: 200,
    onPress: options.onPress,
  });
}

function Banner({ tone, title, message, onPress }: BannerOptions): JSX.Element {
  const insets = useSafeAreaInsets();
  const { color, icon } = TONES[tone];
  return (
    <View className="w-full max-w-[560px] self-center pr-3" style={{ paddingTop: insets.top + 6 }}>
      <View
        role="alert"
        style={FLOATING_SHADOW}
        className="min-h-14 flex-row items-center gap-3 rounded-card border border-border bg-card px-3.5 py-2.5"
      >
        <Icon name={icon} color={color} size={24} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color="muted" numberOfLines={3}>
              {message}
            </Text>
          ) : null}
        </View>
        {onPress && <Icon name="chevron-right" color="faint" size={18} />}
      </View>
    </View>
  );
}
