import type { JSX } from 'react';
import { ListRow } from '../../components/ListRow';
import { useTranslate } from '../../hooks/useTranslate';
import { useFileTransfer } from '../import/useFileTransfer';
import { SettingsSection, type SectionProps } from './SettingsSection';

export function BackupSection(props: SectionProps): JSX.Element {
  const translate = useTranslate();
  const { saveBackup, shareBackup, importFile } = useFileTransfer();
  return (
    <SettingsSection
      {...props}
      icon="archive"
      color="teal"
      title={translate('settings.backup')}
      summary={translate('export.saveBackupHint')}
    >
      <ListRow
        icon="save"
        title={translate('export.saveBackup')}
        subtitle={translate('settings.backup.saveHint')}
        onPress={saveBackup}
      />
      <ListRow
        icon="share-2"
        title={translate('settings.backup.share')}
        subtitle={translate('settings.backup.shareHint')}
        onPress={shareBackup}
      />
      <ListRow
        icon="download"
        title={translate('settings.backup.restore')}
        subtitle={translate('settings.backup.restoreHint')}
        onPress={importFile}
      />
    </SettingsSection>
  );
}
