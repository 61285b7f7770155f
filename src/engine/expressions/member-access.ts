import { UserError } from '../../i18n/user-error';
import { convertToText, readNumber } from '../../macro/values/conversion';
import { getField, isValueObject, type Value } from '../../macro/values/value';
import { previewValue, truncateText } from '../../macro/values/value-preview';

/** An absent variable, field or item. The `??` operator replaces it with its right operand. */
export class MissingValueError extends UserError {}

/** Converts a position counted from 1, or from the end when negative, to an array index. */
export function getArrayIndex(position: number, length: number): number {
  const index = position < 0 ? length + position : position - 1;
  if (!Number.isInteger(index) || index < 0 || index >= length) {
    throw new MissingValueError('error.itemNotFound', { position, count: length });
  }
  return index;
}

export function getMember(container: Value, key: Value): Value {
  const fieldName = convertToText(key);
  if (isValueObject(container)) {
    const field = getField(container, fieldName);
    if (field === undefined) {
      const fieldNames = truncateText(Object.keys(container).join(', '), 200);
      throw new MissingValueError(fieldNames ? 'error.fieldNotFound' : 'error.noFields', {
        fieldName,
        fieldNames,
        value: '{}',
      });
    }
    return field;
  }
  if (fieldName === 'length' && (Array.isArray(container) || typeof container === 'string')) {
    return container.length;
  }
  const position = readNumber(key);
  if (Array.isArray(container) && position !== undefined) {
    return container[getArrayIndex(position, container.length)] ?? null;
  }
  throw new MissingValueError('error.noFields', { fieldName, value: previewValue(container, 120) });
}
