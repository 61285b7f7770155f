import { UserError } from '../../i18n/user-error';
import { LIMITS } from '../../macro/limits';
import { RESERVED_NAMES, VARIABLE_NAME_PATTERN, type Value } from '../../macro/values/value';
import { copyValue, createValueTooLargeError, measureValue } from '../../macro/values/value-copy';

interface Variable {
  value: Value;
  /** An upper bound of measureValue(value): changes in place add to it and never subtract. */
  size: number;
}

export function validateVariableName(name: string): void {
  if (!VARIABLE_NAME_PATTERN.test(name)) {
    throw new UserError('error.invalidVariableName');
  }
  if (RESERVED_NAMES.includes(name)) {
    throw new UserError('error.reservedVariableName', { name });
  }
}

/** Named values that share no structure with each other and stay within the size limit. */
export class VariableStore {
  private readonly variables = new Map<string, Variable>();

  constructor(private readonly handleChange?: (name: string) => void) {}

  findValue(name: string): Value | undefined {
    return this.variables.get(name)?.value;
  }

  listNames(): string[] {
    return [...this.variables.keys()];
  }

  setValue(name: string, value: Value): void {
    if (!this.variables.has(name)) {
      validateVariableName(name);
    }
    const size = measureValue(value);
    if (size > LIMITS.valueBytes) {
      throw createValueTooLargeError();
    }
    this.variables.set(name, { value: copyValue(value), size });
    this.handleChange?.(name);
  }

  /** Changes the existing variable in place. mutate receives a copy of addedValue to insert. */
  mutateValue<Added extends Value, Result>(
    name: string,
    addedValue: Added,
    mutate: (value: Value, addedCopy: Added) => Result,
  ): Result {
    const variable = this.variables.get(name);
    if (!variable) {
      throw new UserError('error.unknownVariable', { name });
    }
    const addedSize = addedValue === null ? 0 : measureValue(addedValue);
    if (variable.size + addedSize > LIMITS.valueBytes) {
      variable.size = measureValue(variable.value);
      if (variable.size + addedSize > LIMITS.valueBytes) {
        throw createValueTooLargeError();
      }
    }
    const result = mutate(variable.value, copyValue(addedValue));
    variable.size += addedSize;
    this.handleChange?.(name);
    return result;
  }

  deleteValue(name: string): void {
    if (this.variables.delete(name)) {
      this.handleChange?.(name);
    }
  }

  /** Returns an independent store with the same values. */
  createCopy(): VariableStore {
    const copy = new VariableStore();
    this.variables.forEach(({ value, size }, name) =>
      copy.variables.set(name, { value: copyValue(value), size }),
    );
    return copy;
  }
}
