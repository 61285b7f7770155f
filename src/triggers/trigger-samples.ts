import type { Trigger } from '../macro/macro';
import type { ValueObject } from '../macro/values/value';
import type { CoreServices } from '../runtime/core-services';
import { DocumentCollection } from '../storage/document-collection';
import { getSampleData, TRIGGER_REGISTRY } from './trigger-registry';

const SEARCHED_RUN_COUNT = 200;

export interface TriggerSample {
  origin: 'edited' | 'lastEvent' | 'example';
  triggerData: ValueObject;
}

/** The `{{trigger.*}}` values of a run that no event started. */
export class TriggerSamples {
  private readonly editedSamples: DocumentCollection<ValueObject>;

  constructor(private readonly core: CoreServices) {
    this.editedSamples = new DocumentCollection(core.platform.database, 'triggerSamples');
  }

  /** Prefers the user's edits, then the last event in the log, then the type's example. */
  async loadSample(trigger: Trigger): Promise<TriggerSample> {
    const triggerData = await this.editedSamples.findDocument(trigger.id);
    return triggerData ? { origin: 'edited', triggerData } : this.loadUneditedSample(trigger);
  }

  async loadUneditedSample({ id, macroId, type }: Trigger): Promise<TriggerSample> {
    const { runRepository } = this.core;
    const runs = await runRepository.listRuns({ macroId, limit: SEARCHED_RUN_COUNT });
    const lastRunId = runs.find(({ triggerId }) => triggerId === id)?.id;
    const lastRun = lastRunId === undefined ? null : await runRepository.findRun(lastRunId);
    const definition = TRIGGER_REGISTRY.get(type);
    return lastRun
      ? { origin: 'lastEvent', triggerData: lastRun.triggerData }
      : { origin: 'example', triggerData: definition ? getSampleData(definition) : {} };
  }

  /** null discards the edits. */
  saveSample({ id, macroId }: Trigger, triggerData: ValueObject | null): Promise<void> {
    return triggerData === null
      ? this.editedSamples.deleteDocument(id)
      : this.editedSamples.saveDocument(id, triggerData, { macroId });
  }

  /** Has the fields of all the macro's triggers. Where they overlap, the one that fired last wins. */
  async loadMacroSample(macroId: string): Promise<ValueObject> {
    const triggers = (await this.core.triggerRepository.listTriggers(macroId))
      .reverse()
      .sort(
        (left, right) =>
          Date.parse(left.lastFiredAt ?? '1970') - Date.parse(right.lastFiredAt ?? '1970'),
      );
    const samples = await Promise.all(triggers.map((trigger) => this.loadSample(trigger)));
    return Object.assign({}, ...samples.map(({ triggerData }) => triggerData));
  }
}
