import type { JSX } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { VariableChip } from '../../../components/VariableChip';
import { parseTemplate } from '../../../engine/expressions/template';
import { useRuntime } from '../../../hooks/useRuntime';
import { truncateText } from '../../../macro/values/value-preview';
import { useFormVariables } from '../form-variables';
import { isExpressionResolvable } from './template-editing';

const MAX_SEGMENT_COUNT = 40;
const MAX_LITERAL_LENGTH = 300;

export interface TemplateChipsProps {
  template: string;
  isMono?: boolean;
}

/** Shows a template as wrapping words, with a chip for each expression. */
export function TemplateChips({ template, isMono }: TemplateChipsProps): JSX.Element {
  const { globals } = useRuntime();
  const locals = useFormVariables();
  const isDefined = (name: string): boolean =>
    locals.some((local) => local.name === name) || globals.store.findValue(name) !== undefined;

  function renderWord(word: string, index: number): JSX.Element {
    return word === '\n' ? (
      <View key={index} className="w-full" />
    ) : (
      <Text
        key={index}
        weight={isMono ? 'mono' : 'regular'}
        className="max-w-full"
        style={isMono && { fontSize: 14 }}
      >
        {word.replace(/ $/, '\u00A0')}
      </Text>
    );
  }

  return (
    <View className="flex-row flex-wrap items-center gap-y-0.5">
      {parseTemplate(template)
        .slice(0, MAX_SEGMENT_COUNT)
        .map((segment, index) =>
          segment.type === 'expression' ? (
            <VariableChip
              key={index}
              name={segment.source}
              isUnknown={!isExpressionResolvable(segment.source, isDefined)}
            />
          ) : (
            truncateText(segment.text, MAX_LITERAL_LENGTH)
              .match(/\n|[^ \n]+ ?| /g)
              ?.map(renderWord)
          ),
        )}
    </View>
  );
}
