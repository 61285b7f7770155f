import { Cron } from 'croner';
import { UserError } from '../i18n/user-error';

function compileCron(expression: string, timeZone: string): Cron {
  try {
    // Without a callback, Cron starts no timer.
    return new Cron(expression.trim(), { timezone: timeZone, sloppyRanges: true });
  } catch (error) {
    throw new UserError('dataError.cron', {
      expression,
      detail: (error as Error).message.replace(/^Cron\w*: /, ''),
    });
  }
}

/**
 * Returns the first match after afterEpochMs, or null when there is none. A fixed time that a clock
 * change skips matches when the gap ends, and one that it repeats matches once. An interval such as
 * every 15 minutes follows real time. Throws a UserError for an invalid expression.
 */
export function getNextCronTime(
  expression: string,
  afterEpochMs: number,
  timeZone: string,
): number | null {
  return compileCron(expression, timeZone).nextRun(new Date(afterEpochMs))?.getTime() ?? null;
}

/** weekdayNumbers count from 0 for Sunday. An empty list means every day. */
export function createWeeklyCron(
  time: { hour: number; minute: number },
  weekdayNumbers: number[],
): string {
  return `${time.minute} ${time.hour} * * ${weekdayNumbers.join(',') || '*'}`;
}
