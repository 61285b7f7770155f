import { partition } from 'es-toolkit';
import { useCallback, type JSX } from 'react';
import { FlatList } from 'react-native';
import type { PathSettings } from '../../actions/params/path-params';
import { AsyncContent } from '../../components/AsyncContent';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import type { FileInfo, FileReader } from '../../files/file-reader';
import { searchEntries, sortEntries } from '../../files/file-search';
import { splitFileName } from '../../files/user-path';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { formatByteSize, formatDateTime } from '../../i18n/format';
import type { IconName } from '../../theme/tokens';

const ICONS_BY_EXTENSION: [RegExp, IconName][] = [
  [/\.(png|jpe?g|webp|gif)$/i, 'file-image'],
  [/\.(csv|tsv|xlsx?|ods)$/i, 'file-spreadsheet'],
  [/\.(txt|docx|pdf|md)$/i, 'file-text'],
  [/\.zip$/i, 'file-archive'],
];

export interface DirectoryListProps {
  path: string;
  settings: PathSettings;
  onPress: (info: FileInfo) => void;
}

async function listChoices(files: FileReader, path: string, settings: PathSettings) {
  const infos = sortEntries(await searchEntries(files, { path, isRecursive: false }), 'name');
  const [directories, otherFiles] = partition(infos, ({ isDirectory }) => isDirectory);
  const isChoice = ({ name }: FileInfo): boolean =>
    settings.target !== 'directory' &&
    (settings.extensions?.includes(splitFileName(name).extension.toLowerCase()) ?? true);
  return [...directories, ...otherFiles.filter(isChoice)];
}

export function DirectoryList({ path, settings, onPress }: DirectoryListProps): JSX.Element {
  const translate = useTranslate();
  const { files } = useRuntime();
  const { nowMs, timeZone } = useCurrentTime();
  const entries = useAsyncData(
    useCallback(
      () => files.withFiles((reader) => listChoices(reader, path, settings)),
      [files, path, settings],
    ),
  );
  const emptyKind = settings.target === 'directory' ? 'noDirectories' : 'noFiles';

  function renderEntry({ item }: { item: FileInfo }): JSX.Element {
    const { name, isDirectory, sizeBytes, modifiedAtMs } = item;
    const fileIcon = ICONS_BY_EXTENSION.find(([pattern]) => pattern.test(name))?.[1] ?? 'file';
    const details = `${formatByteSize(sizeBytes)} · ${formatDateTime(modifiedAtMs, nowMs, { timeZone })}`;
    return (
      <ListRow
        icon={isDirectory ? 'folder' : fileIcon}
        tileColor={isDirectory ? 'brown' : 'slate'}
        title={name}
        subtitle={isDirectory ? undefined : details}
        hasChevron={isDirectory}
        onPress={() => onPress(item)}
      />
    );
  }

  return (
    <AsyncContent state={entries}>
      {(infos) => (
        <FlatList
          data={infos}
          keyExtractor={(info) => info.path}
          renderItem={renderEntry}
          contentContainerStyle={{ flexGrow: 1 }}
          ListEmptyComponent={
            <EmptyState
              icon="folder-open"
              title={translate(`files.browser.${emptyKind}`)}
              message={translate(`files.browser.${emptyKind}Hint`)}
            />
          }
        />
      )}
    </AsyncContent>
  );
}
