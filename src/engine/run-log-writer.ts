import { LIMITS } from '../macro/limits';
import type { LogOmission, RunLog, RunStepLog, VariableChange } from '../macro/run';

const { firstLogEntryCount: FIRST_COUNT, lastLogEntryCount: LAST_COUNT } = LIMITS;

export interface LogBatch extends LogOmission {
  /** New entries, and entries that finished after they were first written. */
  entries: RunStepLog[];
}

/** Holds the first and the last entries of a run's log and tracks which are not yet stored. */
export class RunLogWriter {
  entryCount = 0;
  /** The first entries, followed by a ring buffer of the last ones. */
  private readonly slots: RunStepLog[] = [];
  private readonly checkpoint = new Map<string, VariableChange>();
  private batchedCount = 0;
  private revisedEntries: RunStepLog[] = [];

  appendEntry(entry: RunStepLog): void {
    const slotIndex = this.getSlotIndex(this.entryCount++);
    const evictedEntry = this.slots[slotIndex];
    evictedEntry?.changes.forEach((change) => this.checkpoint.set(change.name, change));
    this.slots[slotIndex] = entry;
  }

  /** Call after changing an entry, so that the next batch has it. */
  markRevised(entry: RunStepLog): void {
    if (entry.entryIndex < this.batchedCount && !this.revisedEntries.includes(entry)) {
      this.revisedEntries.push(entry);
    }
  }

  takeBatch(): LogBatch {
    const revisedEntries = this.revisedEntries.filter(
      (entry) => this.slots[this.getSlotIndex(entry.entryIndex)] === entry,
    );
    const entries = [...revisedEntries, ...this.listEntries(this.batchedCount)];
    this.revisedEntries = [];
    this.batchedCount = this.entryCount;
    return { entries, ...this.getOmission() };
  }

  /** Call when a batch was not stored: the next one then holds every entry. */
  resetBatches(): void {
    this.batchedCount = 0;
    this.revisedEntries = [];
  }

  getLog(): RunLog {
    return { entries: this.listEntries(0), ...this.getOmission() };
  }

  private getSlotIndex(entryIndex: number): number {
    return entryIndex < FIRST_COUNT
      ? entryIndex
      : FIRST_COUNT + ((entryIndex - FIRST_COUNT) % LAST_COUNT);
  }

  private getOmission(): LogOmission {
    return {
      omittedCount: Math.max(0, this.entryCount - FIRST_COUNT - LAST_COUNT),
      checkpoint: [...this.checkpoint.values()],
    };
  }

  private listEntries(startIndex: number): RunStepLog[] {
    const entries = this.slots.slice(startIndex, FIRST_COUNT);
    const lastStartIndex = Math.max(startIndex, FIRST_COUNT, this.entryCount - LAST_COUNT);
    for (let entryIndex = lastStartIndex; entryIndex < this.entryCount; entryIndex++) {
      entries.push(this.slots[this.getSlotIndex(entryIndex)]!);
    }
    return entries;
  }
}

/** Rebuilds the previews of the variables as they were after the entry with entryIndex. */
export function buildVariableSnapshot(log: RunLog, entryIndex: number): VariableChange[] {
  const entries = log.entries.filter((entry) => entry.entryIndex <= entryIndex);
  const changes = [
    ...entries.slice(0, FIRST_COUNT).flatMap((entry) => entry.changes),
    ...(entryIndex >= FIRST_COUNT ? log.checkpoint : []),
    ...entries.slice(FIRST_COUNT).flatMap((entry) => entry.changes),
  ];
  const latestChanges = new Map(changes.map((change) => [change.name, change]));
  return [...latestChanges.values()].filter((change) => change.type !== null);
}
