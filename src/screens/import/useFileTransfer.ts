import { useEffect } from 'react';
import { useSnackbar } from '../../components/Snackbar';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { MacroExport } from '../../library/macro-export';

export interface FileTransfer {
  importFile(): void;
  shareMacro(macroId: string): void;
  shareBackup(): void;
  saveBackup(): void;
}

export function useFileTransfer(): FileTransfer {
  const { library, platform } = useRuntime();
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const runCommand = useCommandRunner();

  function reportRedactions({ redactedNames }: MacroExport): void {
    const [name] = redactedNames;
    if (name !== undefined) {
      showSnackbar({
        message: translate('export.redacted', { name, count: redactedNames.length }),
      });
    }
  }

  async function shareExport(macroExport: MacroExport): Promise<void> {
    await platform.sharing.shareTextFile(macroExport);
    reportRedactions(macroExport);
  }

  return {
    importFile: () =>
      runCommand(async () => {
        const uri = await platform.documents.pickDocument();
        if (uri !== null) {
          navigation.navigate('Import', { uri });
        }
      }),
    shareMacro: (macroId) => runCommand(() => library.exportMacro(macroId).then(shareExport)),
    shareBackup: () => runCommand(() => library.exportBackup().then(shareExport)),
    saveBackup: () =>
      runCommand(async () => {
        const backup = await library.exportBackup();
        if (await platform.documents.saveTextFile(backup)) {
          showSnackbar({ message: translate('export.saved', { count: backup.macroCount }) });
          reportRedactions(backup);
        }
      }),
  };
}

/** Opens the import review for each file that another app sends through "Open with". */
export function useOpenedDocuments(): void {
  const { documents } = useRuntime().platform;
  const navigation = useAppNavigation();
  useEffect(
    () => documents.subscribeToOpenedDocuments((uri) => navigation.navigate('Import', { uri })),
    [documents, navigation],
  );
}
