import { usePreventRemove } from '@react-navigation/native';
import { debounce } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useConfirm } from '../../components/ConfirmDialog';
import { useSnackbar } from '../../components/Snackbar';
import type { EditorStorage } from '../../editor/editor-storage';
import { hasUnsavedChanges } from '../../editor/editor-store';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslate } from '../../hooks/useTranslate';
import { getErrorMessage } from '../../i18n/user-error';
import { useEditor, useEditorState, useViewState } from './editor-context';

const DRAFT_DELAY_MS = 300;

/**
 * Keeps unsaved changes in a draft, and asks before leaving the screen discards them. It is a
 * component rather than a hook so that its subscriptions do not render the whole editor again.
 */
export function UnsavedChangesGuard({ storage }: { storage: EditorStorage }): null {
  const { store, viewStore } = useEditor();
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const isEdited = useEditorState(hasUnsavedChanges);
  const isSelecting = useViewState((state) => state.selectedIds !== null);

  const saveDraft = useMemo(
    () =>
      debounce(() => {
        storage.saveDraft(store.getState()).catch((error: unknown) =>
          showSnackbar({
            message: translate('editor.draft.failed', { message: getErrorMessage(error) }),
          }),
        );
      }, DRAFT_DELAY_MS),
    [storage, store, showSnackbar, translate],
  );

  useEffect(() => {
    const unsubscribe = store.subscribe(() => saveDraft());
    // The timer of the debounce stalls once the app is in the background.
    const subscription = AppState.addEventListener('change', () => saveDraft.flush());
    return () => {
      unsubscribe();
      subscription.remove();
      saveDraft.flush();
    };
  }, [store, saveDraft]);

  usePreventRemove(isEdited || isSelecting, async ({ data }) => {
    if (isSelecting) {
      viewStore.setState({ selectedIds: null });
      return;
    }
    const isConfirmed = await confirm({
      title: translate('editor.discard.title'),
      message: translate('editor.discard.message'),
      confirmLabel: translate('common.discard'),
      cancelLabel: translate('editor.discard.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      store.getState().loadMacro(store.getState().baseMacro);
      saveDraft.flush();
      navigation.dispatch(data.action);
    }
  });
  return null;
}
