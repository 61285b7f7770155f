import { RE2JS } from 're2js';
import { UserError } from '../../i18n/user-error';

export interface PatternFlags {
  ignoreCase?: boolean;
  multiline?: boolean;
  dotAll?: boolean;
}

const MAX_CACHED_PATTERN_COUNT = 100;
const cachedPatterns = new Map<string, RE2JS>();

/**
 * Compiles a user's regular expression for a linear-time engine. Hermes cannot interrupt its own
 * backtracking engine, so no user pattern may reach RegExp.
 */
export function compilePattern(source: string, flags: PatternFlags = {}): RE2JS {
  const flagBits =
    (flags.ignoreCase ? RE2JS.CASE_INSENSITIVE : 0) |
    (flags.multiline ? RE2JS.MULTILINE : 0) |
    (flags.dotAll ? RE2JS.DOTALL : 0);
  const cacheKey = `${flagBits}:${source}`;
  let pattern = cachedPatterns.get(cacheKey);
  if (!pattern) {
    try {
      pattern = RE2JS.compile(RE2JS.translateRegExp(source), flagBits);
    } catch (error) {
      throw new UserError('error.invalidPattern', {
        pattern: source,
        detail: (error as Error).message,
      });
    }
    if (cachedPatterns.size >= MAX_CACHED_PATTERN_COUNT) {
      cachedPatterns.clear();
    }
    cachedPatterns.set(cacheKey, pattern);
  }
  return pattern;
}

export function escapePattern(text: string): string {
  return RE2JS.quote(text);
}
