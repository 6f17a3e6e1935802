import { screen } from '@testing-library/react-native';

import { buildCard } from '@test/factories';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { renderApplication, renderWithCards } from '@test/renderApplication';
import { fillField, getHighlightedTexts, openRow, pressButton, typeText } from '@test/userActions';

describe('rows', () => {
  test('a row shows the title, date, excerpt and word count', async () => {
    await renderWithCards([buildCard({ body: 'One\ntwo', updatedAt: '2020-03-04T12:00:00.000Z' })]);
    expect(screen.getByTestId('card-row')).toHaveTextContent(/^EssayMar \d, 2020One two2 words$/);
  });

  test('the excerpt ends after 80 whole characters', async () => {
    await renderWithCards([buildCard({ body: '👩‍👩‍👧'.repeat(81) })]);
    expect(screen.getByText(`${'👩‍👩‍👧'.repeat(80)}…`)).toBeOnTheScreen();
  });

  test('a row shows an edit on returning from the editor', async () => {
    await renderWithCards([buildCard()]);
    await openRow();
    typeText('New text');
    await pressButton('Back');
    expect(screen.getByTestId('card-row')).toHaveTextContent(/Today.*New text2 words/);
  });

  test.each([
    [{ kind: 'goal', unit: 'words', amount: 1_500 }, 'of 1,500'],
    [{ kind: 'goal', unit: 'letters', amount: 10 }, '4 letters left'],
    [{ kind: 'goal', unit: 'words', amount: 2 }, 'Goal reached'],
    [{ kind: 'limit', unit: 'characters', amount: 5 }, '2 over'],
  ])('the target %j shows "%s"', async (target, expected) => {
    await renderWithCards([buildCard({ body: 'one two', target })]);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('loading', () => {
  test('placeholders show until the cards are loaded', async () => {
    const services = createFakeServices();
    services.cardStore.list.mockReturnValue(new Promise(() => {}));
    await renderApplication(services);
    expect(screen.getByLabelText('Loading cards')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add card')).toBeNull();
  });

  test.each([
    [['card:a'], "1 card couldn't be opened"],
    [['card:a', 'card:b'], "2 cards couldn't be opened"],
  ])('the corrupt records %j hide only themselves', async (keys, expected) => {
    const services = createFakeServices([buildCard()]);
    for (const key of keys) services.storage.records.set(key, '{');
    await renderApplication(services);
    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByText('Essay')).toBeOnTheScreen();
  });

  test('storage that lists records but reads none can be tried again', async () => {
    const card = buildCard();
    const services = createFakeServices([card]);
    services.storage.unreadableKeys.add(`card:${card.id}`);
    await renderApplication(services);
    services.storage.unreadableKeys.clear();
    await pressButton('Try again');
    expect(screen.getByText('Essay')).toBeOnTheScreen();
  });

  test('unreadable storage shows an error whose Try again loads the cards', async () => {
    const services = createFakeServices([buildCard()]);
    services.storage.shouldFailReads = true;
    await renderApplication(services);
    expect(screen.queryByText(/No cards yet/)).toBeNull();
    services.storage.shouldFailReads = false;
    await pressButton('Try again');
    expect(screen.getByText('Essay')).toBeOnTheScreen();
  });
});

describe('search', () => {
  const cards = [
    buildCard({ title: 'River notes', body: 'Nothing yet' }),
    buildCard({ title: 'Chapter', body: `A river. ${'word '.repeat(100)}The RIVER rose.` }),
    buildCard({ title: 'Shopping', body: 'Tea' }),
  ];

  beforeEach(() => renderWithCards(cards));

  test('matches titles and texts', async () => {
    await fillField('Search cards', 'river');
    expect(screen.getByText('2 of 3 cards')).toBeOnTheScreen();
    expect(getHighlightedTexts().sort()).toEqual(['River', 'river']);
  });

  test('shows the excerpt around a distant match', async () => {
    await fillField('Search cards', 'river rose');
    expect(screen.getByTestId('card-row')).toHaveTextContent(/….*The RIVER rose\./);
  });

  test('opens the card at the match', async () => {
    await fillField('Search cards', 'river rose');
    await openRow();
    expect(screen.getByLabelText('Search in card')).toHaveDisplayValue('RIVER rose');
    expect(screen.getByText('1 match')).toBeOnTheScreen();
  });

  test('does not hide a new card', async () => {
    await fillField('Search cards', 'river');
    await pressButton('Add card');
    await fillField('Title', 'Fresh');
    await pressButton('Save');
    await pressButton('Back');
    expect(screen.getByText('Fresh')).toBeOnTheScreen();
  });

  test('without results offers to show all cards', async () => {
    await fillField('Search cards', 'zebra');
    await pressButton('Show all cards');
    expect(screen.getAllByTestId('card-row')).toHaveLength(3);
  });
});
