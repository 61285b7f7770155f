import type { ActionRegistry } from '../engine/action-definition';
import { extendScope } from '../engine/expressions/scope';
import { validateParams } from '../engine/step-validation';
import { VariableStore } from '../engine/variables/variable-store';
import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import type { FileGlobal, MacroWithTriggers } from '../macro/file-format/macro-file';
import { parseMacroFile } from '../macro/file-format/parse-macro-file';
import { REMOVED_SECRET } from '../macro/file-format/secret-patterns';
import type { Step } from '../macro/macro';
import type { CoreServices } from '../runtime/core-services';
import { readGlobalRecord } from '../storage/global-variable-repository';
import { inspectTrigger } from '../triggers/trigger-inspection';
import { copyMacros } from './copy-macros';
import { removeAliases } from './secret-removal';

export interface PlannedMacro {
  macro: MacroWithTriggers;
  warnings: string[];
}

/** What an import would add. Making a plan changes nothing. */
export interface ImportPlan {
  macros: PlannedMacro[];
  newGlobals: FileGlobal[];
  /** The file's global variables that exist already and keep their value. */
  keptGlobalNames: string[];
}

function sanitizeMacro(registry: ActionRegistry, macro: MacroWithTriggers): MacroWithTriggers {
  const steps = macro.graph.steps.map((step) => ({
    ...step,
    params: removeAliases(step.params),
    disabled: step.disabled || !registry.has(step.actionType),
  }));
  const triggers = macro.triggers.map((trigger) => ({
    ...trigger,
    config: removeAliases(trigger.config),
  }));
  return { ...macro, graph: { ...macro.graph, steps }, triggers };
}

function findStepWarning(registry: ActionRegistry, step: Step): string | undefined {
  const action = registry.get(step.actionType);
  const stepNumber = step.order + 1;
  if (!action) {
    return translate('import.warning.unknownAction', { stepNumber, actionType: step.actionType });
  }
  if (JSON.stringify(step.params).includes(REMOVED_SECRET)) {
    return translate('import.warning.removedSecret', { stepNumber });
  }
  const [message] = step.disabled ? [] : Object.values(validateParams(action.params, step.params));
  return message && translate('import.warning.invalidStep', { stepNumber, message });
}

/** Throws a UserError that names the file's defect. */
export async function planImport(core: CoreServices, text: string): Promise<ImportPlan> {
  const { registry, globals, macroRepository, platform } = core;
  const file = parseMacroFile(text, platform.clock.getEpochMs());
  // Refuses a value above the limits now, so that applyImport cannot fail halfway.
  file.globals.forEach(({ name, value }) => new VariableStore().setValue(name, value));
  const importScope = extendScope(
    globals.store,
    Object.fromEntries(file.globals.map((global) => [global.name, readGlobalRecord(global)])),
  );
  const takenNames = (await macroRepository.listSummaries()).map(({ name }) => name);
  const macros = copyMacros(file.macros, takenNames, core).map((copy, index) => {
    const macro = sanitizeMacro(registry, copy);
    const { name } = file.macros[index]!;
    const warnings = [
      ...(name === macro.name ? [] : [translate('import.warning.renamed', { name })]),
      ...macro.graph.steps.flatMap((step) => findStepWarning(registry, step) ?? []),
      ...macro.triggers.flatMap((trigger, triggerIndex) => {
        const { error } = inspectTrigger(trigger, importScope);
        return error === null
          ? []
          : translate('triggers.import.warning', { number: triggerIndex + 1, message: error });
      }),
    ];
    return { macro, warnings };
  });
  const isDefined = ({ name }: FileGlobal): boolean => globals.store.findValue(name) !== undefined;
  return {
    macros,
    newGlobals: file.globals.filter((global) => !isDefined(global)),
    keptGlobalNames: file.globals.filter(isDefined).map(({ name }) => name),
  };
}

function saveMacros(core: CoreServices, macros: MacroWithTriggers[]): Promise<void> {
  return core.macroRepository.saveMacros(
    macros,
    macros.flatMap(({ triggers }) => triggers),
  );
}

export async function applyImport(core: CoreServices, plan: ImportPlan): Promise<void> {
  const { store } = core.globals;
  await saveMacros(
    core,
    plan.macros.map(({ macro }) => macro),
  );
  for (const global of plan.newGlobals) {
    // A run may have created the variable since the plan was made.
    if (store.findValue(global.name) === undefined) {
      store.setValue(global.name, readGlobalRecord(global));
    }
  }
  await core.globals.flush();
}

/** The copy is disabled, so that one event does not start both macros. */
export async function duplicateMacro(
  core: CoreServices,
  macroId: string,
): Promise<MacroWithTriggers> {
  const [macro, triggers, summaries] = await Promise.all([
    core.macroRepository.findMacro(macroId),
    core.triggerRepository.listTriggers(macroId),
    core.macroRepository.listSummaries(),
  ]);
  if (!macro) {
    throw new UserError('macros.error.deleted');
  }
  const createdAt = new Date(core.platform.clock.getEpochMs()).toISOString();
  const copies = copyMacros(
    [{ ...macro, triggers, enabled: false, createdAt, updatedAt: createdAt }],
    summaries.map(({ name }) => name),
    core,
  );
  await saveMacros(core, copies);
  return copies[0]!;
}
