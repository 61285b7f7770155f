import { translate } from '../i18n/i18n';
import type { OverlayColor, StackNode } from '../platform/overlay';
import { PALETTES, type IconName } from '../theme/tokens';
import { buildIcon, buildIconButton, buildRow, buildText, CARD_STYLE } from './overlay-parts';

const BUTTON_SIZE = 56;
const MAX_LABEL_LENGTH = 20;
/** Above this relative luminance, white text has a contrast below 4.5. */
const MAX_LUMINANCE_UNDER_WHITE = 0.183;

export interface FloatingButtonContent {
  /** TalkBack reads it. It is also drawn when isLabelShown is set. */
  label: string;
  isLabelShown?: boolean;
  icon: IconName;
  /** `#RRGGBB`. The primary colour by default. */
  color?: string;
  onTap(): void;
  onLongPress?(): void;
  /** Adds a Close button beside the button. */
  onClose?(): void;
}

function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * ((channel + 0.055) / 1.055) ** 2.4;
  }, 0);
}

export function buildFloatingButton(content: FloatingButtonContent): StackNode {
  const { label, icon, color = PALETTES.dark.primary, onTap, onLongPress, onClose } = content;
  const foreground = getLuminance(color) > MAX_LUMINANCE_UNDER_WHITE ? 'scrim' : 'on-primary';
  const characters = [...label];
  const shortLabel =
    characters.length > MAX_LABEL_LENGTH
      ? `${characters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`
      : label;
  const shape = { height: BUTTON_SIZE, radius: BUTTON_SIZE / 2 };
  const button = buildRow(
    {
      ...shape,
      background: color as OverlayColor,
      padding: [0, 16],
      gap: 8,
      label,
      onTap,
      onLongPress,
    },
    [
      buildIcon(icon, foreground, 24),
      content.isLabelShown &&
        buildText('strong', shortLabel, { color: foreground, maxLineCount: 1 }),
    ],
  );
  return onClose
    ? buildRow({ ...CARD_STYLE, ...shape }, [
        button,
        buildIconButton('x', translate('common.close'), onClose),
      ])
    : button;
}
