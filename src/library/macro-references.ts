import type { ActionRegistry } from '../engine/action-definition';
import { getMacroNameKey, type Macro } from '../macro/macro';
import { isValueObject, type Value } from '../macro/values/value';
import { listParamValues } from './param-traversal';

/** Finds the macro that the stored value of a `macro` parameter names. */
export type ReferenceResolver<Target> = (stored: Value) => Target | undefined;

export function createReferenceResolver<Target extends Macro>(
  macros: Target[],
): ReferenceResolver<Target> {
  const macrosById = new Map(macros.map((macro) => [macro.id, macro]));
  // Reversed, so that the first of two macros with one name wins.
  const macrosByName = new Map(
    [...macros].reverse().map((macro) => [getMacroNameKey(macro.name), macro]),
  );
  return (stored) => {
    const reference = isValueObject(stored) ? (stored.id ?? stored.name) : stored;
    return typeof reference === 'string'
      ? (macrosById.get(reference) ?? macrosByName.get(getMacroNameKey(reference)))
      : undefined;
  };
}

/** Returns root, followed by the macros that it refers to directly or through others. */
export function listMacroWithDependencies<Target extends Macro>(
  registry: ActionRegistry,
  root: Target,
  macros: Target[],
): Target[] {
  const resolveReference = createReferenceResolver(macros);
  const dependencies = new Set([root]);
  // A Set's iterator also visits the members that are added on the way.
  for (const macro of dependencies) {
    for (const stored of listParamValues(registry, macro, 'macro')) {
      dependencies.add(resolveReference(stored) ?? root);
    }
  }
  return [...dependencies];
}

/** Lists the other macros that refer to the macro with macroId. */
export function listCallers(registry: ActionRegistry, macroId: string, macros: Macro[]): Macro[] {
  const resolveReference = createReferenceResolver(macros);
  return macros.filter(
    (macro) =>
      macro.id !== macroId &&
      listParamValues(registry, macro, 'macro').some(
        (stored) => resolveReference(stored)?.id === macroId,
      ),
  );
}
