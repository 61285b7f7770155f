import { getStepEntries } from '../../src/editor/step-entries';
import { createStep } from '../../src/macro/macro';
import { buildGraphFromOutline } from '../../src/macro/step-outline';
import { buildStepTree } from '../../src/macro/step-tree';
import { buildStep } from './test-runtime';

export const buildLog = (message = 'text', blocks = {}) =>
  buildStep('writeLog', { message }, blocks);
export const buildLoop = (...steps) => buildStep('repeatSteps', {}, { loop: steps });
export const buildSet = (variableName, value = '1') =>
  buildStep('setVariable', { variableName, value });

/** The ids are the step numbers: '1', '2' and so on. */
export function buildTree(...outlines) {
  let stepCount = 0;
  return buildStepTree(buildGraphFromOutline(outlines, 'macro', () => String(++stepCount)));
}

/** Each id is indented by one dot for each enclosing block. */
export function listIds(tree) {
  return [...getStepEntries(tree).values()].map(({ step, depth }) => '.'.repeat(depth) + step.id);
}

export function createNode(id, actionType = 'writeLog') {
  return { step: createStep({ id, macroId: 'macro', actionType, params: {} }), blocks: {} };
}
