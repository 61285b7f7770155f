import type { Operation } from '../../connector-schema';

export const COORDINATES: Operation['params'] = {
  latitude: { type: 'number', min: -90, max: 90, example: 52.52 },
  longitude: { type: 'number', min: -180, max: 180, example: 13.405 },
};
