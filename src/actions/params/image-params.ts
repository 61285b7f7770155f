import type { ParamDefinition } from '../../engine/param-definition';
import { translate } from '../../i18n/i18n';
import { UserError } from '../../i18n/user-error';
import { isValueObject, type Value } from '../../macro/values/value';
import {
  inlineImageSchema,
  type InlineImage,
  type TemplateImage,
} from '../../vision/template-image';
import { defineParam, describeTemplate, type KindOptions } from './define-param';
import { definePathParam } from './path-params';

export const IMAGE_EXTENSIONS = ['png', 'jpg', 'jpeg', 'webp', 'gif', 'bmp', 'heic'];

function parseInlineImage(stored: Value): InlineImage {
  const { data } = inlineImageSchema.safeParse(stored);
  if (!data) {
    throw new UserError('vision.error.notTemplate');
  }
  return data;
}

/** Stored as an InlineImage by the picker, or as the text of a file path, which may hold templates. */
export function defineTemplateImageParam(
  options: KindOptions = {},
): ParamDefinition<TemplateImage> {
  return defineParam<TemplateImage, KindOptions>(
    'templateImage',
    { labelKey: 'vision.param.template', ...options },
    {
      compileValue(stored) {
        if (!isValueObject(stored)) {
          return definePathParam().compileValue(stored);
        }
        const image = parseInlineImage(stored);
        return () => image;
      },
      describeValue: (stored) =>
        describeTemplate(isValueObject(stored) ? translate('vision.pickedImage') : stored),
    },
  );
}
