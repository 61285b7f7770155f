import { xor } from 'es-toolkit';
import { useMemo } from 'react';
import { useSnackbar, type SnackbarOptions } from '../../components/Snackbar';
import { buildMacro, type EditorStore } from '../../editor/editor-store';
import {
  getPointAfter,
  getStepEntries,
  isErrorBlock,
  listEnclosingBlocks,
  type InsertionPoint,
} from '../../editor/step-entries';
import { clearStalePositions } from '../../editor/step-positions';
import { listScopeVariables } from '../../editor/step-scope';
import {
  cloneNodes,
  disconnectSteps,
  insertNodes,
  listOutermostNodes,
  moveSteps,
  removeSteps,
  updateSteps,
  wrapSteps,
} from '../../editor/tree-edits';
import { getOwnOutlets, type ActionDefinition } from '../../engine/action-definition';
import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/i18n';
import { getErrorMessage } from '../../i18n/user-error';
import { createStep, type Step } from '../../macro/macro';
import type { StepTree } from '../../macro/step-tree';
import type { Runtime } from '../../runtime/create-runtime';
import {
  useStepEditing,
  type StepDraft,
  type StepEditing,
  type StepEditingContext,
} from '../step-form/step-editing';
import type { ViewStore } from './editor-context';

type TreeEdit = (tree: StepTree) => StepTree;

/** The edits that both views offer. A refused edit shows its reason and changes nothing. */
export class StepCommands {
  constructor(
    private readonly store: EditorStore,
    private readonly viewStore: ViewStore,
    private readonly runtime: Runtime,
    private readonly stepEditing: StepEditing,
    private readonly showSnackbar: (options: SnackbarOptions) => void,
  ) {}

  /** Applies editTree as one undoable edit. Returns false when it was refused. */
  applyEdit(editTree: TreeEdit): boolean {
    const tree = this.previewEdit(editTree);
    if (tree) {
      this.store.getState().updateDocument({ tree });
    }
    return tree !== null;
  }

  async addStep(point: InsertionPoint): Promise<void> {
    const placeholder = this.createNewStep({ actionType: '', params: {} });
    const insertStep =
      (step: Step): TreeEdit =>
      (tree) =>
        insertNodes(tree, point, [{ step, blocks: {} }]);
    const preview = this.previewEdit(insertStep(placeholder));
    const draft =
      preview && (await this.stepEditing.addStep(this.buildContext(preview, placeholder.id)));
    if (draft && this.applyReordering(insertStep({ ...placeholder, ...draft }))) {
      this.revealStep(placeholder.id);
    }
  }

  async editStep(stepId: string): Promise<void> {
    const entry = getStepEntries(this.getTree()).get(stepId);
    if (!entry) {
      return;
    }
    const { step, blocks } = entry;
    if (!this.runtime.registry.has(step.actionType)) {
      this.openSheet('menu', [stepId]);
      return;
    }
    // An error block with steps implies the policy `else`, whatever is stored.
    const hasErrorSteps =
      !!blocks.else?.length &&
      isErrorBlock(step, 'else', this.runtime.registry) &&
      step.actionType !== 'catchError';
    const draft = await this.stepEditing.editStep(this.buildContext(this.getTree(), stepId), {
      actionType: step.actionType,
      params: hasErrorSteps ? { ...step.params, onError: 'else' } : step.params,
    });
    if (!draft || JSON.stringify(draft.params) === JSON.stringify(step.params)) {
      return;
    }
    const isErrorBlockRemoved = hasErrorSteps && draft.params.onError !== 'else';
    this.applyEdit((tree) => {
      const updatedTree = updateSteps(tree, [stepId], { params: draft.params });
      return isErrorBlockRemoved
        ? disconnectSteps(updatedTree, { anchorId: stepId, branch: 'else' })
        : updatedTree;
    });
    if (isErrorBlockRemoved) {
      this.offerUndo(translate('editor.errorBlockDetached'));
    }
  }

  moveSteps(stepIds: readonly string[], point: InsertionPoint): void {
    if (this.applyReordering((tree) => moveSteps(tree, stepIds, point))) {
      this.revealStep(stepIds[0]!);
    }
  }

  duplicateStep(stepId: string): void {
    const nodes = listOutermostNodes(this.getTree(), [stepId]);
    const copies = cloneNodes(nodes, this.store.getState().baseMacro.id, this.runtime.createId);
    if (
      copies[0] &&
      this.applyReordering((tree) => insertNodes(tree, getPointAfter(stepId), copies))
    ) {
      this.revealStep(copies[0].step.id);
    }
  }

