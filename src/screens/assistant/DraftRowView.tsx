import type { JSX } from 'react';
import { View } from 'react-native';
import type { DraftRow } from '../../ai/assistant/draft-rows';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { StepSentence } from '../../components/StepSentence';
import { StepTile } from '../../components/StepTile';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslate } from '../../hooks/useTranslate';
import { formatSentence } from '../../macro/sentence';
import { TRIGGER_REGISTRY } from '../../triggers/trigger-registry';

const INDENT_WIDTH = 16;
const MAX_INDENT_DEPTH = 4;
const CHANGE_TONES = { added: 'success', changed: 'info', removed: 'danger' } as const;

export function DraftRowView({ row }: { row: DraftRow }): JSX.Element {
  const translate = useTranslate();
  const isStacked = useIsLargeText();
  const { type, sentence, depth, blockLabel, missingLabels, change } = row;
  const trigger = row.isTrigger ? TRIGGER_REGISTRY.get(type) : undefined;
  const warnings = [
    ...missingLabels.map((label) => translate('assistant.missingValue', { label })),
    ...row.warnings,
  ];
  const badge = change && (
    <Badge label={translate(`assistant.change.${change}`)} tone={CHANGE_TONES[change]} />
  );
  return (
    <View
      className="gap-1.5"
      style={{ marginLeft: Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH }}
    >
      {blockLabel && (
        <Text variant="label" color="muted">
          {blockLabel}
        </Text>
      )}
      <View accessible className="min-h-9 flex-row items-center gap-3">
        <View className={change === 'removed' ? 'opacity-50' : ''}>
          {trigger ? (
            <IconTile icon={trigger.icon} color={trigger.color} size="small" />
          ) : (
            <StepTile actionType={type} />
          )}
        </View>
        <View className="flex-1">
          {change === 'removed' ? (
            <Text color="muted" className="line-through">
              {formatSentence(sentence)}
            </Text>
          ) : (
            <StepSentence parts={sentence} />
          )}
          {warnings.map((warning) => (
            <Text key={warning} variant="caption" color="warning">
              {warning}
            </Text>
          ))}
          {isStacked && badge}
        </View>
        {!isStacked && badge}
      </View>
    </View>
  );
}
