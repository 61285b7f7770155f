import { createStore } from 'zustand/vanilla';
import type { Macro, Step } from '../macro/macro';
import type { StepSummary } from '../macro/run';
import type { Value } from '../macro/values/value';
import { compileExpression } from './expressions/expression';
import type { Redactor } from './redactor';
import type { VariableScope } from './variables/variable-scope';

export interface WatchedVariable {
  name: string;
  /** Redacted. */
  value: Value;
  scope: 'local' | 'global' | 'context';
}

export interface Pause {
  /** The step that has not run yet. */
  step: StepSummary;
  /** The macros being executed, outermost first. */
  callStack: Macro[];
}

/** Pause points of one run, and access to its variables while it is paused or executing. */
export class DebugSession {
  readonly state = createStore<{ pause: Pause | null }>(() => ({ pause: null }));
  private readonly breakpointOverrides = new Map<string, boolean>();
  /** The run pauses before the next step whose call depth is at most this. */
  private pauseDepth: number;
  private resumeRun: (() => void) | null = null;
  private variables: VariableScope | null = null;

  /** Without any breakpoint, the run pauses before its first step. */
  constructor(
    macro: Macro,
    private readonly redactor: Redactor,
  ) {
    this.pauseDepth = macro.graph.steps.some((step) => step.breakpoint) ? 0 : Infinity;
  }

  setBreakpoint(stepId: string, isSet: boolean): void {
    this.breakpointOverrides.set(stepId, isSet);
  }

  continueRun(): void {
    this.resumeUntil(0);
  }

  /** Runs one step and enters a called macro. While the run is executing, pauses it. */
  stepInto(): void {
    this.resumeUntil(Infinity);
  }

  /** Runs one step, and a called macro as a whole. */
  stepOver(): void {
    this.resumeUntil(this.state.getState().pause?.callStack.length ?? Infinity);
  }

  listVariables(): WatchedVariable[] {
    const { variables, redactor } = this;
    if (!variables) {
      return [];
    }
    const stored = Object.entries(variables.getAllValues()).map(
      ([name, value]): WatchedVariable => ({
        name,
        value: redactor.redactValue(value),
        scope: variables.isGlobal(name) ? 'global' : 'local',
      }),
    );
    const provided = [...variables.contextValues]
      .filter(([name]) => !name.startsWith('secret.'))
      .map(([name, value]): WatchedVariable => ({
        name,
        value: redactor.redactValue(value),
        scope: 'context',
      }));
    return [...stored, ...provided];
  }

  /** Evaluates a watch expression. Throws a UserError when it is invalid. */
  evaluateExpression(source: string): Value {
    const findValue = (name: string): Value | undefined => {
      const value = this.variables?.findValue(name);
      return value === undefined ? undefined : this.redactor.redactValue(value);
    };
    return compileExpression(source).resolve({ findValue });
  }

  setVariable(name: string, value: Value): void {
    this.variables?.setValue(name, value);
  }

  /** Called by the interpreter before each step. Returns whether the run pauses there. */
  enterStep(step: Step, variables: VariableScope, callDepth: number): boolean {
    this.variables = variables;
    return (
      callDepth <= this.pauseDepth || (this.breakpointOverrides.get(step.id) ?? step.breakpoint)
    );
  }

  /** Resolves on Continue, Step or an abort of signal. */
  async waitForResume(pause: Pause, signal: AbortSignal): Promise<void> {
    const handleAbort = (): void => this.resumeRun?.();
    signal.addEventListener('abort', handleAbort);
    await new Promise<void>((resolve) => {
      this.resumeRun = resolve;
      this.state.setState({ pause });
    });
    signal.removeEventListener('abort', handleAbort);
    this.resumeRun = null;
    this.state.setState({ pause: null });
  }

  private resumeUntil(pauseDepth: number): void {
    this.pauseDepth = pauseDepth;
    this.resumeRun?.();
  }
}
