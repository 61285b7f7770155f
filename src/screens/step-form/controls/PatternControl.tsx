import { attempt } from 'es-toolkit';
import { useContext, useState, type JSX } from 'react';
import { Text as NativeText, View } from 'react-native';
import type { PatternSettings } from '../../../actions/params';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { extendScope } from '../../../engine/expressions/scope';
import { compileStoredValue } from '../../../engine/expressions/template';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTranslate } from '../../../hooks/useTranslate';
import { convertToText } from '../../../macro/values/conversion';
import { previewValue } from '../../../macro/values/value-preview';
import { useTheme } from '../../../theme/ThemeProvider';
import { SampleValuesContext } from '../form-variables';
import { TemplateInput } from '../templates/TemplateInput';
import { ChipRow } from './ChipRow';
import { ControlField } from './ControlField';
import type { ParamControlProps } from './param-control';
import { splitAtMatches, type SubjectSpan } from './pattern-matches';

const MAX_SUBJECT_LENGTH = 1000;

const SNIPPETS = [
  { name: 'digits', source: '\\d+' },
  { name: 'decimal', source: '\\d+(?:[.,]\\d+)?' },
  { name: 'word', source: '\\p{L}+' },
  { name: 'space', source: '\\s+' },
  { name: 'anything', source: '.*?' },
  { name: 'email', source: '[\\w.+-]+@[\\w-]+(?:\\.[\\w-]+)+' },
  { name: 'link', source: 'https?://\\S+' },
] as const;

function MatchPreview({ spans }: { spans: SubjectSpan[] }): JSX.Element {
  const translate = useTranslate();
  const { colors } = useTheme();
  const matchCount = spans.filter(({ isMatch }) => isMatch).length;
  const matchStyle = { color: colors['on-primary'], backgroundColor: colors.primary };
  return (
    <View className="gap-1 rounded-control border border-border px-3 py-2.5">
      <Text variant="label" color={matchCount > 0 ? 'success' : 'muted'} aria-live="polite">
        {matchCount > 0
          ? translate('form.matchCount', { count: matchCount })
          : translate('form.noMatch')}
      </Text>
      <Text variant="caption" weight="mono">
        {spans.map(({ text, isMatch }, index) =>
          isMatch ? (
            <NativeText key={index} style={matchStyle}>
              {text}
            </NativeText>
          ) : (
            text
          ),
        )}
      </Text>
    </View>
  );
}

export function PatternControl(control: ParamControlProps<PatternSettings>): JSX.Element {
  const translate = useTranslate();
  const scope = extendScope(useRuntime().globals.store, useContext(SampleValuesContext));
  const [ownSample, setOwnSample] = useState('');
  const { label, param, params, onChange } = control;
  const { subjectParamName } = param.settings;
  const source = convertToText(control.value ?? '');
  const flags = {
    ignoreCase: params.ignoreCase === true,
    multiline: params.multiline === true,
    dotAll: params.dotAll === true,
  };
  // An unfinished pattern or a variable without a sample has no preview; saving reports errors.
  const [, spans] = attempt(() => {
    const subject = subjectParamName
      ? compileStoredValue(params[subjectParamName] ?? '')(scope)
      : ownSample;
    return splitAtMatches(
      String(param.compileValue(source)(scope)),
      flags,
      previewValue(subject, MAX_SUBJECT_LENGTH),
    );
  });
  return (
    <ControlField control={control}>
      <TemplateInput
        label={label}
        value={source}
        onChangeText={onChange}
        isMono
        isInvalid={Boolean(control.error)}
      />
      <ChipRow
        labels={SNIPPETS.map(({ name }) => translate(`form.snippet.${name}`))}
        onSelect={(_label, index) => onChange(source + SNIPPETS[index]?.source)}
      />
      {!subjectParamName && (
        <TextField
          label={translate('form.patternSample')}
          isLabelHidden
          placeholder={translate('form.patternSample')}
          value={ownSample}
          onChangeText={setOwnSample}
        />
      )}
      {source !== '' && spans && spans.length > 0 && <MatchPreview spans={spans} />}
    </ControlField>
  );
}
