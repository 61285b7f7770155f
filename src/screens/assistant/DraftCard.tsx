import type { JSX } from 'react';
import { View } from 'react-native';
import { listDraftTriggerPermissions } from '../../ai/assistant/assistant';
import { listDraftRows } from '../../ai/assistant/draft-rows';
import { countMissingValues, type MacroDraft } from '../../ai/assistant/macro-draft';
import { Button } from '../../components/Button';
import { FirstLine } from '../../components/FirstLine';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Divider } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { listCapabilities } from '../../library/macro-capabilities';
import { CAPABILITY_STYLES } from '../import/capability-styles';
import { ANSWER_CLASS_NAME } from './ChatBubbles';
import { DraftRowView } from './DraftRowView';

/** For these, the details are hosts, secrets and permissions. The others repeat the steps above. */
const DETAILED_TYPES = ['network', 'secrets', 'permissions'];

function Capabilities({ draft }: { draft: MacroDraft }): JSX.Element {
  const translate = useTranslate();
  const capabilities = listCapabilities(useRuntime().registry, draft.macro);
  const triggerPermissions = draft.triggers
    .flatMap(listDraftTriggerPermissions)
    .map((name) => translate(`permission.${name}`));
  const lines = capabilities.map(({ type, details }) => ({
    ...CAPABILITY_STYLES[type],
    text:
      translate(`capability.${type}`) +
      (DETAILED_TYPES.includes(type) ? `: ${details.join(', ')}` : ''),
  }));
  if (triggerPermissions.length > 0) {
    const text = translate('assistant.triggerPermissions', {
      permissions: triggerPermissions.join(', '),
    });
    lines.push({ ...CAPABILITY_STYLES.permissions, text });
  }
  if (lines.length === 0) {
    lines.push({
      icon: 'shield-check',
      color: 'success',
      text: translate('import.noCapabilities'),
    });
  }
  return (
    <View className="gap-1.5">
      <Text variant="label" color="muted">
        {translate('import.can')}
      </Text>
      {lines.map(({ icon, color, text }) => (
        <View key={text} className="flex-row items-center gap-2">
          <FirstLine>
            <Icon name={icon} color={color} size={16} />
          </FirstLine>
          <Text variant="caption" color="muted" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

export interface DraftCardProps {
  draft: MacroDraft;
  /** The draft that this one refines. */
  previous: MacroDraft | undefined;
  hasButtons: boolean;
  isAccepting: boolean;
  onAccept: () => void;
  onRefine: () => void;
  onDiscard: () => void;
}

export function DraftCard({
  draft,
  previous,
  hasButtons,
  isAccepting,
  onAccept,
  onRefine,
  onDiscard,
}: DraftCardProps): JSX.Element {
  const translate = useTranslate();
  const { registry } = useRuntime();
  const rows = listDraftRows(draft, previous, registry);
  const { macro, triggers, output } = draft;
  const missingCount = countMissingValues(draft);
  const summary = [
    triggers.length > 0 && translate('macros.triggerCount', { count: triggers.length }),
    translate('macros.stepCount', { count: macro.graph.steps.length }),
    previous &&
      translate('assistant.changeCount', { count: rows.filter(({ change }) => change).length }),
  ];
  return (
    <View className={`gap-3 ${ANSWER_CLASS_NAME}`}>
      <View>
        <Text role="heading" variant="title">
          {macro.name}
        </Text>
        <Text variant="caption" color="muted">
          {summary.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {output.note !== '' && <Text>{output.note}</Text>}
      {rows.map((row) => (
        <DraftRowView key={row.id} row={row} />
      ))}
      {missingCount > 0 && (
        <Notice
          tone="warning"
          message={translate('assistant.missingCount', { count: missingCount })}
        />
      )}
      <Divider />
      <Capabilities draft={draft} />
      {hasButtons && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="neutral"
            label={translate('common.discard')}
            onPress={onDiscard}
            className="grow"
          />
          <Button
            variant="neutral"
            label={translate('assistant.refine')}
            onPress={onRefine}
            className="grow"
          />
          <Button
            icon="check"
            label={translate('assistant.accept')}
            isBusy={isAccepting}
            onPress={onAccept}
            className="grow"
          />
        </View>
      )}
    </View>
  );
}
