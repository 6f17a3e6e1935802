import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type RefObject } from 'react';

import type { CardTextInputHandle } from '@/services/userInterface/types';
import { useEditor, useEditorStore } from '@/store/editor/EditorStoreContext';

/**
 * Applies the store's selection requests to the input behind the returned ref. A request waits
 * while another screen is on top, or while the input is covered and is not asked to take focus.
 */
export function useSelectionRequests(isCovered: boolean): RefObject<CardTextInputHandle | null> {
  const inputRef = useRef<CardTextInputHandle>(null);
  const editorStore = useEditorStore();
  const request = useEditor((state) => state.selectionRequest);
  const isScreenFocused = useIsFocused();

  useEffect(() => {
    if (!isScreenFocused) editorStore.getState().restoreSelection();
  }, [editorStore, isScreenFocused]);

  useEffect(() => {
    if (!request || !isScreenFocused || (isCovered && !request.shouldFocus)) return;
    const { selection, completeSelectionRequest } = editorStore.getState();
    completeSelectionRequest();
    inputRef.current?.setSelection(selection);
    if (request.shouldFocus) inputRef.current?.focus();
  }, [editorStore, isCovered, isScreenFocused, request]);

  return inputRef;
}
