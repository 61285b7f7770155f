import { StackActions } from '@react-navigation/native';
import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { listDraftTriggerPermissions, type Assistant } from '../../ai/assistant/assistant';
import { countMissingValues, type MacroDraft } from '../../ai/assistant/macro-draft';
import { useSnackbar } from '../../components/Snackbar';
import { listRequiredPermissions } from '../../editor/check-environment';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { buildStepTree } from '../../macro/step-tree';
import { useRequestPermissions } from '../permissions/useRequestPermissions';

export interface DraftAcceptance {
  /** Asks for the macro's permissions, saves it and opens it in the editor. */
  acceptDraft(draft: MacroDraft): void;
  isAccepting: boolean;
}

export function useDraftAcceptance(assistant: Assistant, onSaved: () => void): DraftAcceptance {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const runCommand = useCommandRunner();
  const requestPermissions = useRequestPermissions();
  const { registry } = useRuntime();
  const [isAccepting, setIsAccepting] = useState(false);

  async function saveDraft(draft: MacroDraft): Promise<void> {
    await requestPermissions(
      uniq([
        ...draft.triggers.flatMap(listDraftTriggerPermissions),
        ...listRequiredPermissions(buildStepTree(draft.macro.graph), registry),
      ]),
    );
    const macro = await assistant.acceptDraft(draft);
    onSaved();
    navigation.dispatch(StackActions.replace('Editor', { macroId: macro.id }));
    const isComplete = countMissingValues(draft) === 0;
    showSnackbar({ message: translate(isComplete ? 'assistant.saved' : 'assistant.savedOff') });
  }

  return {
    isAccepting,
    acceptDraft(draft) {
      setIsAccepting(true);
      runCommand(() => saveDraft(draft).finally(() => setIsAccepting(false)));
    },
  };
}
