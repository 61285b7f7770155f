import type { JSX } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTranslate } from '../hooks/useTranslate';
import { useTheme } from '../theme/ThemeProvider';
import { Button } from './Button';
import { Text } from './Text';

export interface LoadingStateProps {
  message?: string;
  onCancel?: () => void;
}

export function LoadingState({ message, onCancel }: LoadingStateProps): JSX.Element {
  const translate = useTranslate();
  const { colors } = useTheme();
  return (
    <View className="grow items-center justify-center gap-3 px-8 py-10">
      <ActivityIndicator
        size="large"
        color={colors.link}
        aria-label={message ?? translate('common.loading')}
      />
      {message ? (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {onCancel && <Button label={translate('common.cancel')} variant="plain" onPress={onCancel} />}
    </View>
  );
}
