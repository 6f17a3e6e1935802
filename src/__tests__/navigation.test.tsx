import { screen } from '@testing-library/react-native';

import { buildCard } from '@test/factories';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressHardwareBack } from '@test/nativeMocks';
import { advanceTime, renderApplication, renderWithCards } from '@test/renderApplication';
import {
  chooseEditorAction,
  fillField,
  getButton,
  getCardInput,
  openRow,
  pressButton,
} from '@test/userActions';
import * as formatCountModule from '@/utilities/formatCount';

describe('unknown routes', () => {
  test.each([
    ['/card/missing', 'Card not found'],
    ['/card/missing/advanced', 'Card not found'],
    ['/missing', 'Nothing here'],
  ])('%s leads back to the list', async (url, expectedTitle) => {
    await renderApplication(createFakeServices(), url);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    await pressButton('Go to cards');
    expect(getButton('Add card')).toBeOnTheScreen();
  });

  test('a card route reports a storage failure rather than a missing card', async () => {
    const services = createFakeServices();
    services.storage.shouldFailReads = true;
    await renderApplication(services, '/card/any');
    expect(screen.getByText("Couldn't open your cards")).toBeOnTheScreen();
  });
});

describe('hardware Back', () => {
  beforeEach(async () => {
    await renderWithCards([buildCard({ body: 'cat' })]);
    await openRow();
  });

  test('closes the menu and stays in the editor', async () => {
    await pressButton('More options');
    await pressHardwareBack();
    expect(screen.queryByRole('menuitem')).toBeNull();
    expect(getCardInput()).toBeOnTheScreen();
  });

  test('closes a dialog before the search', async () => {
    await fillField('Search in card', 'cat');
    await pressButton('Essay');
    await pressHardwareBack();
    expect(screen.queryByLabelText('Title')).toBeNull();
    expect(screen.getByText('1 match')).toBeOnTheScreen();
  });

  test('clears the search and stays in the editor', async () => {
    await fillField('Search in card', 'cat');
    await pressHardwareBack();
    expect(screen.getByLabelText('Search in card')).toHaveDisplayValue('');
  });

  test('leaves Advanced without clearing the search', async () => {
    await fillField('Search in card', 'cat');
    await chooseEditorAction('Advanced');
    await pressHardwareBack();
    expect(screen.getByText('1 match')).toBeOnTheScreen();
  });

  test('leaves the editor when nothing is open', async () => {
    await pressHardwareBack();
    expect(getButton('Add card')).toBeOnTheScreen();
  });
});

describe('a crash while rendering', () => {
  async function typeAndCrash() {
    const card = buildCard();
    const services = await renderWithCards([card]);
    await openRow();
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const formatCount = jest.spyOn(formatCountModule, 'formatCount').mockImplementation(() => {
      throw new Error('Simulated render failure');
    });
    await fillField('Card text', 'Last words');
    formatCount.mockRestore();
    consoleError.mockRestore();
    return { card, services };
  }

  test('saves the pending edit', async () => {
    const { card, services } = await typeAndCrash();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(services.getStoredCard(card.id).body).toBe('Last words');
  });

  test('offers a way back to the list', async () => {
    await typeAndCrash();
    await pressButton('Go to cards');
    await advanceTime(50);
    expect(screen.getByTestId('card-row')).toHaveTextContent(/Last words/);
  });
});

test('start-up deletes the temporary files of earlier exports', async () => {
  const services = await renderApplication();
  expect(services.files.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});
