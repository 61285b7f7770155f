import { omitBy } from 'es-toolkit';
import { translate } from '../i18n/i18n';
import { createUuid } from '../macro/uuid';
import type { Macro } from '../macro/macro';
import type { BackendName, Run, RunMode, StepSummary } from '../macro/run';
import type { ValueObject } from '../macro/values/value';
import { JumpSignal } from './control-flow';
import { DebugSession } from './debug-session';
import type { EngineDependencies } from './engine-dependencies';
import { Redactor } from './redactor';
import { RunLogWriter } from './run-log-writer';
import type { RunRequest } from './run-request';
import type { RunContext, RunResource, StepClock } from './step-context';
import type { VariableStore } from './variables/variable-store';

/** Synchronous steps give way to the UI and to Stop after this long. */
const YIELD_INTERVAL_MS = 24;
const FLUSH_INTERVAL_MS = 1_000;
const IDLE_DELAY_MS = 30_000;

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new JumpSignal({ type: 'abort' });
  }
}

function getRunMode({ isDry, isDebug }: RunRequest): RunMode {
  if (isDry) {
    return 'dry';
  }
  return isDebug ? 'debug' : 'real';
}

/** The state that all frames of one run share: its record, log, time and resources. */
export class RunSession implements RunContext {
  record: Run;
  readonly macro: Macro;
  readonly isDry: boolean;
  readonly isTransient: boolean;
  readonly log = new RunLogWriter();
  readonly redactor: Redactor;
  readonly triggerData: ValueObject;
  readonly abortController = new AbortController();
  readonly debugSession: DebugSession | null;
  /** A dry run changes a copy. */
  readonly globals: VariableStore;
  /** Translated once, because conditions are frequent in tight loops. */
  readonly conditionMessages = {
    then: translate('log.conditionTrue'),
    else: translate('log.conditionFalse'),
  };
  currentStep: StepSummary | null = null;
  isIdle = false;
  /** The time of the latest readClock call. */
  elapsedMs = 0;
  /** Epoch time minus elapsed time, so that a step costs one clock call. */
  epochOffsetMs = 0;
  private virtualMs = 0;
  private yieldDueMs = 0;
  private flushDueMs = 0;
  private readonly resources = new Map<string, RunResource>();

  constructor(
    readonly request: RunRequest,
    readonly dependencies: EngineDependencies,
    /** Tells the UI that the record, the current step or the idle state changed. */
    readonly publishState: () => void,
  ) {
    this.macro = request.macro;
    this.isDry = request.isDry ?? false;
    this.isTransient = request.isTransient ?? false;
    this.redactor = new Redactor(request.secrets);
    this.triggerData = request.triggerData ?? {};
    this.globals = this.isDry
      ? dependencies.globals.store.createCopy()
      : dependencies.globals.store;
    this.debugSession = request.isDebug ? new DebugSession(request.macro, this.redactor) : null;
    this.record = {
      id: createUuid(dependencies.random),
      macroId: request.macro.id,
      triggerId: request.triggerId ?? null,
      cause: request.cause ?? 'manual',
      causeDetail: request.causeDetail ?? '',
      triggerData: this.redactor.redactValue(this.triggerData) as ValueObject,
      inputs: omitBy(request.inputs ?? {}, (value) =>
        this.redactor.hasSecret(value),
      ) as ValueObject,
      mode: getRunMode(request),
      status: 'queued',
      refusal: null,
      message: '',
      failure: null,
      startedAt: this.getIsoTime(),
      endedAt: null,
      backend: 'none',
    };
  }

  getIsoTime(): string {
    return new Date(this.dependencies.clock.getEpochMs()).toISOString();
  }

  updateRecord(fields: Partial<Run>): void {
    this.record = { ...this.record, ...fields };
    this.publishState();
  }

  setBackend(backend: BackendName): void {
    if (backend !== this.record.backend) {
      this.updateRecord({ backend });
    }
  }

