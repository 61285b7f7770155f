import { useState, type JSX } from 'react';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { RowContent } from '../../components/RowGroup';
import { useSnackbar } from '../../components/Snackbar';
import { TextField } from '../../components/TextField';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { LOG_RETENTION_DAYS } from '../../storage/settings-store';
import { SettingsSection, type SectionProps } from './SettingsSection';
import { useSetting } from './useSetting';

/** Later than any run's start, also one that was logged while the clock was wrong. */
const END_OF_TIME = '9999-12-31T23:59:59.999Z';

// Saved by a button: saving each keystroke would purge at "3" on the way to "30".
function RetentionField(): JSX.Element {
  const translate = useTranslate();
  const confirm = useConfirm();
  const [savedDayCount, saveDayCount] = useSetting('logRetentionDays');
  const [text, setText] = useState(String(savedDayCount));
  const { min, max } = LOG_RETENTION_DAYS;
  const dayCount = Number(text);
  const isValid = Number.isInteger(dayCount) && dayCount >= min && dayCount <= max;

  async function saveRetention(): Promise<void> {
    const isConfirmed =
      dayCount > savedDayCount ||
      (await confirm({
        title: translate('settings.retention.confirmTitle', { count: dayCount }),
        message: translate('settings.retention.confirmMessage'),
        confirmLabel: translate('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      saveDayCount(dayCount);
    }
  }

  return (
    <RowContent>
      <TextField
        label={translate('settings.retention.label')}
        suffix={translate('settings.retention.unit')}
        hint={translate('settings.retention.hint', { min, max })}
        error={isValid ? undefined : translate('error.numberOutOfRange', { min, max })}
        inputMode="numeric"
        value={text}
        onChangeText={setText}
      />
      {isValid && dayCount !== savedDayCount && (
        <Button label={translate('common.save')} onPress={() => void saveRetention()} />
      )}
    </RowContent>
  );
}

export function LogsSection(props: SectionProps): JSX.Element {
  const translate = useTranslate();
  const { runRepository } = useRuntime();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const runCommand = useCommandRunner();
  const [dayCount] = useSetting('logRetentionDays');

  async function clearLogs(): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('settings.clearLogs.confirmTitle'),
      message: translate('settings.clearLogs.confirmMessage'),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runRepository.deleteRunsBefore(END_OF_TIME);
      showSnackbar({ message: translate('settings.clearLogs.done') });
    }
  }

  return (
    <SettingsSection
      {...props}
      icon="rotate-ccw-clock"
      color="amber"
      title={translate('settings.logs')}
      summary={translate('settings.retention.summary', { count: dayCount })}
    >
      <RetentionField />
      <ListRow
        icon="trash"
        title={translate('settings.clearLogs')}
        titleColor="danger"
        onPress={() => runCommand(clearLogs)}
      />
    </SettingsSection>
  );
}
