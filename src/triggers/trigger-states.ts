import type { Database } from '../platform/core';
import { logWarning } from '../runtime/run-alerts';
import { DocumentCollection } from '../storage/document-collection';
import type { ActiveTrigger } from './active-triggers';
import type { Firing } from './trigger-definition';

export type DeferredFiring = Firing & { firedEpochMs: number };

/** What an active trigger remembers across restarts. */
export interface TriggerState {
  paramsKey: string;
  /** The last definite value passed to detectRisingEdge. */
  isInside?: boolean;
  /** When each cooldown began, by the firing's cooldownKey. */
  cooldownStarts?: [key: string, epochMs: number][];
  deferredFirings?: DeferredFiring[];
  schedule?: { dueEpochMs: number | null; lastDueEpochMs: number | null; timeZone: string };
}

/** Holds the states in memory and writes each change through. */
export class TriggerStates {
  private readonly collection: DocumentCollection<TriggerState>;
  private states = new Map<string, TriggerState>();

  constructor(private readonly database: Database) {
    this.collection = new DocumentCollection(database, 'triggerStates');
  }

  async load(): Promise<void> {
    this.states = await this.collection.listDocuments();
  }

  getState({ trigger, paramsKey }: ActiveTrigger): TriggerState {
    return this.states.get(trigger.id) ?? { paramsKey };
  }

  countDeferredFirings(triggerId: string): number {
    return this.states.get(triggerId)?.deferredFirings?.length ?? 0;
  }

  /** Applies changes at once. Never rejects: without storage, the state lasts for this process. */
  updateState(active: ActiveTrigger, changes: Partial<TriggerState>): Promise<void> {
    const { id, macroId } = active.trigger;
    const state = { ...this.getState(active), ...changes };
    this.states.set(id, state);
    return this.collection.saveDocument(id, state, { macroId }).catch(logWarning);
  }

  /** A trigger that was edited, turned off or paused starts afresh, with no missed run to make up. */
  async deleteObsoleteStates(activeTriggers: ReadonlyMap<string, ActiveTrigger>): Promise<void> {
    const obsoleteIds = [...this.states]
      .filter(([id, { paramsKey }]) => activeTriggers.get(id)?.paramsKey !== paramsKey)
      .map(([id]) => id);
    if (obsoleteIds.length > 0) {
      obsoleteIds.forEach((id) => this.states.delete(id));
      await this.database.executeTransaction(
        obsoleteIds.map((id) => this.collection.buildDeleteStatement(id)),
      );
    }
  }
}
