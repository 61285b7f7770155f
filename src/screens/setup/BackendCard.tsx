import type { JSX, ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslate } from '../../hooks/useTranslate';
import type { BackendName } from '../../macro/run';
import { BACKEND_TILES, type BackendState } from './useBackendStates';

export interface BackendCardProps {
  name: BackendName;
  state: BackendState;
  /** Shown while the backend is neither ready nor being checked. */
  action: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>;
  /** Replaces the backend's own description. */
  description?: string;
  children?: ReactNode;
}

export function BackendCard({
  name,
  state,
  action,
  description,
  children,
}: BackendCardProps): JSX.Element {
  const translate = useTranslate();
  const isPending = state === 'checking' || state === 'connecting';
  const hasButton = state !== 'ready' && !isPending;
  const isButtonBelow = useIsLargeText() || state === 'notRunning';
  const button = <Button {...action} variant="soft" size="compact" />;
  return (
    <Card>
      <View className="gap-2.5">
        <View className="flex-row flex-wrap items-center gap-3" aria-live="polite">
          <IconTile {...BACKEND_TILES[name]} />
          <Text variant="title" role="heading" className="shrink grow">
            {translate(`setup.${name}.title`)}
          </Text>
          {!hasButton && (
            <View>
              <Badge
                label={translate(`setup.state.${state}`)}
                tone={isPending ? 'neutral' : 'success'}
                hasDot
              />
            </View>
          )}
          {hasButton && !isButtonBelow && button}
        </View>
        <Text color="muted">{description ?? translate(`setup.${name}.description`)}</Text>
        {children}
        {hasButton && isButtonBelow && button}
      </View>
    </Card>
  );
}
