import type { JSX } from 'react';
import { View } from 'react-native';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { ValueEditor } from '../../components/values/ValueEditor';
import { ValueViewer } from '../../components/values/ValueViewer';
import { VariableChip } from '../../components/VariableChip';
import { useTranslate } from '../../hooks/useTranslate';
import { previewValue } from '../../macro/values/value-preview';
import type { TrialOutcome } from './step-trial';
import type { Samples } from './useSamples';

export function SampleFields({ samples }: { samples: Samples }): JSX.Element {
  const translate = useTranslate();
  return (
    <View className="gap-3">
      {samples.variables.map(({ name, type, editedValue }) => {
        const label = translate('form.sampleOf', { name });
        return (
          <Field key={name} label={label}>
            <ValueEditor
              label={label}
              type={type}
              value={editedValue}
              onChange={(value) => samples.setValue(name, value)}
            />
          </Field>
        );
      })}
    </View>
  );
}

export function TrialOutcomeView({ outcome }: { outcome: TrialOutcome }): JSX.Element {
  const translate = useTranslate();
  const { status, message, output, changedVariables } = outcome;
  if (status !== 'ok') {
    return (
      <Notice
        tone={status === 'failed' ? 'danger' : 'neutral'}
        message={message || translate('form.testStopped')}
      />
    );
  }
  const changes = Object.entries(changedVariables);
  const hasValues = output !== undefined || changes.length > 0;
  const hasNewMessage = message !== '' && message !== previewValue(output ?? '');
  return (
    <View aria-live="polite" className="gap-2">
      {typeof output === 'boolean' ? (
        <Text weight="semibold">{translate(output ? 'overlay.yes' : 'overlay.no')}</Text>
      ) : (
        output !== undefined && <ValueViewer value={output} />
      )}
      {changes.map(([name, value]) => (
        <View key={name} className="gap-1.5">
          <View className="flex-row">
            <VariableChip name={name} />
          </View>
          <ValueViewer value={value} />
        </View>
      ))}
      {(hasNewMessage || !hasValues) && (
        <Text selectable variant="caption" color="muted">
          {message || translate('form.noResult')}
        </Text>
      )}
    </View>
  );
}
