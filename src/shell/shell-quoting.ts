import { UserError } from '../i18n/user-error';

export type ShellArgument = string | number;

/** Returns one shell word that stands for exactly value. */
export function quoteShellArgument(value: ShellArgument): string {
  const text = String(value);
  if (text.includes('\0')) {
    throw new UserError('shell.error.nulCharacter');
  }
  return /^[\w@%+:,./-]+$/.test(text) ? text : `'${text.replaceAll("'", "'\\''")}'`;
}

/** Builds a command from a program and its arguments, each taken literally. */
export function buildCommand(words: readonly ShellArgument[]): string {
  return words.map(quoteShellArgument).join(' ');
}
