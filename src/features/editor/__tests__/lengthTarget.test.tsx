import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { renderEditor, restartApplication } from '@test/renderApplication';
import {
  chooseChip,
  chooseEditorAction,
  fillField,
  getCardInput,
  pressButton,
  pressElement,
  typeText,
} from '@test/userActions';

async function saveAmount(input) {
  await fillField('Amount', input);
  await pressButton('Save');
}

test('a goal set from the menu shows what is left', async () => {
  await renderEditor({ body: 'one two' });
  await chooseEditorAction('Length target');
  await saveAmount('1,500');
  expect(screen.getByText('1,498 words left')).toBeOnTheScreen();
});

test('a limit set from the count strip shows the excess', async () => {
  await renderEditor({ body: 'one two' });
  await pressElement(screen.getByTestId('count-strip'));
  await chooseChip('Limit: at most');
  await chooseChip('Characters');
  await saveAmount('4');
  expect(screen.getByText('3 over')).toBeOnTheScreen();
});

test('opening the dialog takes the keyboard from the card', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderEditor({ target: { kind: 'goal', unit: 'words', amount: 5 } });
  await pressElement(screen.getByTestId('count-strip'));
  expect(dismissKeyboard).toHaveBeenCalled();
});

test.each(['0', 'abc', ''])('the amount "%s" is explained and not saved', async (input) => {
  const { services } = await renderEditor();
  await chooseEditorAction('Length target');
  await saveAmount(input);
  expect(screen.getByText(/^Enter /)).toBeOnTheScreen();
  expect(services.cardStore.save).not.toHaveBeenCalled();
});

test('a failed save keeps the dialog open', async () => {
  const { services } = await renderEditor();
  services.storage.shouldFailWrites = true;
  await chooseEditorAction('Length target');
  await saveAmount('5');
  expect(screen.getByText("Couldn't save the target, try again")).toBeOnTheScreen();
});

test('a target survives a restart', async () => {
  const { services } = await renderEditor();
  await chooseEditorAction('Length target');
  await saveAmount('650');
  await restartApplication(services);
  expect(screen.getByText('of 650')).toBeOnTheScreen();
});

test('Remove target removes the bar', async () => {
  await renderEditor({ target: { kind: 'goal', unit: 'words', amount: 5 } });
  await chooseEditorAction('Length target');
  await pressButton('Remove target');
  expect(screen.queryByText('5 words left')).toBeNull();
});

test('a limit does not block typing', async () => {
  await renderEditor({ target: { kind: 'limit', unit: 'words', amount: 1 } });
  typeText('one two');
  expect(getCardInput()).toHaveDisplayValue('one two');
});

test('reaching a goal gives haptic feedback once', async () => {
  const { services } = await renderEditor({ target: { kind: 'goal', unit: 'words', amount: 2 } });
  typeText('one two three');
  expect(screen.getByText('Goal reached')).toBeOnTheScreen();
  expect(services.haptics.triggerFeedback.mock.calls).toEqual([['goalReached']]);
});
