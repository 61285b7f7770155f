import { useState, type JSX } from 'react';
import { ActionMenu } from '../../components/ActionMenu';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslate } from '../../hooks/useTranslate';
import { useFileTransfer } from '../import/useFileTransfer';

export function HeaderActions({ hasMacros }: { hasMacros: boolean }): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const { importFile, saveBackup } = useFileTransfer();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      {hasMacros && (
        <IconButton
          icon="sparkles"
          label={translate('assistant.title')}
          onPress={() => navigation.navigate('Assistant')}
        />
      )}
      <IconButton
        icon="ellipsis-vertical"
        label={translate('common.moreOptions')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={translate('tabs.macros')}
        items={[
          {
            label: translate('templates.start'),
            description: translate('templates.startHint'),
            icon: 'layout-template',
            onPress: () => navigation.navigate('Templates'),
          },
          {
            label: translate('macros.importFile'),
            description: translate('macros.importFileHint'),
            icon: 'download',
            onPress: importFile,
          },
          {
            label: translate('export.saveBackup'),
            description: translate('export.saveBackupHint'),
            icon: 'archive',
            isDisabled: !hasMacros,
            onPress: saveBackup,
          },
        ]}
      />
    </>
  );
}
