import type { JSX } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { MacroDraft } from '../../ai/assistant/macro-draft';
import { Button } from '../../components/Button';
import { FirstLine } from '../../components/FirstLine';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTranslate } from '../../hooks/useTranslate';
import { useTheme } from '../../theme/ThemeProvider';
import type { PendingTurn } from './useConversation';

export const ANSWER_CLASS_NAME = 'rounded-[18px] rounded-bl-[4px] bg-card p-3.5';

export function UserBubble({ message }: { message: string }): JSX.Element {
  return (
    <View className="max-w-[85%] self-end rounded-[18px] rounded-br-[4px] bg-primary px-3.5 py-2.5">
      <Text color="on-primary" selectable>
        {message}
      </Text>
    </View>
  );
}

export function SupersededDraft({ draft: { macro } }: { draft: MacroDraft }): JSX.Element {
  const translate = useTranslate();
  return (
    <View accessible className={`max-w-[85%] self-start ${ANSWER_CLASS_NAME}`}>
      <Text weight="medium">{macro.name}</Text>
      <Text variant="caption" color="muted">
        {translate('assistant.earlierVersion')} ·{' '}
        {translate('macros.stepCount', { count: macro.graph.steps.length })}
      </Text>
    </View>
  );
}

export interface PendingAnswerProps {
  pending: PendingTurn;
  onRetry: () => void;
  onEdit: () => void;
}

export function PendingAnswer({ pending, onRetry, onEdit }: PendingAnswerProps): JSX.Element {
  const translate = useTranslate();
  const { colors } = useTheme();
  if ('phase' in pending) {
    return (
      <View
        aria-live="polite"
        className={`flex-row items-center gap-2.5 self-start ${ANSWER_CLASS_NAME}`}
      >
        <ActivityIndicator color={colors.link} />
        <Text color="muted" className="shrink">
          {translate(`assistant.phase.${pending.phase}`)}
        </Text>
      </View>
    );
  }
  return (
    <View className={`gap-3 ${ANSWER_CLASS_NAME}`}>
      <View role="alert" className="flex-row gap-2.5">
        <FirstLine>
          <Icon name="circle-x" color="danger" size={20} />
        </FirstLine>
        <Text className="flex-1">{pending.error}</Text>
      </View>
      <View className="flex-row gap-2">
        <Button
          variant="neutral"
          label={translate('common.edit')}
          onPress={onEdit}
          className="flex-1"
        />
        <Button
          variant="soft"
          label={translate('common.retry')}
          onPress={onRetry}
          className="flex-1"
        />
      </View>
    </View>
  );
}
