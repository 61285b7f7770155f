import { useState, type JSX, type ReactNode } from 'react';
import { useTranslate } from '../hooks/useTranslate';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { Field, FieldBox } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;
const MULTILINE_STYLE = { minHeight: 96, maxHeight: 240, textAlignVertical: 'top' } as const;

export interface TextFieldProps extends BareTextInputProps {
  label: string;
  /** Leaves label to TalkBack only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** A unit, such as "seconds". */
  suffix?: string;
  /** IconButtons at the end of the box. */
  trailing?: ReactNode;
  /** Masks the text and adds a button that reveals it. */
  isSecure?: boolean;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  suffix,
  trailing,
  isSecure = false,
  className,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): JSX.Element {
  const translate = useTranslate();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
      className={className}
    >
      <FieldBox isFocused={isFocused} isInvalid={Boolean(error)}>
        <BareTextInput
          aria-label={label}
          secureTextEntry={isSecure && !isRevealed}
          {...((isSecure || inputProps.isMono) && VERBATIM_INPUT)}
          style={[inputProps.multiline && MULTILINE_STYLE, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? (
          <Text variant="caption" color="muted" className="pr-3">
            {suffix}
          </Text>
        ) : null}
        {isSecure && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={translate(isRevealed ? 'common.hideValue' : 'common.showValue', { label })}
            color="link"
            iconSize={20}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </FieldBox>
    </Field>
  );
}
