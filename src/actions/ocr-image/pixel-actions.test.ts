import {
  BLUE,
  createVisionTestRuntime,
  drawSquare,
} from '../../../test/support/vision-test-runtime';

let app;

beforeAll(async () => {
  app = await createVisionTestRuntime();
  await app.savePhoto();
});
beforeEach(() => app.platform.simulatedPhone.reset());

test('findColor returns the centre of the largest patch', async () => {
  app.showScreen(drawSquare(0, 0, 10, BLUE) + drawSquare(100, 200, 40, BLUE));
  expect(await app.runAction('findColor', { color: '#2599F0' })).toMatchObject({
    x: 120,
    y: 220,
    pixelCount: 1600,
  });
});

test('getAverageColor averages the region', async () => {
  app.showScreen(drawSquare(0, 0, 10, 'black'));
  expect(
    await app.runAction('getAverageColor', { region: { x: 0, y: 0, width: 20, height: 10 } }),
  ).toBe('#808080');
});

test('compareImages reports what changed on the screen', async () => {
  app.showScreen(drawSquare(0, 0, 50, BLUE) + drawSquare(100, 20, 20, 'red'), {
    width: 200,
    height: 100,
  });
  expect(await app.runAction('compareImages', { path: 'photo.png' })).toEqual({
    isSame: false,
    similarity: 0.98,
    changedRegion: { x: 100, y: 20, width: 20, height: 20 },
  });
});

test('compareImages refuses different sizes', async () => {
  app.showScreen('');
  await expect(app.runAction('compareImages', { path: 'photo.png' })).rejects.toThrow(
    '200 × 100 and 360 × 800',
  );
});

test('a created QR code scans as its text', async () => {
  const qrPath = await app.runAction('createQrCode', { text: 'Привіт & bye', size: 200 });
  expect(await app.runAction('scanBarcode', { path: qrPath })).toBe('Привіт & bye');
});

test.each([
  ['scanBarcode', { path: 'photo.png' }, 'No QR code'],
  ['createQrCode', { text: 'x'.repeat(4000) }, 'too long'],
])('%s explains its failure', async (type, params, message) => {
  await expect(app.runAction(type, params)).rejects.toThrow(message);
});
