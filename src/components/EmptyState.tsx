import type { JSX, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { IconName } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  /** Further buttons, below action. */
  children?: ReactNode;
}

/** Fills the space that it is given, and scrolls where that is too little. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'info',
  action,
  children,
}: EmptyStateProps): JSX.Element {
  const { color, tintClassName } = TONES[tone];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
      <View className="w-full max-w-[400px] grow items-center justify-center gap-2 self-center px-5 py-10">
        <View
          className={`mb-2 h-[72px] w-[72px] items-center justify-center rounded-3xl ${tintClassName}`}
        >
          <Icon name={icon} color={color} size={32} />
        </View>
        <Text role="heading" variant="headline" className="max-w-full text-center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" className="max-w-full text-center">
            {message}
          </Text>
        ) : null}
        <View className="mt-3 min-w-[200px] max-w-full gap-2">
          {action && <Button {...action} />}
          {children}
        </View>
      </View>
    </ScrollView>
  );
}
