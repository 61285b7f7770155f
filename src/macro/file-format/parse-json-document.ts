import { UserError } from '../../i18n/user-error';
import { LIMITS } from '../limits';

/** The levels of the file's own structure above a parameter's value. */
const STRUCTURE_DEPTH = 7;

/** True when text ends inside a string, an array or an object. */
function isUnterminated(text: string): boolean {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    if (character === '"') {
      isInString = !isInString;
    } else if (isInString) {
      index += character === '\\' ? 1 : 0;
    } else if (character === '{' || character === '[') {
      depth++;
    } else if (character === '}' || character === ']') {
      depth--;
    }
  }
  return isInString || depth > 0;
}

/** Refuses what JSON.parse accepts but the app cannot store or walk recursively. */
function validateValues(value: unknown, depth: number): void {
  if (typeof value === 'number' && !Number.isFinite(value)) {
    throw new UserError('import.error.numberTooLarge');
  }
  if (typeof value === 'object' && value !== null) {
    if (depth > LIMITS.valueDepth + STRUCTURE_DEPTH) {
      throw new UserError('error.valueTooDeep', { limit: LIMITS.valueDepth });
    }
    Object.values(value).forEach((field) => validateValues(field, depth + 1));
  }
}

export function parseJsonDocument(fileText: string): unknown {
  // trim also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') {
    throw new UserError('import.error.empty');
  }
  let document: unknown;
  try {
    document = JSON.parse(text);
  } catch {
    const isTruncated = text.startsWith('{') && isUnterminated(text);
    throw new UserError(isTruncated ? 'import.error.truncated' : 'import.error.notJson');
  }
  validateValues(document, 1);
  return document;
}
