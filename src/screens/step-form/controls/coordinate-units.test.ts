import { changeUnit } from './coordinate-units';

const PICKED_POINT = { x: 541, y: 600, screenSize: { width: 1080, height: 2400 } };

test('a picked point keeps its position in percent', () => {
  expect(changeUnit(PICKED_POINT, 'percent')).toMatchObject({ x: 50.09, y: 25, unit: 'percent' });
});

test('changing the unit back restores the pixels', () => {
  expect(changeUnit(changeUnit(PICKED_POINT, 'percent'), 'pixels')).toMatchObject(PICKED_POINT);
});

test('a typed point keeps its numbers', () => {
  expect(changeUnit({ x: 50, y: '{{top}}' }, 'percent')).toMatchObject({ x: 50, y: '{{top}}' });
});
