import { constrainViewport, convertToImagePoint, zoomViewport } from './screenshot-viewport';

const IMAGE = { width: 1000, height: 2000 };
const VIEW = { width: 400, height: 624 };

test('the whole screenshot is centred at first', () => {
  const expected = { x: 50, y: 12, scale: 0.3 };
  expect(constrainViewport({ x: 0, y: 0, scale: 0 }, IMAGE, VIEW)).toEqual(expected);
});

test('the pixel under the fingers stays there during a zoom', () => {
  const viewport = { x: -100, y: -300, scale: 1 };
  const focus = { x: 120, y: 240 };
  expect(convertToImagePoint(zoomViewport(viewport, 100, focus), focus)).toEqual({
    x: 220,
    y: 540,
  });
});

test('a zoomed screenshot cannot be dragged out of view', () => {
  const expected = { x: 12, y: -1388, scale: 1 };
  expect(constrainViewport({ x: 900, y: -9000, scale: 1 }, IMAGE, VIEW)).toEqual(expected);
});
