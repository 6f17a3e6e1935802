import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCard } from '@test/factories';
import { renderApplication, renderWithCards, restartApplication } from '@test/renderApplication';
import { chooseRowAction, fillField, getButton, openRowMenu, pressButton } from '@test/userActions';

const card = buildCard({ body: 'Text' });

describe('new card', () => {
  test("the keyboard's Done key saves the trimmed title", async () => {
    const services = await renderApplication();
    await pressButton('Add card');
    await fillField('Title', '  Essay ');
    await act(async () => fireEvent(screen.getByLabelText('Title'), 'submitEditing'));
    expect(services.cardStore.save).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Essay' }),
    );
  });

  test('a title over 100 characters is explained and cannot be saved', async () => {
    await renderApplication();
    await pressButton('Add card');
    await fillField('Title', 'a'.repeat(101));
    expect(screen.getByText('Use 100 characters or fewer')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('a double tap on Save creates one card', async () => {
    const services = await renderApplication();
    await pressButton('Add card');
    await fillField('Title', 'Essay');
    fireEvent.press(getButton('Save'));
    await pressButton('Save');
    expect(services.cardStore.save).toHaveBeenCalledTimes(1);
  });

  test('a failed save keeps the dialog and the typed title', async () => {
    const services = await renderApplication();
    services.storage.shouldFailWrites = true;
    await pressButton('Add card');
    await fillField('Title', 'Essay');
    await pressButton('Save');
    expect(screen.getByText("Couldn't create the card, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Essay');
  });

  test('an open dialog hides the screen from screen readers', async () => {
    await renderApplication();
    await pressButton('Add card');
    expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull();
  });
});

describe('row actions', () => {
  test('a long press gives haptic feedback', async () => {
    const services = await renderWithCards([card]);
    await openRowMenu(card);
    expect(services.haptics.triggerFeedback).toHaveBeenCalledWith('longPress');
  });

  test('Rename changes the title and stays on the list', async () => {
    await renderWithCards([card]);
    await chooseRowAction(card, 'Rename');
    await fillField('Title', 'Thesis');
    await pressButton('Save');
    expect(screen.getByTestId('card-row')).toHaveTextContent(/^Thesis/);
  });

  test('a failed rename says so and keeps the old title', async () => {
    const services = await renderWithCards([card]);
    services.storage.shouldFailWrites = true;
    await chooseRowAction(card, 'Rename');
    await fillField('Title', 'Thesis');
    await pressButton('Save');
    expect(screen.getByText("Couldn't rename the card, try again")).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(screen.getByTestId('card-row')).toHaveTextContent(/^Essay/);
  });

  test('a duplicate of a 100-character title opens after a restart', async () => {
    const longTitleCard = buildCard({ title: 'a'.repeat(100) });
    const services = await renderWithCards([longTitleCard]);
    await chooseRowAction(longTitleCard, 'Duplicate');
    await restartApplication(services);
    expect(screen.getByText('2 cards')).toBeOnTheScreen();
  });

  test('a failed duplicate says so and adds no row', async () => {
    const services = await renderWithCards([card]);
    services.storage.shouldFailWrites = true;
    await chooseRowAction(card, 'Duplicate');
    expect(screen.getByText("Couldn't duplicate the card, try again")).toBeOnTheScreen();
    expect(screen.getByText('1 card')).toBeOnTheScreen();
  });

  test('cancelling Delete keeps the card', async () => {
    const services = await renderWithCards([card]);
    await chooseRowAction(card, 'Delete');
    await pressButton('Cancel');
    expect(services.getStoredCard(card.id)).toEqual(card);
  });

  test('a failed delete says so and keeps the row', async () => {
    const services = await renderWithCards([card]);
    services.storage.shouldFailWrites = true;
    await chooseRowAction(card, 'Delete');
    await pressButton('Delete');
    expect(screen.getByText("Couldn't delete the card, try again")).toBeOnTheScreen();
    expect(screen.getByText('Essay')).toBeOnTheScreen();
  });

  test.each([
    ['rename', 'Rename card'],
    ['duplicate', 'Essay (copy)'],
    ['delete', 'Delete this card?'],
  ])('the accessibility action %s works without the menu', async (actionName, expected) => {
    await renderWithCards([card]);
    await act(async () =>
      fireEvent(screen.getByTestId('card-row'), 'accessibilityAction', {
        nativeEvent: { actionName },
      }),
    );
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
