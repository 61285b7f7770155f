import { useMemo, type JSX } from 'react';
import { View } from 'react-native';
import { FirstLine } from '../../components/FirstLine';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowContent, RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { listCapabilities } from '../../library/macro-capabilities';
import type { PlannedMacro } from '../../library/macro-import';
import { formatSentence } from '../../macro/sentence';
import type { ColorToken, IconName } from '../../theme/tokens';
import { CAPABILITY_STYLES } from './capability-styles';
import { describeTrigger, getTriggerTile } from '../../triggers/trigger-registry';

const MAX_WARNING_COUNT = 5;
const MAX_TRIGGER_COUNT = 10;

interface FindingProps {
  icon: IconName;
  color: ColorToken;
  title?: string;
  detail?: string;
}

function Finding({ icon, color, title, detail }: FindingProps): JSX.Element {
  return (
    <View accessible className="flex-row gap-3">
      <FirstLine>
        <Icon name={icon} color={color} size={19} />
      </FirstLine>
      <View className="flex-1">
        {title ? <Text weight="medium">{title}</Text> : null}
        {detail ? (
          <Text variant="caption" color={title ? 'muted' : color}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export interface MacroReviewProps extends PlannedMacro {
  onShowSteps: () => void;
}

/** One macro of an import: its warnings and what it can do. */
export function MacroReview({ macro, warnings, onShowSteps }: MacroReviewProps): JSX.Element {
  const translate = useTranslate();
  const { registry } = useRuntime();
  const capabilities = useMemo(() => listCapabilities(registry, macro), [registry, macro]);
  const counts = [
    translate('macros.stepCount', { count: macro.graph.steps.length }),
    macro.triggers.length > 0 && translate('macros.triggerCount', { count: macro.triggers.length }),
  ];
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={macro.icon} color={macro.color} size="large" />}
        title={macro.name}
        subtitle={counts.filter(Boolean).join(' · ')}
      />
      {warnings.length > 0 && (
        <RowContent className="bg-warning/10">
          {warnings.slice(0, MAX_WARNING_COUNT).map((warning) => (
            <Finding
              key={warning}
              icon="triangle-exclamation-point"
              color="warning"
              detail={warning}
            />
          ))}
          {warnings.length > MAX_WARNING_COUNT && (
            <Text variant="caption" color="warning" className="ml-8">
              {translate('import.more', { count: warnings.length - MAX_WARNING_COUNT })}
            </Text>
          )}
        </RowContent>
      )}
      {macro.triggers.length > 0 && (
        <RowContent>
          <Text variant="caption" color="muted">
            {translate('triggers.import.heading')}
          </Text>
          {macro.triggers.slice(0, MAX_TRIGGER_COUNT).map((trigger) => (
            <Finding
              key={trigger.id}
              icon={getTriggerTile(trigger.type).icon}
              color="link"
              title={formatSentence(describeTrigger(trigger))}
            />
          ))}
          {macro.triggers.length > MAX_TRIGGER_COUNT && (
            <Text variant="caption" color="muted" className="ml-8">
              {translate('import.more', { count: macro.triggers.length - MAX_TRIGGER_COUNT })}
            </Text>
          )}
        </RowContent>
      )}
      <RowContent>
        <Text variant="caption" color="muted">
          {translate('import.can')}
        </Text>
        {capabilities.length === 0 && (
          <Finding icon="circle-check" color="success" title={translate('import.noCapabilities')} />
        )}
        {capabilities.map(({ type, details }) => (
          <Finding
            key={type}
            {...CAPABILITY_STYLES[type]}
            title={translate(`capability.${type}`)}
            detail={
              details.join(', ') +
              (type === 'runsCode' ? `\n${translate('capability.runsCode.hint')}` : '')
            }
          />
        ))}
      </RowContent>
      {macro.graph.steps.length > 0 && (
        <ListRow
          title={translate('import.showSteps')}
          titleColor="link"
          hasChevron
          onPress={onShowSteps}
        />
      )}
    </RowGroup>
  );
}
