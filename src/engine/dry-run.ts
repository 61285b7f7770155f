import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import type { VariableChange } from '../macro/run';
import { formatSentence } from '../macro/sentence';
import type { Value } from '../macro/values/value';
import type { OutputDefinition } from './action-definition';
import type { Scope } from './expressions/scope';
import { compileStoredValue } from './expressions/template';
import type { CompiledStep } from './step-plan';
import { describeStep, fillSentence } from './step-sentence';

const DEFAULT_MOCKS: Record<OutputDefinition['type'], Value> = {
  text: '',
  number: 0,
  bool: true,
  list: [],
  table: [],
  json: {},
  any: '',
};

export function getMockResult({ action, completeParams }: CompiledStep): Value {
  const { output, isCondition } = action;
  const mock = output?.getMock?.(completeParams) ?? output?.mock;
  return isCondition ? true : (mock ?? DEFAULT_MOCKS[output?.type ?? 'any']);
}

/** Keeps the stored form of a parameter that needs names of its own, such as a filter's `item`. */
function substituteValue(stored: Value | undefined, scope: Scope): Value | undefined {
  try {
    return stored === undefined ? undefined : compileStoredValue(stored)(scope);
  } catch {
    return stored;
  }
}

/** Describes what a step would have done, with the current values of its variables. */
export function describeSimulation({ action, completeParams }: CompiledStep, scope: Scope): string {
  const params = Object.fromEntries(
    Object.keys(action.params).map((name) => [name, substituteValue(completeParams[name], scope)]),
  );
  const { simulation } = action.getTexts();
  return simulation
    ? formatSentence(fillSentence(simulation, action, params))
    : translate('log.simulated', {
        sentence: formatSentence(describeStep(action, { actionType: action.type, params })),
      });
}

/** Tracks which variables of a dry run's frame derive from a mock result. */
export class MockTracker {
  private readonly mockNames = new Set<string>();

  dependsOnMock({ references }: CompiledStep): boolean {
    return references.some((name) => this.mockNames.has(name));
  }

  setMock(name: string, isMock: boolean): void {
    if (isMock) {
      this.mockNames.add(name);
    } else {
      this.mockNames.delete(name);
    }
  }

  recordChanges(changes: VariableChange[], isMock: boolean): void {
    changes.forEach(({ name }) => this.setMock(name, isMock));
  }

  /** A mock lacks the content of the real result, so a step that reads one may fail only for that. */
  isCausedByMock(error: unknown, compiled: CompiledStep): boolean {
    const isCertain =
      error instanceof UserError &&
      (error.key === 'error.unknownVariable' || error.key === 'error.raised');
    return !isCertain && this.dependsOnMock(compiled);
  }
}
