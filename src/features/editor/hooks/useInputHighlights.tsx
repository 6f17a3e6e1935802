import { useShallow } from 'zustand/react/shallow';

import { HighlightSpans } from '@/design';
import type { InputHighlights } from '@/services/userInterface/types';
import { useEditor } from '@/store/editor/EditorStoreContext';

import { computeHighlightRange } from '../computeHighlightRange';

/** The highlights near the caret while the user types with a query set. */
export function useInputHighlights(text: string): InputHighlights | undefined {
  const search = useEditor((state) =>
    state.inputFocus === 'focused' && state.search.query !== '' ? state.search : undefined,
  );
  const range = useEditor(
    useShallow((state) => search && computeHighlightRange(search.matches, state.selection.start)),
  );
  if (!search || !range) return undefined;

  const { matches, activeIndex } = search;
  return {
    range,
    spans: <HighlightSpans text={text} range={range} matches={matches} activeIndex={activeIndex} />,
  };
}
