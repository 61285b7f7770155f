import { attempt, union } from 'es-toolkit';
import { getStepEntries } from '../../editor/step-entries';
import { getStepFacts } from '../../editor/step-facts';
import { findProblems, type CheckEnvironment } from '../../editor/step-problems';
import { getOwnOutlets, hasErrorOutlet } from '../../engine/action-definition';
import { applyDefaults, type ParamDefinitions } from '../../engine/param-definition';
import { validateParams } from '../../engine/step-validation';
import { parseJson } from '../../formats/json';
import { translate } from '../../i18n/i18n';
import { createEmptyMacro, type Macro, type Trigger } from '../../macro/macro';
import { buildGraphFromOutline, type StepOutline } from '../../macro/step-outline';
import { buildStepTree } from '../../macro/step-tree';
import { isValueObject, type ValueObject } from '../../macro/values/value';
import type { CoreServices } from '../../runtime/core-services';
import { TRIGGER_REGISTRY } from '../../triggers/trigger-registry';
import type { DraftOutput } from './assistant-prompts';
import { isUnknownValue } from './unknown-values';

const MAX_NAME_LENGTH = 70;
const STEP_OPTION_NAMES = ['outputName', 'onError'];

export interface MacroDraft {
  /** What the model wrote, for the next refinement. */
  output: DraftOutput;
  macro: Macro;
  triggers: Trigger[];
  /** The parameters that the user must fill in, by step or trigger id. */
  missingNames: Record<string, string[]>;
  /** The editor's warnings, by step id. */
  warnings: Record<string, string[]>;
}

export interface DraftReading {
  draft: MacroDraft;
  /** Defects that make the draft unusable, worded for the model. */
  errors: string[];
  /** Defects that are worth a repair, and that the user can live with. */
  flaws: string[];
}

export interface DraftContext {
  core: Pick<CoreServices, 'registry' | 'createId' | 'platform'>;
  environment: CheckEnvironment;
  description: string;
}

interface ParamsReading {
  params: ValueObject;
  missingNames: string[];
  errors: string[];
}

function readParams(
  definitions: ParamDefinitions,
  paramsText: string,
  description: string,
): ParamsReading {
  const [, parsed] = attempt(() => parseJson(paramsText.trim() || '{}'));
  if (!isValueObject(parsed)) {
    return { params: {}, missingNames: [], errors: ['params is not a JSON object.'] };
  }
  const entries = Object.entries(parsed);
  const strayNames = entries
    .map(([name]) => name)
    .filter((name) => !Object.hasOwn(definitions, name) && !STEP_OPTION_NAMES.includes(name));
  const unknownNames = entries
    .filter(([name, value]) => isUnknownValue(definitions[name]?.kind ?? '', value, description))
    .map(([name]) => name);
  const params = Object.fromEntries(entries.filter(([name]) => !unknownNames.includes(name)));
  const completeParams = applyDefaults(definitions, params);
  const messages = Object.entries(validateParams(definitions, params));
  const absentNames = messages.map(([name]) => name).filter((name) => (params[name] ?? '') === '');
  return {
    params,
    missingNames: union(unknownNames, absentNames).filter(
      (name) => definitions[name] && definitions[name].isVisible?.(completeParams) !== false,
    ),
    errors: [
      ...strayNames.map((name) => `There is no parameter ${name}.`),
      ...messages
        .filter(([name]) => !absentNames.includes(name))
        .map(([name, message]) => `${name}: ${message}`),
    ],
  };
}

