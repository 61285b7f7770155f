import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { systemClock } from '../../../dev/stand-ins/core/clocks';
import { buildStep, createTestRuntime } from '../../../test/support/test-runtime';
import { PlatformError } from '../../platform/platform-error';

// Real matching and OCR engines run here, and are slow on a busy machine.
jest.setTimeout(30_000);

const BLUE = '#2196F3';
const PORTRAIT = { width: 360, height: 800 };
let app;
let template;

const drawIcon = (x, y, color = BLUE) =>
  `<g transform="translate(${x} ${y})" fill="${color}"><path d="M6 6L42 24L6 42Z"/><circle cx="38" cy="9" r="6"/></g>`;
const drawText = (text, x, y) => `<text x="${x}" y="${y}" font-size="24">${text}</text>`;
const drawSquare = (x, y, side, color) =>
  `<rect x="${x}" y="${y}" width="${side}" height="${side}" fill="${color}"/>`;

function drawScreen(content, { width, height } = PORTRAIT, scale = 1) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="white"/><g transform="scale(${scale})">${content}</g></svg>`;
}

/** Each screenshot shows the next frame, and the last one stays. */
function showFrames(...frames) {
  app.platform.simulatedDisplay.svgSource = () => (frames.length > 1 ? frames.shift() : frames[0]);
}

const showScreen = (...drawing) => showFrames(drawScreen(...drawing));
const listGestures = () => app.platform.simulatedPhone.state.getState().gestures;
const readColor = (imagePath, x, y) =>
  app.runAction('getPixelColor', { path: imagePath, point: { x, y } });
const readInfo = (imagePath) => app.runAction('getImageInfo', { path: imagePath });

beforeAll(async () => {
  app = await createTestRuntime();
  showScreen(drawIcon(0, 0));
  const screenshot = await app.platform.simulatedPhone.takeScreenshot();
  template = await app.runtime.vision.cropToInlineImage(screenshot, {
    left: 0,
    top: 0,
    right: 48,
    bottom: 48,
  });
  showScreen(drawSquare(0, 0, 50, BLUE), { width: 200, height: 100 });
  await app.runAction('takeScreenshot', { outputPath: 'photo.png' });
});

beforeEach(() => app.platform.simulatedPhone.reset());
afterEach(() => jest.restoreAllMocks());

describe('image search', () => {
  test('findImage returns the centre and bounds of the match', async () => {
    showScreen(drawIcon(101, 303));
    expect(await app.runAction('findImage', { template })).toMatchObject({
      isFound: true,
      x: 125,
      y: 327,
      left: 101,
      similarity: 1,
    });
  });

  test('a template is scaled by 2/3 on a screen of 2/3 the size', async () => {
    showScreen(drawIcon(150, 300), { width: 240, height: 533 }, 2 / 3);
    expect(await app.runAction('findImage', { template })).toMatchObject({
      left: 100,
      top: 200,
      width: 32,
    });
  });

  test('a greyed-out twin does not match by default', async () => {
    showScreen(drawIcon(100, 300, '#BDBDBD'));
    expect(await app.runAction('findImage', { template })).toMatchObject({
      isFound: false,
      x: null,
    });
  });

  test('a flat template from a file has a numeric similarity', async () => {
    showScreen(drawSquare(120, 240, 40, BLUE));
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
    showScreen(drawIcon(200, 100) + drawIcon(20, 500) + drawIcon(20, 104));
    const matches = await app.runAction('findAllImages', { template });
    expect(matches.map(({ left, top }) => [left, top])).toEqual([
      [20, 104],
      [200, 100],
      [20, 500],
    ]);
  });

  test('tapImage taps once, after the image has stopped moving', async () => {
    showFrames(...[600, 400, 300].map((y) => drawScreen(drawIcon(100, y))));
    await app.runAction('tapImage', { template });
    expect(listGestures()).toMatchObject([{ type: 'tap', x: 124, y: 324 }]);
  });

  test('a failed tapImage names the closest match', async () => {
    showScreen(drawIcon(100, 300, '#90CAF9'));
    await expect(app.runAction('tapImage', { template, timeoutSeconds: 1 })).rejects.toThrow(
      'closest match, at 124, 324',
    );
  });

  test('scrollToImage scrolls until the image is visible', async () => {
    showFrames(
      drawScreen(''),
      drawScreen(drawSquare(0, 0, 99, 'red')),
      drawScreen(drawIcon(0, 700)),
    );
    await app.runAction('scrollToImage', { template });
    expect(listGestures()).toHaveLength(2);
  });

  test('scrollToImage fails at the end of the content', async () => {
    showScreen('');
    await expect(app.runAction('scrollToImage', { template })).rejects.toThrow('not on the screen');
  });
});

describe('image waits', () => {
  const visible = drawScreen(drawIcon(100, 300));
  const blank = drawScreen('');
  const landscape = drawScreen(drawIcon(600, 100), { width: 800, height: 360 });

  test('an image is found in the new orientation when the phone rotates during the wait', async () => {
    showFrames(blank, landscape);
    expect(await app.runAction('waitForImage', { template })).toMatchObject({
      left: 600,
      width: 48,
    });
  });

  test('a point saved in portrait fails with a message about orientation after a rotation', async () => {
    showFrames(blank, landscape);
    const params = { point: { x: 10, y: 10, screenSize: PORTRAIT }, color: BLUE };
    await expect(app.runAction('waitForPixelColor', params)).rejects.toThrow(/portrait/i);
  });

  test('a wait without a timeout outlasts timeoutSeconds', async () => {
    showFrames(...Array(5).fill(blank), visible);
    expect(
      await app.runAction('waitForImage', { template, hasTimeout: false, timeoutSeconds: 1 }),
    ).toMatchObject({ left: 100 });
  });

  test('a wait continues after a secure window', async () => {
    showFrames(visible);
    jest
      .spyOn(app.platform.simulatedPhone, 'takeScreenshot')
      .mockRejectedValueOnce(new PlatformError('SECURE_WINDOW', ''));
    expect(await app.runAction('waitForImage', { template })).toMatchObject({ left: 100 });
  });

  test('a wait that ends on a secure window says so', async () => {
    jest
      .spyOn(app.platform.simulatedPhone, 'takeScreenshot')
      .mockRejectedValue(new PlatformError('SECURE_WINDOW', ''));
    await expect(app.runAction('waitForImage', { template })).rejects.toThrow(
      'protects its screen',
    );
  });

  test('a black screenshot does not count as the image being gone', async () => {
    showScreen(drawSquare(0, 0, 800, 'black'));
    await expect(
      app.runAction('waitForImageAbsent', { template, timeoutSeconds: 1 }),
    ).rejects.toThrow('screenshot is black');
  });

  test('waitForImageAbsent ends when the image goes', async () => {
    showFrames(visible, visible, blank);
    const takeScreenshot = jest.spyOn(app.platform.simulatedPhone, 'takeScreenshot');
    await app.runAction('waitForImageAbsent', { template });
    expect(takeScreenshot).toHaveBeenCalledTimes(3);
  });

  test('a failed waitForPixelColor names the actual colour', async () => {
    showFrames(blank);
    const params = { point: { x: 1, y: 1 }, color: BLUE, timeoutSeconds: 1 };
    await expect(app.runAction('waitForPixelColor', params)).rejects.toThrow('#FFFFFF');
  });

  test('watchImage runs its block once per appearance', async () => {
    showFrames(visible, visible, blank, visible);
    const loop = [buildStep('incrementVariable', { variableName: 'count' })];
    const steps = [buildStep('watchImage', { template, durationSeconds: 3 }, { loop })];
    expect((await app.runSteps(steps, { inputs: { count: 0 } })).variables.count).toBe(2);
  });
});

describe('colours and codes', () => {
  test('findColor returns the centre of the largest patch', async () => {
    showScreen(drawSquare(0, 0, 10, BLUE) + drawSquare(100, 200, 40, BLUE));
    expect(await app.runAction('findColor', { color: '#2599F0' })).toMatchObject({
      x: 120,
      y: 220,
      pixelCount: 1600,
    });
  });

  test('getAverageColor averages the region', async () => {
    showScreen(drawSquare(0, 0, 10, 'black'));
    expect(
      await app.runAction('getAverageColor', { region: { x: 0, y: 0, width: 20, height: 10 } }),
    ).toBe('#808080');
  });

  test('compareImages reports what changed on the screen', async () => {
    showScreen(drawSquare(0, 0, 50, BLUE) + drawSquare(100, 20, 20, 'red'), {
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
    showScreen('');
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
});

describe('editing', () => {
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
    expect(
      await readInfo(await app.runAction(type, { path: 'photo.png', ...params })),
    ).toMatchObject(expected);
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
});

describe('text recognition', () => {
  const receipt = [
    ['Item', 'Price'],
    ['Green tea', '3,50'],
    ['Cake', '12,00'],
  ]
    .map(
      ([name, price], row) =>
        drawText(name, 40, 60 + row * 50) + drawText(price, 250, 60 + row * 50),
    )
    .join('');
  const language = 'latin';

  beforeAll(async () => {
    app = await createTestRuntime({ clock: systemClock });
  });
  beforeEach(() => showScreen(receipt, { width: 360, height: 200 }));

  test('Cyrillic is read without choosing a language', async () => {
    showScreen(drawText('Додати в кошик', 40, 60), { width: 360, height: 100 });
    expect(await app.runAction('recognizeScreenText')).toBe('Додати в кошик');
  });

  test('recognizeImageText returns lines with positions', async () => {
    const params = { path: await app.runAction('takeScreenshot'), language, resultType: 'lines' };
    expect((await app.runAction('recognizeImageText', params))[2]).toMatchObject({
      text: 'Green tea',
      left: expect.closeTo(41, -1),
    });
  });

  test('recognizeNumber reads a decimal comma in its region', async () => {
    const region = { x: 200, y: 80, width: 160, height: 45 };
    expect(await app.runAction('recognizeNumber', { region, language })).toBe(3.5);
  });

  test('recognizeNumber does not guess among several numbers', async () => {
    await expect(app.runAction('recognizeNumber', { language })).rejects.toThrow('several numbers');
  });

  test('recognizeTable names the columns after the first row', async () => {
    expect(await app.runAction('recognizeTable', { language })).toEqual([
      { Item: 'Green tea', Price: '3,50' },
      { Item: 'Cake', Price: '12,00' },
    ]);
  });

  test('findOcrText reports absent text without failing', async () => {
    expect(await app.runAction('findOcrText', { text: 'Coffee' })).toMatchObject({
      isFound: false,
    });
  });

  test('tapOcrText taps the word', async () => {
    await app.runAction('tapOcrText', { text: 'cake' });
    expect(listGestures()).toMatchObject([
      { x: expect.closeTo(68, -1), y: expect.closeTo(151, -1) },
    ]);
  });

  test('a failed waitForOcrText names the closest text', async () => {
    await expect(
      app.runAction('waitForOcrText', { text: 'Green tee', timeoutSeconds: 1 }),
    ).rejects.toThrow('“Green tea”');
  });
});
