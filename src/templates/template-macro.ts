import { mapValues } from 'es-toolkit';
import { applyDefaults } from '../engine/param-definition';
import { copyMacros } from '../library/copy-macros';
import type { MacroWithTriggers } from '../macro/file-format/macro-file';
import { createEmptyMacro, type Macro, type StepParams } from '../macro/macro';
import { buildGraphFromOutline } from '../macro/step-outline';
import type { CoreServices } from '../runtime/core-services';
import { getTemplateTexts } from './template-catalog';
import type { Template } from './template-definition';

/** Builds the macro that values would give, with provisional ids. values may be incomplete. */
export function buildTemplateDraft(template: Template, values: StepParams): MacroWithTriggers {
  const { id, icon, color } = template;
  const completeValues = applyDefaults(template.inputs, values);
  const inputs = mapValues(template.inputs, (_param, name) => completeValues[name] ?? null);
  let idCount = 0;
  const createId = (): string => String(++idCount);
  return {
    ...createEmptyMacro(id, getTemplateTexts(template).title, 0),
    icon,
    color,
    graph: buildGraphFromOutline(template.buildSteps(inputs), id, createId),
    triggers: (template.buildTriggers?.(inputs) ?? []).map((trigger) => ({
      ...trigger,
      id: createId(),
      macroId: id,
      enabled: true,
      lastFiredAt: null,
    })),
  };
}

/** Saves draft under new ids and a free name. */
export async function saveTemplateDraft(
  services: CoreServices,
  draft: MacroWithTriggers,
  areTriggersEnabled: boolean,
): Promise<Macro> {
  const { macroRepository, platform } = services;
  const takenNames = (await macroRepository.listSummaries()).map(({ name }) => name);
  const { triggers, ...copy } = copyMacros([draft], takenNames, services)[0]!;
  const createdAt = new Date(platform.clock.getEpochMs()).toISOString();
  const macro = { ...copy, createdAt, updatedAt: createdAt };
  await macroRepository.saveMacros(
    [macro],
    triggers.map((trigger) => ({ ...trigger, enabled: areTriggersEnabled })),
  );
  return macro;
}
