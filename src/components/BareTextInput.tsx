import type { JSX, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { FONT_FAMILIES } from './Text';

export interface BareTextInputProps extends TextInputProps {
  isMono?: boolean;
  ref?: Ref<TextInput>;
}

/** A TextInput with the theme's font and colours and no box. It fills the row that holds it. */
export function BareTextInput({
  isMono = false,
  style,
  ...props
}: BareTextInputProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.link}
      selectionHandleColor={colors.link}
      underlineColorAndroid="transparent"
      disableFullscreenUI
      style={[
        {
          flex: 1,
          minWidth: 0,
          minHeight: 46,
          paddingHorizontal: 12,
          paddingVertical: 12,
          outlineStyle: 'solid',
          outlineWidth: 0,
          color: colors.text,
          fontSize: isMono ? 14 : 15,
          fontFamily: isMono ? FONT_FAMILIES.mono : FONT_FAMILIES.regular,
        },
        style,
      ]}
      {...props}
    />
  );
}
