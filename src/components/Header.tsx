import { useNavigation } from '@react-navigation/native';
import type { JSX, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useTranslate } from '../hooks/useTranslate';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** `large` is for a tab's own screen, which has nowhere to go back to. */
  variant?: 'large' | 'back' | 'close';
  /** Defaults to going back in the navigator, which respects usePreventRemove. */
  onBack?: () => void;
  onTitlePress?: () => void;
  /** IconButtons, plain Buttons or a Badge. */
  actions?: ReactNode;
}

export function Header({
  title,
  subtitle,
  variant = 'back',
  onBack,
  onTitlePress,
  actions,
}: HeaderProps): JSX.Element {
  const translate = useTranslate();
  const navigation = useNavigation();
  const isLarge = variant === 'large';
  const titleLineCount = onTitlePress ? 1 : 2;
  const titles = (
    <>
      <Text
        role="heading"
        variant={isLarge ? 'display' : 'title'}
        numberOfLines={titleLineCount}
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );
  return (
    <View className={`min-h-[60px] flex-row items-center py-1 pr-1 ${isLarge ? 'pl-4' : 'pl-1'}`}>
      {!isLarge && (
        <IconButton
          icon={variant === 'close' ? 'x' : 'arrow-left'}
          label={translate(variant === 'close' ? 'common.close' : 'common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
          className="mr-1"
        />
      )}
      {onTitlePress ? (
        <Pressable
          role="button"
          onPress={onTitlePress}
          className="min-h-12 flex-1 justify-center active:opacity-70"
        >
          {titles}
        </Pressable>
      ) : (
        <View className="flex-1">{titles}</View>
      )}
      <View className="min-w-3 flex-row items-center">{actions}</View>
    </View>
  );
}
