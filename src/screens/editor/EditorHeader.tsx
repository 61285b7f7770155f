import type { JSX } from 'react';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { hasUnsavedChanges } from '../../editor/editor-store';
import { getStepEntries } from '../../editor/step-entries';
import { useTranslate } from '../../hooks/useTranslate';
import { useEditorState } from './editor-context';

export interface EditorHeaderProps {
  onTitlePress: () => void;
  onSave: () => void;
}

export function EditorHeader({ onTitlePress, onSave }: EditorHeaderProps): JSX.Element {
  const translate = useTranslate();
  const state = useEditorState((current) => current);
  const { name, tree } = state.document;
  const isEdited = hasUnsavedChanges(state);
  const stepCount = translate(isEdited ? 'editor.editedStepCount' : 'editor.stepCount', {
    count: getStepEntries(tree).size,
  });
  return (
    <Header
      title={name || translate('editor.newMacro')}
      subtitle={name ? stepCount : translate('editor.tapToName')}
      onTitlePress={onTitlePress}
      actions={
        <>
          <IconButton
            icon="undo-2"
            label={translate('common.undo')}
            iconSize={20}
            isDisabled={state.undoStack.length === 0}
            onPress={state.undo}
          />
          <IconButton
            icon="redo-2"
            label={translate('editor.redo')}
            iconSize={20}
            isDisabled={state.redoStack.length === 0}
            onPress={state.redo}
          />
          <Button
            label={translate('common.save')}
            variant="plain"
            isDisabled={!isEdited && !state.isNew}
            onPress={onSave}
          />
        </>
      }
    />
  );
}
