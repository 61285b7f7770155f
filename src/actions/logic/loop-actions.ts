import { UserError } from '../../i18n/user-error';
import { convertToList, normalizeNumber } from '../../macro/values/conversion';
import { isValueObject, type Value } from '../../macro/values/value';
import { copyValue } from '../../macro/values/value-copy';
import { defineAction, defineGroup } from '../define-action';
import {
  defineConditionsParam,
  defineDurationParam,
  defineMatchModeParam,
  defineMaxIterationsParam,
  defineNumberParam,
  defineParam,
  defineVariableNameParam,
  describeAnyValue,
} from '../params';

const repeatSteps = defineAction({
  type: 'repeatSteps',
  icon: 'repeat',
  outlets: ['loop'],
  params: {
    iterationCount: defineNumberParam({ defaultValue: 3, min: 0, isInteger: true }),
    maxIterations: defineMaxIterationsParam(),
  },
  example: { iterationCount: 3 },
  async executeStep({ iterationCount, maxIterations }, { flow }) {
    await flow.runLoop({
      maxIterations,
      iterationCount,
      getIteration: (index) => (index <= iterationCount ? {} : undefined),
    });
  },
});

const repeatWhile = defineAction({
  type: 'repeatWhile',
  icon: 'refresh-cw',
  outlets: ['loop'],
  params: {
    conditions: defineConditionsParam(),
    matchMode: defineMatchModeParam(),
    maxIterations: defineMaxIterationsParam(),
  },
  example: {
    conditions: [{ leftOperand: '{{count ?? 3}}', operator: 'lessThan', rightOperand: '3' }],
  },
  async executeStep({ conditions, matchMode, maxIterations }, { flow }) {
    await flow.runLoop({
      maxIterations,
      getIteration: () => (conditions(matchMode) ? {} : undefined),
    });
  },
});

/** Copies, so that the loop's steps can change the source without changing the iteration. */
function listLoopItems(source: Value): Value[] {
  const copy = copyValue(source);
  return isValueObject(copy)
    ? Object.entries(copy).map(([key, value]) => ({ key, value }))
    : convertToList(copy);
}

const repeatForEach = defineAction({
  type: 'repeatForEach',
  icon: 'list-restart',
  outlets: ['loop'],
  params: {
    items: defineParam(
      'list',
      {},
      { isJson: true, parseValue: listLoopItems, describeValue: describeAnyValue },
    ),
    itemName: defineVariableNameParam({ access: 'assign', defaultValue: 'item' }),
    startIndex: defineNumberParam({ defaultValue: 1, min: 1, isInteger: true, isAdvanced: true }),
    maxIterations: defineMaxIterationsParam(),
  },
  example: { items: ['red', 'green'], itemName: 'color' },
  async executeStep({ items, itemName, startIndex, maxIterations }, { flow, variables }) {
    await flow.runLoop({
      maxIterations,
      startIndex,
      iterationCount: items.length,
      getIteration(index) {
        const item = items[index - 1];
        if (item === undefined) {
          return undefined;
        }
        variables.setValue(itemName, item, 'local');
        return { item };
      },
    });
  },
});

const repeatForRange = defineAction({
  type: 'repeatForRange',
  icon: 'list-ordered',
  outlets: ['loop'],
  params: {
    start: defineNumberParam({ defaultValue: 1 }),
    end: defineNumberParam({ defaultValue: 10 }),
    increment: defineNumberParam({ defaultValue: 1 }),
    itemName: defineVariableNameParam({ access: 'assign', defaultValue: 'number' }),
    maxIterations: defineMaxIterationsParam(),
  },
  example: { start: 1, end: 5, itemName: 'number' },
  async executeStep({ start, end, increment, itemName, maxIterations }, { flow, variables }) {
    if (increment === 0) {
      throw new UserError('error.zeroIncrement');
    }
    const iterationCount = Math.max(0, Math.floor(normalizeNumber((end - start) / increment)) + 1);
    await flow.runLoop({
      maxIterations,
      iterationCount,
      getIteration(index) {
        if (index > iterationCount) {
          return undefined;
        }
        const item = normalizeNumber(start + (index - 1) * increment);
        variables.setValue(itemName, item, 'local');
        return { item };
      },
    });
  },
});

const repeatForDuration = defineAction({
  type: 'repeatForDuration',
  icon: 'timer',
  outlets: ['loop'],
  params: {
    durationSeconds: defineDurationParam({ defaultValue: 60 }),
    intervalSeconds: defineDurationParam({ defaultValue: 1 }),
    maxIterations: defineMaxIterationsParam(),
  },
  example: { durationSeconds: 60, intervalSeconds: 5 },
  async executeStep({ durationSeconds, intervalSeconds, maxIterations }, { flow, clock }) {
    const deadlineMs = clock.getElapsedMs() + durationSeconds * 1000;
    await flow.runLoop({
      maxIterations,
      async getIteration(index) {
        if (index > 1) {
          await clock.sleep(
            Math.max(0, Math.min(intervalSeconds * 1000, deadlineMs - clock.getElapsedMs())),
          );
        }
        return clock.getElapsedMs() < deadlineMs ? {} : undefined;
      },
    });
  },
});

const breakLoop = defineAction({
  type: 'breakLoop',
  icon: 'log-out',
  requiredParent: 'loop',
  canFail: false,
  params: {},
  example: {},
  executeStep: (_params, { flow }) => flow.breakLoop(),
});

const continueLoop = defineAction({
  type: 'continueLoop',
  icon: 'skip-forward',
  requiredParent: 'loop',
  canFail: false,
  params: {},
  example: {},
  executeStep: (_params, { flow }) => flow.continueLoop(),
});

export const loopActions = defineGroup('logic', 'loops', [
  repeatSteps,
  repeatWhile,
  repeatForEach,
  repeatForRange,
  repeatForDuration,
  breakLoop,
  continueLoop,
]);
