import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildCard } from '@test/factories';
import { changeAppState, pressHardwareBack } from '@test/nativeMocks';
import { advanceTime, renderWithCards, restartApplication } from '@test/renderApplication';
import { fillField, getCardInput, openRow, pressButton, typeText } from '@test/userActions';

const BANNER_MESSAGE = "Couldn't save — changes kept in memory";

async function openAndType() {
  const card = buildCard();
  const services = await renderWithCards([card]);
  await openRow();
  typeText('Hi');
  return { services, getStoredBody: () => services.getStoredCard(card.id).body };
}

async function failAutosave() {
  const result = await openAndType();
  result.services.storage.shouldFailWrites = true;
  await advanceTime(500);
  return result;
}

const saveTriggers = [
  ['the Back button', () => pressButton('Back')],
  ['hardware Back', pressHardwareBack],
  ['the back gesture', () => act(async () => router.back())],
  ['backgrounding', () => changeAppState('background')],
  ['the app switcher', () => changeAppState('inactive')],
];

test('an edit is saved 500 ms after typing stops', async () => {
  const { getStoredBody } = await openAndType();
  await advanceTime(499);
  expect(getStoredBody()).toBe('');
  await advanceTime(1);
  expect(getStoredBody()).toBe('Hi');
});

test.each(saveTriggers)('%s saves at once', async (_name, runTrigger) => {
  const { getStoredBody } = await openAndType();
  await runTrigger();
  expect(getStoredBody()).toBe('Hi');
});

test('opening a card without editing writes nothing', async () => {
  const services = await renderWithCards([buildCard({ body: 'Text' })]);
  await openRow();
  await pressButton('Back');
  expect(services.cardStore.save).not.toHaveBeenCalled();
});

test('a rename during a pending autosave keeps both changes', async () => {
  const { services } = await openAndType();
  await pressButton('Essay');
  await fillField('Title', 'Thesis');
  await pressButton('Save');
  await advanceTime(500);
  await restartApplication(services);
  expect(screen.getByTestId('card-row')).toHaveTextContent(/Thesis.*Hi/);
});

describe('after a failed save', () => {
  test('the editor shows the banner', async () => {
    await failAutosave();
    expect(screen.getByText(BANNER_MESSAGE)).toBeOnTheScreen();
  });

  test('the list shows the banner', async () => {
    await failAutosave();
    await pressButton('Back');
    expect(screen.getByText(BANNER_MESSAGE)).toBeOnTheScreen();
  });

  test('the text is still there on reopening the card', async () => {
    await failAutosave();
    await pressButton('Back');
    await openRow();
    expect(getCardInput()).toHaveDisplayValue('Hi');
  });

  test.each([
    ...saveTriggers,
    ['Retry', () => pressButton('Retry')],
    ['the next edit', () => fillField('Card text', 'Hi!').then(() => advanceTime(500))],
  ])('%s retries and removes the banner', async (_name, runTrigger) => {
    const { services, getStoredBody } = await failAutosave();
    services.storage.shouldFailWrites = false;
    await runTrigger();
    expect(getStoredBody()).toMatch(/^Hi/);
    expect(screen.queryByText(BANNER_MESSAGE)).toBeNull();
  });
});
