import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildStep } from '../../../test/support/test-runtime';
import { BLUE, createVisionTestRuntime } from '../../../test/support/vision-test-runtime';

let app;

beforeAll(async () => {
  app = await createVisionTestRuntime();
  await app.savePhoto();
});
beforeEach(() => app.platform.simulatedPhone.reset());

const readColor = (imagePath, x, y) =>
  app.runAction('getPixelColor', { path: imagePath, point: { x, y } });
const readInfo = (imagePath) => app.runAction('getImageInfo', { path: imagePath });

const region = { x: 40, y: 10, width: 30, height: 20 };

test.each([
  ['cropImage', { region }, { width: 30, height: 20 }],
  ['resizeImage', { width: 50, height: 50 }, { width: 50, height: 25 }],
  ['resizeImage', {}, { width: 200, height: 100 }],
  ['resizeImage', { mode: 'percent', percent: 150 }, { width: 300, height: 150 }],
  ['rotateImage', {}, { width: 100, height: 200 }],
  ['convertImage', { format: 'webp' }, { mimeType: 'image/webp' }],
  ['cropImage', { region, outputPath: 'crop.JPG' }, { mimeType: 'image/jpeg' }],
  ['stitchImages', { paths: ['photo.png', 'photo.png'], gap: 4 }, { width: 200, height: 204 }],
])('%s with %j gives %j', async (type, params, expected) => {
  expect(await readInfo(await app.runAction(type, { path: 'photo.png', ...params }))).toMatchObject(
    expected,
  );
});

test.each([
  ['rotateImage', {}, [99, 0], BLUE],
  ['rotateImage', { degrees: 0, flip: 'vertical' }, [0, 99], BLUE],
  ['thresholdImage', { threshold: 200 }, [0, 0], '#000000'],
  ['redactImageRegion', { region }, [69, 29], '#000000'],
])('%s with %j colours %j as %s', async (type, params, point, expected) => {
  expect(
    await readColor(await app.runAction(type, { path: 'photo.png', ...params }), ...point),
  ).toBe(expected);
});

test('drawImageText writes at the chosen position', async () => {
  const otherPath = await app.runAction('drawImageText', {
    path: 'photo.png',
    text: '<Hi>',
    position: 'bottomRight',
  });
  const { changedRegion } = await app.runAction('compareImages', {
    path: 'photo.png',
    otherPath,
  });
  expect(changedRegion.x > 150 && changedRegion.y > 70).toBe(true);
});

test('an edit leaves the original file unchanged', async () => {
  const readPhoto = () => readFileSync(path.join(app.filesDirectory, 'photo.png'));
  const original = readPhoto();
  await app.runAction('redactImageRegion', { path: 'photo.png', region });
  expect(readPhoto().equals(original)).toBe(true);
});

test.each([
  [{ outputPath: 'photo.png', format: 'png' }, 'already exists'],
  [{ outputPath: 'photo.tiff' }, 'End the name with'],
  [{ outputPath: 'copy.png' }, 'End it with .jpeg'],
  [{ path: 'notes.png' }, 'not an image'],
])('convertImage refuses %j', async (params, message) => {
  writeFileSync(path.join(app.filesDirectory, 'notes.png'), 'text');
  await expect(app.runAction('convertImage', { path: 'photo.png', ...params })).rejects.toThrow(
    message,
  );
});

test('captureElementImage saves the bounds of the element', async () => {
  const { simulatedPhone, simulatedDisplay } = app.platform;
  simulatedDisplay.svgSource = () => simulatedPhone.renderSvg();
  const { text, bounds } = simulatedPhone.readTree().nodes.find((node) => node.text === 'Clock');
  expect(
    await readInfo(await app.runAction('captureElementImage', { element: text })),
  ).toMatchObject({
    width: bounds.right - bounds.left,
    height: bounds.bottom - bounds.top,
  });
});

test('a dry run can read the mock result of takeScreenshot', async () => {
  const steps = [
    buildStep('takeScreenshot', { outputName: 'picture' }),
    buildStep('recognizeImageText', { path: '{{picture}}' }),
  ];
  expect((await app.runSteps(steps, { isDry: true })).run.status).toBe('ok');
});
