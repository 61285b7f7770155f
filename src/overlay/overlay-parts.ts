import type { OverlayNode, StackNode, TextNode } from '../platform/overlay';
import type { ColorToken, IconName } from '../theme/tokens';

export const TOUCH_TARGET_SIZE = 48;

type StackStyle = Omit<StackNode, 'type' | 'children'>;
/** Falsy children are left out. */
export type Child = OverlayNode | false | '' | undefined;

/** Keeps a word within a button, a cell or a title bar, whose widths are fixed. */
const DEFAULT_MAX_FONT_SCALE = 1.3;
/** The style of text that can wrap across the whole window. */
export const FULL_FONT_SCALE = { maxFontScale: 2 };

const TEXT_VARIANTS = {
  clock: { font: 'mono', size: 36, color: 'text', maxFontScale: 1 },
  title: { font: 'semibold', size: 17, color: 'text' },
  strong: { font: 'semibold', size: 15, color: 'text' },
  body: { font: 'regular', size: 15, color: 'text' },
  caption: { font: 'regular', size: 13, color: 'muted' },
} satisfies Record<string, Partial<TextNode>>;

const BUTTON_COLORS = {
  primary: { background: 'primary', color: 'on-primary' },
  soft: { background: 'primary-soft', color: 'link' },
  neutral: { background: 'field', color: 'text' },
  danger: { background: 'field', color: 'danger' },
} satisfies Record<string, Record<string, ColorToken>>;

export const CARD_STYLE: StackStyle = { background: 'card', borderColor: 'border', radius: 18 };

function omitEmptyChildren(children: Child[]): OverlayNode[] {
  return children.filter((child): child is OverlayNode => Boolean(child));
}

export function buildRow(style: StackStyle, children: Child[]): StackNode {
  return { type: 'row', ...style, children: omitEmptyChildren(children) };
}

export function buildColumn(style: StackStyle, children: Child[]): StackNode {
  return { type: 'column', ...style, children: omitEmptyChildren(children) };
}

export function buildText(
  variant: keyof typeof TEXT_VARIANTS,
  text: string,
  style: Partial<TextNode> = {},
): TextNode {
  return {
    type: 'text',
    text,
    maxFontScale: DEFAULT_MAX_FONT_SCALE,
    ...TEXT_VARIANTS[variant],
    ...style,
  };
}

export function buildIcon(name: IconName, color: ColorToken, size = 20): OverlayNode {
  return { type: 'icon', name, color, size };
}

/** Shrinks further when the window is short of height. */
export function buildScroll(maxHeight: number, child: OverlayNode): OverlayNode {
  return { type: 'scroll', maxHeight, child, isFlexible: true };
}

export interface ButtonContent {
  label: string;
  variant: keyof typeof BUTTON_COLORS;
  onTap(): void;
}

/** Side by side while the labels are short, and stacked otherwise. */
export function buildButtons(buttons: ButtonContent[]): StackNode {
  const fitsInRow = buttons.every(({ label }) => label.length * buttons.length <= 26);
  const nodes = buttons.map(({ label, variant, onTap }) => {
    const { background, color } = BUTTON_COLORS[variant];
    return buildRow(
      {
        background,
        radius: 12,
        padding: [14, 8],
        isCentered: true,
        isFlexible: fitsInRow,
        onTap,
      },
      [buildText('strong', label, { color, isCentered: true, maxLineCount: 2 })],
    );
  });
  return (fitsInRow ? buildRow : buildColumn)({ gap: 8 }, nodes);
}

export function buildIconButton(
  icon: IconName,
  label: string,
  onTap: () => void,
  style: StackStyle = {},
): StackNode {
  const size = TOUCH_TARGET_SIZE;
  return buildRow(
    { width: size, height: size, radius: size / 2, isCentered: true, label, onTap, ...style },
    [buildIcon(icon, 'muted')],
  );
}
