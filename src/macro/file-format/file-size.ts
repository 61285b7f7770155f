import { strToU8 } from 'fflate';
import { UserError } from '../../i18n/user-error';
import { LIMITS } from '../limits';

export const FILE_LIMIT_MEGABYTES = LIMITS.importFileBytes / 1024 ** 2;
const MAX_BYTES_PER_CODE_UNIT = 3;

export function isWithinFileLimit(text: string): boolean {
  return (
    text.length * MAX_BYTES_PER_CODE_UNIT <= LIMITS.importFileBytes ||
    strToU8(text).length <= LIMITS.importFileBytes
  );
}

export function createFileTooLargeError(): UserError {
  return new UserError('import.error.tooLarge', { limit: FILE_LIMIT_MEGABYTES });
}
