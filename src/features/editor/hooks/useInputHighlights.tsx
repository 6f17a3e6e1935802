import { useState } from 'react';

import { HighlightSpans } from '@/design';
import type { InputHighlights } from '@/services/userInterface/types';
import { useEditor } from '@/store/editor/EditorStoreContext';

import { computeHighlightRange } from '../computeHighlightRange';

/** The highlights near the caret while the user types with a query set. */
export function useInputHighlights(text: string): InputHighlights | undefined {
  const search = useEditor((state) =>
    state.inputFocus === 'focused' && state.search.query !== '' ? state.search : undefined,
  );

  // iOS collapses the selection on each restyle, so the highlights follow only a plain caret.
  const caretOffset = useEditor(({ selection }) =>
    search && selection.start === selection.end ? selection.start : undefined,
  );
  const [lastCaretOffset, setLastCaretOffset] = useState(0);
  if (caretOffset !== undefined && caretOffset !== lastCaretOffset) setLastCaretOffset(caretOffset);

  if (!search) return undefined;
  const { matches, activeIndex } = search;
  const range = computeHighlightRange(matches, lastCaretOffset);
  return {
    range,
    spans: <HighlightSpans text={text} range={range} matches={matches} activeIndex={activeIndex} />,
  };
}
