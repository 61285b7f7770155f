import type { DeviceEventHub, DeviceSubscription } from '../device/device-event-hub';
import { getErrorMessage } from '../i18n/user-error';
import type { Clock } from '../platform/core';
import type { DeviceEvent, DeviceEventSource } from '../platform/device-events';
import { ChangeNotifier } from '../storage/change-notifier';

/** Keeps exactly the needed sources registered. Notifies when `failures` changes. */
export class SourceSubscriptions extends ChangeNotifier {
  /** The user's message for each source that Android could not register. */
  readonly failures = new Map<DeviceEventSource, string>();
  private readonly subscriptions = new Map<DeviceEventSource, DeviceSubscription>();

  constructor(
    private readonly hub: DeviceEventHub,
    private readonly clock: Clock,
    private readonly onEvent: (event: DeviceEvent) => void,
  ) {
    super();
  }

  setSources(sources: ReadonlySet<DeviceEventSource>): void {
    for (const [source, subscription] of this.subscriptions) {
      if (!sources.has(source)) {
        subscription.unsubscribe();
        this.subscriptions.delete(source);
        this.failures.delete(source);
      }
    }
    [...sources]
      .filter((source) => !this.subscriptions.has(source))
      .forEach((source) => this.subscribeToSource(source));
  }

  /** Retries failed registrations, and rebinds a notification listener that Android dropped. */
  renewSubscriptions(): void {
    [...this.subscriptions.keys()].forEach((source) => this.subscribeToSource(source));
  }

  private subscribeToSource(source: DeviceEventSource): void {
    const subscription = this.hub.subscribeToSource(source, (payload) =>
      this.onEvent({ source, payload, epochMs: this.clock.getEpochMs() } as DeviceEvent),
    );
    // After the new subscription, so that the source stays registered in between.
    this.subscriptions.get(source)?.unsubscribe();
    this.subscriptions.set(source, subscription);
    subscription.ready.then(
      () => this.failures.delete(source) && this.notifyListeners(),
      (error: unknown) => {
        if (this.subscriptions.get(source) === subscription) {
          this.failures.set(source, getErrorMessage(error));
          this.notifyListeners();
        }
      },
    );
  }
}
