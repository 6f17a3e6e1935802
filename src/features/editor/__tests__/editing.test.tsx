import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { MAX_BODY_LENGTH } from '@/cards';
import { buildCard } from '@test/factories';
import { inputCommands } from '@test/nativeMocks';
import { advanceTime, renderEditor, renderWithCards } from '@test/renderApplication';
import {
  chooseEditorAction,
  expectCounts,
  fillField,
  getButton,
  getCardInput,
  getHighlightedTexts,
  openRow,
  pressButton,
  selectText,
  typeText,
} from '@test/userActions';

describe('opening', () => {
  test('an empty card takes the focus', async () => {
    await renderEditor();
    expect(getCardInput().props.autoFocus).toBe(true);
  });

  test('a card with text opens at the top without the keyboard', async () => {
    await renderEditor({ body: 'Text' });
    expect(inputCommands.setSelection).toHaveBeenLastCalledWith(0, 0);
    expect(getCardInput().props.autoFocus).toBe(false);
  });
});

test('a long card shows its beginning first and then the input', async () => {
  await renderEditor({ body: 'word '.repeat(5_000) });
  expect(screen.getByText(/^word word/)).toBeOnTheScreen();
  await advanceTime(360);
  expect(getCardInput().props.value).toHaveLength(25_000);
});

describe('counts', () => {
  test('a long text is counted after a debounce of under 150 ms', async () => {
    await renderEditor({ body: 'word '.repeat(5_000) });
    await advanceTime(360);
    typeText('x');
    expectCounts('20,000', '5,000', 1);
    await advanceTime(149);
    expectCounts('20,001', '5,001', 1);
  });

  test('a selection is counted and labelled', async () => {
    await renderEditor({ body: 'One two. Three four five.' });
    selectText(4, 14);
    expect(screen.getByText('Selected')).toBeOnTheScreen();
    expectCounts(9, 2, 2);
  });

  test('collapsing the selection counts the card again', async () => {
    await renderEditor({ body: 'One two.' });
    selectText(0, 3);
    selectText(3, 3);
    expect(screen.queryByText('Selected')).toBeNull();
    expectCounts(7, 2, 1);
  });

  test('typing announces nothing', async () => {
    await renderEditor();
    typeText('Hello');
    await advanceTime(1_000);
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});

describe('undo', () => {
  test('puts the caret at the change', async () => {
    await renderEditor({ body: 'one two three' });
    await fillField('Card text', 'one three');
    await pressButton('Undo');
    expect(inputCommands.setSelection).toHaveBeenLastCalledWith(8, 8);
  });

  test('during a search updates the matches', async () => {
    await renderEditor({ body: 'cat' });
    await fillField('Card text', 'cat cat');
    await fillField('Search in card', 'cat');
    await pressButton('Undo');
    expect(getHighlightedTexts()).toEqual(['cat']);
  });

  test('does not outlast the open card', async () => {
    await renderWithCards([buildCard()]);
    await openRow();
    typeText('Hi');
    await pressButton('Back');
    await openRow();
    expect(getButton('Undo')).toBeDisabled();
  });

  test('survives a visit to Advanced', async () => {
    await renderEditor();
    typeText('Hi');
    await chooseEditorAction('Advanced');
    await pressButton('Back');
    expect(getButton('Undo')).toBeEnabled();
  });
});

describe('card limit', () => {
  const body = 'a'.repeat(MAX_BODY_LENGTH - 1);

  async function openAlmostFullCard() {
    const { services } = await renderEditor({ body });
    await advanceTime(360);
    return services;
  }

  test('an edit up to the limit is accepted', async () => {
    await openAlmostFullCard();
    typeText('b');
    expect(getCardInput().props.value).toHaveLength(MAX_BODY_LENGTH);
  });

  test('an edit beyond the limit is refused whole', async () => {
    await openAlmostFullCard();
    await fillField('Card text', `${body}bc`);
    expect(getCardInput().props.value).toBe(body);
  });

  test('a refusal shows a toast and gives haptic feedback', async () => {
    const services = await openAlmostFullCard();
    await fillField('Card text', `${body}bc`);
    expect(screen.getByText('Card limit reached')).toBeOnTheScreen();
    expect(services.haptics.triggerFeedback).toHaveBeenCalledWith('limitRefused');
  });
});
