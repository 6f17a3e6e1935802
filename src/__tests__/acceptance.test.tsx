import { screen } from '@testing-library/react-native';

import { buildCard } from '@test/factories';
import {
  advanceTime,
  renderApplication,
  renderEditor,
  renderWithCards,
  restartApplication,
} from '@test/renderApplication';
import {
  chooseEditorAction,
  chooseRowAction,
  expectCounts,
  fillField,
  getButton,
  getCardInput,
  getHighlightedTexts,
  getRankedRowLabels,
  openRow,
  pressButton,
  typeText,
} from '@test/userActions';

describe('acceptance checks', () => {
  test('1: a fresh install shows the empty state', async () => {
    await renderApplication();
    expect(screen.getByText('No cards yet. Tap + to start writing.')).toBeOnTheScreen();
    expect(getButton('New card')).toBeOnTheScreen();
  });

  test('2: Save is disabled while the title is blank', async () => {
    await renderApplication();
    await pressButton('Add card');
    await fillField('Title', '   ');
    expect(getButton('Save')).toBeDisabled();
  });

  test('2: saving a title opens an empty card', async () => {
    await renderApplication();
    await pressButton('New card');
    await fillField('Title', 'Essay');
    await pressButton('Save');
    expect(getButton('Essay')).toBeOnTheScreen();
    expectCounts(0, 0, 0);
  });

  test('3: typing updates the counts', async () => {
    await renderEditor();
    typeText("Hi there. Don't go!");
    expectCounts(16, 4, 2);
  });

  test('4: Undo reverts the text', async () => {
    await renderEditor();
    typeText("Hi there. Don't go!");
    await pressButton('Undo');
    expect(getCardInput()).toHaveDisplayValue('');
  });

  test('4: Redo restores the text and becomes disabled', async () => {
    await renderEditor();
    typeText("Hi there. Don't go!");
    await pressButton('Undo');
    await pressButton('Redo');
    expect(getCardInput()).toHaveDisplayValue("Hi there. Don't go!");
    expect(getButton('Redo')).toBeDisabled();
  });

  test('5: search highlights every match', async () => {
    await renderEditor({ body: 'cat Cat concat' });
    await fillField('Search in card', 'cat');
    expect(screen.getByText('3 matches')).toBeOnTheScreen();
    expect(getHighlightedTexts()).toEqual(['cat', 'Cat', 'cat']);
  });

  test('6: Advanced ranks the words and counts the spaces', async () => {
    await renderEditor({ body: 'a b a c a b' });
    await chooseEditorAction('Advanced');
    expect(getRankedRowLabels()).toEqual(['1. a, 3 times', '2. b, 2 times', '3. c, 1 time']);
    expect(screen.getByTestId('Empty spaces')).toHaveTextContent('Empty spaces5');
  });

  test('7: lookup counts whole words in any case', async () => {
    await renderEditor({ body: 'cat Cat concat' });
    await chooseEditorAction('Advanced');
    await fillField('Look up a word', 'CAT');
    expect(screen.getByText("'CAT' appears 2 times")).toBeOnTheScreen();
  });

  test('8: a blank line separates two paragraphs', async () => {
    await renderEditor({ body: 'One.\n\nTwo.' });
    await chooseEditorAction('Advanced');
    expect(screen.getByTestId('Paragraphs')).toHaveTextContent('Paragraphs2');
  });

  test('9: Copy puts the whole text on the clipboard', async () => {
    const { card, services } = await renderEditor({ body: ' One 👩‍👩‍👧\n\nTwo ' });
    await chooseEditorAction('Copy');
    expect(services.clipboard.copyText).toHaveBeenCalledWith(card.body);
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  test('10: Export PDF exports the title and the text', async () => {
    const { services } = await renderEditor({ title: 'Essay', body: 'Text' });
    await chooseEditorAction('Export PDF');
    expect(services.pdfExporter.exportPdf).toHaveBeenCalledWith(
      { title: 'Essay', body: 'Text' },
      'letter',
      expect.any(Function),
    );
  });

  test('11: an edited card is first in the list after a force-close', async () => {
    const services = await renderWithCards([
      buildCard({ title: 'Newer', updatedAt: '2026-02-01T00:00:00.000Z' }),
      buildCard({ title: 'Older', body: 'Draft' }),
    ]);
    await openRow(1);
    typeText(' two');
    await advanceTime(500);
    await restartApplication(services);
    expect(screen.getAllByTestId('card-row')[0]).toHaveTextContent(/Older.*Draft two/);
  });

  test('12: a deleted card is gone after a restart', async () => {
    const card = buildCard();
    const services = await renderWithCards([card]);
    await chooseRowAction(card, 'Delete');
    await pressButton('Delete');
    await restartApplication(services);
    expect(screen.getByText('No cards yet. Tap + to start writing.')).toBeOnTheScreen();
  });
});
