import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import type { Value } from '../macro/values/value';
import type { StackNode } from '../platform/overlay';
import type { DialogField } from './dialog-fields';
import {
  buildButtons,
  buildColumn,
  buildScroll,
  buildText,
  CARD_STYLE,
  FULL_FONT_SCALE,
} from './overlay-parts';

const DIALOG_WIDTH = 328;
const MAX_MESSAGE_LENGTH = 10_000;

export interface DialogContent {
  /** Shown above the title, so that the user knows who asks. */
  macroName?: string;
  title?: string;
  message?: string;
  fields?: DialogField[];
  /** "OK" by default. */
  confirmLabel?: string;
  /** "Cancel" by default. null leaves the button out. */
  cancelLabel?: string | null;
}

export interface DialogView {
  /** Errors stay hidden until the first attempt to confirm. */
  areErrorsShown: boolean;
  onChange(): void;
  onConfirm(): void;
  onCancel(): void;
}

function findFieldError(field: DialogField): string | undefined {
  try {
    field.readAnswer();
    return undefined;
  } catch (error) {
    if (error instanceof UserError) {
      return error.message;
    }
    throw error;
  }
}

/** Returns undefined while a field is invalid. */
export function findAnswers({ fields = [] }: DialogContent): Value[] | undefined {
  return fields.some(findFieldError) ? undefined : fields.map((field) => field.readAnswer());
}

export function buildDialog(content: DialogContent, view: DialogView): StackNode {
  const {
    macroName,
    title,
    message,
    fields = [],
    cancelLabel = translate('common.cancel'),
  } = content;
  const fieldNodes = fields.map((field, index) => {
    const error = view.areErrorsShown ? findFieldError(field) : undefined;
    const label = field.label ?? title ?? message ?? '';
    return buildColumn({ gap: 6 }, [
      field.label && buildText('caption', field.label, FULL_FONT_SCALE),
      field.buildNode({
        label,
        isFirst: index === 0,
        isInvalid: error !== undefined,
        onChange: view.onChange,
      }),
      error && buildText('caption', error, { ...FULL_FONT_SCALE, color: 'danger' }),
    ]);
  });
  const heading = buildColumn({ gap: 4 }, [
    macroName && buildText('caption', macroName, { maxLineCount: 1 }),
    title && buildText('title', title.slice(0, MAX_MESSAGE_LENGTH), FULL_FONT_SCALE),
    message &&
      buildText('body', message.slice(0, MAX_MESSAGE_LENGTH), {
        ...FULL_FONT_SCALE,
        color: title ? 'muted' : 'text',
      }),
  ]);
  return buildColumn(
    { ...CARD_STYLE, width: DIALOG_WIDTH, radius: 22, padding: [18, 18], gap: 16 },
    [
      buildScroll(520, buildColumn({ gap: 14 }, [heading, ...fieldNodes])),
      buildButtons([
        ...(cancelLabel === null
          ? []
          : [{ label: cancelLabel, variant: 'neutral' as const, onTap: view.onCancel }]),
        {
          label: content.confirmLabel ?? translate('overlay.ok'),
          variant: 'primary',
          onTap: view.onConfirm,
        },
      ]),
    ],
  );
}
