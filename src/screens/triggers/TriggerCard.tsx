import type { JSX } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Divider } from '../../components/RowGroup';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { formatDateTime } from '../../i18n/format';
import type { Trigger } from '../../macro/macro';
import { formatSentence } from '../../macro/sentence';
import { getNextRunTime, type Schedule } from '../../triggers/definitions/schedule-trigger';
import { countConstraints } from '../../triggers/trigger-constraints';
import { inspectTrigger } from '../../triggers/trigger-inspection';
import {
  describeTrigger,
  getTriggerTile,
  listTriggerPermissions,
  TRIGGER_REGISTRY,
} from '../../triggers/trigger-registry';
import { usePermissionStatuses } from '../permissions/usePermissionStatuses';
import { useRequestPermissions } from '../permissions/useRequestPermissions';
import { useTriggerDeletion } from './trigger-hooks';
import { WeeklyPreview } from './WeeklyPreview';

interface TriggerStatusProps {
  trigger: Trigger;
  /** Set while the trigger is a schedule that will fire. */
  schedule: Schedule | null;
}

function TriggerStatus({ trigger, schedule }: TriggerStatusProps): JSX.Element {
  const translate = useTranslate();
  const { service } = useRuntime().triggers;
  const { nowMs, timeZone } = useCurrentTime();
  const formatEpoch = (epochMs: number): string => formatDateTime(epochMs, nowMs, { timeZone });
  const nextEpochMs = schedule && getNextRunTime(schedule, nowMs, timeZone);
  const deferredCount = service.states.countDeferredFirings(trigger.id);
  return (
    <View className="flex-1 py-2">
      {schedule && (
        <Text variant="caption" weight="medium">
          {nextEpochMs === null
            ? translate('triggers.noNextRun')
            : translate('triggers.nextRun', { time: formatEpoch(nextEpochMs) })}
        </Text>
      )}
      {deferredCount > 0 && (
        <Text variant="caption" weight="medium" color="warning">
          {translate('triggers.deferredCount', { count: deferredCount })}
        </Text>
      )}
      {(trigger.lastFiredAt !== null || deferredCount === 0) && (
        <Text variant="caption" color="muted">
          {trigger.lastFiredAt === null
            ? translate('triggers.neverFired')
            : translate('triggers.lastFired', {
                time: formatEpoch(Date.parse(trigger.lastFiredAt)),
              })}
        </Text>
      )}
    </View>
  );
}

export interface TriggerCardProps {
  trigger: Trigger;
  /** The macro is on and triggers are not paused. */
  canFire: boolean;
}

export function TriggerCard({ trigger, canFire }: TriggerCardProps): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const { triggerRepository, triggers, globals } = useRuntime();
  const runCommand = useCommandRunner();
  const isLargeText = useIsLargeText();
  const deleteTrigger = useTriggerDeletion();
  const requestPermissions = useRequestPermissions();
  const { data: statuses } = usePermissionStatuses();
  const definition = TRIGGER_REGISTRY.get(trigger.type);
  const { compiled, error } = inspectTrigger(trigger, globals.store);
  const permissionNames = definition ? listTriggerPermissions(definition, trigger.config) : [];
  const missingName = permissionNames.find((name) => statuses && statuses[name] !== 'granted');
  const schedule = trigger.type === 'schedule' && compiled ? (compiled.params as Schedule) : null;
  const constraintCount = compiled ? countConstraints(compiled.constraints) : 0;
  const summary = formatSentence(describeTrigger(trigger));
  const title = definition?.getTexts().title ?? summary;
  const openForm = (): void => navigation.navigate('TriggerForm', { trigger, isNew: false });

  function setEnabled(isEnabled: boolean): void {
    runCommand(async () => {
      if (!isEnabled || (await requestPermissions(permissionNames))) {
        await triggerRepository.saveTrigger({ ...trigger, enabled: isEnabled });
      }
    });
  }

  function renderNotice(): JSX.Element | null {
    if (error !== null) {
      const action = definition
        ? { label: translate('triggers.fix'), onPress: openForm }
        : {
            label: translate('common.delete'),
            onPress: () => runCommand(() => deleteTrigger(trigger)),
          };
      return <Notice tone="danger" message={error} action={action} className="mx-4 mb-3" />;
    }
    return missingName ? (
      <Notice
        tone="warning"
        message={translate(
          trigger.enabled ? 'triggers.permissionRevoked' : 'triggers.permissionMissing',
          { permission: translate(`permission.${missingName}`) },
        )}
        action={{ label: translate('permissions.allow'), onPress: () => setEnabled(true) }}
        className="mx-4 mb-3"
      />
    ) : null;
  }

  return (
    <Card isPadded={false}>
      <ListRow
        leading={!isLargeText && <IconTile {...getTriggerTile(trigger.type)} size="large" />}
        title={title}
        subtitle={
          definition &&
          (constraintCount > 0
            ? `${summary} · ${translate('triggers.constraintCount', { count: constraintCount })}`
            : summary)
        }
        onPress={definition && openForm}
        action={
          <Switch
            label={title}
            value={trigger.enabled}
            isDisabled={error !== null && !trigger.enabled}
            onChange={setEnabled}
          />
        }
      />
      {schedule?.mode === 'weekly' && typeof trigger.config.days !== 'string' && (
        <WeeklyPreview
          schedule={schedule}
          onTimePress={openForm}
          onDaysChange={(days) =>
            runCommand(() =>
              triggerRepository.saveTrigger({ ...trigger, config: { ...trigger.config, days } }),
            )
          }
        />
      )}
      {renderNotice()}
      {definition && (
        <>
          <Divider />
          <View className="flex-row items-center pl-4 pr-1">
            <TriggerStatus
              trigger={trigger}
              schedule={canFire && trigger.enabled ? schedule : null}
            />
            <Button
              variant="plain"
              icon="play"
              label={translate('triggers.test')}
              onPress={() => runCommand(() => triggers.testTrigger(trigger))}
            />
          </View>
        </>
      )}
    </Card>
  );
}
