import { getDecimalSeparator, readGroupedNumber } from '../formats/number-text';
import { i18n, translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import type { Value } from '../macro/values/value';
import type { InputNode, OverlayNode } from '../platform/overlay';
import { buildCalendar } from './calendar';
import { buildColumn, buildIcon, buildRow, buildText, FULL_FONT_SCALE } from './overlay-parts';

export interface FieldView {
  /** The field's label, or the dialog's title when it has none. */
  label: string;
  isFirst: boolean;
  isInvalid: boolean;
  /** The answer has changed, so the dialog must be built again. */
  onChange(): void;
}

/** One input of a dialog. It holds the answer as it is being entered. */
export interface DialogField<Answer extends Value = Value> {
  label?: string;
  buildNode(view: FieldView): OverlayNode;
  /** Throws a UserError that the dialog shows below the field. */
  readAnswer(): Answer;
}

function buildInput(
  { label, isFirst, isInvalid, onChange }: FieldView,
  keyboard: InputNode['keyboard'],
  initialText: string,
  saveText: (text: string) => void,
): InputNode {
  const onChangeText = (text: string): void => {
    saveText(text);
    onChange();
  };
  return {
    type: 'input',
    label,
    keyboard,
    initialText,
    isAutoFocused: isFirst,
    isInvalid,
    onChangeText,
  };
}

export function createTextField(
  keyboard: InputNode['keyboard'],
  initialText: string,
  isRequired: boolean,
): DialogField<string> {
  let text = initialText;
  return {
    buildNode: (view) => buildInput(view, keyboard, initialText, (newText) => (text = newText)),
    readAnswer() {
      if (isRequired && text.trim() === '') {
        throw new UserError('overlay.field.required');
      }
      return text;
    },
  };
}

export interface NumberFieldOptions {
  initialNumber?: number;
  min?: number;
  max?: number;
  isInteger?: boolean;
  isRequired: boolean;
}

export function createNumberField({
  initialNumber,
  min,
  max,
  isInteger,
  isRequired,
}: NumberFieldOptions): DialogField<number | null> {
  const separator = getDecimalSeparator(i18n.language);
  const initialText = String(initialNumber ?? '').replace('.', separator);
  let text = initialText;
  return {
    buildNode: (view) =>
      buildInput(view, 'decimal', initialText, (newText) => (text = newText.trim())),
    readAnswer() {
      if (text === '' && !isRequired) {
        return null;
      }
      // The keypad follows the phone's language, so it may offer the other decimal separator.
      const digits = text.replace(/^-/, '');
      const magnitude =
        readGroupedNumber(digits, separator) ??
        readGroupedNumber(digits, separator === '.' ? ',' : '.');
      if (magnitude === undefined || (isInteger && !Number.isInteger(magnitude))) {
        throw new UserError(isInteger ? 'overlay.field.notInteger' : 'overlay.field.notNumber');
      }
      const number = text.startsWith('-') ? -magnitude : magnitude;
      if (min !== undefined && number < min) {
        throw new UserError('error.numberTooSmall', { min });
      }
      if (max !== undefined && number > max) {
        throw new UserError('error.numberTooLarge', { max });
      }
      return number;
    },
  };
}

function buildOption(
  label: string,
  shape: 'radio' | 'checkbox',
  isChecked: boolean,
  onTap: () => void,
): OverlayNode {
  const [offIcon, onIcon] =
    shape === 'radio'
      ? (['circle', 'circle-check'] as const)
      : (['square', 'square-check'] as const);
  return buildRow(
    {
      background: isChecked ? 'primary-soft' : 'field',
      radius: 12,
      padding: [14, 12],
      gap: 10,
      isChecked,
      onTap,
    },
    [
      buildIcon(isChecked ? onIcon : offIcon, isChecked ? 'link' : 'muted'),
      buildText('body', label, { ...FULL_FONT_SCALE, isFlexible: true, maxLineCount: 3 }),
    ],
  );
}

export interface ChoiceFieldOptions {
  labels: string[];
  initialLabels: string[];
  allowsSeveral: boolean;
  isRequired: boolean;
}

/** The answer is the indexes of the chosen labels, in ascending order. */
export function createChoiceField({
  labels,
  initialLabels,
  allowsSeveral,
  isRequired,
}: ChoiceFieldOptions): DialogField<number[]> {
  const initialIndexes = initialLabels
    .map((label) => labels.indexOf(label))
    .filter((index) => index >= 0);
  const chosenIndexes = new Set(allowsSeveral ? initialIndexes : initialIndexes.slice(0, 1));

  function chooseIndex(index: number): void {
    if (!allowsSeveral) {
      chosenIndexes.clear();
    }
    if (!chosenIndexes.delete(index)) {
      chosenIndexes.add(index);
    }
  }

  return {
    buildNode: ({ onChange }) =>
      buildColumn(
        { gap: 6 },
        labels.map((label, index) =>
          buildOption(label, allowsSeveral ? 'checkbox' : 'radio', chosenIndexes.has(index), () => {
            chooseIndex(index);
            onChange();
          }),
        ),
      ),
    readAnswer() {
      if (isRequired && chosenIndexes.size === 0) {
        throw new UserError('overlay.field.noChoice');
      }
      return [...chosenIndexes].sort((first, second) => first - second);
    },
  };
}

/** The date and the answer are `YYYY-MM-DD`. */
export function createDateField(initialDate: string): DialogField<string> {
  let selectedDate = initialDate;
  let shownDate = initialDate;
  return {
    buildNode: ({ onChange }) =>
      buildCalendar({
        selectedDate,
        shownDate,
        onSelectDate(date) {
          selectedDate = shownDate = date;
          onChange();
        },
        onShowDate(date) {
          shownDate = date;
          onChange();
        },
      }),
    readAnswer: () => selectedDate,
  };
}

/** The time and the answer are `HH:MM`. */
export function createTimeField(initialTime: string): DialogField<string> {
  const initialParts = initialTime.split(':');
  const parts = [...initialParts];
  const buildPart = (view: FieldView, index: number, label: string): OverlayNode => ({
    ...buildInput(
      { ...view, label, isFirst: view.isFirst && index === 0 },
      'digits',
      initialParts[index]!,
      (text) => (parts[index] = text.trim()),
    ),
    width: 68,
  });
  return {
    buildNode: (view) =>
      buildRow({ gap: 8 }, [
        buildIcon('clock', 'muted'),
        buildText('body', translate('overlay.field.time'), { isFlexible: true }),
        buildPart(view, 0, translate('overlay.field.hour')),
        buildText('title', ':'),
        buildPart(view, 1, translate('overlay.field.minute')),
      ]),
    readAnswer() {
      const time = parts.map((part) => part && part.padStart(2, '0')).join(':');
      if (!/^([01]\d|2[0-3]):[0-5]\d$/.test(time)) {
        throw new UserError('overlay.field.notTime');
      }
      return time;
    },
  };
}
