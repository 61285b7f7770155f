import { useState, type JSX, type ReactNode } from 'react';
import { StyleSheet, View, type KeyboardTypeOptions } from 'react-native';
import { BareTextInput } from '../../../components/BareTextInput';
import { FieldBox } from '../../../components/Field';
import type { ItemInputProps } from '../../../components/values/ScalarInput';
import { useTextInsertion } from '../../../components/values/useTextInsertion';
import {
  findBackspacedTemplate,
  isTemplateText,
  moveSelectionOutOfTemplates,
} from './template-editing';
import { TemplateChips } from './TemplateChips';
import { VariableButton } from './VariableButton';

const MULTILINE_STYLE = { minHeight: 96, maxHeight: 240, textAlignVertical: 'top' } as const;

export interface TemplateInputProps extends ItemInputProps {
  isMono?: boolean;
  placeholder?: string;
  keyboardType?: KeyboardTypeOptions;
  /** A unit or buttons, before the variable button. */
  trailing?: ReactNode;
}

/**
 * A text box with a button that inserts variables. They show as chips while it has no focus.
 * In a numeric box a variable replaces the whole value.
 */
export function TemplateInput({
  label,
  value,
  onChangeText,
  isMultiline,
  isNumeric,
  isInvalid,
  isMono,
  placeholder,
  keyboardType = isNumeric ? 'numeric' : 'default',
  trailing,
}: TemplateInputProps): JSX.Element {
  const [isFocused, setIsFocused] = useState(false);
  const { inputProps, getSelection, insertText } = useTextInsertion(value, onChangeText);
  const hasVariables = isTemplateText(value);
  const areChipsShown = hasVariables && !isFocused;

  function changeText(newText: string): void {
    const backspacedRange = findBackspacedTemplate(value, newText);
    if (backspacedRange) {
      insertText('', backspacedRange);
    } else {
      onChangeText(newText);
    }
  }

  function insertTemplate(template: string): void {
    const range = isNumeric
      ? { start: 0, end: value.length }
      : moveSelectionOutOfTemplates(value, getSelection());
    inputProps.ref.current?.blur();
    insertText(template, range);
  }

  return (
    <FieldBox isFocused={isFocused} isInvalid={isInvalid}>
      <View className="flex-1 flex-row">
        {/* The input stays under the chips, where it receives taps and TalkBack's focus. */}
        <BareTextInput
          {...inputProps}
          aria-label={label}
          value={value}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholder={placeholder}
          multiline={isMultiline}
          keyboardType={hasVariables ? 'default' : keyboardType}
          isMono={isMono}
          autoCapitalize="none"
          autoCorrect={!isMono && !hasVariables}
          style={areChipsShown ? StyleSheet.absoluteFill : isMultiline && MULTILINE_STYLE}
        />
        {areChipsShown && (
          <View
            aria-hidden
            pointerEvents="none"
            className={`flex-1 rounded-control bg-field py-3 pl-3 ${isMultiline ? 'min-h-24' : 'min-h-[46px]'}`}
          >
            <TemplateChips template={value} isMono={isMono} />
          </View>
        )}
      </View>
      {trailing}
      <VariableButton
        label={label}
        onInsert={insertTemplate}
        className={`-my-px ${isMultiline ? 'self-start' : ''}`}
      />
    </FieldBox>
  );
}
