import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Macro } from '../macro/macro';
import { buildStepGraph, buildStepTree, type StepTree } from '../macro/step-tree';

const MAX_UNDO_COUNT = 200;

/** What the user edits. Each edit makes a new object, so identity tells versions apart. */
export interface MacroDocument extends Pick<Macro, 'name' | 'icon' | 'color'> {
  tree: StepTree;
}

export interface EditorState {
  /** The stored macro, or the empty one that a new macro starts from. */
  baseMacro: Macro;
  isNew: boolean;
  savedDocument: MacroDocument;
  document: MacroDocument;
  undoStack: MacroDocument[];
  redoStack: MacroDocument[];
  updateDocument(fields: Partial<MacroDocument>): void;
  undo(): void;
  redo(): void;
  /** Records that document was stored as macro. Edits made since then stay unsaved. */
  markSaved(macro: Macro, document: MacroDocument): void;
  /** Shows a version that another screen stored, and clears the history. */
  loadMacro(macro: Macro): void;
}

export type EditorStore = StoreApi<EditorState>;

export function createDocument({ name, icon, color, graph }: Macro): MacroDocument {
  return { name, icon, color, tree: buildStepTree(graph) };
}

export function buildMacro(baseMacro: Macro, { tree, ...details }: MacroDocument): Macro {
  return { ...baseMacro, ...details, graph: buildStepGraph(tree) };
}

export function hasUnsavedChanges(state: EditorState): boolean {
  return state.document !== state.savedDocument;
}

/** One document and one undo history for the step list and the canvas. */
export function createEditorStore(baseMacro: Macro, isNew: boolean): EditorStore {
  const initialDocument = createDocument(baseMacro);
  return createStore<EditorState>((setState) => ({
    baseMacro,
    isNew,
    savedDocument: initialDocument,
    document: initialDocument,
    undoStack: [],
    redoStack: [],
    updateDocument: (fields) =>
      setState((state) => {
        const names = Object.keys(fields) as (keyof MacroDocument)[];
        if (names.every((name) => fields[name] === state.document[name])) {
          return state;
        }
        return {
          document: { ...state.document, ...fields },
          undoStack: [...state.undoStack, state.document].slice(-MAX_UNDO_COUNT),
          redoStack: [],
        };
      }),
    undo: () =>
      setState(({ document, undoStack, redoStack }) => {
        const previous = undoStack.at(-1);
        return previous
          ? {
              document: previous,
              undoStack: undoStack.slice(0, -1),
              redoStack: [...redoStack, document],
            }
          : {};
      }),
    redo: () =>
      setState(({ document, undoStack, redoStack }) => {
        const next = redoStack.at(-1);
        return next
          ? {
              document: next,
              undoStack: [...undoStack, document],
              redoStack: redoStack.slice(0, -1),
            }
          : {};
      }),
    markSaved: (macro, savedDocument) =>
      setState({ baseMacro: macro, savedDocument, isNew: false }),
    loadMacro(macro) {
      const document = createDocument(macro);
      setState({
        baseMacro: macro,
        document,
        savedDocument: document,
        undoStack: [],
        redoStack: [],
      });
    },
  }));
}
