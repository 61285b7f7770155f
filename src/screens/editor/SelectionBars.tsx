import type { JSX } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { ToolbarButton } from '../../components/ToolbarButton';
import { getStepEntries } from '../../editor/step-entries';
import { useTranslate } from '../../hooks/useTranslate';
import { useEditor, useEditorState, useViewState } from './editor-context';

export function SelectionHeader(): JSX.Element {
  const translate = useTranslate();
  const { viewStore } = useEditor();
  const entries = useEditorState((state) => getStepEntries(state.document.tree));
  const count = useViewState((state) => state.selectedIds?.length ?? 0);
  return (
    <Header
      variant="close"
      title={translate('editor.selection.title', { count })}
      onBack={() => viewStore.setState({ selectedIds: null })}
      actions={
        <Button
          label={translate('editor.selection.all')}
          variant="plain"
          onPress={() => viewStore.setState({ selectedIds: [...entries.keys()] })}
        />
      }
    />
  );
}

export function SelectionToolbar(): JSX.Element {
  const translate = useTranslate();
  const { viewStore, commands } = useEditor();
  const entries = useEditorState((state) => getStepEntries(state.document.tree));
  const stepIds = useViewState((state) => state.selectedIds) ?? [];
  const isDisabled = stepIds.length === 0;
  const areAllOff = !isDisabled && stepIds.every((id) => entries.get(id)?.step.disabled);

  function deleteSelection(): void {
    viewStore.setState({ selectedIds: null });
    commands.deleteSteps(stepIds);
  }

  return (
    <View className="flex-1 flex-row justify-between">
      <ToolbarButton
        icon="arrow-down-up"
        label={translate('editor.selection.move')}
        isDisabled={isDisabled}
        onPress={() => commands.openSheet('move', stepIds)}
      />
      <ToolbarButton
        icon="copy"
        label={translate('editor.selection.copy')}
        isDisabled={isDisabled}
        onPress={() => commands.openSheet('copy', stepIds)}
      />
      <ToolbarButton
        icon="brackets"
        label={translate('editor.selection.wrap')}
        isDisabled={isDisabled}
        onPress={() => commands.openSheet('wrap', stepIds)}
      />
      <ToolbarButton
        icon={areAllOff ? 'eye' : 'eye-off'}
        label={translate(areAllOff ? 'editor.menu.enable' : 'editor.menu.disable')}
        isDisabled={isDisabled}
        onPress={() => commands.setStepFlags(stepIds, { disabled: !areAllOff })}
      />
      <ToolbarButton
        icon="trash"
        label={translate('common.delete')}
        isDisabled={isDisabled}
        onPress={deleteSelection}
      />
    </View>
  );
}
