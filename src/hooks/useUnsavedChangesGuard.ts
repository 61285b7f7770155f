import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../components/ConfirmDialog';
import { useAppNavigation } from './useAppNavigation';
import { useTranslate } from './useTranslate';

/** Returns a function that asks whether to discard unsaved changes. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const translate = useTranslate();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: translate('form.discardTitle'),
      message: translate('form.discardMessage'),
      confirmLabel: translate('common.discard'),
      cancelLabel: translate('form.keepEditing'),
      isDestructive: true,
    });
}

/** Asks before the screen closes with changes. Call the returned function once they are saved. */
export function useUnsavedChangesGuard(hasChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isReleased = useRef(false);
  usePreventRemove(hasChanges, async ({ data }) => {
    if (isReleased.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  return () => {
    isReleased.current = true;
  };
}
