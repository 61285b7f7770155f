import { useMemo, useState, type JSX, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text as NativeText, View } from 'react-native';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useTranslate } from '../../hooks/useTranslate';
import { useTheme } from '../../theme/ThemeProvider';
import { BareTextInput } from '../BareTextInput';
import { IconButton } from '../IconButton';
import { FONT_FAMILIES, Text } from '../Text';
import { loadHighlighter, type CodeLanguage } from './syntax-highlighter';
import { useTextInsertion } from './useTextInsertion';

const INDENT = '  ';
/** Longer code is shown without colours, so that typing stays fast. */
const MAX_HIGHLIGHTED_LENGTH = 20_000;

const SYMBOLS: Record<CodeLanguage, string> = {
  javascript: '(){}[];=\'"`.,:<>+-*/!&|$_',
  python: '():[]{}=\'"._,#<>+-*/%!',
  shell: '|-/"\'$><&;*~=()[]\\',
  sql: "*,()'=<>;%_.",
  json: '{}[]":,',
  graphql: '{}():$"!,',
  markup: '<>/="&;',
  plain: '/-_:"\'()',
};

/** The input lies exactly over the coloured text, so both must have the same metrics. */
const CODE_STYLE = {
  fontFamily: FONT_FAMILIES.mono,
  fontSize: 13,
  lineHeight: 20,
  paddingHorizontal: 10,
  paddingVertical: 10,
  includeFontPadding: false,
};

export interface CodeEditorProps {
  /** Read by TalkBack. Put the editor in a Field to show a label and an error. */
  label: string;
  language: CodeLanguage;
  value: string;
  onChangeText(text: string): void;
  isInvalid?: boolean;
  /** Marked in the gutter. Lines count from 1. */
  errorLine?: number;
  /** Renders buttons at the end of the symbol row. */
  renderTools?(insertText: (text: string) => void): ReactNode;
}

export function CodeEditor({
  label,
  language,
  value,
  onChangeText,
  isInvalid,
  errorLine,
  renderTools,
}: CodeEditorProps): JSX.Element {
  const translate = useTranslate();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { inputProps, insertText } = useTextInsertion(value, onChangeText);
  const { data: highlightCode } = useAsyncData(loadHighlighter);
  const spans = useMemo(
    () => (value.length <= MAX_HIGHLIGHTED_LENGTH ? highlightCode?.(value, language) : undefined),
    [highlightCode, language, value],
  );
  const lineNumbers = value.split('\n').flatMap((_line, index) => [
    index > 0 ? '\n' : '',
    index + 1 === errorLine ? (
      <NativeText
        key={index}
        testID="error-line"
        style={{ color: colors.card, backgroundColor: colors.danger }}
      >
        {`\u00A0${errorLine}\u00A0`}
      </NativeText>
    ) : (
      String(index + 1)
    ),
  ]);
  const validClassName = isFocused ? 'border-link' : 'border-border';

  function insertSymbol(symbol: string): void {
    insertText(symbol);
    inputProps.ref.current?.focus();
  }

  return (
    <View
      className={`overflow-hidden rounded-control border bg-background ${isInvalid ? 'border-danger' : validClassName}`}
    >
      <View className="flex-row bg-field">
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
        >
          <IconButton
            icon="arrow-right-to-line"
            label={translate('values.indent')}
            iconSize={18}
            onPress={() => insertSymbol(INDENT)}
          />
          {[...SYMBOLS[language]].map((symbol) => (
            <Pressable
              key={symbol}
              role="button"
              aria-label={translate('values.insertSymbol', { symbol })}
              onPress={() => insertSymbol(symbol)}
              className="h-12 w-11 items-center justify-center active:bg-muted/20"
            >
              <Text weight="mono">{symbol}</Text>
            </Pressable>
          ))}
        </ScrollView>
        {renderTools && (
          <View className="flex-row border-l border-muted/20">{renderTools(insertText)}</View>
        )}
      </View>
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight: 320 }}
      >
        <View className="min-h-[120px] flex-row">
          <NativeText
            aria-hidden
            style={[CODE_STYLE, { color: colors.muted, textAlign: 'right', paddingRight: 2 }]}
          >
            {lineNumbers}
          </NativeText>
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1 }}
          >
            <View className="grow pr-12">
              <NativeText aria-hidden style={[CODE_STYLE, { color: colors.text }]}>
                {spans?.map(({ text, color }, index) =>
                  color === 'text' ? (
                    text
                  ) : (
                    <NativeText key={index} style={{ color: colors[color] }}>
                      {text}
                    </NativeText>
                  ),
                ) ?? value}{' '}
              </NativeText>
              <BareTextInput
                {...inputProps}
                aria-label={label}
                value={value}
                onChangeText={onChangeText}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                multiline
                scrollEnabled={false}
                autoCapitalize="none"
                autoCorrect={false}
                spellCheck={false}
                // Android reads a fully transparent colour as "not set".
                style={[
                  StyleSheet.absoluteFill,
                  CODE_STYLE,
                  { color: `${colors.text}01`, textAlignVertical: 'top' },
                ]}
              />
            </View>
          </ScrollView>
        </View>
      </ScrollView>
    </View>
  );
}
