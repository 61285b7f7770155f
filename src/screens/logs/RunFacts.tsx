import { useState, type JSX } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTranslate } from '../../hooks/useTranslate';
import { formatRunDuration, getCauseLabel } from '../../library/run-description';
import { LIMITS } from '../../macro/limits';
import type { Run } from '../../macro/run';
import { previewValue } from '../../macro/values/value-preview';
import { NamedValue } from './NamedValue';

function Fact({ label, value }: { label: string; value: string }): JSX.Element {
  return (
    <View accessible>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text weight="medium">{value}</Text>
    </View>
  );
}

export function RunFacts({ run, nowMs }: { run: Run; nowMs: number }): JSX.Element {
  const translate = useTranslate();
  const [isShowingData, setIsShowingData] = useState(false);
  const triggerFields = Object.entries(run.triggerData);
  return (
    <>
      <RowGroup>
        <View className="gap-1.5 px-3.5 py-3">
          <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
            <Fact label={translate('logs.cause')} value={getCauseLabel(run.cause)} />
            <Fact
              label={translate('logs.backend')}
              value={translate(`logs.backend.${run.backend}`)}
            />
            <Fact label={translate('logs.duration')} value={formatRunDuration(run, nowMs)} />
          </View>
          {run.causeDetail ? (
            <Text variant="caption" color="muted" numberOfLines={4}>
              {run.causeDetail}
            </Text>
          ) : null}
        </View>
        {triggerFields.length > 0 && (
          <ListRow
            icon="zap"
            title={translate('logs.triggerData')}
            hasChevron
            onPress={() => setIsShowingData(true)}
          />
        )}
      </RowGroup>
      <Sheet
        isOpen={isShowingData}
        onClose={() => setIsShowingData(false)}
        title={translate('logs.triggerData')}
      >
        {triggerFields.map(([name, value]) => (
          <NamedValue
            key={name}
            name={`trigger.${name}`}
            preview={previewValue(value, LIMITS.previewLength)}
          />
        ))}
      </Sheet>
    </>
  );
}
