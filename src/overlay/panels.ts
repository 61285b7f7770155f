import { translate } from '../i18n/i18n';
import type { MediaNode, OverlayColor, OverlayNode, StackNode } from '../platform/overlay';
import {
  buildButtons,
  buildColumn,
  buildIcon,
  buildIconButton,
  buildRow,
  buildScroll,
  buildText,
  CARD_STYLE,
  FULL_FONT_SCALE,
} from './overlay-parts';

export const PANEL_WIDTHS = { small: 220, medium: 280, large: 360 };
export type PanelSize = keyof typeof PANEL_WIDTHS;

const MAX_TEXT_LENGTH = 10_000;
const MAX_CELL_LENGTH = 200;
const CELL_CHARACTER_WIDTH = 10;

export interface TableContent {
  columnNames: string[];
  rows: string[][];
  omittedRowCount: number;
}

/** A floating card. It shows the parts that are present, in this order. */
export interface PanelContent {
  title: string;
  size: PanelSize;
  remainingSeconds?: number;
  text?: string;
  /** null is a bar without a known end. */
  percent?: number | null;
  media?: MediaNode;
  table?: TableContent;
  menuLabels?: string[];
  buttonLabels?: string[];
}

export interface PanelCallbacks {
  /** index is that of the button or the menu item. */
  onTap(index: number): void;
  onClose(): void;
}

export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const parts = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60];
  const minutesAndSeconds = parts.map((part) => String(part).padStart(2, '0')).join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

function buildProgress(percent: number | null, hasLabel: boolean): OverlayNode {
  const fraction = percent === null ? undefined : percent / 100;
  return buildRow({ gap: 10 }, [
    { type: 'progress', fraction, isFlexible: true },
    hasLabel &&
      percent !== null &&
      buildText('caption', `${Math.round(percent)}%`, { font: 'mono' }),
  ]);
}

function buildTable({ columnNames, rows, omittedRowCount }: TableContent): OverlayNode {
  const widths = columnNames.map((name, index) => {
    const length = Math.max(name.length, 3, ...rows.map((row) => row[index]!.length));
    return Math.min(length, 20) * CELL_CHARACTER_WIDTH + 8;
  });
  const buildCells = (cells: string[], isHeader: boolean): OverlayNode[] =>
    cells.map((cell, index) =>
      buildText('caption', cell.slice(0, MAX_CELL_LENGTH), {
        width: widths[index],
        maxLineCount: 2,
        ...(isHeader ? { font: 'semibold' } : { color: 'text' }),
      }),
    );
  const lines = [columnNames, ...rows].map((cells, index) =>
    buildRow(
      { gap: 8, padding: [7, 8], radius: 8, background: index % 2 === 1 ? 'field' : undefined },
      buildCells(cells, index === 0),
    ),
  );
  return buildColumn({ gap: 8 }, [
    rows.length === 0
      ? buildText('body', translate('overlay.table.empty'), { color: 'muted' })
      : { type: 'horizontalScroll', child: buildColumn({}, lines) },
    omittedRowCount > 0 &&
      buildText('caption', translate('overlay.table.moreRows', { count: omittedRowCount })),
  ]);
}

function buildMenu(labels: string[], onTap: PanelCallbacks['onTap']): OverlayNode {
  return buildColumn(
    { gap: 6 },
    labels.map((label, index) =>
      buildRow(
        { background: 'field', radius: 12, padding: [14, 12], gap: 8, onTap: () => onTap(index) },
        [
          buildText('body', label, { font: 'medium', isFlexible: true, maxLineCount: 2 }),
          buildIcon('chevron-right', 'faint', 18),
        ],
      ),
    ),
  );
}

export function buildPanel(content: PanelContent, { onTap, onClose }: PanelCallbacks): StackNode {
  const {
    title,
    remainingSeconds,
    text,
    percent,
    media,
    table,
    menuLabels,
    buttonLabels = [],
  } = content;
  const header = buildRow({}, [
    buildRow({ padding: [0, 14], gap: 8, isFlexible: true }, [
      buildIcon('grip-vertical', 'faint', 16),
      buildText('strong', title, { isFlexible: true, maxLineCount: 2 }),
    ]),
    buildIconButton('x', translate('common.close'), onClose),
  ]);
  const body = buildColumn({ gap: 10, padding: [0, 14] }, [
    remainingSeconds !== undefined &&
      buildText('clock', formatCountdown(remainingSeconds), { isCentered: true }),
    text && buildText('body', text.slice(0, MAX_TEXT_LENGTH), FULL_FONT_SCALE),
    percent !== undefined && buildProgress(percent, remainingSeconds === undefined),
    media?.type === 'image' && buildColumn({ radius: 12 }, [media]),
    table && buildTable(table),
    menuLabels && buildMenu(menuLabels, onTap),
  ]);
  const buttons = buttonLabels.map((label, index) => ({
    label,
    variant: index === 0 ? ('primary' as const) : ('neutral' as const),
    onTap: () => onTap(index),
  }));
  const footer =
    buttons.length > 0
      ? buildColumn({ padding: [14, 14] }, [buildButtons(buttons)])
      : buildRow({ height: 14 }, []);
  // A page scrolls by itself.
  const parts =
    media?.type === 'web' ? [{ ...media, isFlexible: true }] : [buildScroll(400, body), footer];
  return buildColumn({ ...CARD_STYLE, width: PANEL_WIDTHS[content.size] }, [header, ...parts]);
}

const TOAST_ICONS = {
  info: ['info', 'link'],
  success: ['circle-check', 'success'],
  warning: ['triangle-exclamation-point', 'warning'],
  error: ['circle-x', 'danger'],
} as const;
export type ToastTone = keyof typeof TOAST_ICONS;

export function buildToast(text: string, tone: ToastTone, onTap?: () => void): StackNode {
  const [icon, color] = TOAST_ICONS[tone];
  return buildRow({ ...CARD_STYLE, radius: 24, padding: [14, 16], gap: 10, onTap }, [
    buildIcon(icon, color),
    buildText('body', text.slice(0, MAX_TEXT_LENGTH), {
      ...FULL_FONT_SCALE,
      font: 'medium',
      maxLineCount: 6,
    }),
  ]);
}

export function buildHighlight(color: string): StackNode {
  return buildRow({ borderColor: color as OverlayColor, borderWidth: 4, radius: 8 }, []);
}

export function buildPointPrompt(message: string, onCancel: () => void): StackNode {
  return buildRow({ ...CARD_STYLE, width: 320 }, [
    buildRow({ padding: [12, 14], gap: 10, isFlexible: true }, [
      buildIcon('crosshair', 'link'),
      buildText('body', message, { font: 'medium', isFlexible: true, maxLineCount: 4 }),
    ]),
    buildIconButton('x', translate('common.cancel'), onCancel),
  ]);
}
