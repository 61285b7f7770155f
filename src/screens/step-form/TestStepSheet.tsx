import { useEffect, useEffectEvent, useRef, useState, type JSX } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { StepSentence } from '../../components/StepSentence';
import { describeStep } from '../../engine/step-sentence';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { logWarning } from '../../runtime/run-alerts';
import {
  hasLiveResult,
  readTrialOutcome,
  startTrial,
  type TrialOutcome,
  type TrialRequest,
} from './step-trial';
import { SampleFields, TrialOutcomeView } from './TrialViews';
import type { Samples } from './useSamples';

const SCREEN_DELAY_SECONDS = 5;

export interface TestStepSheetProps extends Pick<TrialRequest, 'macro' | 'action' | 'params'> {
  samples: Samples;
  onClose(outcome: TrialOutcome | undefined): void;
}

/** Runs the step for real and shows its result. It is open while it is mounted. */
export function TestStepSheet({
  macro,
  action,
  params,
  samples,
  onClose,
}: TestStepSheetProps): JSX.Element {
  const translate = useTranslate();
  const runtime = useRuntime();
  const [isRunning, setIsRunning] = useState(false);
  const [outcome, setOutcome] = useState<TrialOutcome>();
  const runId = useRef<string>(undefined);
  // Run at once, a screen step would act on this sheet.
  const delaySeconds = action.effects.includes('screen') ? SCREEN_DELAY_SECONDS : undefined;
  const isRisky = Boolean(action.risks?.some((risk) => risk === 'cost' || risk === 'dataLoss'));

  async function runTest(): Promise<void> {
    const request = {
      macro,
      action,
      params,
      samples: samples.values,
      isDry: hasLiveResult(action),
      delaySeconds,
    };
    const handle = startTrial(runtime, request);
    runId.current = handle.runId;
    setIsRunning(true);
    setOutcome(readTrialOutcome(await handle.result, request));
    setIsRunning(false);
    if (delaySeconds) {
      await runtime.platform.appLifecycle.bringToForeground().catch(logWarning);
    }
  }

  function stopTest(): void {
    if (runId.current) {
      runtime.runs.stopRun(runId.current).catch(logWarning);
    }
  }

  const handleOpen = useEffectEvent(() => {
    if (samples.variables.length === 0 && !delaySeconds && !isRisky) {
      void runTest();
    }
    return stopTest;
  });
  useEffect(() => handleOpen(), []);

  return (
    <Sheet
      isOpen
      title={translate('form.testStep')}
      onClose={() => onClose(outcome)}
      footer={
        isRunning ? (
          <Button
            variant="danger"
            icon="square"
            label={translate('common.stop')}
            onPress={stopTest}
            className="flex-1"
          />
        ) : (
          <Button
            icon="play"
            label={translate(outcome ? 'form.runTestAgain' : 'form.runTest')}
            onPress={runTest}
            className="flex-1"
          />
        )
      }
    >
      <StepSentence parts={describeStep(action, { actionType: action.type, params })} />
      {isRunning ? (
        <LoadingState
          message={translate(delaySeconds ? 'form.openTargetApp' : 'form.testRunning')}
        />
      ) : (
        <>
          {outcome?.status === 'ok' && (
            <Badge tone="success" label={translate('form.testSucceeded')} />
          )}
          {outcome && <TrialOutcomeView outcome={outcome} />}
          {!outcome && isRisky && <Notice tone="warning" message={translate('form.testIsReal')} />}
          {!outcome && delaySeconds && (
            <Notice icon="timer" message={translate('form.testDelay', { seconds: delaySeconds })} />
          )}
          {samples.variables.length > 0 && <SampleFields samples={samples} />}
        </>
      )}
    </Sheet>
  );
}
