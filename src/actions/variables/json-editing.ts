import { getArrayIndex, getMember } from '../../engine/expressions/member-access';
import { LIMITS } from '../../macro/limits';
import { convertToText, createValueError } from '../../macro/values/conversion';
import { getField, isValueObject, setField, type Value } from '../../macro/values/value';

/** A number is a list position, counted from 1. */
export type JsonPath = (string | number)[];

const SEGMENT_PATTERN = /\[(-?\d+)\]|\["([^"]*)"\]|\['([^']*)'\]|\.?([^.[\]]+)|\.(?=\[)/g;

/** Reads `order.items[1].name` and `headers["content.type"]`. */
export function parseJsonPath(value: Value): JsonPath {
  const text = convertToText(value).trim();
  const matches = [...text.matchAll(SEGMENT_PATTERN)];
  if (
    matches.length === 0 ||
    matches.length > LIMITS.valueDepth ||
    matches.map(([match]) => match).join('') !== text
  ) {
    throw createValueError('dataError.notJsonPath', value);
  }
  return matches.flatMap<string | number>(([, position, doubleQuoted, singleQuoted, name]) =>
    position ? Number(position) : (doubleQuoted ?? singleQuoted ?? name ?? []),
  );
}

export function getValueAtPath(root: Value, path: JsonPath): Value {
  return path.reduce<Value>((container, key) => getMember(container, key), root);
}

/** Returns a changed copy of container. Missing levels are created, and a list grows by its next position. */
export function setValueAtPath(
  container: Value | undefined,
  [key, ...rest]: JsonPath,
  value: Value,
): Value {
  if (key === undefined) {
    return value;
  }
  const target = container ?? (typeof key === 'number' ? [] : {});
  if (Array.isArray(target) && Number.isInteger(Number(key))) {
    const index =
      Number(key) === target.length + 1 ? target.length : getArrayIndex(Number(key), target.length);
    const list = [...target];
    list[index] = setValueAtPath(target[index], rest, value);
    return list;
  }
  if (!isValueObject(target)) {
    throw createValueError('dataError.notJsonObject', target);
  }
  const object = { ...target };
  setField(object, String(key), setValueAtPath(getField(target, String(key)), rest, value));
  return object;
}

/** Returns a changed copy of root. Throws a MissingValueError when path leads nowhere. */
export function deleteValueAtPath(root: Value, path: JsonPath): Value {
  const parentPath = path.slice(0, -1);
  const key = path.at(-1)!;
  const parent = getValueAtPath(root, parentPath);
  getMember(parent, key);
  if (Array.isArray(parent)) {
    const deletedIndex = getArrayIndex(Number(key), parent.length);
    return setValueAtPath(
      root,
      parentPath,
      parent.filter((_item, index) => index !== deletedIndex),
    );
  }
  return isValueObject(parent)
    ? setValueAtPath(
        root,
        parentPath,
        Object.fromEntries(Object.entries(parent).filter(([name]) => name !== String(key))),
      )
    : root;
}

export function mergeValues(
  base: Value | undefined,
  override: Value,
  options: { isDeep: boolean; areListsJoined: boolean },
  depth = 0,
): Value {
  if (Array.isArray(base) && Array.isArray(override) && options.areListsJoined) {
    return base.concat(override);
  }
  if (!isValueObject(base) || !isValueObject(override) || (depth > 0 && !options.isDeep)) {
    return override;
  }
  const merged = { ...base };
  for (const [key, value] of Object.entries(override)) {
    setField(merged, key, mergeValues(getField(base, key), value, options, depth + 1));
  }
  return merged;
}
