import { useState, type JSX } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../hooks/useTranslate';
import { getErrorMessage } from '../../i18n/user-error';
import { readBoolean, VALUE_CONVERTERS } from '../../macro/values/conversion';
import { isValueObject, type Value, type ValueType } from '../../macro/values/value';
import { Button } from '../Button';
import { Field } from '../Field';
import { BooleanInput } from './BooleanInput';
import { CodeEditor } from './CodeEditor';
import { ScalarInput } from './ScalarInput';
import { TableEditor } from './TableEditor';
import { TreeEditor } from './TreeEditor';
import { createEmptyValue } from './value-editing';

export interface ValueEditorProps {
  /** Read by TalkBack. Put the editor in a Field to show a label and an error. */
  label: string;
  type: ValueType;
  value: Value;
  /** May receive unfinished text. VALUE_CONVERTERS[type] gives the final value or the error. */
  onChange(value: Value): void;
  isInvalid?: boolean;
}

export function ValueEditor({ type, ...props }: ValueEditorProps): JSX.Element {
  switch (type) {
    case 'text':
      return <ScalarInput key={type} {...props} isMultiline isNumeric={false} />;
    case 'number':
      return <ScalarInput key={type} {...props} isNumeric />;
    case 'bool':
      return <BooleanInput {...props} value={readBoolean(props.value)} />;
    default:
      return <StructureEditor key={type} type={type} {...props} />;
  }
}

/** Edits a list, a table or JSON with controls or, for pasting, as JSON text. */
function StructureEditor({
  label,
  type,
  value,
  onChange,
  isInvalid,
}: ValueEditorProps): JSX.Element {
  const translate = useTranslate();
  const [parseError, setParseError] = useState<string>();

  function showControls(text: string): void {
    try {
      onChange(text.trim() === '' ? createEmptyValue(type) : VALUE_CONVERTERS[type](text));
    } catch (error) {
      setParseError(getErrorMessage(error));
    }
  }

  if (typeof value !== 'object' || value === null) {
    const text = String(value);
    return (
      <Field error={parseError}>
        <CodeEditor
          label={label}
          language="json"
          value={text}
          isInvalid={isInvalid || Boolean(parseError)}
          onChangeText={(newText) => {
            setParseError(undefined);
            onChange(newText);
          }}
        />
        <Button
          variant="plain"
          size="compact"
          icon="list"
          label={translate('values.editWithControls')}
          onPress={() => showControls(text)}
          className="self-end"
        />
      </Field>
    );
  }
  return (
    <View className="gap-1">
      {type === 'table' && Array.isArray(value) && value.every(isValueObject) ? (
        <TableEditor value={value} onChange={onChange} />
      ) : (
        <TreeEditor value={value} onChange={onChange} />
      )}
      <Button
        variant="plain"
        size="compact"
        icon="code"
        label={translate('values.editAsJson')}
        onPress={() => onChange(JSON.stringify(value, null, 2))}
        className="self-end"
      />
    </View>
  );
}
