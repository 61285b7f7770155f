import { getDistanceMeters } from './location';

test('a distance across the antimeridian takes the short way', () => {
  expect(
    getDistanceMeters({ latitude: 0, longitude: 179.5 }, { latitude: 0, longitude: -179.5 }),
  ).toBeCloseTo(111_195, 0);
});
