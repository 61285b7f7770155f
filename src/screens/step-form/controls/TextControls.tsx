import { useState, type JSX } from 'react';
import type { CodeSettings, TextSettings, VariableNameSettings } from '../../../actions/params';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { CodeEditor } from '../../../components/values/CodeEditor';
import type { CodeLanguage } from '../../../components/values/syntax-highlighter';
import { VALUE_TYPE_ICONS } from '../../../components/values/value-editing';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTranslate } from '../../../hooks/useTranslate';
import { convertToText } from '../../../macro/values/conversion';
import { RESERVED_NAMES } from '../../../macro/values/value';
import { PickButton } from '../../pickers/PickButton';
import { describeGlobals, useFormVariables } from '../form-variables';
import { TemplateInput } from '../templates/TemplateInput';
import { VariableButton } from '../templates/VariableButton';
import { ChipRow } from './ChipRow';
import { ControlField } from './ControlField';
import type { ParamControlProps } from './param-control';

export function TextControl(control: ParamControlProps<TextSettings>): JSX.Element {
  const { isMultiline, isIdentifier, placeholder, suggestions, isScreenText } =
    control.param.settings;
  const text = convertToText(control.value ?? '');
  return (
    <ControlField control={control}>
      <TemplateInput
        label={control.label}
        value={text}
        onChangeText={control.onChange}
        // A single-line input would drop the line breaks of an imported value.
        isMultiline={isMultiline || text.includes('\n')}
        isMono={isIdentifier}
        placeholder={placeholder}
        isInvalid={Boolean(control.error)}
        trailing={
          isScreenText && (
            <PickButton
              kind="text"
              variant="icon"
              label={control.label}
              onPick={control.onChange}
            />
          )
        }
      />
      {suggestions && (
        <ChipRow
          labels={suggestions}
          selectedLabel={text}
          onSelect={(suggestion) => control.onChange(suggestion)}
        />
      )}
    </ControlField>
  );
}

export interface CodeFieldProps {
  control: ParamControlProps;
  language: CodeLanguage;
  /** The parameter substitutes templates, so the symbol row offers the variable list. */
  hasVariables?: boolean;
}

/** The code editor as the control of any parameter that is stored as text. */
export function CodeField({ control, language, hasVariables }: CodeFieldProps): JSX.Element {
  const { label, value, onChange, error } = control;
  return (
    <ControlField control={control}>
      <CodeEditor
        label={label}
        language={language}
        value={convertToText(value ?? '')}
        onChangeText={onChange}
        isInvalid={Boolean(error)}
        renderTools={
          hasVariables
            ? (insertText) => <VariableButton label={label} onInsert={insertText} />
            : undefined
        }
      />
    </ControlField>
  );
}

export function CodeControl(control: ParamControlProps<CodeSettings>): JSX.Element {
  return <CodeField control={control} language={control.param.settings.language} />;
}

export function ShellCommandControl(control: ParamControlProps): JSX.Element {
  return <CodeField control={control} language="shell" hasVariables />;
}

export function VariableNameControl(control: ParamControlProps<VariableNameSettings>): JSX.Element {
  const translate = useTranslate();
  const { globals } = useRuntime();
  const locals = useFormVariables();
  const [isOpen, setIsOpen] = useState(false);
  const name = convertToText(control.value ?? '');
  const options = [...locals, ...describeGlobals(globals, locals)]
    .filter((variable) => !RESERVED_NAMES.includes(variable.name))
    .map((variable) => ({
      value: variable.name,
      label: variable.name,
      icon: VALUE_TYPE_ICONS[variable.type],
    }));
  const isUnknown =
    control.param.settings.access === 'update' &&
    name !== '' &&
    !options.some(({ value }) => value === name);
  return (
    <ControlField
      control={{ ...control, hint: isUnknown ? translate('form.unknownVariable') : control.hint }}
    >
      <TextField
        label={control.label}
        isLabelHidden
        isMono
        placeholder={translate('form.variableNamePlaceholder')}
        value={name}
        onChangeText={(text) => control.onChange(text.trim())}
        trailing={
          options.length > 0 && (
            <IconButton
              icon="chevron-down"
              label={translate('form.chooseVariable')}
              color="link"
              iconSize={20}
              onPress={() => setIsOpen(true)}
              className="-my-px"
            />
          )
        }
      />
      <ChoiceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={translate('form.chooseVariable')}
        options={options}
        value={name}
        onChange={control.onChange}
      />
    </ControlField>
  );
}
