import fc from 'fast-check';

import { createEditorStore } from '../createEditorStore';

function createEditor(text = '', initialMatch = undefined) {
  const onTextChange = jest.fn();
  const { getState } = createEditorStore({ cardId: 'card', text, initialMatch, onTextChange });
  return {
    getState,
    onTextChange,
    appendText: (suffix) => getState().editText(getState().text + suffix),
  };
}

beforeEach(() => jest.useFakeTimers());

describe('history', () => {
  test.each([
    [700, ['']],
    [701, ['', 'a']],
  ])('a pause of %i ms gives the snapshots %j', (pauseMs, expected) => {
    const { getState, appendText } = createEditor();
    appendText('a');
    jest.advanceTimersByTime(pauseMs);
    appendText('b');
    expect(getState().history.past).toEqual(expected);
  });

  test('a burst may last longer than 700 ms', () => {
    const { getState, appendText } = createEditor();
    for (const character of 'abcde') {
      appendText(character);
      jest.advanceTimersByTime(500);
    }
    expect(getState().history.past).toEqual(['']);
  });

  test('a paste within a burst is a step of its own', () => {
    const { getState, appendText } = createEditor();
    ['a', 'pasted', 'b'].forEach(appendText);
    expect(getState().history.past).toEqual(['', 'a', 'apasted']);
  });

  test('an emoji sequence is a keystroke, not a paste', () => {
    const { getState, appendText } = createEditor();
    ['a', '👩‍👩‍👧'].forEach(appendText);
    expect(getState().history.past).toEqual(['']);
  });

  test('deleting a selection within a burst is a step of its own', () => {
    const { getState, appendText } = createEditor();
    ['a', 'b'].forEach(appendText);
    getState().editText('');
    getState().undoEdit();
    expect(getState().text).toBe('ab');
  });

  test('typing right after an undo starts a new step', () => {
    const { getState, appendText } = createEditor('x');
    appendText('a');
    getState().undoEdit();
    appendText('b');
    expect(getState().history.past).toEqual(['x']);
  });

  test('the oldest of more than 100 steps is dropped', () => {
    const { getState, appendText } = createEditor();
    for (let index = 0; index < 101; index++) appendText('ab');
    expect(getState().history.past).toHaveLength(100);
    expect(getState().history.past[0]).toBe('ab');
  });

  test('a new edit clears redo', () => {
    const { getState, appendText } = createEditor();
    appendText('a');
    getState().undoEdit();
    appendText('b');
    expect(getState().history.future).toEqual([]);
  });

  test('an undo is reported for saving', () => {
    const { getState, appendText, onTextChange } = createEditor('x');
    appendText('a');
    getState().undoEdit();
    expect(onTextChange).toHaveBeenLastCalledWith('x');
  });

  test('undoing every step gives the initial text, and redoing gives the final one', () => {
    const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 3 });
    const editsArbitrary = fc.array(fc.tuple(textArbitrary, fc.nat(1_400)), { maxLength: 30 });
    const property = fc.property(textArbitrary, editsArbitrary, (initialText, edits) => {
      const { getState } = createEditor(initialText);
      for (const [text, pauseMs] of edits) {
        jest.advanceTimersByTime(pauseMs);
        getState().editText(text);
      }
      const finalText = getState().text;
      edits.forEach(() => getState().undoEdit());
      expect(getState().text).toBe(initialText);
      edits.forEach(() => getState().redoEdit());
      expect(getState().text).toBe(finalText);
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('search', () => {
  test('the first match after the caret becomes active', () => {
    const { getState } = createEditor('cat cat cat');
    getState().recordSelection({ start: 3, end: 3 });
    getState().setQuery('cat');
    expect(getState().search.activeIndex).toBe(1);
  });

  test('an initial match is active', () => {
    const { getState } = createEditor('cat Cat', { start: 4, end: 7 });
    expect(getState().search).toMatchObject({ query: 'Cat', activeIndex: 1 });
  });

  test('editing the query ends whole-word matching', () => {
    const { getState } = createEditor('art start');
    getState().highlightTerm('art');
    getState().setQuery('ar');
    expect(getState().search.matches).toHaveLength(2);
  });

  test('a replacement that contains the query is skipped', () => {
    const { getState } = createEditor('cat cat');
    getState().setQuery('cat');
    getState().replaceMatches(getState().search.matches.slice(0, 1), 'cat-cat');
    expect(getState().selection.start).toBe(8);
  });
});
