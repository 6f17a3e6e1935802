import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';

import { durationsMs } from '@/design';
import type { CardTextInputHandle } from '@/services/userInterface/types';
import { useEditor, useEditorStore } from '@/store/editor/EditorStoreContext';

/**
 * Applies the store's selection requests to the input behind the returned ref. A request waits
 * while another screen is on top, or while the input is covered and is not asked to take focus.
 */
export function useSelectionRequests(isCovered: boolean): RefObject<CardTextInputHandle | null> {
  const inputRef = useRef<CardTextInputHandle>(null);
  const editorStore = useEditorStore();
  const request = useEditor(({ selectionRequest }) =>
    isCovered && !selectionRequest?.shouldFocus ? undefined : selectionRequest,
  );
  const [isScreenAttached, setIsScreenAttached] = useState(true);

  useFocusEffect(
    useCallback(() => {
      // A returning screen joins the native window after its focus event; until then, the input
      // cannot take the focus.
      const timer = setTimeout(() => setIsScreenAttached(true), durationsMs.short);
      return () => {
        clearTimeout(timer);
        setIsScreenAttached(false);
        editorStore.getState().restoreSelection();
      };
    }, [editorStore]),
  );

  useEffect(() => {
    if (!request || !isScreenAttached) return;
    const { selection, completeSelectionRequest } = editorStore.getState();
    completeSelectionRequest();
    inputRef.current?.setSelection(selection);
    if (request.shouldFocus) inputRef.current?.focus();
  }, [editorStore, isScreenAttached, request]);

  return inputRef;
}
