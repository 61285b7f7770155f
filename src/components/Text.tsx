import type { JSX } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorToken } from '../theme/tokens';

/** Android resolves a font asset by its file name, so each weight is a family of its own. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_400Regular',
};

export const BODY_LINE_HEIGHT = 21;

const VARIANTS = {
  display: { fontSize: 28, lineHeight: 34, letterSpacing: -0.5, fontFamily: FONT_FAMILIES.bold },
  headline: {
    fontSize: 21,
    lineHeight: 27,
    letterSpacing: -0.2,
    fontFamily: FONT_FAMILIES.semibold,
  },
  title: { fontSize: 17, lineHeight: 22, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 15, lineHeight: BODY_LINE_HEIGHT, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.semibold },
};

/** Headings are large already. At full scale a long word would not fit a phone's width. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof VARIANTS, number>> = {
  display: 1.4,
  headline: 1.6,
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  style,
  ...props
}: TextProps): JSX.Element {
  const { colors } = useTheme();
  const fontStyle = weight && { fontFamily: FONT_FAMILIES[weight] };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[VARIANTS[variant], fontStyle, { color: colors[color] }, style]}
      {...props}
    />
  );
}
