import { createTestRuntime } from './test-runtime';

export const BLUE = '#2196F3';
export const PORTRAIT = { width: 360, height: 800 };

export const drawIcon = (x, y, color = BLUE) =>
  `<g transform="translate(${x} ${y})" fill="${color}"><path d="M6 6L42 24L6 42Z"/><circle cx="38" cy="9" r="6"/></g>`;
export const drawText = (text, x, y) => `<text x="${x}" y="${y}" font-size="24">${text}</text>`;
export const drawSquare = (x, y, side, color) =>
  `<rect x="${x}" y="${y}" width="${side}" height="${side}" fill="${color}"/>`;

export function drawScreen(content, { width, height } = PORTRAIT, scale = 1) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="white"/><g transform="scale(${scale})">${content}</g></svg>`;
}

/** A test runtime whose screenshots show SVG drawings. overrides are those of createTestRuntime. */
export async function createVisionTestRuntime(overrides) {
  const context = await createTestRuntime(overrides);
  const { simulatedDisplay, simulatedPhone } = context.platform;

  /** Each screenshot shows the next frame, and the last one stays. */
  function showFrames(...frames) {
    simulatedDisplay.svgSource = () => (frames.length > 1 ? frames.shift() : frames[0]);
  }

  const showScreen = (...drawing) => showFrames(drawScreen(...drawing));

  /** Returns the icon of drawIcon as an inline image of 48 × 48 pixels. */
  async function captureIconTemplate() {
    showScreen(drawIcon(0, 0));
    const bounds = { left: 0, top: 0, right: 48, bottom: 48 };
    return context.runtime.vision.cropToInlineImage(await simulatedPhone.takeScreenshot(), bounds);
  }

  /** Writes photo.png, of 200 × 100 pixels, with a blue square of 50 at its top left. */
  async function savePhoto() {
    showScreen(drawSquare(0, 0, 50, BLUE), { width: 200, height: 100 });
    await context.runAction('takeScreenshot', { outputPath: 'photo.png' });
  }

  const listGestures = () => simulatedPhone.state.getState().gestures;
  return { ...context, showFrames, showScreen, captureIconTemplate, savePhoto, listGestures };
}
