import type { JSX } from 'react';
import { Button } from '../../components/Button';
import { CollapsibleSection } from '../../components/CollapsibleSection';
import { Field } from '../../components/Field';
import { RowContent, RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { ValueEditor } from '../../components/values/ValueEditor';
import { VariableChip } from '../../components/VariableChip';
import { useTranslate } from '../../hooks/useTranslate';
import { convertToText, getValueType } from '../../macro/values/conversion';
import type { ValueObject } from '../../macro/values/value';
import type { TriggerSample } from '../../triggers/trigger-samples';

export interface SampleSectionProps {
  sample: TriggerSample;
  /** The type's declared fields. They keep a field's editor the same while its value is typed. */
  declaredFields: ValueObject;
  /** null discards the edits. */
  onChange(triggerData: ValueObject | null): void;
}

/** Lists the trigger's variables, with the values that test runs use. */
export function SampleSection({
  sample: { origin, triggerData },
  declaredFields,
  onChange,
}: SampleSectionProps): JSX.Element {
  const translate = useTranslate();
  return (
    <CollapsibleSection title={translate('triggers.sample.title')}>
      <Text variant="caption" color="muted" className="px-0.5 pb-2">
        {translate(`triggers.sample.${origin}`)}
      </Text>
      <RowGroup>
        {Object.entries(declaredFields).map(([name, declaredValue]) => (
          <RowContent key={name}>
            <Field>
              <Text>
                <VariableChip name={`trigger.${name}`} />
              </Text>
              {typeof declaredValue === 'string' ? (
                <TextField
                  label={`trigger.${name}`}
                  isLabelHidden
                  value={convertToText(triggerData[name] ?? declaredValue)}
                  multiline={convertToText(triggerData[name] ?? '').includes('\n')}
                  onChangeText={(text) => onChange({ ...triggerData, [name]: text })}
                />
              ) : (
                <ValueEditor
                  label={`trigger.${name}`}
                  type={typeof declaredValue === 'object' ? 'json' : getValueType(declaredValue)}
                  value={triggerData[name] ?? declaredValue}
                  onChange={(value) => onChange({ ...triggerData, [name]: value })}
                />
              )}
            </Field>
          </RowContent>
        ))}
      </RowGroup>
      {origin === 'edited' && (
        <Button
          variant="plain"
          label={translate('triggers.sample.reset')}
          onPress={() => onChange(null)}
        />
      )}
    </CollapsibleSection>
  );
}
