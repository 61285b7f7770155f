import type { JSX, ReactNode } from 'react';
import { View } from 'react-native';
import { FirstLine } from '../../components/FirstLine';
import { Text } from '../../components/Text';

export interface GuideStepProps {
  stepNumber: number;
  title?: string;
  text: string;
  children?: ReactNode;
}

export function GuideStep({ stepNumber, title, text, children }: GuideStepProps): JSX.Element {
  return (
    <View className="flex-row items-start gap-3">
      <FirstLine>
        <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-primary-soft">
          <Text variant="caption" weight="semibold" color="link" maxFontSizeMultiplier={1.4}>
            {stepNumber}
          </Text>
        </View>
      </FirstLine>
      <View className="flex-1 gap-0.5 pt-[3px]">
        {title ? <Text weight="semibold">{title}</Text> : null}
        <Text color={title ? 'muted' : 'text'}>{text}</Text>
        {children ? <View className="pt-2">{children}</View> : null}
      </View>
    </View>
  );
}
