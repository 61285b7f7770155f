import { formatTime } from '../i18n/format';
import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import type { ValueObject } from '../macro/values/value';
import type { CoreServices } from '../runtime/core-services';
import { DocumentCollection } from '../storage/document-collection';
import { RateLimiter } from './rate-limiter';
import { MAX_STARTS_PER_MINUTE } from './trigger-dispatcher';

const MAX_SCHEDULED_COUNT = 500;

/** One run that a "Run macro later" step planned. */
export interface ScheduledMacro {
  macroId: string;
  /** Scheduling the same macro under the same name replaces the earlier run. */
  name: string;
  epochMs: number;
  inputs: ValueObject;
  ifMissed: 'run' | 'skip';
  callerName: string;
}

function getKey({ macroId, name }: ScheduledMacro): string {
  return `${macroId}/${name}`;
}

export class ScheduledMacros {
  private readonly collection: DocumentCollection<ScheduledMacro>;
  private readonly starts: RateLimiter;

  constructor(private readonly core: CoreServices) {
    this.collection = new DocumentCollection(core.platform.database, 'scheduledMacros');
    this.starts = new RateLimiter(core.platform.clock);
  }

  /** Earliest first. */
  async listEntries(): Promise<ScheduledMacro[]> {
    return [...(await this.collection.listDocuments()).values()].sort(
      (left, right) => left.epochMs - right.epochMs,
    );
  }

  async saveEntry(entry: ScheduledMacro): Promise<void> {
    const otherEntries = (await this.listEntries()).filter(
      (other) => getKey(other) !== getKey(entry),
    );
    if (otherEntries.length >= MAX_SCHEDULED_COUNT) {
      throw new UserError('triggers.error.tooManyScheduled', { limit: MAX_SCHEDULED_COUNT });
    }
    await this.collection.saveDocument(getKey(entry), entry, { macroId: entry.macroId });
  }

  /** Returns the deleted entries. */
  async deleteEntries(isSelected: (entry: ScheduledMacro) => boolean): Promise<ScheduledMacro[]> {
    const entries = (await this.listEntries()).filter(isSelected);
    await Promise.all(entries.map((entry) => this.collection.deleteDocument(getKey(entry))));
    return entries;
  }

  async startEntry(entry: ScheduledMacro, isLate: boolean): Promise<void> {
    const { macroRepository, runs, platform } = this.core;
    const macro = await macroRepository.findMacro(entry.macroId);
    if (!macro) {
      return;
    }
    const time = formatTime(entry.epochMs, { timeZone: platform.clock.getTimeZone() });
    const request = {
      macro,
      cause: 'schedule',
      causeDetail: translate('triggers.log.scheduledBy', { name: entry.callerName, time }),
      inputs: entry.inputs,
    };
    const reason = macro.enabled
      ? this.findSkipReason(entry, isLate)
      : translate('error.macroDisabled', { name: macro.name });
    if (reason === null) {
      runs.startRun(request);
    } else {
      await runs.logSkippedRun(request, reason);
    }
  }

  private findSkipReason({ macroId, ifMissed }: ScheduledMacro, isLate: boolean): string | null {
    if (this.core.settings.getState().areTriggersPaused) {
      return translate('triggers.skip.paused');
    }
    if (isLate && ifMissed === 'skip') {
      return translate('triggers.skip.missed');
    }
    return this.starts.tryAcquire(macroId, MAX_STARTS_PER_MINUTE)
      ? null
      : translate('triggers.skip.rateLimit', { limit: MAX_STARTS_PER_MINUTE });
  }
}
