import { useState, type JSX } from 'react';
import { useTranslate } from '../../../hooks/useTranslate';
import { convertToText } from '../../../macro/values/conversion';
import { SecretSheet } from '../../variables/SecretSheet';
import { useSecretNames } from '../../variables/useSecretNames';
import { formatTemplate, isTemplateText } from '../templates/template-editing';
import type { ParamControlProps } from './param-control';
import { SelectField } from './SelectField';

const NEW_SECRET_OPTION = 'new';

function formatReference(secretName: string): string {
  return formatTemplate(`secret.${secretName}`);
}

/** Stores a `{{secret.name}}` reference. The value itself goes only to the keystore. */
export function SecretControl(control: ParamControlProps): JSX.Element {
  const translate = useTranslate();
  const { data: secretNames = [] } = useSecretNames();
  const [isCreating, setIsCreating] = useState(false);
  const text = convertToText(control.value ?? '');
  // Only an imported or a generated step can hold the value itself.
  const plainValue = isTemplateText(text) ? '' : text;
  return (
    <>
      <SelectField
        control={{ ...control, hint: plainValue ? translate('form.plainSecret') : control.hint }}
        options={[
          ...secretNames.map((name) => ({
            value: formatReference(name),
            label: name,
            icon: 'key-round' as const,
          })),
          { value: NEW_SECRET_OPTION, label: translate('secrets.new'), icon: 'plus' },
        ]}
        selectedOption={plainValue ? undefined : text}
        placeholder={plainValue ? '••••••' : undefined}
        onSelect={(option) =>
          option === NEW_SECRET_OPTION ? setIsCreating(true) : control.onChange(option)
        }
      />
      {isCreating && (
        <SecretSheet
          initialValue={plainValue}
          onSaved={(name) => control.onChange(formatReference(name))}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
