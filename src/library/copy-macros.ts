import type { ActionRegistry } from '../engine/action-definition';
import type { MacroWithTriggers } from '../macro/file-format/macro-file';
import { LIMITS } from '../macro/limits';
import { getMacroNameKey } from '../macro/macro';
import { createReferenceResolver } from './macro-references';
import { mapStepParams } from './param-traversal';

/** Returns a function that hands out each name once, numbering those that are taken. */
function createNameAllocator(takenNames: string[]): (name: string) => string {
  const takenKeys = new Set(takenNames.map(getMacroNameKey));
  const nextNumbers = new Map<string, number>();
  return (name) => {
    let candidate = name;
    while (takenKeys.has(getMacroNameKey(candidate))) {
      const number = nextNumbers.get(name) ?? 2;
      const suffix = ` (${number})`;
      nextNumbers.set(name, number + 1);
      candidate = [...name].slice(0, LIMITS.macroNameLength - suffix.length).join('') + suffix;
    }
    takenKeys.add(getMacroNameKey(candidate));
    return candidate;
  };
}

/** Gives macros, steps and triggers new ids and free names. References between macros follow. */
export function copyMacros(
  macros: MacroWithTriggers[],
  takenNames: string[],
  { registry, createId }: { registry: ActionRegistry; createId(): string },
): MacroWithTriggers[] {
  const allocateName = createNameAllocator(takenNames);
  const resolveReference = createReferenceResolver(macros);
  const identities = new Map(
    macros.map((macro) => [macro, { id: createId(), name: allocateName(macro.name) }]),
  );

  return [...identities].map(([macro, identity]) => {
    const { entryStepId, steps } = macro.graph;
    const stepIds = new Map(steps.map((step) => [step.id, createId()]));
    const copiedSteps = steps.map((step) => ({
      ...step,
      id: stepIds.get(step.id)!,
      macroId: identity.id,
      nextIds: step.nextIds.map((stepId) => stepIds.get(stepId)!),
      params: mapStepParams(registry, step, (stored, { kind }) => {
        const target = kind === 'macro' ? resolveReference(stored) : undefined;
        return target ? identities.get(target)! : stored;
      }),
    }));
    return {
      ...macro,
      ...identity,
      lastRunStatus: 'none',
      graph: { entryStepId: entryStepId && stepIds.get(entryStepId)!, steps: copiedSteps },
      triggers: macro.triggers.map((trigger) => ({
        ...trigger,
        id: createId(),
        macroId: identity.id,
        lastFiredAt: null,
      })),
    };
  });
}