  deleteSteps(stepIds: readonly string[]): void {
    const previousCount = getStepEntries(this.getTree()).size;
    this.applyEdit((tree) => removeSteps(tree, stepIds));
    const count = previousCount - getStepEntries(this.getTree()).size;
    this.offerUndo(translate('editor.deleted', { count }));
  }

  async wrapSteps(stepIds: readonly string[], action: ActionDefinition): Promise<void> {
    const wrapper = this.createNewStep({ actionType: action.type, params: {} });
    const wrapIn =
      (step: Step): TreeEdit =>
      (tree) =>
        wrapSteps(tree, stepIds, step, getOwnOutlets(action)[0]!);
    const preview = this.previewEdit(wrapIn(wrapper));
    if (!preview) {
      return;
    }
    const draft =
      Object.keys(action.params).length === 0
        ? wrapper
        : await this.stepEditing.editStep(this.buildContext(preview, wrapper.id), wrapper);
    if (draft && this.applyReordering(wrapIn({ ...wrapper, params: draft.params }))) {
      this.revealStep(wrapper.id);
    }
  }

  setStepFlags(
    stepIds: readonly string[],
    flags: Partial<Pick<Step, 'disabled' | 'breakpoint'>>,
  ): void {
    this.applyEdit((tree) => updateSteps(tree, stepIds, flags));
  }

  toggleCollapsed(stepId: string): void {
    this.viewStore.setState(({ collapsedIds }) => ({
      collapsedIds: new Set(xor([...collapsedIds], [stepId])),
    }));
  }

  toggleSelected(stepId: string): void {
    this.viewStore.setState(({ selectedIds }) => ({
      selectedIds: xor(selectedIds ?? [], [stepId]),
    }));
  }

  openSheet(type: 'menu' | 'move' | 'wrap' | 'copy', stepIds: readonly string[]): void {
    this.viewStore.setState({ sheet: { type, stepIds } });
  }

  requestRecheck(): void {
    this.viewStore.setState(({ recheckCount }) => ({ recheckCount: recheckCount + 1 }));
  }

  /** Expands the blocks around the step and scrolls to it. */
  revealStep(stepId: string): void {
    const entry = getStepEntries(this.getTree()).get(stepId);
    const ownerIds = entry ? listEnclosingBlocks(entry).map((block) => block.entry.step.id) : [];
    this.viewStore.setState(({ collapsedIds }) => ({
      collapsedIds: new Set([...collapsedIds].filter((id) => !ownerIds.includes(id))),
      revealRequest: { stepId },
    }));
  }

  private getTree(): StepTree {
    return this.store.getState().document.tree;
  }

  private previewEdit(editTree: TreeEdit): StepTree | null {
    try {
      return editTree(this.getTree());
    } catch (error) {
      this.runtime.platform.haptics.playFeedback('reject');
      this.showSnackbar({ message: getErrorMessage(error) });
      return null;
    }
  }

  private applyReordering(editTree: TreeEdit): boolean {
    return this.applyEdit((tree) => clearStalePositions(tree, editTree(tree)));
  }

  /** The snackbar's Undo reverts the latest edit, together with any made while it was shown. */
  private offerUndo(message: string): void {
    const previousDocument = this.store.getState().undoStack.at(-1)!;
    const onUndo = (): void => {
      while (this.store.getState().undoStack.includes(previousDocument)) {
        this.store.getState().undo();
      }
    };
    this.showSnackbar({ message, onUndo });
  }

  private createNewStep(draft: StepDraft): Step {
    const macroId = this.store.getState().baseMacro.id;
    return createStep({ id: this.runtime.createId(), macroId, ...draft });
  }

  private buildContext(tree: StepTree, stepId: string): StepEditingContext {
    const { baseMacro, document } = this.store.getState();
    const entries = getStepEntries(tree);
    const entry = entries.get(stepId)!;
    return {
      macro: buildMacro(baseMacro, document),
      variables: listScopeVariables(
        tree,
        entry,
        this.runtime.registry,
        this.runtime.triggers.service.getDeclaredFields(baseMacro.id),
      ),
      stepNumber: entry.stepNumber,
      previousActionType: entries.get(entry.incomingPoint?.anchorId ?? '')?.step.actionType,
    };
  }
}

export function useStepCommands(store: EditorStore, viewStore: ViewStore): StepCommands {
  const runtime = useRuntime();
  const stepEditing = useStepEditing();
  const showSnackbar = useSnackbar();
  return useMemo(
    () => new StepCommands(store, viewStore, runtime, stepEditing, showSnackbar),
    [store, viewStore, runtime, stepEditing, showSnackbar],
  );
}
