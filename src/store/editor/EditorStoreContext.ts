import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useRequiredContext } from '@/utilities/useRequiredContext';

import type { EditorState } from './editorState';

export const EditorStoreContext = createContext<StoreApi<EditorState> | undefined>(undefined);

export function useEditorStore(): StoreApi<EditorState> {
  return useRequiredContext(EditorStoreContext, 'EditorStoreContext');
}

export function useEditor<Selected>(selector: (state: EditorState) => Selected): Selected {
  return useStore(useEditorStore(), selector);
}
