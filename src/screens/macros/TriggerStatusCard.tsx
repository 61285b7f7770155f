import type { JSX } from 'react';
import { useStore } from 'zustand';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Switch } from '../../components/Switch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { TriggerOverview } from '../triggers/trigger-hooks';

/** The switch that pauses all triggers, and the first thing that would keep one from firing. */
export function TriggerStatusCard({ activeCount, problems }: TriggerOverview): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const { settings } = useRuntime();
  const runCommand = useCommandRunner();
  const isPaused = useStore(settings, (state) => state.areTriggersPaused);
  const [problem, ...otherProblems] = isPaused ? [] : problems;
  return (
    <RowGroup>
      <ListRow
        leading={
          <Icon name={isPaused ? 'pause' : 'zap'} color={isPaused ? 'warning' : 'link'} size={20} />
        }
        title={
          isPaused
            ? translate('triggers.paused')
            : translate('triggers.activeCount', { count: activeCount })
        }
        action={
          <Switch
            label={translate('triggers.allTriggers')}
            value={!isPaused}
            onChange={(isOn) =>
              runCommand(() => settings.updateSettings({ areTriggersPaused: !isOn }))
            }
          />
        }
      />
      {problem && (
        <ListRow
          leading={<Icon name="triangle-exclamation-point" color="warning" size={20} />}
          title={problem.title}
          titleColor="warning"
          subtitle={
            otherProblems.length > 0
              ? translate('triggers.health.more', { count: otherProblems.length })
              : translate('triggers.health.affectedCount', { count: problem.macroNames.length })
          }
          hasChevron
          onPress={() => navigation.navigate('TriggerHealth')}
        />
      )}
    </RowGroup>
  );
}
