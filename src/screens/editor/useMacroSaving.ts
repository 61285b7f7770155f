import { useEffect, useRef, useState } from 'react';
import { useConfirm } from '../../components/ConfirmDialog';
import { useSnackbar } from '../../components/Snackbar';
import type { EditorStorage } from '../../editor/editor-storage';
import { hasUnsavedChanges } from '../../editor/editor-store';
import { findProblems, listInvalidSteps, type CheckEnvironment } from '../../editor/step-problems';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { getErrorMessage } from '../../i18n/user-error';
import type { Macro } from '../../macro/macro';
import { logWarning } from '../../runtime/run-alerts';
import { useEditor } from './editor-context';

export interface MacroSaving {
  /** Resolves to the stored macro, or to null when the user cancelled or saving failed. */
  saveMacro(): Promise<Macro | null>;
  /** Set while a save waits for a valid name. Call it with whether the user gave one. */
  resolveNaming: ((isNamed: boolean) => void) | null;
}

/** Takes over what another screen saved, such as breakpoints, unless there are unsaved changes. */
function useExternalChanges(): void {
  const { store } = useEditor();
  const { macroRepository } = useRuntime();
  useEffect(() => {
    async function loadChangedMacro(): Promise<void> {
      const macro = await macroRepository.findMacro(store.getState().baseMacro.id);
      const state = store.getState();
      if (macro && macro.updatedAt !== state.baseMacro.updatedAt && !hasUnsavedChanges(state)) {
        state.loadMacro(macro);
      }
    }
    return macroRepository.subscribeToChanges(() => void loadChangedMacro().catch(logWarning));
  }, [store, macroRepository]);
}

/** environment need not be current: it decides only warnings, which do not hold up a save. */
export function useMacroSaving(storage: EditorStorage, environment: CheckEnvironment): MacroSaving {
  const { store, commands } = useEditor();
  const { macroRepository, registry } = useRuntime();
  const translate = useTranslate();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const [naming, setNaming] = useState<{ resolve(isNamed: boolean): void } | null>(null);
  const isSavingRef = useRef(false);
  useExternalChanges();

  async function confirmInvalidSteps(): Promise<boolean> {
    const { tree } = store.getState().document;
    const problems = findProblems(tree, registry, environment);
    const invalidSteps = listInvalidSteps(tree, problems);
    const [first] = invalidSteps;
    if (!first) {
      return true;
    }
    const problem = problems.get(first.step.id)?.find(({ severity }) => severity === 'error');
    const isConfirmed = await confirm({
      title: translate('editor.invalid.title', { count: invalidSteps.length }),
      message: translate('editor.invalid.message', {
        stepNumber: first.stepNumber,
        problem: problem?.message ?? '',
      }),
      confirmLabel: translate('editor.invalid.saveAnyway'),
      cancelLabel: translate('editor.invalid.show'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      commands.revealStep(first.step.id);
    }
    return isConfirmed;
  }

  async function ensureValidName(): Promise<boolean> {
    const { document, baseMacro } = store.getState();
    try {
      await macroRepository.validateName(document.name, baseMacro.id);
      return true;
    } catch {
      const isNamed = await new Promise<boolean>((resolve) => setNaming({ resolve }));
      setNaming(null);
      return isNamed;
    }
  }

  async function saveMacro(): Promise<Macro | null> {
    const state = store.getState();
    if (!state.isNew && !hasUnsavedChanges(state)) {
      return state.baseMacro;
    }
    if (isSavingRef.current) {
      return null;
    }
    isSavingRef.current = true;
    try {
      const isValid = (await confirmInvalidSteps()) && (await ensureValidName());
      return isValid ? await storage.saveMacro(store) : null;
    } catch (error) {
      showSnackbar({ message: getErrorMessage(error) });
      return null;
    } finally {
      isSavingRef.current = false;
    }
  }

  return { saveMacro, resolveNaming: naming?.resolve ?? null };
}
