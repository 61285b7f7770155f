import type { Trigger } from '../macro/macro';
import type { CoreServices } from '../runtime/core-services';
import { compileTrigger, type CompiledTrigger } from './compile-trigger';

export interface ActiveTrigger extends CompiledTrigger {
  trigger: Trigger;
  macroName: string;
}

export interface InvalidTrigger {
  trigger: Trigger;
  macroName: string;
}

export interface TriggerSet {
  /** The valid, enabled triggers of enabled macros, by id. The pause does not affect it. */
  activeTriggers: Map<string, ActiveTrigger>;
  /** Enabled triggers of enabled macros that cannot fire as they are. */
  invalidTriggers: InvalidTrigger[];
  /** Every stored trigger, enabled or not. */
  allTriggers: Trigger[];
  /** The set is out of date once one of these globals changes. */
  globalNames: Set<string>;
}

export function createEmptyTriggerSet(): TriggerSet {
  return {
    activeTriggers: new Map(),
    invalidTriggers: [],
    allTriggers: [],
    globalNames: new Set(),
  };
}

export async function loadTriggerSet({
  macroRepository,
  triggerRepository,
  globals,
}: CoreServices): Promise<TriggerSet> {
  const [summaries, triggers] = await Promise.all([
    macroRepository.listSummaries(),
    triggerRepository.listTriggers(),
  ]);
  const macroNames = new Map(
    summaries.filter(({ enabled }) => enabled).map(({ id, name }) => [id, name]),
  );
  const triggerSet = { ...createEmptyTriggerSet(), allTriggers: triggers };
  let isCompiling = true;
  const scope = {
    findValue(name: string) {
      if (isCompiling) {
        triggerSet.globalNames.add(name);
      }
      return globals.store.findValue(name);
    },
  };
  for (const trigger of triggers) {
    const macroName = macroNames.get(trigger.macroId);
    if (trigger.enabled && macroName !== undefined) {
      try {
        triggerSet.activeTriggers.set(trigger.id, {
          ...compileTrigger(trigger, scope),
          trigger,
          macroName,
        });
      } catch {
        triggerSet.invalidTriggers.push({ trigger, macroName });
      }
    }
  }
  isCompiling = false;
  return triggerSet;
}
