import { round } from 'es-toolkit';
import { isValueObject, type ValueObject } from '../../../macro/values/value';

const AXES = { x: 'width', width: 'width', y: 'height', height: 'height' } as const;

/** Picked coordinates know their screen size, so they keep their position. Typed ones keep their numbers. */
export function changeUnit(coordinates: ValueObject, unit: 'pixels' | 'percent'): ValueObject {
  const { screenSize, unit: previousUnit = 'pixels' } = coordinates;
  const converted: ValueObject = { ...coordinates, unit };
  if (unit === previousUnit || !isValueObject(screenSize)) {
    return converted;
  }
  for (const [name, axis] of Object.entries(AXES)) {
    const value = coordinates[name];
    const length = screenSize[axis];
    if (typeof value === 'number' && typeof length === 'number') {
      converted[name] =
        unit === 'percent' ? round((value / length) * 100, 2) : round((value / 100) * length);
    }
  }
  return converted;
}
