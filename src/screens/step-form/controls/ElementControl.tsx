import { useState, type JSX } from 'react';
import { getCriteriaLabel } from '../../../automation/selector';
import { Divider } from '../../../components/RowGroup';
import { ListRow } from '../../../components/ListRow';
import { useTranslate } from '../../../hooks/useTranslate';
import { convertToText } from '../../../macro/values/conversion';
import { isValueObject } from '../../../macro/values/value';
import { TemplateChips } from '../templates/TemplateChips';
import { TemplateInput } from '../templates/TemplateInput';
import { ControlField } from './ControlField';
import { describeAlternatives, readAlternatives } from './element-criteria';
import { ElementCriteriaSheet } from './ElementCriteriaSheet';
import type { ParamControlProps } from './param-control';

/** Plain text finds the element by its text. The sheet turns it into a full selector. */
export function ElementControl(control: ParamControlProps): JSX.Element {
  const translate = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const { label, value = '', onChange, error } = control;
  const alternatives = readAlternatives(value);
  const isSelector = isValueObject(value) && alternatives.length > 0;
  return (
    <>
      <ControlField control={control}>
        {isSelector ? (
          <TemplateChips
            template={
              convertToText(value.label ?? '') ||
              getCriteriaLabel(alternatives[0] ?? {}) ||
              translate('common.notSet')
            }
          />
        ) : (
          <TemplateInput
            label={label}
            value={convertToText(value)}
            onChangeText={onChange}
            placeholder={translate('screenControl.textPlaceholder')}
            isInvalid={Boolean(error)}
          />
        )}
      </ControlField>
      <Divider />
      <ListRow
        icon="scan-search"
        title={translate('screenControl.editCriteria')}
        subtitle={describeAlternatives(isSelector ? alternatives : [{ text: true }])}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ElementCriteriaSheet control={control} onClose={() => setIsOpen(false)} />}
    </>
  );
}
