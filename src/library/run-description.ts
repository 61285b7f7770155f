import { formatDuration } from '../i18n/format';
import { i18n, translate } from '../i18n/i18n';
import type { TranslationKey } from '../i18n/translation-key';
import type { Run } from '../macro/run';

/** The label of cause X, such as a trigger type, is the text `cause.X`. */
export function getCauseLabel(cause: string): string {
  const key = `cause.${cause}`;
  return i18n.exists(key) ? translate(key as TranslationKey) : cause;
}

export function getStatusLabel({ status, refusal }: Pick<Run, 'status' | 'refusal'>): string {
  return translate(`runStatus.${refusal ?? status}`);
}

/** "Failed at step 4", "Finished" or the status. */
export function describeOutcome(run: Pick<Run, 'status' | 'refusal' | 'failure'>): string {
  if (run.failure) {
    return translate('logs.failedAtStep', { stepNumber: run.failure.step.stepNumber });
  }
  return run.status === 'ok' ? translate('logs.finished') : getStatusLabel(run);
}

/** An unfinished run is measured up to nowMs. */
export function formatRunDuration(run: Pick<Run, 'startedAt' | 'endedAt'>, nowMs: number): string {
  const endMs = run.endedAt === null ? nowMs : Date.parse(run.endedAt);
  return formatDuration(Math.max(0, endMs - Date.parse(run.startedAt)));
}
