import type { ScriptLanguage } from '../platform/script';

/** `variables.name` or `variables["name"]`. In Python the first form is a method of the dict. */
const ACCESS_PATTERNS: Record<ScriptLanguage, RegExp> = {
  javascript: /\bvariables(?:\.(\w+)|\[['"](\w+)['"]\])?(\s*(?:\?\?|\|\|)?=(?!=))?/g,
  python: /\bvariables(?:\.get\(['"](\w+)['"]|\[['"](\w+)['"]\])?(\s*=(?!=))?/g,
};

export interface ScriptVariables {
  /** The script may also use names that it computes. */
  hasDynamicAccess: boolean;
  usedNames: string[];
  assignedNames: string[];
}

/** Finds the variables that a script names, without parsing it. A match in a comment counts too. */
export function listScriptVariables(source: string, language: ScriptLanguage): ScriptVariables {
  const accesses = [...source.matchAll(ACCESS_PATTERNS[language])].map((match) => ({
    name: match[1] ?? match[2],
    isAssignment: match[3] !== undefined,
  }));
  return {
    hasDynamicAccess: accesses.some(({ name }) => name === undefined),
    usedNames: [...new Set(accesses.flatMap(({ name }) => name ?? []))],
    assignedNames: [
      ...new Set(accesses.flatMap(({ name, isAssignment }) => (isAssignment && name) || [])),
    ],
  };
}

/** Returns the code that reads a path such as `row.price`. */
export function formatVariableAccess(path: string, isPython: boolean): string {
  const code = `variables.${path}`;
  return isPython
    ? code.replace(/"[^"]*"|\.(\w+)/g, (match, name) => (name ? `["${name}"]` : match))
    : code;
}
