import { useEffect, useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { EditedText, TextSelection } from '@/utils/markdownEditing';

/** Tracks a text input's selection, so that a toolbar can edit around it. */
export const useMarkdownInput = (text: string, onChange: (text: string) => void) => {
  const ref = useRef<TextInput>(null);
  const [selection, setSelection] = useState({ start: text.length, end: text.length });
  // The selection is controlled only after an edit: a controlled one disturbs Android's keyboards.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();
  // An edit may follow an upload, during which the user has kept typing.
  const latest = useRef({ text, selection, onChange });
  useEffect(() => {
    latest.current = { text, selection, onChange };
  });

  const applyEdit = (edit: (current: EditedText) => EditedText) => {
    const edited = edit(latest.current);
    latest.current.onChange(edited.text);
    setSelection(edited.selection);
    setRequestedSelection(edited.selection);
    ref.current?.focus();
  };

  const inputProps = {
    value: text,
    selection: requestedSelection,
    onChangeText: changedText => {
      setRequestedSelection(undefined);
      onChange(changedText);
    },
    onSelectionChange: ({ nativeEvent }) => {
      setSelection(nativeEvent.selection);
      setRequestedSelection(undefined);
    },
  } satisfies TextInputProps;

  return {
    inputProps: { ...inputProps, ref },
    hasSelection: selection.end > selection.start,
    applyEdit,
  };
};
