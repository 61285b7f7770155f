import { difference } from 'es-toolkit';
import { getStepFacts } from '../editor/step-facts';
import type { ActionDefinition, ActionRegistry } from '../engine/action-definition';
import { applyDefaults } from '../engine/param-definition';
import type { Step, StepParams } from '../macro/macro';

const SCREEN_EFFECTS = ['screen', 'optionalScreen'];
/** Storage that passes data between steps, tracked under a name that no variable can have. */
const STORAGE_NAMES: Record<string, string> = {
  fileReader: '#files',
  fileWriter: '#files',
  imageReader: '#files',
  imageWriter: '#files',
  userDatabases: '#databases',
  clipboard: '#clipboard',
};
const READ_ONLY_EFFECTS = ['fileReader', 'imageReader'];

interface StepFlow {
  step: Step;
  isAiStep: boolean;
  readsScreen: boolean;
  /** A script can read and write any variable. */
  runsCode: boolean;
  inputNames: string[];
  outputNames: string[];
}

function readsScreen(action: ActionDefinition, params: StepParams): boolean {
  const { includesScreen, source } = applyDefaults(action.params, params);
  const isOptedOut = action.category === 'ai' && (includesScreen === false || source === 'file');
  return !isOptedOut && action.effects.some((effect) => SCREEN_EFFECTS.includes(effect));
}

function describeFlow(action: ActionDefinition, step: Step): StepFlow {
  const { required, optional, assigned } = getStepFacts(action, step).variables;
  const listStorageNames = (effects: readonly string[]): string[] =>
    effects.flatMap((effect) => STORAGE_NAMES[effect] ?? []);
  const updatedNames = Object.entries(action.params)
    .filter(([, { kind }]) => kind === 'variableName')
    .map(([name]) => String(step.params[name]));
  return {
    step,
    isAiStep: action.category === 'ai',
    readsScreen: readsScreen(action, step.params),
    runsCode: action.risks?.includes('runsCode') ?? false,
    inputNames: [...required, ...optional, ...listStorageNames(action.effects)],
    outputNames: [
      ...assigned,
      ...updatedNames,
      ...listStorageNames(difference(action.effects, READ_ONLY_EFFECTS)),
      ...Object.keys(action.getMockVariables?.(step.params) ?? {}),
      ...(action.outlets?.includes('loop') && assigned.length > 0 ? ['loop'] : []),
    ],
  };
}

/**
 * Lists the AI steps whose prompt may hold screen content: read by the step itself, or derived
 * from it through this macro's variables, files, databases or the clipboard. Step order is ignored, because
 * loops and global variables carry values backwards.
 */
export function listScreenSendingSteps(registry: ActionRegistry, steps: Step[]): Step[] {
  if (!steps.some(({ actionType }) => registry.get(actionType)?.category === 'ai')) {
    return [];
  }
  const flows = steps.flatMap((step) => {
    const action = registry.get(step.actionType);
    return action && !step.disabled ? [describeFlow(action, step)] : [];
  });
  const hasScript = flows.some(({ runsCode }) => runsCode);
  const derivedNames = new Set<string>();
  const hasScreenData = (flow: StepFlow): boolean =>
    flow.readsScreen ||
    flow.inputNames.some((name) => derivedNames.has(name)) ||
    (hasScript && derivedNames.size > 0 && flow.inputNames.length > 0);

  for (let previousSize = -1; previousSize < derivedNames.size;) {
    previousSize = derivedNames.size;
    for (const flow of flows) {
      if (hasScreenData(flow)) {
        flow.outputNames.forEach((name) => derivedNames.add(name));
      }
    }
  }
  return flows.filter((flow) => flow.isAiStep && hasScreenData(flow)).map(({ step }) => step);
}
