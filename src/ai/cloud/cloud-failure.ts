import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { previewValue } from '../../macro/values/value-preview';
import { findHeader, readRetryDelayMs } from '../../network/headers';
import type { HttpResponse } from '../../platform/network';

const MAX_DETAIL_LENGTH = 200;

/** The union of the three providers' error bodies. */
const errorSchema = z.object({
  error: z.object({
    message: z.string().default(''),
    type: z.string().nullish(),
    code: z.union([z.string(), z.number()]).nullish(),
    details: z
      .array(
        z.object({
          reason: z.string().optional(),
          retryDelay: z.string().optional(),
          violations: z.array(z.object({ quotaId: z.string().optional() })).optional(),
        }),
      )
      .catch([]),
  }),
});
type ProviderError = z.infer<typeof errorSchema>['error'];

export interface CloudFailure {
  type: 'badKey' | 'quota' | 'rateLimited' | 'unavailable' | 'unknownModel' | 'rejected';
  /** The provider's own explanation. */
  detail: string;
  retryDelayMs: number | undefined;
}

function isQuotaExhausted({ type, code, message, details }: ProviderError): boolean {
  const quotaIds = details.flatMap(({ violations = [] }) => violations.map((item) => item.quotaId));
  return (
    [type, code].includes('insufficient_quota') ||
    type === 'billing_error' ||
    /credit balance/i.test(message) ||
    quotaIds.some((quotaId) => quotaId?.includes('PerDay'))
  );
}

function classifyFailure(statusCode: number, error: ProviderError): CloudFailure['type'] {
  // Gemini answers an invalid key with status 400.
  if (statusCode === 401 || error.details.some(({ reason }) => reason === 'API_KEY_INVALID')) {
    return 'badKey';
  }
  if (statusCode === 402 || isQuotaExhausted(error)) {
    return 'quota';
  }
  if (statusCode === 429) {
    return 'rateLimited';
  }
  if (statusCode === 404) {
    return 'unknownModel';
  }
  return statusCode >= 500 ? 'unavailable' : 'rejected';
}

/** Interprets a response whose status is not 2xx. */
export function readFailure(
  { statusCode, headers, bodyText }: HttpResponse,
  epochMs: number,
): CloudFailure {
  // A gateway in between may answer with HTML.
  const [, body] = attempt(() => errorSchema.parse(JSON.parse(bodyText)));
  const error = body?.error ?? { message: `HTTP ${statusCode}`, details: [] };
  const delaysMs = [
    parseFloat(findHeader(headers, 'retry-after-ms') ?? ''),
    readRetryDelayMs(headers, epochMs),
    ...error.details.map(({ retryDelay = '' }) => parseFloat(retryDelay) * 1000),
  ];
  return {
    type: classifyFailure(statusCode, error),
    detail: previewValue(error.message, MAX_DETAIL_LENGTH),
    retryDelayMs: delaysMs.find(Number.isFinite),
  };
}
