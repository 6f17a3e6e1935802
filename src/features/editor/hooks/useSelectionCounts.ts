import { useState } from 'react';

import { createTextCounter } from '@/store/counts/textCounter';
import { useEditor } from '@/store/editor/EditorStoreContext';
import type { TextCounts } from '@/text';

/** The counts of the selected text. Dragging a handle recounts only what the drag changed. */
export function useSelectionCounts(): TextCounts | undefined {
  const [counter] = useState(createTextCounter);
  const selectedText = useEditor(({ text, selection, inputFocus }) =>
    inputFocus === 'blurred' ? '' : text.slice(selection.start, selection.end),
  );
  return selectedText === '' ? undefined : counter.countText(selectedText);
}
