import { useCallback, useState, type JSX } from 'react';
import { useStore } from 'zustand';
import { AsyncContent } from '../../components/AsyncContent';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { Sheet } from '../../components/Sheet';
import { useSnackbar } from '../../components/Snackbar';
import { Text } from '../../components/Text';
import { ValueViewer } from '../../components/values/ValueViewer';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { InboxEntry } from '../../server/lan/lan-inbox';

function VariableSheet({ entry, onClose }: { entry: InboxEntry; onClose(): void }): JSX.Element {
  const translate = useTranslate();
  const runCommand = useCommandRunner();
  const showSnackbar = useSnackbar();
  const { server, globals } = useRuntime();
  const { id, name, deviceName } = entry;
  const content = useAsyncData(
    useCallback(async () => ({ value: await server.inbox.readVariable(id) }), [server, id]),
  );
  const isReplacing = globals.store.findValue(name) !== undefined;

  async function acceptVariable(): Promise<void> {
    await server.inbox.acceptVariable(entry);
    onClose();
    showSnackbar({ message: translate('lan.inbox.saved', { name }) });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={name}
      subtitle={translate('lan.inbox.variable', { name: deviceName })}
      footer={
        <Button
          label={translate(isReplacing ? 'lan.inbox.replace' : 'common.save')}
          onPress={() => runCommand(acceptVariable)}
          className="flex-1"
        />
      }
    >
      {isReplacing && (
        <Notice tone="warning" message={translate('lan.inbox.replaceWarning', { name })} />
      )}
      <AsyncContent state={content}>{({ value }) => <ValueViewer value={value} />}</AsyncContent>
    </Sheet>
  );
}

/** The received macros and variables. */
export function InboxList(): JSX.Element | null {
  const translate = useTranslate();
  const runCommand = useCommandRunner();
  const confirm = useConfirm();
  const navigation = useAppNavigation();
  const { server, macroRepository } = useRuntime();
  const { inbox } = server;
  const { entries } = useStore(inbox.state);
  const [variableEntry, setVariableEntry] = useState<InboxEntry | null>(null);

  /** The entry stays when the user leaves the review without importing. */
  async function reviewMacro({ id }: InboxEntry): Promise<void> {
    const countMacros = async (): Promise<number> => (await macroRepository.listSummaries()).length;
    const previousMacroCount = await countMacros();
    navigation.navigate('Import', { text: await inbox.readContent(id) });
    await new Promise<void>((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
    });
    if ((await countMacros()) > previousMacroCount) {
      await inbox.deleteEntry(id);
    }
  }

  async function reviewEntry(entry: InboxEntry): Promise<void> {
    if (entry.kind === 'macro') {
      await reviewMacro(entry);
    } else {
      setVariableEntry(entry);
    }
  }

  async function discardEntry({ id, name }: InboxEntry): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('lan.inbox.discardTitle', { name }),
      message: translate('lan.inbox.discardMessage'),
      confirmLabel: translate('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await inbox.deleteEntry(id);
    }
  }

  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={translate('lan.inbox')} />
      <RowGroup>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            icon={entry.kind === 'macro' ? 'workflow' : 'braces'}
            tileColor={entry.kind === 'macro' ? 'blue' : 'orange'}
            title={entry.name}
            subtitle={translate(`lan.inbox.${entry.kind}`, { name: entry.deviceName })}
            accessibilityLabel={translate('lan.inbox.reviewItem', { name: entry.name })}
            onPress={() => runCommand(() => reviewEntry(entry))}
            action={
              <IconButton
                icon="x"
                color="muted"
                iconSize={18}
                label={translate('lan.inbox.discardItem', { name: entry.name })}
                onPress={() => runCommand(() => discardEntry(entry))}
                className="-mr-3"
              />
            }
          >
            <Text variant="caption" weight="semibold" color="link" className="pt-0.5">
              {translate('lan.inbox.review')}
            </Text>
          </ListRow>
        ))}
      </RowGroup>
      {variableEntry && (
        <VariableSheet entry={variableEntry} onClose={() => setVariableEntry(null)} />
      )}
    </>
  );
}
