import type { JSX } from 'react';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { formatDateTime, formatRelativeTime } from '../../i18n/format';
import { UserError } from '../../i18n/user-error';
import type { Trigger } from '../../macro/macro';
import type { CompiledTrigger } from '../../triggers/compile-trigger';
import { listNextRunTimes, type Schedule } from '../../triggers/definitions/schedule-trigger';
import { describeShortcut } from '../../triggers/manual-entry-points';
import { usePermissionStatuses } from '../permissions/usePermissionStatuses';
import { useRequestPermissions } from '../permissions/useRequestPermissions';

const NEXT_RUN_COUNT = 3;
const WEEK_MS = 7 * 86_400_000;

function NextRuns({ schedule }: { schedule: Schedule }): JSX.Element {
  const translate = useTranslate();
  const { nowMs, timeZone } = useCurrentTime();
  const { data: statuses } = usePermissionStatuses();
  const requestPermissions = useRequestPermissions();
  const times = listNextRunTimes(schedule, nowMs, timeZone, NEXT_RUN_COUNT);
  if (times.length === 0) {
    return <Notice tone="warning" message={translate('triggers.neverDue')} />;
  }
  return (
    <>
      <SectionHeading title={translate('triggers.nextRuns')} />
      <RowGroup>
        {times.map((epochMs) => (
          <ListRow
            key={epochMs}
            title={formatDateTime(epochMs, nowMs, { timeZone })}
            value={
              epochMs - nowMs < WEEK_MS
                ? formatRelativeTime(epochMs, nowMs, { timeZone })
                : undefined
            }
          />
        ))}
      </RowGroup>
      {statuses && statuses.exactAlarms !== 'granted' && (
        <Notice
          tone="warning"
          icon="alarm-clock"
          message={translate('triggers.health.exactAlarmsHint')}
          action={{
            label: translate('permissions.allow'),
            onPress: () => requestPermissions(['exactAlarms']),
          }}
        />
      )}
    </>
  );
}

function PinButton({ triggerId }: { triggerId: string }): JSX.Element {
  const translate = useTranslate();
  const { triggers, platform } = useRuntime();
  const runCommand = useCommandRunner();

  async function pinShortcut(): Promise<void> {
    const active = (await triggers.service.getTriggerSet()).activeTriggers.get(triggerId);
    if (!active) {
      throw new UserError('triggers.skip.inactive');
    }
    await platform.shortcuts.pinShortcut(describeShortcut(active));
  }

  return (
    <Button
      variant="soft"
      icon="house-plus"
      label={translate('triggers.shortcut.pin')}
      onPress={() => runCommand(pinShortcut)}
    />
  );
}

export interface TriggerExtrasProps {
  trigger: Trigger;
  /** The form's values, or null while they are invalid. */
  compiled: CompiledTrigger | null;
  isNew: boolean;
}

/** What a type shows below its own fields. */
export function TriggerExtras({
  trigger,
  compiled,
  isNew,
}: TriggerExtrasProps): JSX.Element | null {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  switch (trigger.type) {
    case 'schedule':
      return compiled && <NextRuns schedule={compiled.params as Schedule} />;
    case 'manualShortcut':
      return isNew ? (
        <Notice message={translate('triggers.shortcut.hint')} />
      ) : (
        <PinButton triggerId={trigger.id} />
      );
    case 'webhook':
    case 'localServer':
      return (
        <Notice
          icon="server"
          message={translate('triggers.serverHint')}
          action={{
            label: translate('triggers.openServer'),
            onPress: () => navigation.navigate('Server'),
          }}
        />
      );
    default:
      return null;
  }
}
