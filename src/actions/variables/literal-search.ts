import { escapeRegExp } from 'es-toolkit';
import { UserError } from '../../i18n/user-error';

/** Returns a global pattern for searchText itself. An escaped literal cannot backtrack. */
export function compileLiteralSearch(searchText: string, ignoreCase: boolean): RegExp {
  if (searchText === '') {
    throw new UserError('dataError.emptySearch');
  }
  return new RegExp(escapeRegExp(searchText), ignoreCase ? 'gi' : 'g');
}

/** Returns the first match that starts at or after startIndex. */
export function findMatchFrom(
  pattern: RegExp,
  text: string,
  startIndex: number,
): RegExpExecArray | null {
  pattern.lastIndex = startIndex;
  return pattern.exec(text);
}