  registerSecret(value: string): void {
    this.redactor.registerSecret(value);
  }

  listSecrets(): string[] {
    return this.redactor.listSecrets();
  }

  redactText(text: string): string {
    return this.redactor.redactText(text);
  }

  getResource<Resource extends RunResource>(key: string, createResource: () => Resource): Resource {
    if (!this.resources.has(key)) {
      this.resources.set(key, createResource());
    }
    return this.resources.get(key) as Resource;
  }

  /** Releases every resource, also when one of them rejects. */
  async releaseResources(): Promise<void> {
    await Promise.allSettled(
      [...this.resources.values()].map(async (resource) => resource.release()),
    );
  }

  startClock(): void {
    const { clock } = this.dependencies;
    this.epochOffsetMs = clock.getEpochMs() - clock.getElapsedMs();
    this.yieldDueMs = this.readClock() + YIELD_INTERVAL_MS;
    this.flushDueMs = this.elapsedMs + FLUSH_INTERVAL_MS;
  }

  readClock(): number {
    this.elapsedMs = this.dependencies.clock.getElapsedMs() + this.virtualMs;
    return this.elapsedMs;
  }

  isYieldDue(): boolean {
    return this.elapsedMs >= this.yieldDueMs;
  }

  async yieldControl(): Promise<void> {
    this.publishState();
    if (this.elapsedMs >= this.flushDueMs) {
      await this.flush();
    }
    await this.dependencies.clock.sleep(0);
    this.yieldDueMs = this.readClock() + YIELD_INTERVAL_MS;
  }

  /** Stores the changed globals, the record and the log so far. */
  async flush(): Promise<void> {
    const { globals, runStore } = this.dependencies;
    if (!this.isDry) {
      await globals.flush();
    }
    if (!this.isTransient) {
      try {
        await runStore.saveRun(this.record, this.log.takeBatch());
      } catch (error) {
        this.log.resetBatches();
        throw error;
      }
    }
    this.flushDueMs = this.readClock() + FLUSH_INTERVAL_MS;
  }

  async waitIdle<Result>(wait: () => Promise<Result>): Promise<Result> {
    this.resources.forEach((resource) => resource.suspend?.());
    // wait starts before the flush, so that it misses no event that arrives in between.
    const waitResult = wait();
    const enterIdleState = async (): Promise<void> => {
      await this.flush();
      this.isIdle = isWaiting;
      this.publishState();
    };
    let isWaiting = true;
    try {
      return (await Promise.all([waitResult, enterIdleState()]))[0];
    } finally {
      isWaiting = this.isIdle = false;
      this.publishState();
    }
  }

  createStepClock(signal: AbortSignal): StepClock {
    const { clock } = this.dependencies;
    return {
      getEpochMs: () => clock.getEpochMs() + this.virtualMs,
      getElapsedMs: () => this.readClock(),
      getTimeZone: () => clock.getTimeZone(),
      sleep: (durationMs) => this.sleep(durationMs, signal),
      waitIdle: (wait) => this.waitIdle(wait),
      yieldControl: async () => {
        this.readClock();
        if (this.isYieldDue()) {
          await this.yieldControl();
        }
        throwIfAborted(signal);
      },
    };
  }

  private async sleep(durationMs: number, signal: AbortSignal): Promise<void> {
    const { clock } = this.dependencies;
    throwIfAborted(signal);
    if (this.isDry) {
      this.virtualMs += durationMs;
      this.yieldDueMs += durationMs;
      this.flushDueMs += durationMs;
    } else if (durationMs > IDLE_DELAY_MS) {
      await this.waitIdle(() => clock.sleep(durationMs, signal));
    } else {
      const isFlushDue = this.readClock() + durationMs >= this.flushDueMs;
      await Promise.all([clock.sleep(durationMs, signal), isFlushDue && this.flush()]);
    }
  }
}
