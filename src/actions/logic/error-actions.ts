import { translate } from '../../i18n/i18n';
import { UserError } from '../../i18n/user-error';
import { defineAction, defineGroup } from '../define-action';
import {
  defineChoiceParam,
  defineDurationParam,
  defineNumberParam,
  defineTextParam,
  formatSeconds,
} from '../params';

const MAX_RETRY_DELAY_SECONDS = 3600;

const catchError = defineAction({
  type: 'catchError',
  icon: 'life-buoy',
  outlets: ['then', 'else'],
  canFail: false,
  params: {},
  example: {},
  async executeStep(_params, { flow }) {
    const failure = await flow.tryBlock('then');
    if (failure) {
      await flow.runBlock('else', failure.getContextValues());
    }
  },
});

const retrySteps = defineAction({
  type: 'retrySteps',
  icon: 'rotate-ccw',
  outlets: ['then'],
  params: {
    attemptCount: defineNumberParam({ defaultValue: 3, min: 1, max: 100, isInteger: true }),
    delaySeconds: defineDurationParam({ defaultValue: 1, maxSeconds: MAX_RETRY_DELAY_SECONDS }),
    backoffFactor: defineNumberParam({ defaultValue: 1, min: 1, max: 10, isAdvanced: true }),
  },
  example: { attemptCount: 3, delaySeconds: 2 },
  async executeStep({ attemptCount, delaySeconds, backoffFactor }, { flow, clock, log }) {
    for (let attempt = 1; ; attempt++) {
      const failure = await flow.tryBlock('then');
      if (!failure) {
        log.addMessage(translate('log.attempt', { attempt, attemptCount }));
        return;
      }
      if (attempt === attemptCount) {
        throw new UserError(
          'error.attemptsExhausted',
          { count: attemptCount, message: failure.message },
          failure.fields,
        );
      }
      await clock.sleep(
        Math.min(delaySeconds * backoffFactor ** (attempt - 1), MAX_RETRY_DELAY_SECONDS) * 1000,
      );
    }
  },
});

const runWithTimeout = defineAction({
  type: 'runWithTimeout',
  icon: 'alarm-clock',
  outlets: ['then'],
  params: { timeoutSeconds: defineDurationParam({ defaultValue: 30, minSeconds: 0.1 }) },
  example: { timeoutSeconds: 30 },
  async executeStep({ timeoutSeconds }, { flow }) {
    if (!(await flow.runBlockWithTimeout('then', timeoutSeconds * 1000))) {
      throw new UserError('error.blockTimeout', { duration: formatSeconds(timeoutSeconds) });
    }
  },
});

const throwError = defineAction({
  type: 'throwError',
  icon: 'circle-x',
  canFail: false,
  params: { message: defineTextParam() },
  example: { message: 'The balance is too low' },
  executeStep({ message }) {
    throw new UserError('error.raised', { message });
  },
});

const stopRun = defineAction({
  type: 'stopRun',
  icon: 'circle-stop',
  canFail: false,
  params: {
    status: defineChoiceParam({ options: ['ok', 'failed', 'stopped'] }),
    message: defineTextParam({ defaultValue: '' }),
  },
  example: { status: 'ok' },
  executeStep: ({ status, message }, { flow }) => flow.endRun(status, message),
});

export const errorActions = defineGroup('logic', 'errors', [
  catchError,
  retrySteps,
  runWithTimeout,
  throwError,
  stopRun,
]);
