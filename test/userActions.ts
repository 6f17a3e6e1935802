import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderApplication';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(0);
}

export const pressButton = (name) => pressElement(getButton(name));
export const chooseChip = (name) => pressElement(screen.getByRole('radio', { name }));
export const chooseMenuItem = (name) => pressElement(screen.getByRole('menuitem', { name }));

export async function chooseEditorAction(name) {
  await pressButton('More options');
  await chooseMenuItem(name);
}

export async function fillField(label, value) {
  fireEvent.changeText(screen.getByLabelText(label), value);
  await advanceTime(0);
}

export async function openRowMenu(card) {
  const position = { absoluteX: 100, absoluteY: 200 };
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`long-press-${card.id}`), [
      { state: State.BEGAN, ...position },
      { state: State.ACTIVE, ...position },
      { state: State.END, ...position },
    ]),
  );
}

export async function chooseRowAction(card, name) {
  await openRowMenu(card);
  await chooseMenuItem(name);
}

export const openRow = (index = 0) => pressElement(screen.getAllByTestId('card-row')[index]);

export const getCardInput = () => screen.getByLabelText('Card text');

/** Types at the end of the card, one character an event. */
export function typeText(text) {
  for (const character of text) {
    fireEvent.changeText(getCardInput(), getCardInput().props.value + character);
  }
}

export function selectText(start, end) {
  fireEvent(getCardInput(), 'focus');
  fireEvent(getCardInput(), 'selectionChange', { nativeEvent: { selection: { start, end } } });
}

/** The text of each highlighted span, in order. */
export function getHighlightedTexts() {
  return screen
    .queryAllByTestId(/^(active-)?match$/, { includeHiddenElements: true })
    .map((span) => span.props.children);
}

export function expectCounts(letters, words, sentences) {
  expect(screen.getByText(`Letters ${letters}`)).toBeOnTheScreen();
  expect(screen.getByText(`Words ${words}`)).toBeOnTheScreen();
  expect(screen.getByText(`Sentences ${sentences}`)).toBeOnTheScreen();
}

export function getRankedRowLabels() {
  return screen.queryAllByTestId('ranked-row').map((row) => row.props.accessibilityLabel);
}
