import { UserError } from '../i18n/user-error';
import { truncateText } from '../macro/values/value-preview';

const MAX_MESSAGE_LENGTH = 1_000;

/** An else block reads the line as `error.line`. */
export function createScriptError(message: string, line?: number | null): UserError {
  const detail = truncateText(message, MAX_MESSAGE_LENGTH);
  return line
    ? new UserError('script.error.atLine', { line, detail }, { line })
    : new UserError('script.error.failed', { detail });
}
