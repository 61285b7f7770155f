import { formatNumber } from '../../i18n/format';
import { translate } from '../../i18n/i18n';
import { convertToText, readNumber, VALUE_CONVERTERS } from '../../macro/values/conversion';
import { createTable, getColumnNames, isTable } from '../../macro/values/table';
import type { Value, ValueObject, ValueType } from '../../macro/values/value';
import { previewValue } from '../../macro/values/value-preview';
import type { IconName } from '../../theme/tokens';

export const VALUE_TYPE_ICONS: Record<ValueType | 'any', IconName> = {
  text: 'type',
  number: 'hash',
  bool: 'toggle-left',
  list: 'list',
  table: 'table',
  json: 'braces',
  any: 'variable',
};

/** Reads a typed number with a decimal point or comma. Any other text is returned unchanged. */
export function parseTypedNumber(text: string): number | string {
  // Where the comma groups thousands, "1,000" must not silently become 1.
  const isGrouped = /^\s*-?[1-9]\d{0,2},\d{3}\s*$/.test(text) && !formatNumber(0.5).includes(',');
  const number = isGrouped ? undefined : readNumber(text.replace(',', '.').replace(/\.$/, ''));
  return number ?? text;
}

export function createEmptyValue(type: ValueType): Value {
  return { text: '', number: 0, bool: false, list: [], table: createTable([], []), json: {} }[type];
}

/** Returns value as type, or the empty value of type when it does not convert. */
export function convertOrReset(value: Value, type: ValueType): Value {
  const isEmptyContainer = typeof value === 'object' && Object.keys(value ?? {}).length === 0;
  try {
    return isEmptyContainer ? createEmptyValue(type) : VALUE_CONVERTERS[type](value);
  } catch {
    return createEmptyValue(type);
  }
}

/** Describes value in one short line. */
export function summarizeValue(value: Value): string {
  if (isTable(value)) {
    return translate('values.tableSize', {
      rows: translate('values.rowCount', { count: value.length }),
      columns: translate('values.columnCount', { count: getColumnNames(value.slice(0, 1)).length }),
    });
  }
  if (Array.isArray(value)) {
    return translate('param.itemCount', { count: value.length });
  }
  if (typeof value === 'object' && value !== null) {
    return translate('values.fieldCount', { count: Object.keys(value).length });
  }
  if (typeof value === 'boolean') {
    return translate(`values.${value}`);
  }
  return value === ''
    ? translate('values.emptyText')
    : previewValue(value, 80).replace(/\s+/g, ' ');
}

export function replaceItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return items.map((existing, itemIndex) => (itemIndex === index ? item : existing));
}

export function removeItem<Item>(items: readonly Item[], index: number): Item[] {
  return items.filter((_item, itemIndex) => itemIndex !== index);
}

export function moveItem<Item>(items: readonly Item[], index: number, targetIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(targetIndex, 0, ...movedItems.splice(index, 1));
  return movedItems;
}

/** Keeps the order of the fields. */
export function renameField(object: ValueObject, oldName: string, newName: string): ValueObject {
  return Object.fromEntries(
    Object.entries(object).map(([name, value]) => [name === oldName ? newName : name, value]),
  );
}

export function removeField(object: ValueObject, removedName: string): ValueObject {
  return Object.fromEntries(Object.entries(object).filter(([name]) => name !== removedName));
}

/** Inserts the colon of `HH:MM` into digits typed on a number pad. */
export function formatTypedTime(text: Value): string {
  const digits = convertToText(text).replace(/\D/g, '').slice(0, 4);
  return digits.length > 2 ? `${digits.slice(0, -2)}:${digits.slice(-2)}` : digits;
}
