import { groupBy } from 'es-toolkit';
import { getMacroNameKey, type Trigger } from '../macro/macro';
import type { CoreServices } from '../runtime/core-services';
import type { MacroSummary } from '../storage/macro-repository';

export interface MacroListItem extends MacroSummary {
  triggers: Trigger[];
}

export function attachTriggers<Item extends { id: string }>(
  macros: Item[],
  triggers: Trigger[],
): (Item & { triggers: Trigger[] })[] {
  const triggersByMacroId = groupBy(triggers, ({ macroId }) => macroId);
  return macros.map((macro) => ({ ...macro, triggers: triggersByMacroId[macro.id] ?? [] }));
}

/** Sorted by name. Reads no step graph. */
export async function loadMacroList(core: CoreServices): Promise<MacroListItem[]> {
  const [summaries, triggers] = await Promise.all([
    core.macroRepository.listSummaries(),
    core.triggerRepository.listTriggers(),
  ]);
  return attachTriggers(summaries, triggers);
}

/** Keeps the macros whose name contains every word of query. */
export function filterMacros(macros: MacroListItem[], query: string): MacroListItem[] {
  const terms = getMacroNameKey(query).split(/\s+/);
  return query.trim() === ''
    ? macros
    : macros.filter(({ name }) => terms.every((term) => getMacroNameKey(name).includes(term)));
}
