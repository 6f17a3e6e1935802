import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_BODY_LENGTH } from '@/cards';
import { findEditedRange, replaceRanges, type TextRange } from '@/text';

import {
  EMPTY_HISTORY,
  isBulkEdit,
  recordKeystroke,
  recordStep,
  redoStep,
  undoStep,
  type EditHistory,
  type HistoryStep,
} from './editHistory';
import type { EditorState } from './editorState';
import { findChangeEnd } from './findChangeEnd';
import { EMPTY_SEARCH, getActiveMatch, searchText, type SearchCriteria } from './searchState';

type EditorStoreOptions = {
  cardId: string;
  text: string;
  /** A match of the card list's search, at which the editor opens. */
  initialMatch?: TextRange;
  onTextChange: (text: string) => void;
};

function createCaret(offset: number): TextRange {
  return { start: offset, end: offset };
}

/** The state of one open card. It is created on opening and dropped on leaving. */
export function createEditorStore(options: EditorStoreOptions): StoreApi<EditorState> {
  const store = createStore<EditorState>((set, get) => {
    function applyText(text: string, history: EditHistory, caretOffset: number) {
      const search = searchText(text, get().search, caretOffset);
      set({ text, history, search, selection: createCaret(caretOffset) });
      options.onTextChange(text);
    }

    function requestSelection(selection: TextRange, shouldFocus = get().inputFocus === 'focused') {
      set({ selection, selectionRequest: { shouldFocus } });
    }

    function revealActiveMatch() {
      const match = getActiveMatch(get().search);
      if (match) requestSelection(createCaret(match.start));
    }

    function applyHistoryStep(step: HistoryStep | undefined) {
      if (!step) return;
      applyText(step.text, step.history, findChangeEnd(get().text, step.text));
      requestSelection(get().selection);
    }

    function startSearch(criteria: SearchCriteria, offset: number) {
      set({ search: searchText(get().text, criteria, offset) });
      revealActiveMatch();
    }

    return {
      cardId: options.cardId,
      text: options.text,
      history: EMPTY_HISTORY,
      search: EMPTY_SEARCH,
      selection: createCaret(options.initialMatch?.start ?? 0),
      // Without this request Android opens with the caret, and the scroll position, at the end.
      selectionRequest: { shouldFocus: false },
      inputFocus: 'neverFocused',
      isSearchFieldFocused: false,

      editText(nextText) {
        const { text, history, selection } = get();
        if (nextText.length > MAX_BODY_LENGTH) {
          requestSelection(selection);
          return false;
        }
        if (nextText === text) return true;
        const range = findEditedRange(text, nextText);
        const nextHistory = isBulkEdit(text, nextText, range)
          ? recordStep(history, text)
          : recordKeystroke(history, text, Date.now());
        applyText(nextText, nextHistory, range.nextEnd);
        return true;
      },

      replaceMatches(matches, replacement) {
        const { text, history, selection } = get();
        const lengthChange = matches.reduce(
          (total, { start, end }) => total + replacement.length - (end - start),
          0,
        );
        if (text.length + lengthChange > MAX_BODY_LENGTH) return false;
        const nextText = replaceRanges(text, matches, replacement);
        const caretOffset = (matches[0] ?? selection).start + replacement.length;
        applyText(nextText, nextText === text ? history : recordStep(history, text), caretOffset);
        requestSelection(get().selection);
        revealActiveMatch();
        return true;
      },

      undoEdit: () => applyHistoryStep(undoStep(get().history, get().text)),
      redoEdit: () => applyHistoryStep(redoStep(get().history, get().text)),

      setQuery: (query) => startSearch({ query, isWholeWord: false }, get().selection.start),

      highlightTerm(term) {
        startSearch({ query: term, isWholeWord: true }, 0);
        requestSelection(get().selection, false);
      },

      moveActiveMatch(step) {
        const { search } = get();
        const matchCount = search.matches.length;
        if (matchCount === 0) return;
        const activeIndex = (search.activeIndex + step + matchCount) % matchCount;
        set({ search: { ...search, activeIndex } });
        revealActiveMatch();
      },

      selectRange: (range) => requestSelection(range, true),

      restoreSelection() {
        const { selection, inputFocus, search } = get();
        if (inputFocus !== 'neverFocused') requestSelection(selection, search.query === '');
      },

      completeSelectionRequest: () => set({ selectionRequest: undefined }),
      recordSelection: (selection) => set({ selection }),
      recordSearchFieldFocus: (isSearchFieldFocused) => set({ isSearchFieldFocused }),
      recordFocus: () => set({ inputFocus: 'focused' }),
      recordBlur: () => set({ inputFocus: 'blurred' }),
    };
  });

  if (options.initialMatch) {
    store
      .getState()
      .setQuery(options.text.slice(options.initialMatch.start, options.initialMatch.end));
  }
  return store;
}
