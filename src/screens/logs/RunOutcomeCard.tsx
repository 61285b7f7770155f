import type { JSX } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmDialog';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { describeOutcome } from '../../library/run-description';
import { repeatRun } from '../../library/run-detail';
import type { LoopPosition, Run } from '../../macro/run';
import { StatusIcon } from './StatusIcon';
import { useOpenEditor } from './useOpenEditor';

function EndedRunButtons({ run }: { run: Run }): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const openEditor = useOpenEditor();
  const runtime = useRuntime();
  const confirm = useConfirm();
  const runCommand = useCommandRunner();
  const { macroId, stepId } = run.failure?.step ?? { macroId: run.macroId };
  const loopPosition = run.failure?.loopPosition;

  async function startAgain(resumePosition?: LoopPosition): Promise<void> {
    const { runId, isDropped, result } = await repeatRun(runtime, run, resumePosition);
    if (isDropped) {
      // A dropped run is never active, so it can be shown only once it is stored.
      await result;
    }
    navigation.replace('RunDetail', { runId });
  }

  async function resumeLoop(resumePosition: LoopPosition): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('logs.resume', { position: resumePosition.iterationIndex }),
      message: translate('logs.resumeMessage'),
      confirmLabel: translate('logs.resumeConfirm'),
    });
    if (isConfirmed) {
      await startAgain(resumePosition);
    }
  }

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        variant="soft"
        icon="pencil"
        label={translate(stepId ? 'logs.editStep' : 'logs.editMacro')}
        onPress={() => openEditor({ macroId, stepId })}
        className="grow"
      />
      <Button
        variant="neutral"
        icon="rotate-cw"
        label={translate(run.refusal ? 'logs.runNow' : 'logs.runAgain')}
        onPress={() => runCommand(() => startAgain())}
        className="grow"
      />
      {loopPosition && loopPosition.iterationIndex > 1 && (
        <Button
          variant="neutral"
          icon="step-forward"
          label={translate('logs.resume', { position: loopPosition.iterationIndex })}
          onPress={() => runCommand(() => resumeLoop(loopPosition))}
          className="w-full"
        />
      )}
    </View>
  );
}

export function RunOutcomeCard({ run }: { run: Run }): JSX.Element {
  const translate = useTranslate();
  const { runs } = useRuntime();
  const isStacked = useIsLargeText();
  const modeBadge = run.mode !== 'real' && (
    <Badge tone="info" label={translate(`logs.mode.${run.mode}`)} />
  );
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-2.5">
        <StatusIcon status={run.refusal ?? run.status} size={26} />
        <Text variant="title" aria-live="polite" className="flex-1">
          {describeOutcome(run)}
        </Text>
        {!isStacked && modeBadge}
      </View>
      {isStacked && modeBadge}
      {run.message ? (
        <Text selectable numberOfLines={12}>
          {run.message}
        </Text>
      ) : null}
      {run.mode === 'dry' && (
        <Text variant="caption" color="muted">
          {translate('logs.dryRunNote')}
        </Text>
      )}
      {run.endedAt === null ? (
        <Button
          variant="danger"
          icon="square"
          label={translate('common.stop')}
          onPress={() => void runs.stopRun(run.id)}
        />
      ) : (
        <EndedRunButtons run={run} />
      )}
    </Card>
  );
}
