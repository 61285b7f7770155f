import { createContext, useContext, useState, type ComponentType, type JSX } from 'react';
import type { Value } from '../../macro/values/value';
import { TextField } from '../TextField';
import { useDraftText } from './useDraftText';
import { parseTypedNumber } from './value-editing';

export interface ItemInputProps {
  /** Read by TalkBack. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  isMultiline?: boolean;
  isNumeric?: boolean;
  isInvalid?: boolean;
}

function PlainItemInput({
  isMultiline,
  isNumeric,
  isInvalid,
  ...props
}: ItemInputProps): JSX.Element {
  return (
    <TextField
      {...props}
      isLabelHidden
      multiline={isMultiline}
      keyboardType={isNumeric ? 'numeric' : 'default'}
    />
  );
}

/** The text box that the value editors use. A step form provides one that inserts variables. */
export const ItemInputContext = createContext<ComponentType<ItemInputProps>>(PlainItemInput);

export interface ScalarInputProps extends Omit<ItemInputProps, 'value' | 'onChangeText'> {
  value: Value;
  onChange(value: Value): void;
}

/** Edits text or a number. A number stays one, also while it is retyped through "" or "-". */
export function ScalarInput({
  value,
  onChange,
  isNumeric,
  ...props
}: ScalarInputProps): JSX.Element {
  const ItemInput = useContext(ItemInputContext);
  const [incompleteNumber, setIncompleteNumber] = useState<Value>();
  const isNumber = isNumeric ?? (typeof value === 'number' || value === incompleteNumber);
  const [text, setText] = useDraftText(value, isNumber ? parseTypedNumber : String, (newValue) => {
    setIncompleteNumber(isNumber ? newValue : undefined);
    onChange(newValue);
  });
  return <ItemInput {...props} value={text} onChangeText={setText} isNumeric={isNumber} />;
}
