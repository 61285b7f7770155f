import { getErrorCode } from '../platform/platform-error';
import { i18n, translate } from './i18n';
import type { TranslationKey, TranslationValues } from './translation-key';

/** A failure whose message is written for the user, in the active language. */
export class UserError extends Error {
  constructor(
    readonly key: TranslationKey,
    values?: TranslationValues,
    /** JSON values that an else block reads as fields of `error`. */
    readonly fields: Record<string, unknown> = {},
  ) {
    super(translate(key, values));
  }
}

/**
 * Returns the text to show for any thrown value. A platform error with code X uses the text
 * `platformError.X` when there is one, with the technical message as `{detail}`.
 */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserError) {
    return error.message;
  }
  const detail = (error as { message?: string } | null)?.message ?? String(error);
  const codeKey = `platformError.${getErrorCode(error)}`;
  return translate(i18n.exists(codeKey) ? (codeKey as TranslationKey) : 'error.unexpected', {
    detail,
  });
}
