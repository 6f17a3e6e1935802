import { screen } from '@testing-library/react-native';

import { inputCommands } from '@test/nativeMocks';
import { advanceTime, renderEditor } from '@test/renderApplication';
import {
  chooseChip,
  chooseEditorAction,
  fillField,
  getHighlightedTexts,
  getRankedRowLabels,
  pressButton,
  pressElement,
  selectText,
} from '@test/userActions';

async function openAdvanced(body) {
  await renderEditor({ body });
  await chooseEditorAction('Advanced');
}

const pressFirstRankedRow = () => pressElement(screen.getAllByTestId('ranked-row')[0]);

test('Back restores the cursor position', async () => {
  await renderEditor({ body: 'one two three' });
  selectText(5, 5);
  await chooseEditorAction('Advanced');
  jest.clearAllMocks();
  await pressButton('Back');
  await advanceTime(160);
  expect(inputCommands.setSelection).toHaveBeenLastCalledWith(5, 5);
  expect(inputCommands.focus).toHaveBeenCalled();
});

test('a long text shows the screen first and fills it in', async () => {
  await openAdvanced('word '.repeat(5_000));
  expect(getRankedRowLabels()).toEqual([]);
  await advanceTime(150);
  expect(getRankedRowLabels()).toEqual(['1. word, 5,000 times']);
});

describe('lookup', () => {
  test.each([
    [' dog ', "'dog' appears 1 time"],
    ['dog.', "'dog' appears 1 time"],
    ['bird', "'bird' appears 0 times"],
    ['the dog', 'Enter a single word'],
    ['?!', 'Enter a single word'],
  ])('"%s" shows "%s"', async (input, expected) => {
    await openAdvanced('The dog.');
    await fillField('Look up a word', input);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('clearing the field hides the result', async () => {
    await openAdvanced('The dog.');
    await fillField('Look up a word', 'dog');
    await pressButton('Clear word');
    expect(screen.queryByText(/appears/)).toBeNull();
  });
});

describe('repetition', () => {
  test.each([
    ['All words', 'No words yet'],
    ['Key words', 'No key words yet'],
    ['Phrases', 'No repeated phrases'],
  ])('%s on an empty card shows "%s"', async (chip, expected) => {
    await openAdvanced('');
    await chooseChip(chip);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('Key words omits common words and shows shares', async () => {
    await openAdvanced('The clock and the clock.');
    await chooseChip('Key words');
    expect(getRankedRowLabels()).toEqual(['1. clock, 2 times, 40.0%']);
  });

  test('a word row highlights whole words only', async () => {
    await openAdvanced('Art, art: start.');
    await pressFirstRankedRow();
    expect(screen.getByText('2 matches')).toBeOnTheScreen();
    expect(getHighlightedTexts()).toEqual(['Art', 'art']);
  });

  test('a phrase row highlights its occurrences', async () => {
    await openAdvanced('Red sky again. A red sky.');
    await chooseChip('Phrases');
    await pressFirstRankedRow();
    expect(getHighlightedTexts()).toEqual(['Red sky', 'red sky']);
  });
});

describe('more', () => {
  test.each([
    ['Characters with spaces', '22'],
    ['Unique words', '4'],
    ['Average sentence', '2.5 words'],
    ['Reading time', '2 sec'],
    ['Speaking time', '2 sec'],
  ])('%s is %s', async (label, expected) => {
    await openAdvanced('One two. One six four.');
    expect(screen.getByTestId(label)).toHaveTextContent(label + expected);
  });

  test('the longest sentence opens selected in the editor', async () => {
    await openAdvanced('One two. One six four.');
    await pressElement(screen.getAllByTestId('sentence-row')[0]);
    await advanceTime(160);
    expect(inputCommands.setSelection).toHaveBeenLastCalledWith(9, 22);
  });

  test('How counts work unfolds the rules', async () => {
    await openAdvanced('');
    await pressButton('How counts work');
    expect(screen.getByText(/An emoji or an accented letter counts as one/)).toBeOnTheScreen();
  });
});
