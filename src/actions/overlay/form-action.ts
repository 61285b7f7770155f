import { UserError } from '../../i18n/user-error';
import { convertToNumber, convertToText, readBoolean } from '../../macro/values/conversion';
import type { DialogContent } from '../../overlay/dialog';
import {
  createChoiceField,
  createNumberField,
  createTextField,
  type DialogField,
} from '../../overlay/dialog-fields';
import type { ResolvedParams } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineListParam,
  defineRowsParam,
  defineTextParam,
} from '../params';
import { defineOverlayAction, previewDialog } from './define-overlay-action';
import { defineDialogParams, DETAILS_PARAM, listOptionLabels } from './dialog-params';

const FIELD_PARAMS = {
  label: defineTextParam({ labelKey: 'overlay.param.label' }),
  type: defineChoiceParam({
    options: ['text', 'multiline', 'number', 'checkbox', 'choice', 'password', 'email', 'phone'],
    optionKeyPrefix: 'overlay.fieldType',
  }),
  options: defineListParam({
    defaultValue: [],
    labelKey: 'overlay.param.options',
    isVisible: ({ type }) => type === 'choice',
  }),
  initialText: defineTextParam({
    defaultValue: '',
    isAdvanced: true,
    labelKey: 'overlay.param.initialAnswer',
  }),
  allowsEmpty: defineBooleanParam({
    isAdvanced: true,
    labelKey: 'overlay.param.allowsEmpty',
    isVisible: ({ type }) => type !== 'checkbox',
  }),
};
type FormField = ResolvedParams<typeof FIELD_PARAMS>;

function createField({ label, type, options, initialText, allowsEmpty }: FormField): DialogField {
  const isRequired = !allowsEmpty;
  if (type === 'number') {
    const initialNumber = initialText === '' ? undefined : convertToNumber(initialText);
    return { label, ...createNumberField({ initialNumber, isRequired }) };
  }
  if (type === 'checkbox') {
    const initialLabels = readBoolean(initialText) ? [label] : [];
    const { buildNode, readAnswer } = createChoiceField({
      labels: [label],
      initialLabels,
      allowsSeveral: true,
      isRequired: false,
    });
    return { buildNode, readAnswer: () => readAnswer().length > 0 };
  }
  if (type === 'choice') {
    const labels = listOptionLabels(options);
    const { buildNode, readAnswer } = createChoiceField({
      labels,
      initialLabels: [initialText],
      allowsSeveral: false,
      isRequired,
    });
    return { label, buildNode, readAnswer: () => options[readAnswer()[0] ?? -1] ?? null };
  }
  return { label, ...createTextField(type, initialText, isRequired) };
}

function describeForm(
  params: Omit<DialogContent, 'fields'> & { fields: FormField[] },
): DialogContent {
  const labels = params.fields.map(({ label }) => label);
  const repeatedLabel = labels.find((label, index) => labels.indexOf(label) !== index);
  if (repeatedLabel !== undefined) {
    throw new UserError('overlay.error.repeatedLabel', { label: repeatedLabel });
  }
  return { ...params, fields: params.fields.map(createField) };
}

export const promptForm = defineOverlayAction({
  type: 'promptForm',
  icon: 'clipboard-list',
  params: {
    title: defineTextParam({ labelKey: 'overlay.param.title' }),
    fields: defineRowsParam({ fields: FIELD_PARAMS, minRowCount: 1 }),
    message: DETAILS_PARAM,
    ...defineDialogParams(),
  },
  effects: ['prompts'],
  output: { type: 'json', defaultName: 'form', mock: { Item: 'Coffee', Price: 3.5 } },
  example: {
    title: 'New expense',
    fields: [{ label: 'Item' }, { label: 'Price', type: 'number' }],
  },
  buildPreview: (params) => previewDialog(describeForm(params)),
  async executeStep(params, { prompts, run }) {
    const answers = await prompts.requireAnswers(describeForm(params), params);
    params.fields.forEach(
      ({ type }, index) =>
        type === 'password' && run.registerSecret(convertToText(answers[index]!)),
    );
    return Object.fromEntries(params.fields.map(({ label }, index) => [label, answers[index]!]));
  },
});
