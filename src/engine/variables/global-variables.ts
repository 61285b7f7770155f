import type { Value } from '../../macro/values/value';
import type { Unsubscribe } from '../../platform/core';
import { VariableStore } from './variable-store';

export interface GlobalVariableRepository {
  loadGlobals(): Promise<Map<string, Value>>;
  /** Writes all changes in one transaction. An undefined value deletes its variable. */
  saveGlobals(changes: Map<string, Value | undefined>): Promise<void>;
}

/** The variables that all macros share. They change synchronously and are persisted by flush. */
export class GlobalVariables {
  readonly store = new VariableStore((name) => this.handleChange(name));
  private readonly unsavedNames = new Set<string>();
  private readonly listeners = new Set<(name: string) => void>();

  constructor(private readonly repository: GlobalVariableRepository) {}

  async load(): Promise<void> {
    (await this.repository.loadGlobals()).forEach((value, name) =>
      this.store.setValue(name, value),
    );
    this.unsavedNames.clear();
  }

  /** listener is called synchronously on every change, so it must be cheap. */
  subscribeToChanges(listener: (name: string) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async flush(): Promise<void> {
    const names = [...this.unsavedNames];
    if (names.length === 0) {
      return;
    }
    this.unsavedNames.clear();
    try {
      await this.repository.saveGlobals(
        new Map(names.map((name) => [name, this.store.findValue(name)])),
      );
    } catch (error) {
      names.forEach((name) => this.unsavedNames.add(name));
      throw error;
    }
  }

  private handleChange(name: string): void {
    this.unsavedNames.add(name);
    this.listeners.forEach((listener) => listener(name));
  }
}
