import { useState, type JSX } from 'react';
import { View } from 'react-native';
import { formatElementName } from '../../../automation/picking/selection-texts';
import { getCriteriaLabel } from '../../../automation/selector';
import { ListRow } from '../../../components/ListRow';
import { Divider } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useTranslate } from '../../../hooks/useTranslate';
import { convertToText } from '../../../macro/values/conversion';
import { isValueObject, type ValueObject } from '../../../macro/values/value';
import { PickButton } from '../../pickers/PickButton';
import { ThumbnailView } from '../../pickers/ThumbnailView';
import { useAppLabel } from '../../pickers/useAppLabel';
import { useThumbnail } from '../../pickers/useThumbnail';
import { TemplateChips } from '../templates/TemplateChips';
import { TemplateInput } from '../templates/TemplateInput';
import { ClearButton, ControlField } from './ControlField';
import { describeAlternatives, readAlternatives } from './element-criteria';
import { ElementCriteriaSheet } from './ElementCriteriaSheet';
import type { ParamControlProps } from './param-control';

interface SelectorSummaryProps {
  control: ParamControlProps;
  selector: ValueObject;
}

function SelectorSummary({ control, selector }: SelectorSummaryProps): JSX.Element {
  const translate = useTranslate();
  const alternatives = readAlternatives(selector);
  const packageName = convertToText(selector.packageName ?? '') || undefined;
  const appLabel = useAppLabel(packageName);
  const thumbnail = useThumbnail(selector);
  const name =
    convertToText(selector.label ?? '') ||
    getCriteriaLabel(alternatives[0] ?? {}) ||
    translate('common.notSet');
  return (
    <>
      {thumbnail?.image && <ThumbnailView image={thumbnail.image} bounds={thumbnail.bounds} />}
      <View className="flex-row items-center">
        <View className="flex-1">
          {thumbnail?.role ? (
            <Text weight="medium">{formatElementName(thumbnail.role, name)}</Text>
          ) : (
            <TemplateChips template={name} />
          )}
          <Text variant="caption" color="muted">
            {[appLabel, describeAlternatives(alternatives)].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <PickButton
          kind="element"
          variant="inline"
          label={control.label}
          packageName={packageName}
          onPick={control.onChange}
        />
      </View>
    </>
  );
}

/** Plain text finds the element by its text. The picker and the sheet give a full selector. */
export function ElementControl(control: ParamControlProps): JSX.Element {
  const translate = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const { label, value = '', onChange, error } = control;
  const isSelector = isValueObject(value) && readAlternatives(value).length > 0;
  return (
    <>
      {isSelector ? (
        <ControlField control={control} actions={<ClearButton control={control} />}>
          <SelectorSummary control={control} selector={value} />
        </ControlField>
      ) : (
        <ControlField control={control}>
          <PickButton kind="element" variant="wide" label={label} onPick={onChange} />
          <TemplateInput
            label={label}
            value={convertToText(value)}
            onChangeText={onChange}
            placeholder={translate('picker.textPlaceholder')}
            isInvalid={Boolean(error)}
          />
        </ControlField>
      )}
      <Divider />
      <ListRow
        icon="scan-search"
        title={translate('screenControl.editCriteria')}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ElementCriteriaSheet control={control} onClose={() => setIsOpen(false)} />}
    </>
  );
}
