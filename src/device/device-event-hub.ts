import { isEqual } from 'es-toolkit';
import type { Unsubscribe } from '../platform/core';
import type {
  DeviceEvent,
  DeviceEventPayloads,
  DeviceEventSource,
  DeviceEventSources,
  DeviceStates,
} from '../platform/device-events';
import { logWarning } from '../runtime/run-alerts';

const STATE_SOURCES: DeviceEventSource[] = ['network', 'screen', 'battery', 'headphones'];

/** previousState is null for the first state that a listener receives, and for a plain event. */
export type DeviceEventListener<Payload> = (
  payload: Payload,
  previousState: Payload | null,
) => void;

export interface DeviceSubscription {
  /** Rejects when Android could not register the source. Unsubscribe in that case too. */
  ready: Promise<void>;
  unsubscribe: Unsubscribe;
}

interface ActiveSource {
  listeners: Set<DeviceEventListener<unknown>>;
  lastState: unknown;
}

/** Shares the device's event sources. A source is registered only while it has a subscriber. */
export class DeviceEventHub {
  private readonly activeSources = new Map<DeviceEventSource, ActiveSource>();

  constructor(private readonly sources: DeviceEventSources) {
    sources.subscribeToEvents((event) => this.dispatchEvent(event));
  }

  getState<Source extends keyof DeviceStates>(source: Source): Promise<DeviceStates[Source]> {
    return this.sources.getState(source);
  }

  /** A state source calls listener with the current state first, and then only with changes. */
  subscribeToSource<Source extends DeviceEventSource>(
    source: Source,
    listener: DeviceEventListener<DeviceEventPayloads[Source]>,
  ): DeviceSubscription {
    const activeSource = this.activeSources.get(source) ?? {
      listeners: new Set(),
      lastState: null,
    };
    const untypedListener = listener as DeviceEventListener<unknown>;
    this.activeSources.set(source, activeSource);
    activeSource.listeners.add(untypedListener);
    if (activeSource.lastState !== null) {
      untypedListener(activeSource.lastState, null);
    }
    return {
      // Enabling is idempotent, and repeating it retries a registration that failed earlier.
      ready: this.sources.setSourceEnabled(source, true),
      unsubscribe: () => {
        if (activeSource.listeners.delete(untypedListener) && activeSource.listeners.size === 0) {
          this.activeSources.delete(source);
          this.sources.setSourceEnabled(source, false).catch(logWarning);
        }
      },
    };
  }

  private dispatchEvent({ source, payload }: DeviceEvent): void {
    const activeSource = this.activeSources.get(source);
    if (!activeSource || isEqual(activeSource.lastState, payload)) {
      return;
    }
    const previousState = activeSource.lastState;
    if (STATE_SOURCES.includes(source)) {
      activeSource.lastState = payload;
    }
    for (const listener of [...activeSource.listeners]) {
      try {
        listener(payload, previousState);
      } catch (error) {
        // One failing subscriber must not keep the event from the others.
        logWarning(error);
      }
    }
  }
}
