import {
  BLUE,
  createVisionTestRuntime,
  drawIcon,
  drawScreen,
  drawSquare,
} from '../../../test/support/vision-test-runtime';

let app;
let template;

beforeAll(async () => {
  app = await createVisionTestRuntime();
  template = await app.captureIconTemplate();
  await app.savePhoto();
});
beforeEach(() => app.platform.simulatedPhone.reset());

test('findImage returns the centre and bounds of the match', async () => {
  app.showScreen(drawIcon(101, 303));
  expect(await app.runAction('findImage', { template })).toMatchObject({
    isFound: true,
    x: 125,
    y: 327,
    left: 101,
    similarity: 1,
  });
});

test('a template is scaled by 2/3 on a screen of 2/3 the size', async () => {
  app.showScreen(drawIcon(150, 300), { width: 240, height: 533 }, 2 / 3);
  expect(await app.runAction('findImage', { template })).toMatchObject({
    left: 100,
    top: 200,
    width: 32,
  });
});

test('a greyed-out twin does not match by default', async () => {
  app.showScreen(drawIcon(100, 300, '#BDBDBD'));
  expect(await app.runAction('findImage', { template })).toMatchObject({
    isFound: false,
    x: null,
  });
});

test('a flat template from a file has a numeric similarity', async () => {
  app.showScreen(drawSquare(120, 240, 40, BLUE));
  const swatch = await app.runAction('cropImage', {
    path: 'photo.png',
    region: { x: 0, y: 0, width: 40, height: 40 },
  });
  expect(await app.runAction('findImage', { template: swatch })).toMatchObject({
    left: 120,
    top: 240,
    similarity: 1,
  });
});

test('a damaged inline template is refused', async () => {
  await expect(
    app.runAction('findImage', { template: { ...template, pngBase64: '?' } }),
  ).rejects.toThrow('Pick it again');
});

test('findAllImages lists the matches in reading order', async () => {
  app.showScreen(drawIcon(200, 100) + drawIcon(20, 500) + drawIcon(20, 104));
  const matches = await app.runAction('findAllImages', { template });
  expect(matches.map(({ left, top }) => [left, top])).toEqual([
    [20, 104],
    [200, 100],
    [20, 500],
  ]);
});

test('tapImage taps once, after the image has stopped moving', async () => {
  app.showFrames(...[600, 400, 300].map((y) => drawScreen(drawIcon(100, y))));
  await app.runAction('tapImage', { template });
  expect(app.listGestures()).toMatchObject([{ type: 'tap', x: 124, y: 324 }]);
});

test('a failed tapImage names the closest match', async () => {
  app.showScreen(drawIcon(100, 300, '#90CAF9'));
  await expect(app.runAction('tapImage', { template, timeoutSeconds: 1 })).rejects.toThrow(
    'closest match, at 124, 324',
  );
});

test('scrollToImage scrolls until the image is visible', async () => {
  app.showFrames(
    drawScreen(''),
    drawScreen(drawSquare(0, 0, 99, 'red')),
    drawScreen(drawIcon(0, 700)),
  );
  await app.runAction('scrollToImage', { template });
  expect(app.listGestures()).toHaveLength(2);
});

test('scrollToImage fails at the end of the content', async () => {
  app.showScreen('');
  await expect(app.runAction('scrollToImage', { template })).rejects.toThrow('not on the screen');
});
