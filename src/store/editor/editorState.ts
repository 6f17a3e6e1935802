import type { TextRange } from '@/text';

import type { EditHistory } from './editHistory';
import type { SearchState } from './searchState';

/** Asks the view to apply `selection` and scroll to it. Each request is a new object. */
export type SelectionRequest = { shouldFocus: boolean };

export interface EditorState {
  cardId: string;
  text: string;
  history: EditHistory;
  search: SearchState;
  selection: TextRange;
  selectionRequest: SelectionRequest | undefined;
  inputFocus: 'neverFocused' | 'focused' | 'blurred';
  isSearchFieldFocused: boolean;

  /** Returns false, and changes nothing, if `nextText` exceeds the card limit. */
  editText(nextText: string): boolean;
  /** One undo step. Returns false, and changes nothing, if the result exceeds the card limit. */
  replaceMatches(matches: TextRange[], replacement: string): boolean;
  undoEdit(): void;
  redoEdit(): void;

  setQuery(query: string): void;
  highlightTerm(term: string): void;
  /** Activates the next or previous match, wrapping at both ends. */
  moveActiveMatch(step: 1 | -1): void;

  /** Focuses the input with `range` selected. */
  selectRange(range: TextRange): void;
  /** Requests the stored selection again, for when the editor returns from another screen. */
  restoreSelection(): void;
  completeSelectionRequest(): void;
  recordSelection(range: TextRange): void;
  recordFocus(): void;
  recordBlur(): void;
  recordSearchFieldFocus(isFocused: boolean): void;
}