/** Nests the model's flat list. missingNames is keyed by each outline's params, which its step shares. */
function readSteps(
  steps: DraftOutput['steps'],
  { core: { registry }, description }: DraftContext,
): { outlines: StepOutline[]; missingNames: Map<object, string[]>; errors: string[] } {
  const outlines: StepOutline[] = [];
  const outlinesByNumber = new Map<number, Required<Pick<StepOutline, 'actionType' | 'blocks'>>>();
  const missingNames = new Map<object, string[]>();
  const errors: string[] = [];
  steps.forEach(({ action: actionType, params: paramsText, parent, block }, index) => {
    const addError = (message: string): number => errors.push(`Step ${index + 1}: ${message}`);
    const action = registry.get(actionType);
    if (!action) {
      addError(`There is no action ${actionType}.`);
      return;
    }
    const reading = readParams(action.params, paramsText, description);
    reading.errors.forEach(addError);
    const outline = { actionType, params: reading.params, blocks: {} };
    missingNames.set(reading.params, reading.missingNames);
    const owner = outlinesByNumber.get(parent);
    const ownerAction = owner && registry.get(owner.actionType);
    outlinesByNumber.set(index + 1, outline);
    if (parent === 0 && block === 'none') {
      outlines.push(outline);
    } else if (
      ownerAction &&
      block !== 'none' &&
      (getOwnOutlets(ownerAction).includes(block) ||
        (block === 'else' && hasErrorOutlet(ownerAction)))
    ) {
      (owner.blocks[block] ??= []).push(outline);
    } else {
      addError(`parent ${parent} is not an earlier step with a block "${block}".`);
    }
  });
  return { outlines, missingNames, errors };
}

function addTriggers({ draft, errors }: DraftReading, { core, description }: DraftContext): void {
  for (const { type, params: paramsText } of draft.output.triggers) {
    const definition = TRIGGER_REGISTRY.get(type);
    const reading = definition && readParams(definition.configParams, paramsText, description);
    errors.push(
      ...(reading?.errors ?? ['There is no such trigger.']).map(
        (error) => `Trigger ${type}: ${error}`,
      ),
    );
    if (reading) {
      const id = core.createId();
      const enabled = reading.missingNames.length === 0;
      const macroId = draft.macro.id;
      draft.triggers.push({
        id,
        macroId,
        type,
        config: reading.params,
        enabled,
        lastFiredAt: null,
      });
      draft.missingNames[id] = reading.missingNames;
    }
  }
}

/** Runs the editor's checks. Parameter errors are left out, because readParams has sorted those. */
function addEditorProblems(
  { draft, errors, flaws }: DraftReading,
  { core: { registry }, environment }: DraftContext,
): void {
  const tree = buildStepTree(draft.macro.graph);
  const problemsByStepId = findProblems(tree, registry, environment);
  for (const { step, stepNumber } of getStepEntries(tree).values()) {
    const { paramErrors } = getStepFacts(registry.get(step.actionType)!, step);
    const problems = (problemsByStepId.get(step.id) ?? []).filter(
      ({ message }) => !paramErrors.includes(message),
    );
    draft.warnings[step.id] = problems.map(({ message }) => message);
    for (const { severity, message, unknownName } of problems) {
      if (severity === 'error') {
        errors.push(`Step ${stepNumber}: ${message}`);
      } else if (unknownName && !unknownName.startsWith('secret.')) {
        flaws.push(`Step ${stepNumber}: No earlier step sets ${unknownName}.`);
      }
    }
  }
}

/** Turns a model's output into an unsaved macro, and lists what is wrong with it. */
export function readDraft(output: DraftOutput, context: DraftContext): DraftReading {
  const { createId, platform } = context.core;
  const name = output.name.trim().slice(0, MAX_NAME_LENGTH) || translate('assistant.defaultName');
  const macro = createEmptyMacro(createId(), name, platform.clock.getEpochMs());
  const { outlines, missingNames, errors } = readSteps(output.steps, context);
  const graph = buildGraphFromOutline(outlines, macro.id, createId);
  const draft: MacroDraft = {
    output,
    macro: { ...macro, graph, icon: 'sparkles' },
    triggers: [],
    missingNames: Object.fromEntries(
      graph.steps.map(({ id, params }) => [id, missingNames.get(params) ?? []]),
    ),
    warnings: {},
  };
  const reading = { draft, errors, flaws: [] };
  addTriggers(reading, context);
  addEditorProblems(reading, context);
  return reading;
}

export function countMissingValues({ missingNames }: MacroDraft): number {
  return Object.values(missingNames).flat().length;
}
