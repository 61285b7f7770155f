import { createContext, useContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { EditorState, EditorStore } from '../../editor/editor-store';
import type { StepCommands } from './step-commands';

/** What the editor shows, apart from the document. Undo leaves it alone. */
export interface ViewState {
  collapsedIds: ReadonlySet<string>;
  /** null outside selection mode. */
  selectedIds: readonly string[] | null;
  /** The open sheet, and the steps that it is about. */
  sheet: { type: 'menu' | 'move' | 'wrap' | 'copy'; stepIds: readonly string[] } | null;
  /** The step to scroll to. Each request is a new object. */
  revealRequest: { stepId: string } | null;
  /** Incremented when the steps must be checked again, for example after a permission request. */
  recheckCount: number;
}

export type ViewStore = StoreApi<ViewState>;

export function createViewStore(): ViewStore {
  return createStore<ViewState>(() => ({
    collapsedIds: new Set(),
    selectedIds: null,
    sheet: null,
    revealRequest: null,
    recheckCount: 0,
  }));
}

export interface Editor {
  store: EditorStore;
  viewStore: ViewStore;
  commands: StepCommands;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) {
    throw new Error('useEditor requires an enclosing EditorContext provider.');
  }
  return editor;
}

export function useEditorState<Slice>(selectSlice: (state: EditorState) => Slice): Slice {
  return useStore(useEditor().store, selectSlice);
}

export function useViewState<Slice>(selectSlice: (state: ViewState) => Slice): Slice {
  return useStore(useEditor().viewStore, selectSlice);
}
