import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { inputCommands } from '@test/nativeMocks';
import { advanceTime, renderEditor } from '@test/renderApplication';
import {
  chooseEditorAction,
  fillField,
  getButton,
  getCardInput,
  getHighlightedTexts,
  pressButton,
  pressElement,
  selectText,
} from '@test/userActions';

const hiddenElementOptions = { includeHiddenElements: true };
const getActiveText = () => screen.getByTestId('active-match', hiddenElementOptions).props.children;

async function searchCard(body, query) {
  await renderEditor({ body });
  await fillField('Search in card', query);
}

describe('search', () => {
  test('Next match wraps to the first', async () => {
    await searchCard('cat Cat', 'cat');
    await pressButton('Next match');
    expect(getActiveText()).toBe('Cat');
    await pressButton('Next match');
    expect(getActiveText()).toBe('cat');
  });

  test('Previous match wraps to the last', async () => {
    await searchCard('cat Cat CAT', 'cat');
    await pressButton('Previous match');
    expect(getActiveText()).toBe('CAT');
  });

  test('the arrows are disabled without a match', async () => {
    await searchCard('cat', 'dog');
    expect(screen.getByText('0 matches')).toBeOnTheScreen();
    expect(getButton('Next match')).toBeDisabled();
  });

  test('a query of spaces highlights nothing', async () => {
    await searchCard('a  b', '  ');
    expect(getHighlightedTexts()).toEqual([]);
  });

  test('Clear removes the highlights', async () => {
    await searchCard('cat', 'cat');
    await pressButton('Clear search');
    expect(getHighlightedTexts()).toEqual([]);
  });

  test('the match count is announced', async () => {
    await searchCard('cat Cat', 'cat');
    await advanceTime(500);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('2 matches');
  });

  test('only the matches near the viewport are rendered', async () => {
    await searchCard('e\n'.repeat(20_000), 'e');
    expect(screen.getByText('20,000 matches')).toBeOnTheScreen();
    expect(getHighlightedTexts().length).toBeLessThan(50);
  });

  test('a tap on a word focuses the input at that word', async () => {
    await searchCard('one cat\nsat here', 'cat');
    await advanceTime(300);
    await pressElement(screen.getByText('here', hiddenElementOptions));
    expect(inputCommands.setSelection).toHaveBeenLastCalledWith(12, 12);
    expect(inputCommands.focus).toHaveBeenCalled();
  });
});

describe('typing with a query', () => {
  test('updates the count and the highlights inside the input', async () => {
    await searchCard('cat', 'cat');
    selectText(3, 3);
    await fillField('Card text', 'cat Cat');
    expect(screen.getByText('2 matches')).toBeOnTheScreen();
    expect(within(getCardInput()).getAllByTestId(/match/)).toHaveLength(2);
  });

  test('renders the whole text with a bounded number of spans', async () => {
    const body = 'e '.repeat(5_000);
    await searchCard(body, 'e');
    selectText(5_000, 5_000);
    expect(getHighlightedTexts()).toHaveLength(200);
    expect(getCardInput()).toHaveTextContent(body, { normalizer: (text) => text });
  });

  test('extending a selection does not move the highlights', async () => {
    await searchCard('e '.repeat(5_000), 'e');
    selectText(0, 0);
    selectText(5_000, 5_010);
    expect(getHighlightedTexts()).toHaveLength(100);
  });
});

describe('replace', () => {
  async function prepareReplacement(body, query, replacement) {
    await searchCard(body, query);
    await pressButton('Show replace');
    await fillField('Replace with', replacement);
  }

  test('Replace changes only the active match', async () => {
    await prepareReplacement('cat Cat CAT', 'cat', 'dog');
    await pressButton('Next match');
    await pressButton('Replace');
    expect(getCardInput()).toHaveDisplayValue('cat dog CAT');
  });

  test('Replace all inserts the replacement literally and reports the count', async () => {
    await prepareReplacement('cat Cat', 'cat', '$&');
    await pressButton('Replace all');
    expect(getCardInput()).toHaveDisplayValue('$& $&');
    expect(screen.getByText('Replaced 2 matches')).toBeOnTheScreen();
  });

  test('the row closes when Advanced ends the search', async () => {
    await prepareReplacement('A cat.', 'cat', 'dog');
    await chooseEditorAction('Advanced');
    await pressElement(screen.getByTestId('sentence-row'));
    expect(screen.queryByLabelText('Replace with')).toBeNull();
  });

  test('Replace all is one undo step', async () => {
    await prepareReplacement('cat Cat', 'cat', '');
    await pressButton('Replace all');
    await pressButton('Undo');
    expect(getCardInput()).toHaveDisplayValue('cat Cat');
  });

  test('a result over the card limit is refused whole', async () => {
    const body = 'a\n'.repeat(2_000);
    await prepareReplacement(body, 'a', 'b'.repeat(100));
    await pressButton('Replace all');
    expect(screen.getByText('Card limit reached')).toBeOnTheScreen();
    expect(getCardInput().props.value).toBe(body);
  });
});
