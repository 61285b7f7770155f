import type { ActionDefinition, ActionRegistry } from '../engine/action-definition';
import type { Step } from '../macro/macro';
import { getValueType } from '../macro/values/conversion';
import { isValueObject, type Value, type ValueObject, type ValueType } from '../macro/values/value';
import type { StepTree } from '../macro/step-tree';
import { getStepEntries, isErrorBlock, listEnclosingBlocks, type StepEntry } from './step-entries';
import { getStepFacts } from './step-facts';

export interface ScopeVariable {
  name: string;
  type: ValueType | 'any';
  /** The fields of an object, or the columns of a table. A nested field is a dotted path. */
  fieldNames: string[];
}

function defineObjectVariable(name: string, fieldNames: string[]): ScopeVariable {
  return { name, type: 'json', fieldNames };
}

function listFieldPaths(value: Value | undefined): string[] {
  if (!isValueObject(value)) {
    return [];
  }
  // A key such as content-type cannot follow a dot.
  return Object.entries(value)
    .filter(([name]) => !name.includes('-'))
    .flatMap(([name, field]) => [name, ...listFieldPaths(field).map((path) => `${name}.${path}`)]);
}

/** Lists the read-only values that the engine provides to the step of entry. */
export function listContextVariables(
  entry: StepEntry,
  registry: ActionRegistry,
  triggerFields: ValueObject = {},
): ScopeVariable[] {
  const blocks = listEnclosingBlocks(entry);
  const variables = [defineObjectVariable('trigger', listFieldPaths(triggerFields))];
  const loop = blocks.find(({ outlet }) => outlet === 'loop')?.entry.step;
  if (loop) {
    const action = registry.get(loop.actionType);
    const hasItem = action && getStepFacts(action, loop).createdNames.length > 0;
    variables.push(defineObjectVariable('loop', ['index', 'count', ...(hasItem ? ['item'] : [])]));
  }
  if (blocks.some((block) => isErrorBlock(block.entry.step, block.outlet, registry))) {
    variables.push(defineObjectVariable('error', ['message', 'stepNumber']));
  }
  if (
    blocks.some(
      ({ entry: owner, outlet }) => owner.step.actionType === 'switchValue' && outlet === 'then',
    )
  ) {
    variables.push(defineObjectVariable('switch', ['value']));
  }
  return variables;
}

function describeAssignedVariable(
  name: string,
  { output, getMockVariables }: ActionDefinition,
  { params }: Step,
  earlierVariables: ReadonlyMap<string, ScopeVariable>,
): ScopeVariable {
  if (output && name === params.outputName) {
    const mock = output.getMock?.(params) ?? output.mock;
    const type = output.getMock && mock !== undefined ? getValueType(mock) : output.type;
    const sample = Array.isArray(mock) && type === 'table' ? mock[0] : mock;
    return { name, type, fieldNames: listFieldPaths(sample) };
  }
  const mockVariable = getMockVariables?.(params)[name];
  if (isValueObject(mockVariable)) {
    return defineObjectVariable(name, listFieldPaths(mockVariable));
  }
  // The item of a loop over a table has that table's columns.
  const sourceName = /^\{\{\s*(\w+)\s*\}\}$/.exec(String(params.items))?.[1];
  const source = earlierVariables.get(sourceName ?? '');
  if (name === (params.itemName ?? 'item') && source?.type === 'table') {
    return defineObjectVariable(name, source.fieldNames);
  }
  if (isValueObject(params.value)) {
    return { name, type: getValueType(params.value), fieldNames: listFieldPaths(params.value) };
  }
  return earlierVariables.get(name) ?? { name, type: 'any', fieldNames: [] };
}

/** Lists the local and context variables that the step of entry can read, the latest first. */
export function listScopeVariables(
  tree: StepTree,
  entry: StepEntry,
  registry: ActionRegistry,
  triggerFields: ValueObject = {},
): ScopeVariable[] {
  const variables = new Map<string, ScopeVariable>();
  const earlierEntries = [...getStepEntries(tree).values()].slice(0, entry.stepNumber - 1);
  for (const { step, isSkipped } of earlierEntries) {
    const action = registry.get(step.actionType);
    if (action && !isSkipped) {
      getStepFacts(action, step).createdNames.forEach((name) =>
        variables.set(name, describeAssignedVariable(name, action, step, variables)),
      );
    }
  }
  return [
    ...[...variables.values()].reverse(),
    ...listContextVariables(entry, registry, triggerFields).reverse(),
  ];
}
