import { useEffect, useState, type JSX } from 'react';
import { RowContent, RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { readTrialOutcome, startTrial, type TrialOutcome, type TrialRequest } from './step-trial';
import { SampleFields, TrialOutcomeView } from './TrialViews';
import type { Samples } from './useSamples';

const DEBOUNCE_MS = 250;

export interface LiveResultProps extends Pick<TrialRequest, 'macro' | 'action' | 'params'> {
  samples: Samples;
  isValid: boolean;
}

/** Dry-runs a pure step whenever its form or its samples change. */
export function LiveResult({
  macro,
  action,
  params,
  samples,
  isValid,
}: LiveResultProps): JSX.Element {
  const translate = useTranslate();
  const runtime = useRuntime();
  const [outcome, setOutcome] = useState<TrialOutcome>();

  useEffect(() => {
    if (!isValid) {
      return undefined;
    }
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const request = { macro, action, params, samples: samples.values, isDry: true };
      const result = await startTrial(runtime, request).result;
      if (isCurrent) {
        setOutcome(readTrialOutcome(result, request));
      }
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [runtime, macro, action, params, samples, isValid]);

  return (
    <>
      <SectionHeading title={translate('form.liveResult')} />
      <RowGroup>
        <RowContent>
          {isValid && outcome ? (
            <TrialOutcomeView outcome={outcome} />
          ) : (
            <Text color="muted">
              {translate(isValid ? 'common.loading' : 'form.liveResultIncomplete')}
            </Text>
          )}
        </RowContent>
        {samples.variables.length > 0 && (
          <RowContent>
            <SampleFields samples={samples} />
          </RowContent>
        )}
      </RowGroup>
    </>
  );
}
