import { UserError } from '../i18n/user-error';
import { createEmptyMacro, type Macro } from '../macro/macro';
import { buildStepGraph, buildStepTree, type StepNode } from '../macro/step-tree';
import type { CoreServices } from '../runtime/core-services';
import { DocumentCollection } from '../storage/document-collection';
import {
  buildMacro,
  createDocument,
  createEditorStore,
  hasUnsavedChanges,
  type EditorState,
  type EditorStore,
} from './editor-store';
import { getEndPoint } from './step-entries';
import { cloneNodes, insertNodes } from './tree-edits';

/** The draft of a macro that was never saved has no row to belong to. */
const NEW_MACRO_KEY = 'new';

function getDraftKey({ isNew, baseMacro }: EditorState): string {
  return isNew ? NEW_MACRO_KEY : baseMacro.id;
}

/** Loads and saves what the editor shows, and the drafts that outlive the process. */
export class EditorStorage {
  private readonly drafts: DocumentCollection<Macro>;

  constructor(private readonly core: CoreServices) {
    this.drafts = new DocumentCollection(core.platform.database, 'drafts');
  }

  /** A draft is applied as the first edit. Resolves to null when macroId does not exist. */
  async openMacro(macroId?: string): Promise<EditorStore | null> {
    const { macroRepository, createId, platform } = this.core;
    const draft = await (macroId === undefined
      ? this.findNewMacroDraft()
      : this.drafts.findDocument(macroId));
    const macro =
      macroId === undefined
        ? createEmptyMacro(draft?.id ?? createId(), '', platform.clock.getEpochMs())
        : await macroRepository.findMacro(macroId);
    if (!macro) {
      return null;
    }
    const store = createEditorStore(macro, macroId === undefined);
    if (draft) {
      store.getState().updateDocument(createDocument(draft));
    }
    return store;
  }

  /** Stores the unsaved changes of state, or deletes the draft when there are none. */
  saveDraft(state: EditorState): Promise<void> {
    if (!hasUnsavedChanges(state)) {
      return this.deleteDraft(state);
    }
    const owner = state.isNew ? {} : { macroId: state.baseMacro.id };
    const draft = buildMacro(state.baseMacro, state.document);
    return this.drafts.saveDocument(getDraftKey(state), draft, owner);
  }

  deleteDraft(state: EditorState): Promise<void> {
    return this.drafts.deleteDocument(getDraftKey(state));
  }

  /** Saves the document and deletes its draft in one transaction. */
  async saveMacro(store: EditorStore): Promise<Macro> {
    const state = store.getState();
    const macro = { ...buildMacro(state.baseMacro, state.document), updatedAt: this.getIsoTime() };
    const deleteDraft = this.drafts.buildDeleteStatement(getDraftKey(state));
    await this.core.macroRepository.saveMacros([macro], [], [deleteDraft]);
    state.markSaved(macro, state.document);
    return macro;
  }

  /** Appends copies of nodes to a stored macro, and to its draft so that restoring it keeps them. */
  async appendNodes(macroId: string, nodes: StepNode[]): Promise<Macro> {
    const { macroRepository, createId } = this.core;
    const macro = await macroRepository.findMacro(macroId);
    if (!macro) {
      throw new UserError('editor.notFound.title');
    }
    const copies = cloneNodes(nodes, macroId, createId);
    const appendCopies = (target: Macro): Macro => {
      const tree = buildStepTree(target.graph);
      const graph = buildStepGraph(insertNodes(tree, getEndPoint(tree.sequence), copies));
      return { ...target, graph, updatedAt: this.getIsoTime() };
    };
    const draft = await this.drafts.findDocument(macroId);
    const draftStatements = draft
      ? this.drafts.buildSaveStatements(macroId, appendCopies(draft), { macroId })
      : [];
    await macroRepository.saveMacros([appendCopies(macro)], [], draftStatements);
    return macro;
  }

  /** Ignores a draft that was written during its macro's first save: it would overwrite that macro. */
  private async findNewMacroDraft(): Promise<Macro | null> {
    const draft = await this.drafts.findDocument(NEW_MACRO_KEY);
    return draft && !(await this.core.macroRepository.findSummary(draft.id)) ? draft : null;
  }

  private getIsoTime(): string {
    return new Date(this.core.platform.clock.getEpochMs()).toISOString();
  }
}
