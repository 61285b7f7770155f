import type { JSX } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { AddButton } from '../../../components/values/AddButton';
import { replaceItem } from '../../../components/values/value-editing';
import { useTranslate } from '../../../hooks/useTranslate';
import type { ValueObject } from '../../../macro/values/value';
import {
  changeCriteria,
  CRITERIA_FIELDS,
  flattenCriteria,
  readAlternatives,
  replaceAlternatives,
} from './element-criteria';
import { NestedFormCard } from './NestedFormCard';
import type { ParamControlProps } from './param-control';

export interface ElementCriteriaSheetProps {
  control: ParamControlProps;
  onClose(): void;
}

/** Edits the ranked alternatives of a selector. It is open while it is mounted. */
export function ElementCriteriaSheet({ control, onClose }: ElementCriteriaSheetProps): JSX.Element {
  const translate = useTranslate();
  const alternatives = readAlternatives(control.value);
  const changeAlternatives = (newAlternatives: ValueObject[]): void =>
    control.onChange(replaceAlternatives(control.value, newAlternatives));
  return (
    <Sheet
      isOpen
      title={translate('screenControl.editCriteria')}
      onClose={onClose}
      footer={<Button label={translate('common.done')} onPress={onClose} className="flex-1" />}
    >
      {alternatives.map((criteria, index) => (
        <NestedFormCard
          key={`${index}/${alternatives.length}`}
          label={translate('screenControl.alternative', { number: index + 1 })}
          items={alternatives}
          index={index}
          onChange={changeAlternatives}
        >
          {control.renderFields({
            definitions: CRITERIA_FIELDS,
            texts: { hints: { index: translate('screenControl.indexHint') } },
            values: flattenCriteria(criteria),
            isNested: true,
            onChange: (changes) =>
              changeAlternatives(
                replaceItem(alternatives, index, changeCriteria(criteria, changes)),
              ),
          })}
        </NestedFormCard>
      ))}
      <View>
        <AddButton
          label={translate('screenControl.addAlternative')}
          onPress={() => changeAlternatives([...alternatives, {}])}
        />
      </View>
    </Sheet>
  );
}
