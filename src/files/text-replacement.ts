import { compilePattern, escapePattern } from '../engine/expressions/pattern';

export interface Replacement {
  start: number;
  end: number;
  text: string;
}

export interface SearchOptions {
  searchText: string;
  /** Used instead of searchText when it is set. `$1` in replacement is then its first group. */
  pattern?: string;
  replacement: string;
  ignoreCase: boolean;
}

/** Returns the matches in order, each with the text that replaces it. */
export function findReplacements(text: string, options: SearchOptions): Replacement[] {
  const { searchText, pattern, replacement, ignoreCase } = options;
  const source = pattern ?? escapePattern(searchText);
  const matcher = compilePattern(source, { ignoreCase, multiline: true }).matcher(text);
  const expandGroup = (token: string, digit: string): string =>
    Number(digit) <= matcher.groupCount() ? (matcher.group(Number(digit)) ?? '') : token;
  const replacements: Replacement[] = [];
  while (source !== '' && matcher.find()) {
    replacements.push({
      start: matcher.start(),
      end: matcher.end(),
      text: pattern === undefined ? replacement : replacement.replace(/\$(\d)/g, expandGroup),
    });
  }
  return replacements;
}

export function applyReplacements(text: string, replacements: Replacement[]): string {
  const pieces = replacements.map(
    ({ start, text: newText }, index) =>
      text.slice(replacements[index - 1]?.end ?? 0, start) + newText,
  );
  return pieces.join('') + text.slice(replacements.at(-1)?.end ?? 0);
}
