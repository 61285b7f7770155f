import {
  PDFCheckBox,
  PDFDropdown,
  PDFName,
  PDFOptionList,
  PDFRadioGroup,
  PDFTextField,
  type PDFDocument,
  type PDFField,
  type PDFFont,
  type PDFForm,
} from '@cantoo/pdf-lib';
import { UserError } from '../i18n/user-error';
import { convertToBoolean, convertToText } from '../macro/values/conversion';
import type { Value, ValueObject } from '../macro/values/value';
import { prepareText } from './pdf-drawing';

function readField(field: PDFField): ValueObject | undefined {
  if (field instanceof PDFTextField) {
    return { type: 'text', value: field.getText() ?? '', options: [] };
  }
  if (field instanceof PDFCheckBox) {
    return { type: 'checkbox', value: field.isChecked(), options: [] };
  }
  if (field instanceof PDFRadioGroup) {
    return { type: 'choice', value: field.getSelected() ?? '', options: field.getOptions() };
  }
  if (field instanceof PDFDropdown || field instanceof PDFOptionList) {
    return { type: 'choice', value: field.getSelected().join(', '), options: field.getOptions() };
  }
  return undefined;
}

/** Leaves out buttons and signatures, which hold no value. */
export function readFormFields(document: PDFDocument): ValueObject[] {
  return document
    .getForm()
    .getFields()
    .flatMap((field) => {
      const details = readField(field);
      return details ? [{ name: field.getName(), ...details }] : [];
    });
}

function fillChoice(field: PDFRadioGroup | PDFDropdown | PDFOptionList, text: string): void {
  const isEditable = field instanceof PDFDropdown && field.isEditable();
  if (text === '') {
    field.clear();
  } else if (isEditable || field.getOptions().includes(text)) {
    field.select(text);
  } else {
    throw new UserError('error.unknownOption', {
      value: text,
      options: field.getOptions().join(', '),
    });
  }
}

function fillField(field: PDFField, value: Value, font: PDFFont): void {
  const text = prepareText(convertToText(value), font);
  if (field instanceof PDFTextField) {
    const limit = field.getMaxLength() ?? Infinity;
    if (text.length > limit) {
      throw new UserError('documents.error.fieldTooLong', { name: field.getName(), limit });
    }
    field.setText(text);
  } else if (field instanceof PDFCheckBox) {
    field[text !== '' && convertToBoolean(value) ? 'check' : 'uncheck']();
  } else {
    fillChoice(field as PDFRadioGroup | PDFDropdown | PDFOptionList, text);
  }
}

/**
 * Draws the values with font, and stops viewers from redrawing them with the form's own font, which
 * may lack their letters. That font stays the one for typing, since font has only the used glyphs.
 */
function drawFields(form: PDFForm, font: PDFFont): void {
  const styleKey = PDFName.of('DA');
  const styles = form
    .getFields()
    .flatMap(({ acroField }) => [acroField, ...acroField.getWidgets()])
    .map(({ dict }) => ({ dict, style: dict.get(styleKey) }));
  if (form.acroForm.dict.delete(PDFName.of('NeedAppearances'))) {
    form.getFields().forEach(({ ref }) => form.markFieldAsDirty(ref));
  }
  form.updateFieldAppearances(font);
  styles.forEach(({ dict, style }) => (style ? dict.set(styleKey, style) : dict.delete(styleKey)));
}

export function fillForm(
  document: PDFDocument,
  values: [name: string, value: Value][],
  { font, isFlattened }: { font: PDFFont; isFlattened: boolean },
): void {
  const form = document.getForm();
  const names = readFormFields(document).map(({ name }) => name);
  for (const [name, value] of values) {
    if (!names.includes(name)) {
      throw new UserError(names.length ? 'documents.error.noField' : 'documents.error.noForm', {
        name,
        fields: names.slice(0, 30).join(', '),
      });
    }
    fillField(form.getField(name), value, font);
  }
  drawFields(form, font);
  if (isFlattened) {
    form.flatten({ updateFieldAppearances: false });
  }
}
