import type { JSX } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionHeading } from '../../components/SectionHeading';
import { Sheet } from '../../components/Sheet';
import { StepSentence } from '../../components/StepSentence';
import { StepTile } from '../../components/StepTile';
import { Text } from '../../components/Text';
import { buildVariableSnapshot } from '../../engine/run-log-writer';
import { useTranslate } from '../../hooks/useTranslate';
import { formatDuration, formatTime } from '../../i18n/format';
import type { RunLog, RunStepLog } from '../../macro/run';
import { NamedValue } from './NamedValue';
import { useOpenEditor } from './useOpenEditor';

export interface EntrySheetProps {
  log: RunLog;
  entry: RunStepLog;
  timeZone: string;
  onClose: () => void;
}

/** One executed step, with its whole message and the variables as it left them. */
export function EntrySheet({ log, entry, timeZone, onClose }: EntrySheetProps): JSX.Element {
  const translate = useTranslate();
  const openEditor = useOpenEditor();
  const { macroId, stepId, stepNumber, actionType, sentence } = entry.step;
  const variables = buildVariableSnapshot(log, entry.entryIndex);
  const changedNames = entry.changes.map(({ name }) => name);
  const facts = [
    translate(`logs.result.${entry.result}`),
    formatTime(entry.startedAtMs, { timeZone, precision: 'milliseconds' }),
    formatDuration(entry.durationMs),
  ];

  function editStep(): void {
    onClose();
    openEditor({ macroId, stepId });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={translate('logs.step', { stepNumber })}
      subtitle={facts.join(' · ')}
      footer={
        <Button
          variant="soft"
          icon="pencil"
          label={translate('logs.editStep')}
          onPress={editStep}
          className="flex-1"
        />
      }
    >
      <View className="flex-row items-center gap-3">
        <StepTile actionType={actionType} />
        <View className="flex-1">
          <StepSentence parts={sentence} />
        </View>
      </View>
      {entry.message ? (
        <Text selectable color={entry.result === 'fail' ? 'danger' : 'text'}>
          {entry.message}
        </Text>
      ) : null}
      <SectionHeading title={translate('logs.variablesAfter')} />
      {variables.length === 0 && <Text color="muted">{translate('logs.noVariables')}</Text>}
      {variables.map(({ name, preview, isGlobal }) => (
        <NamedValue
          key={name}
          name={name}
          preview={preview}
          note={[
            isGlobal && translate('logs.global'),
            changedNames.includes(name) && translate('logs.changedHere'),
          ]
            .filter(Boolean)
            .join(' · ')}
        />
      ))}
    </Sheet>
  );
}
