import type { DeviceEvent } from '../platform/device-events';
import type { ActiveNotification } from '../platform/device-notifications';

/** Equal content within this time is one event, whatever its id or transport. */
const DUPLICATE_WINDOW_MS = 2_000;
const MAX_ENTRY_COUNT = 1_000;

/** Remembers the latest value of the most recently used keys. */
class RecentValues<Item> {
  private readonly values = new Map<string, Item>();

  /** Returns the key's previous value. */
  swapValue(key: string, value: Item): Item | undefined {
    const previousValue = this.values.get(key);
    this.values.delete(key);
    this.values.set(key, value);
    if (this.values.size > MAX_ENTRY_COUNT) {
      this.values.delete(this.values.keys().next().value!);
    }
    return previousValue;
  }
}

/** Recognizes the events that repeat an earlier one, or that a macro's own action caused. */
export class EventDeduplicator {
  private readonly contentTimes = new RecentValues<number>();
  private readonly notificationContents = new RecentValues<string>();

  isRedundant(event: DeviceEvent): boolean {
    if (event.source === 'notification') {
      return this.isRedundantNotification(event.payload, event.epochMs);
    }
    // A dual-mode device reports each change once for Classic and once for Low Energy.
    return (
      event.source === 'bluetooth' &&
      this.isRecent(`${event.payload.address}\n${event.payload.isConnected}`, event.epochMs)
    );
  }

  private isRedundantNotification(notification: ActiveNotification, epochMs: number): boolean {
    const { key, packageName, title, text, contentEpochMs } = notification;
    if (notification.isOwn || notification.isOwnReply || notification.isGroupSummary) {
      return true;
    }
    const content = [packageName, title, text].join('\n');
    // A messenger reposts its other chats with each message. Their content time stays the same.
    const datedContent = `${contentEpochMs}\n${content}`;
    const isRepost = this.notificationContents.swapValue(key, datedContent) === datedContent;
    return isRepost || this.isRecent(content, epochMs);
  }

  private isRecent(content: string, epochMs: number): boolean {
    const previousEpochMs = this.contentTimes.swapValue(content, epochMs);
    return (
      previousEpochMs !== undefined && Math.abs(epochMs - previousEpochMs) < DUPLICATE_WINDOW_MS
    );
  }
}
