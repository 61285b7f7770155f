import type { Macro } from '../macro/macro';
import type { ValueObject } from '../macro/values/value';
import { MockTracker } from './dry-run';
import type { RunSession } from './run-session';
import type { StepClock } from './step-context';
import type { MacroPlan } from './step-plan';
import { VariableScope } from './variables/variable-scope';

/** The state of one macro within a run. A called macro has a frame of its own. */
export class Frame {
  readonly variables: VariableScope;
  readonly callStack: Macro[];
  /** null in a real run. */
  readonly mocks: MockTracker | null;
  signal: AbortSignal;
  clock: StepClock;
  /** Number of enclosing blocks and macro calls. */
  depth: number;
  iterationIndex = 0;
  /** In a dry run: a step of this frame was simulated. */
  hasSimulatedStep = false;

  constructor(
    readonly session: RunSession,
    readonly plan: MacroPlan,
    inputs: ValueObject,
    caller?: Frame,
  ) {
    this.variables = new VariableScope(session.globals, session.redactor);
    this.variables.contextValues.set('trigger', session.triggerData);
    Object.entries(inputs).forEach(([name, value]) =>
      this.variables.setValue(name, value, 'local'),
    );
    this.callStack = [...(caller?.callStack ?? []), plan.macro];
    this.mocks = session.isDry ? new MockTracker() : null;
    this.signal = caller?.signal ?? session.abortController.signal;
    this.clock = session.createStepClock(this.signal);
    this.depth = caller ? caller.depth + 1 : 0;
  }

  setSignal(signal: AbortSignal): void {
    this.signal = signal;
    this.clock = this.session.createStepClock(signal);
  }
}
