import { UserError } from '../../i18n/user-error';
import type { VariableChange } from '../../macro/run';
import { getValueType } from '../../macro/values/conversion';
import type { Value, ValueObject } from '../../macro/values/value';
import { previewValue } from '../../macro/values/value-preview';
import type { Scope } from '../expressions/scope';
import type { Redactor } from '../redactor';
import { VariableStore } from './variable-store';

/** `auto` writes to an existing local, else an existing global, else a new local. */
export type VariableTarget = 'auto' | 'local' | 'global';

/** The names that the steps of one macro frame see: context values, then locals, then globals. */
export class VariableScope implements Scope {
  /** Read-only values that the engine provides: `trigger`, `loop`, `error`, `secret.name`. */
  readonly contextValues = new Map<string, Value>();
  private readonly locals = new VariableStore();
  private changedNames: string[] = [];

  constructor(
    private readonly globals: VariableStore,
    private readonly redactor: Redactor,
  ) {}

  findValue(name: string): Value | undefined {
    const contextValue = this.contextValues.get(name);
    return contextValue === undefined ? this.selectStore(name).findValue(name) : contextValue;
  }

  /** The result is the variable's own value: change it only through mutateValue. */
  getValue(name: string): Value {
    const value = this.findValue(name);
    if (value === undefined) {
      throw new UserError('error.unknownVariable', { name });
    }
    return value;
  }

  /** Stores a copy of value. */
  setValue(name: string, value: Value, target: VariableTarget = 'auto'): void {
    const store = this.selectStore(name, target);
    this.assertStorable(store, name, value);
    store.setValue(name, value);
    this.markChanged(name);
  }

  /**
   * Changes a list, table or object in place, in time proportional to addedValue alone. Pass what
   * mutate inserts as addedValue (null for a removal) and insert the copy that it receives.
   */
  mutateValue<Added extends Value, Result>(
    name: string,
    addedValue: Added,
    mutate: (value: Value, addedCopy: Added) => Result,
  ): Result {
    const store = this.selectStore(name);
    this.assertStorable(store, name, addedValue);
    const result = store.mutateValue(name, addedValue, mutate);
    this.markChanged(name);
    return result;
  }

  deleteValue(name: string): void {
    this.selectStore(name).deleteValue(name);
    this.markChanged(name);
  }

  isGlobal(name: string): boolean {
    return this.selectStore(name) === this.globals;
  }

  /** Returns every local and global by name, without copying the values. */
  getAllValues(): ValueObject {
    const names = [...this.locals.listNames(), ...this.globals.listNames()];
    return Object.fromEntries(
      names.map((name) => [name, this.selectStore(name).findValue(name) ?? null]),
    );
  }

  /** Returns redacted previews of the variables that changed since the previous call. */
  takeChanges(): VariableChange[] {
    const names = this.changedNames;
    this.changedNames = [];
    return names.map((name) => {
      const store = this.selectStore(name);
      const value = store.findValue(name);
      return {
        name,
        type: value === undefined ? null : getValueType(value),
        preview: value === undefined ? '' : this.redactor.redactText(previewValue(value)),
        isGlobal: store === this.globals,
      };
    });
  }

  private selectStore(name: string, target: VariableTarget = 'auto'): VariableStore {
    if (target !== 'auto') {
      return target === 'global' ? this.globals : this.locals;
    }
    const isGlobal =
      this.locals.findValue(name) === undefined && this.globals.findValue(name) !== undefined;
    return isGlobal ? this.globals : this.locals;
  }

  /** Globals are stored in the database, which must hold no secret. */
  private assertStorable(store: VariableStore, name: string, value: Value): void {
    if (store === this.globals && this.redactor.hasSecret(value)) {
      throw new UserError('error.secretInGlobal', { name });
    }
  }

  private markChanged(name: string): void {
    if (!this.changedNames.includes(name)) {
      this.changedNames.push(name);
    }
  }
}
