import { useCallback, type JSX } from 'react';
import { AsyncContent } from '../../components/AsyncContent';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useSnackbar } from '../../components/Snackbar';
import { Text } from '../../components/Text';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { getErrorMessage } from '../../i18n/user-error';
import type { DirectoryGrant } from '../../platform/files';
import { ScrollView, View } from 'react-native';

/** The app's files and the granted directories, with the means to grant and remove them. */
export function LocationList({ onOpen }: { onOpen: (path: string) => void }): JSX.Element {
  const translate = useTranslate();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { files, platform } = useRuntime();
  const grants = useAsyncData(useCallback(() => files.grants.listGrants(), [files]));
  const showError = (error: unknown): void => showSnackbar({ message: getErrorMessage(error) });

  async function addDirectory(): Promise<void> {
    const grant = await platform.filePicker.pickDirectory();
    if (grant) {
      onOpen(`/${(await files.grants.saveGrant(grant)).name}`);
    }
  }

  async function removeGrant({ name, root }: DirectoryGrant): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('files.browser.removeTitle', { name }),
      message: translate('files.browser.removeMessage'),
      confirmLabel: translate('files.browser.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await platform.filePicker.releaseDirectory(root);
      await files.grants.deleteGrant(name);
      grants.reload();
    }
  }

  return (
    <AsyncContent state={grants}>
      {(grantList) => (
        <>
          <ScrollView>
            <ListRow
              icon="smartphone"
              tileColor="brown"
              title={translate('files.appFiles')}
              subtitle={translate('files.browser.appFilesHint')}
              hasChevron
              onPress={() => onOpen('')}
            />
            {grantList.map((grant) => (
              <ListRow
                key={grant.name}
                icon="folder"
                tileColor="brown"
                title={grant.name}
                subtitle={translate('files.browser.grantHint')}
                onPress={() => onOpen(`/${grant.name}`)}
                action={
                  <IconButton
                    icon="x"
                    color="muted"
                    iconSize={20}
                    label={translate('files.browser.remove', { name: grant.name })}
                    onPress={() => void removeGrant(grant).catch(showError)}
                    className="-mr-3.5"
                  />
                }
              />
            ))}
            <Text variant="caption" color="muted" className="px-4 py-3">
              {translate('files.browser.addHint')}
            </Text>
          </ScrollView>
          <View className="px-4 pb-1 pt-2">
            <Button
              icon="folder-plus"
              label={translate('files.browser.add')}
              onPress={() => void addDirectory().catch(showError)}
            />
          </View>
        </>
      )}
    </AsyncContent>
  );
}
