import type { JSX } from 'react';
import { ActionMenu, type MenuItem } from '../../components/ActionMenu';
import { useConfirm } from '../../components/ConfirmDialog';
import { useSnackbar } from '../../components/Snackbar';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { MacroSummary } from '../../storage/macro-repository';
import { useFileTransfer } from '../import/useFileTransfer';

export interface MacroMenuProps {
  macro: MacroSummary;
  onClose: () => void;
}

export function MacroMenu({ macro, onClose }: MacroMenuProps): JSX.Element {
  const { id: macroId, name } = macro;
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const runCommand = useCommandRunner();
  const { shareMacro } = useFileTransfer();

  async function runMacro(): Promise<void> {
    const triggerData = await runtime.triggers.samples.loadMacroSample(macroId);
    const { isDropped } = await runtime.library.startMacro(macroId, { triggerData });
    if (isDropped) {
      showSnackbar({ message: translate('error.macroQueueFull', { name }) });
    }
  }

  async function duplicateMacro(): Promise<void> {
    const copy = await runtime.library.duplicateMacro(macroId);
    showSnackbar({
      message: translate('macros.duplicated', { name: copy.name }),
      action: {
        label: translate('common.edit'),
        onPress: () => navigation.navigate('Editor', { macroId: copy.id }),
      },
    });
  }

  async function deleteMacro(): Promise<void> {
    const callerNames = await runtime.library.listCallerNames(macroId);
    const callerWarning =
      callerNames.length > 0
        ? `\n\n${translate('macros.delete.callers', { names: callerNames.slice(0, 5).join(', '), count: callerNames.length })}`
        : '';
    const isConfirmed = await confirm({
      title: translate('macros.delete.title', { name }),
      message: translate('macros.delete.message') + callerWarning,
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runtime.deleteMacro(macroId);
      showSnackbar({ message: translate('macros.deleted', { name }) });
    }
  }

  const items: MenuItem[] = [
    {
      label: translate('macros.run'),
      icon: 'play',
      isDisabled: macro.stepCount === 0,
      onPress: () => runCommand(runMacro),
    },
    {
      label: translate('macros.showLogs'),
      icon: 'scroll-text',
      onPress: () => navigation.navigate('Tabs', { screen: 'Logs', params: { macroId } }),
    },
    {
      label: translate('macros.duplicate'),
      icon: 'copy',
      onPress: () => runCommand(duplicateMacro),
    },
    { label: translate('macros.export'), icon: 'share-2', onPress: () => shareMacro(macroId) },
    {
      label: translate('common.delete'),
      icon: 'trash',
      isDestructive: true,
      onPress: () => runCommand(deleteMacro),
    },
  ];
  return (
    <ActionMenu
      isOpen
      onClose={onClose}
      title={name}
      subtitle={translate('macros.stepCount', { count: macro.stepCount })}
      items={items}
    />
  );
}
