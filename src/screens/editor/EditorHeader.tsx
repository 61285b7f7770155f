import type { JSX } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { hasUnsavedChanges } from '../../editor/editor-store';
import { getStepEntries } from '../../editor/step-entries';
import { useTranslate } from '../../hooks/useTranslate';
import { useEditorState } from './editor-context';

/** In a narrower window, Save is an icon so that the macro's name stays readable. */
const MIN_WIDTH_FOR_SAVE_LABEL = 380;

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
  const { width, fontScale } = useWindowDimensions();
  const saveProps = {
    label: translate('common.save'),
    isDisabled: !isEdited && !state.isNew,
    onPress: onSave,
  };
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
          {width / fontScale < MIN_WIDTH_FOR_SAVE_LABEL ? (
            <IconButton icon="save" color="link" iconSize={20} {...saveProps} />
          ) : (
            <Button variant="plain" {...saveProps} />
          )}
        </>
      }
    />
  );
}
