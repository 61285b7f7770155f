import type { DebugSession, WatchedVariable } from '../engine/debug-session';
import { MASK } from '../engine/redactor';
import { getErrorMessage } from '../i18n/user-error';
import type { RunLog, RunStepLog } from '../macro/run';
import type { Value } from '../macro/values/value';

export interface DebugVariable extends WatchedVariable {
  /** The value differs from the one at the previous pause. */
  isChanged: boolean;
  /** A secret in the value is masked, so writing the value back would destroy it. */
  isRedacted: boolean;
}

export type WatchResult = { source: string } & ({ value: Value } | { error: string });

const SCOPE_ORDER = ['local', 'global', 'context'];

/** Marks the variables that changed from one pause to the next. */
export class VariableTracker {
  /** Serialized, because lists and tables change in place. null before the first pause. */
  private pausedValues: Map<string, string> | null = null;
  private previousValues: Map<string, string> | null = null;

  /** Call once for each pause and at the end of the run, before listVariables. */
  recordPause(session: DebugSession): void {
    this.previousValues = this.pausedValues;
    this.pausedValues = new Map(
      session.listVariables().map(({ name, value }) => [name, JSON.stringify(value)]),
    );
  }

  /** Sorted by scope: locals, globals, then the engine's values. */
  listVariables(session: DebugSession): DebugVariable[] {
    const { previousValues, pausedValues } = this;
    return session
      .listVariables()
      .map((variable) => ({
        ...variable,
        isRedacted: pausedValues?.get(variable.name)?.includes(MASK) === true,
        isChanged:
          previousValues !== null &&
          previousValues.get(variable.name) !== pausedValues?.get(variable.name),
      }))
      .sort(
        (first, second) => SCOPE_ORDER.indexOf(first.scope) - SCOPE_ORDER.indexOf(second.scope),
      );
  }
}

export function evaluateWatch(session: DebugSession, source: string): WatchResult {
  try {
    return { source, value: session.evaluateExpression(source) };
  } catch (error) {
    return { source, error: getErrorMessage(error) };
  }
}

/** Returns the latest log entry of each step, by step id. */
export function getLatestEntries(log: RunLog | undefined): ReadonlyMap<string, RunStepLog> {
  // Copies, because the engine revises an entry in place.
  const entries = new Map(log?.entries.map((entry) => [entry.step.stepId, entry]));
  return new Map([...entries].map(([stepId, entry]) => [stepId, { ...entry }]));
}
