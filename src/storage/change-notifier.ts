import type { Unsubscribe } from '../platform/core';

/** Tells subscribers that stored data changed, so that they read it again. */
export class ChangeNotifier {
  private readonly listeners = new Set<() => void>();

  /** An arrow function, so that it can be passed on as a hook's subscribe argument. */
  readonly subscribeToChanges = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
