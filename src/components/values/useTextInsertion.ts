import { useRef, useState, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export interface TextSelection {
  start: number;
  end: number;
}

export interface TextInsertion {
  inputProps: Pick<TextInputProps, 'selection' | 'onSelectionChange'> & {
    ref: RefObject<TextInput | null>;
  };
  /** The last selection, or the end of the text when the input has had none. */
  getSelection(): TextSelection;
  /** Replaces range, by default the selection, and puts the caret after insertedText. */
  insertText(insertedText: string, range?: TextSelection): void;
}

export function useTextInsertion(
  text: string,
  onChangeText: (text: string) => void,
): TextInsertion {
  const ref = useRef<TextInput>(null);
  const lastSelection = useRef<TextSelection>(undefined);
  // The selection is controlled only until the input reports one; otherwise typing would race it.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();

  function getSelection(): TextSelection {
    const { start = text.length, end = text.length } = lastSelection.current ?? {};
    return {
      start: Math.min(start, end, text.length),
      end: Math.min(Math.max(start, end), text.length),
    };
  }

  return {
    inputProps: {
      ref,
      selection:
        requestedSelection && requestedSelection.end <= text.length
          ? requestedSelection
          : undefined,
      onSelectionChange({ nativeEvent }) {
        // Android also reports a selection when it sets the text of an input without focus.
        if (ref.current?.isFocused()) {
          lastSelection.current = nativeEvent.selection;
        }
        setRequestedSelection(undefined);
      },
    },
    getSelection,
    insertText(insertedText, { start, end } = getSelection()) {
      const caretIndex = start + insertedText.length;
      lastSelection.current = { start: caretIndex, end: caretIndex };
      setRequestedSelection(lastSelection.current);
      onChangeText(text.slice(0, start) + insertedText + text.slice(end));
    },
  };
}
