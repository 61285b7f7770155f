import { getCenter } from '../../../src/automation/geometry';
import type { Bounds } from '../../../src/platform/automation';
import { MUTED_COLOR, type SimulatedApp } from './phone-apps';
import { SCREEN_SIZE, type PhoneState } from './phone-state';
import { listDrawnWindows } from './phone-windows';
import { createBounds, type Widget } from './widgets';

const TEXT_COLOR = '#15171E';
const ACCENT_COLOR = '#2F55D4';
const BORDER_COLOR = '#C5C9D6';
const WHITE = '#FFFFFF';
const DEFINITIONS =
  '<defs><linearGradient id="wallpaper" x2="0.4" y2="1"><stop stop-color="#C9DBFF"/><stop offset="0.6" stop-color="#E9DDF7"/><stop offset="1" stop-color="#FFE3D0"/></linearGradient></defs>';

function drawBox(
  { left, top, right, bottom }: Bounds,
  fill: string,
  radius = 0,
  stroke = 'none',
): string {
  return `<rect x="${left}" y="${top}" width="${right - left}" height="${bottom - top}" rx="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="4"/>`;
}

function drawIcon(path: string, left: number, top: number, size: number, color: string): string {
  return `<path d="${path}" transform="translate(${left} ${top}) scale(${size / 24})" fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawText(widget: Widget, style: Partial<Widget> = {}, inset = 0): string {
  const {
    bounds,
    text = '',
    color = TEXT_COLOR,
    fontSize = 46,
    isBold,
    isCentered,
  } = { ...widget, ...style };
  const center = getCenter(bounds);
  const escapedText = text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
  const font = isBold ? 'Inter_600SemiBold' : 'Inter_400Regular';
  return `<text x="${isCentered ? center.x : bounds.left + inset}" y="${center.y + fontSize * 0.36}" text-anchor="${isCentered ? 'middle' : 'start'}" font-family="${font}, Inter, sans-serif" font-size="${fontSize}" fill="${color}">${escapedText}</text>`;
}

function drawField(widget: Widget, isFocused: boolean): string {
  const { text = '', hint, isPassword, bounds } = widget;
  const content = isPassword ? '•'.repeat(text.length) : text;
  return (
    drawBox(bounds, WHITE, 28, isFocused ? ACCENT_COLOR : BORDER_COLOR) +
    drawText(widget, content ? { text: content } : { text: hint, color: MUTED_COLOR }, 40)
  );
}

function drawControl(widget: Widget): string {
  const { left, top, right } = widget.bounds;
  const { y } = getCenter(widget.bounds);
  const stateColor = widget.isChecked ? ACCENT_COLOR : BORDER_COLOR;
  if (widget.kind === 'switch') {
    const knob = createBounds(widget.isChecked ? right - 70 : left + 10, top + 10, 60, 60);
    return drawBox(widget.bounds, stateColor, 40) + drawBox(knob, WHITE, 30);
  }
  if (widget.kind === 'checkbox') {
    return (
      drawBox(
        createBounds(left, y - 32, 64, 64),
        widget.isChecked ? ACCENT_COLOR : WHITE,
        14,
        stateColor,
      ) +
      drawIcon('M6 12l4 4l8-8', left, y - 32, 64, WHITE) +
      drawText(widget, {}, 100)
    );
  }
  const filledWidth = ((right - left) * (widget.progress ?? 0)) / 100;
  return (
    drawBox(createBounds(left, y - 7, right - left, 14), BORDER_COLOR, 7) +
    drawBox(createBounds(left, y - 7, filledWidth, 14), ACCENT_COLOR, 7) +
    drawBox(createBounds(left + filledWidth - 30, y - 30, 60, 60), ACCENT_COLOR, 30)
  );
}

function drawAppIcon(
  { color = ACCENT_COLOR, iconPath = '' }: Partial<Widget>,
  left: number,
  top: number,
): string {
  return (
    drawBox(createBounds(left, top, 170, 170), color, 52) +
    drawIcon(iconPath, left + 33, top + 33, 104, WHITE)
  );
}

function drawWidget(widget: Widget, state: PhoneState): string {
  const { bounds, color, children = [] } = widget;
  const { left, top, right, bottom } = bounds;
  const content = children.map((child) => drawWidget(child, state)).join('');
  switch (widget.kind) {
    case 'page':
      return drawBox(bounds, color ?? WHITE) + content;
    case 'card':
      return drawBox(bounds, WHITE, 44) + content;
    case 'row':
      return (
        drawBox(bounds, WHITE) +
        drawBox(createBounds(60, bottom - 2, 1020, 2), BORDER_COLOR) +
        content
      );
    case 'list':
      return `<clipPath id="list">${drawBox(bounds, WHITE)}</clipPath><g clip-path="url(#list)">${content}</g>`;
    case 'text':
      return drawText(widget);
    case 'bubble':
      return drawBox(bounds, color ?? WHITE, 50) + drawText(widget, { color: TEXT_COLOR }, 40);
    case 'key':
      return drawBox(bounds, WHITE, 18) + drawText(widget, { isCentered: true });
    case 'button':
      return (
        drawBox(
          bounds,
          widget.isDisabled ? BORDER_COLOR : (color ?? ACCENT_COLOR),
          (bottom - top) / 2,
        ) + drawText(widget, { color: WHITE, isBold: true, isCentered: true })
      );
    case 'appIcon':
      return (
        drawAppIcon(widget, left + 35, top + 10) +
        drawText(widget, {
          bounds: { ...bounds, top: top + 190 },
          color: TEXT_COLOR,
          fontSize: 38,
          isCentered: true,
        })
      );
    case 'field':
      return drawField(widget, widget.id === state.focusedId);
    case 'dropdown':
      return (
        drawField(widget, false) + drawIcon('M6 9l6 6l6-6', right - 100, top + 33, 64, MUTED_COLOR)
      );
    default:
      return drawControl(widget);
  }
}

function wrapSvg(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}

export function renderAppIconSvg(app: SimulatedApp): string {
  return wrapSvg(170, 170, drawAppIcon(app, 0, 0));
}

export function renderPhoneSvg(state: PhoneState): string {
  const { width, height } = SCREEN_SIZE;
  const screenBounds = createBounds(0, 0, width, height);
  if (!state.isOn) {
    return wrapSvg(width, height, drawBox(screenBounds, '#000000'));
  }
  const layers = listDrawnWindows(state)
    .reverse()
    .map(({ root }) => {
      const scrim =
        root.kind === 'card' ? `<g opacity="0.4">${drawBox(screenBounds, '#000000')}</g>` : '';
      return scrim + drawWidget(root, state);
    });
  const battery = drawBox(createBounds(940, 44, 66, 32), TEXT_COLOR, 10);
  const homeBar = drawBox(createBounds(390, 2362, 300, 12), TEXT_COLOR, 6);
  return wrapSvg(width, height, DEFINITIONS + layers.join('') + battery + homeBar);
}
