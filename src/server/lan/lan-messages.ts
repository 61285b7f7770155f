import { waitForSubscription } from '../../device/device-waits';
import type { Value } from '../../macro/values/value';
import type { Clock } from '../../platform/core';
import type { PairedDevice } from './lan-devices';

export const MAX_DATA_BYTES = 1024 * 1024;
const MAX_UNCLAIMED_COUNT = 50;

export interface LanMessage {
  kind: 'data' | 'file';
  device: PairedDevice;
  topic: string;
  data: Value;
  /** The user path of a file. */
  path: string | null;
}

export interface MessageFilter {
  kind: LanMessage['kind'];
  deviceId?: string;
  topic?: string;
  /** An unclaimed message that arrived since then counts, so that a quick reply is not missed. */
  sinceEpochMs: number;
}

function isMatch(message: LanMessage, { kind, deviceId, topic }: MessageFilter): boolean {
  return (
    message.kind === kind &&
    (deviceId === undefined || message.device.id === deviceId) &&
    (topic === undefined || message.topic === topic)
  );
}

/** Delivers received data and files to the steps that wait for them. */
export class LanMessages {
  private readonly waiters = new Set<{
    filter: MessageFilter;
    accept(message: LanMessage): void;
  }>();
  private unclaimed: { message: LanMessage; epochMs: number }[] = [];

  constructor(private readonly clock: Clock) {}

  /** Gives message to every matching waiter. Returns false when there is none. */
  postMessage(message: LanMessage): boolean {
    const waiters = [...this.waiters].filter(({ filter }) => isMatch(message, filter));
    waiters.forEach((waiter) => {
      this.waiters.delete(waiter);
      waiter.accept(message);
    });
    if (waiters.length === 0) {
      this.unclaimed = [...this.unclaimed, { message, epochMs: this.clock.getEpochMs() }].slice(
        -MAX_UNCLAIMED_COUNT,
      );
    }
    return waiters.length > 0;
  }

  async waitForMessage(filter: MessageFilter, signal: AbortSignal): Promise<LanMessage> {
    const index = this.unclaimed.findIndex(
      ({ message, epochMs }) => epochMs >= filter.sinceEpochMs && isMatch(message, filter),
    );
    if (index >= 0) {
      return this.unclaimed.splice(index, 1)[0]!.message;
    }
    return waitForSubscription<LanMessage>(signal, (accept) => {
      const waiter = { filter, accept };
      this.waiters.add(waiter);
      return () => this.waiters.delete(waiter);
    });
  }
}
