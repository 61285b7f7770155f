import { UserError } from '../../i18n/user-error';
import { NetworkError } from '../../network/network-error';
import { convertResponseToValue } from '../../network/response';
import { defineAction, defineGroup } from '../define-action';
import { buildRequest, CONNECTION_PARAMS } from '../http/connection';
import { defineUrlParam } from '../http/http-params';
import { RESPONSE_OUTPUT } from '../http/request-actions';
import {
  defineDurationParam,
  defineNumberParam,
  defineTextParam,
  formatSeconds,
  makeOptional,
} from '../params';

const waitForHttpStatus = defineAction({
  type: 'waitForHttpStatus',
  icon: 'server',
  params: {
    url: defineUrlParam(),
    statusCode: defineNumberParam({ defaultValue: 200, min: 100, max: 599, isInteger: true }),
    bodyText: defineTextParam({ defaultValue: '' }),
    intervalSeconds: defineDurationParam({ defaultValue: 5, minSeconds: 0.1 }),
    waitSeconds: makeOptional(defineDurationParam({ minSeconds: 0.1 })),
    ...CONNECTION_PARAMS,
  },
  output: RESPONSE_OUTPUT,
  effects: ['http'],
  risks: ['sendsData'],
  example: { url: 'https://example.com/health', waitSeconds: 120 },
  async executeStep(params, context) {
    const { clock, http, log } = context;
    const { waitSeconds = Infinity } = params;
    const deadlineMs = clock.getElapsedMs() + waitSeconds * 1000;
    const request = { ...buildRequest(params, context), retryCount: 0 };
    let lastResult: string;
    do {
      try {
        const timeoutMs = Math.min(
          request.timeoutMs,
          Math.max(deadlineMs - clock.getElapsedMs(), 1000),
        );
        const response = await http.sendRequest({ ...request, timeoutMs }, params);
        if (
          response.statusCode === params.statusCode &&
          response.bodyText.includes(params.bodyText)
        ) {
          return convertResponseToValue(response);
        }
        lastResult = `HTTP ${response.statusCode}`;
      } catch (error) {
        if (!(error instanceof NetworkError)) {
          throw error;
        }
        lastResult = error.message;
      }
      log.setProgress(lastResult);
      await clock.sleep(Math.min(params.intervalSeconds * 1000, deadlineMs - clock.getElapsedMs()));
    } while (clock.getElapsedMs() < deadlineMs);
    throw new UserError('network.error.waitTimeout', {
      duration: formatSeconds(waitSeconds),
      lastResult,
    });
  },
});

export const httpWaitActions = defineGroup('wait', 'events', [waitForHttpStatus]);
