import { memo, type JSX } from 'react';
import { PixelRatio, View } from 'react-native';
import { formatSentence, type SentencePart } from '../macro/sentence';
import { Text, type TextProps } from './Text';
import { VariableChip } from './VariableChip';

const WORD_SPACING = 4;

export interface StepSentenceProps {
  parts: SentencePart[];
  variant?: 'body' | 'caption';
  /** The weight of plain text. */
  weight?: TextProps['weight'];
  /** Chips of these variables are marked as undefined. */
  unknownNames?: readonly string[];
}

/** Splits parts at spaces. A word may hold several parts, such as a chip and the comma after it. */
function splitIntoWords(parts: SentencePart[]): SentencePart[][] {
  const words: SentencePart[][] = [[]];
  for (const { type, text } of parts) {
    const pieces = type === 'variable' ? [text] : text.split(/[ \n\r\t]+/);
    pieces.forEach((piece, index) => {
      if (index > 0) {
        words.push([]);
      }
      if (piece !== '') {
        words.at(-1)?.push({ type, text: piece });
      }
    });
  }
  return words.filter((word) => word.length > 0);
}

/** A step as a sentence, with highlighted values and variable chips. */
export const StepSentence = memo(function StepSentence({
  parts,
  variant = 'body',
  weight,
  unknownNames = [],
}: StepSentenceProps): JSX.Element {
  function renderPart({ type, text }: SentencePart, index: number): JSX.Element {
    if (type === 'variable') {
      const isUnknown = unknownNames.some((name) => `${text}.`.startsWith(`${name}.`));
      return <VariableChip key={index} name={text} isUnknown={isUnknown} />;
    }
    return (
      <Text
        key={index}
        variant={variant}
        weight={weight}
        color={type === 'value' ? 'link' : 'text'}
        className="max-w-full shrink"
      >
        {text}
      </Text>
    );
  }

  if (!parts.some((part) => part.type === 'variable')) {
    return <Text variant={variant}>{parts.map(renderPart)}</Text>;
  }
  // Android cannot round the background of nested text, so a sentence with chips wraps by word.
  return (
    <View
      accessible
      aria-label={formatSentence(parts)}
      className="flex-row flex-wrap items-center gap-y-px"
      style={{ columnGap: WORD_SPACING * PixelRatio.getFontScale() }}
    >
      {splitIntoWords(parts).map((word, index) => (
        <View key={index} className="max-w-full flex-row flex-wrap items-center">
          {word.map(renderPart)}
        </View>
      ))}
    </View>
  );
});
