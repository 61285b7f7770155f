import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';

export type FailureKind = 'unauthorized' | 'rateLimited' | 'refused';

/** The service answered with a failure. An else block reads `error.statusCode` and `error.reason`. */
export class ServiceError extends UserError {
  /** The service's explanation, or else the status code. */
  readonly reason: string;

  constructor(
    readonly kind: FailureKind,
    service: string,
    readonly details: { statusCode: number; reason: string; retryAfterSeconds?: number },
  ) {
    const { statusCode, retryAfterSeconds = 0 } = details;
    const reason =
      details.reason.replace(/\.$/, '') || translate('integrations.error.status', { statusCode });
    const key = kind === 'rateLimited' && retryAfterSeconds > 0 ? 'retryAfter' : kind;
    super(`integrations.error.${key}`, { service, reason, seconds: retryAfterSeconds }, details);
    this.reason = reason;
  }
}
