import { useState, type JSX } from 'react';
import type { PathSettings } from '../../actions/params/path-params';
import { Button } from '../../components/Button';
import { Divider } from '../../components/RowGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useSnackbar } from '../../components/Snackbar';
import { getFileName, getParentPath, joinPath, sanitizeFileName } from '../../files/user-path';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { getErrorMessage } from '../../i18n/user-error';
import { DirectoryList } from './DirectoryList';
import { LocationList } from './LocationList';

export interface FileBrowserSheetProps {
  settings: PathSettings;
  /** The name that a file to write keeps when the user chooses only its directory. */
  fileName?: string;
  onSelect: (path: string) => void;
  onClose: () => void;
}

/** Mount it while it is open. It starts at the list of locations. */
export function FileBrowserSheet({
  settings,
  fileName,
  onSelect,
  onClose,
}: FileBrowserSheetProps): JSX.Element {
  const translate = useTranslate();
  const showSnackbar = useSnackbar();
  const { files, platform } = useRuntime();
  const [path, setPath] = useState<string>();
  const [isImporting, setIsImporting] = useState(false);
  const { target = 'file', access = 'read', extensions } = settings;
  const isRoot = path === '' || (path?.startsWith('/') && getParentPath(path) === '');

  function selectPath(selectedPath: string): void {
    onSelect(selectedPath || '.');
    onClose();
  }

  function importFile(directoryPath: string): void {
    setIsImporting(true);
    files
      .withFiles(async (writer) => {
        const localPath = await writer.createTemporaryPath();
        const name = await platform.filePicker.pickFile(['*/*'], localPath);
        if (name !== null) {
          const importPath = joinPath(directoryPath, sanitizeFileName(name));
          selectPath(await writer.commitFile(localPath, importPath, 'keepBoth'));
        }
      })
      .catch((error: unknown) => showSnackbar({ message: getErrorMessage(error) }))
      .finally(() => setIsImporting(false));
  }

  function renderFooter(directoryPath: string): JSX.Element {
    if (target === 'file' && access === 'read') {
      return (
        <Button
          icon="import"
          label={translate('files.browser.import')}
          isBusy={isImporting}
          onPress={() => importFile(directoryPath)}
          className="flex-1"
        />
      );
    }
    const name =
      fileName || [translate('files.browser.newFile'), extensions?.[0]].filter(Boolean).join('.');
    const filePath = directoryPath === '' ? name : `${directoryPath}/${name}`;
    return (
      <Button
        label={translate(
          target === 'file' ? 'files.browser.saveHere' : 'files.browser.useDirectory',
        )}
        onPress={() => selectPath(target === 'file' ? filePath : directoryPath)}
        className="flex-1"
      />
    );
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      body="fixed"
      title={
        path === undefined
          ? translate(`files.browser.title.${target}`)
          : getFileName(path) || translate('files.appFiles')
      }
      subtitle={isRoot ? undefined : path}
      footer={path !== undefined && renderFooter(path)}
    >
      {path === undefined ? (
        <LocationList onOpen={setPath} />
      ) : (
        <>
          <ListRow
            icon="corner-left-up"
            titleColor="link"
            title={translate(isRoot ? 'files.browser.allLocations' : 'files.browser.goUp')}
            onPress={() => setPath(isRoot ? undefined : getParentPath(path))}
          />
          <Divider />
          <DirectoryList
            key={path}
            path={path}
            settings={settings}
            onPress={(info) => (info.isDirectory ? setPath(info.path) : selectPath(info.path))}
          />
        </>
      )}
    </Sheet>
  );
}
