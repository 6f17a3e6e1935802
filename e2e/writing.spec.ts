import { buildCard } from '../test/factories';
import {
  chooseChip,
  chooseEditorAction,
  chooseMenuItem,
  getButton,
  getCardText,
  getSelectionRange,
  openRowMenu,
  startInEditor,
  startWithCards,
} from './support/actions';
import { expect, test } from './support/test';
import { buildLongText, essayCard, sampleCards } from './support/texts';

test('a new card is written, counted and found again after a restart', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'New card').click();
  await page.getByLabel('Title').fill('Essay');
  await page.keyboard.press('Enter');
  await expect(getCardText(page)).toBeFocused();
  await page.keyboard.type("Hi there. Don't go!");
  await expect(page.getByTestId('count-strip')).toHaveText('Letters 16·Words 4·Sentences 2');
  await getButton(page, 'Back').click();
  await page.reload();
  await expect(page.getByTestId('card-row')).toContainText("Hi there. Don't go!");
});

test('a paste is undone and redone with the caret at the change', async ({ page }) => {
  await startInEditor(page, { body: 'One. Three.' });
  await getCardText(page).press('ArrowRight');
  await page.keyboard.insertText('xyz');
  await getButton(page, 'Undo').click();
  await expect(getCardText(page)).toHaveValue('One. Three.');
  await getButton(page, 'Redo').click();
  await expect(getCardText(page)).toHaveValue('Oxyzne. Three.');
  expect(await getSelectionRange(page)).toEqual([4, 4]);
});

test('a paste beyond the card limit is refused whole', async ({ page }) => {
  const body = buildLongText(199_999);
  await startInEditor(page, { body });
  await getCardText(page).focus();
  await page.keyboard.insertText('ab');
  await expect(page.getByText('Card limit reached')).toBeVisible();
  await expect(getCardText(page)).toHaveValue(body);
});

test('a card is duplicated, renamed and deleted from its long-press menu', async ({ page }) => {
  await startWithCards(page, [essayCard]);
  await openRowMenu(page);
  await chooseMenuItem(page, 'Duplicate');
  await openRowMenu(page);
  await chooseMenuItem(page, 'Rename');
  await page.getByLabel('Title').fill('Second draft');
  await getButton(page, 'Save').click();
  await openRowMenu(page, 1);
  await chooseMenuItem(page, 'Delete');
  await getButton(page, 'Delete').click();
  await page.reload();
  await expect(page.getByTestId('card-row')).toHaveText([/^Second draft/]);
});

test('the menu of a long touch stays open after the release', async ({ page, context }) => {
  await startWithCards(page, [essayCard]);
  const { x, y } = await page.getByTestId('card-row').boundingBox();
  const session = await context.newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 50, y: y + 50 }],
  });
  await page.getByRole('menu').waitFor();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page.waitForTimeout(500);
  await expect(page.getByRole('menu')).toBeVisible();
});

test('a long list stays virtualized after a card has been open', async ({ page }) => {
  await startWithCards(
    page,
    Array.from({ length: 200 }, () => buildCard()),
  );
  await page.getByTestId('card-row').first().click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Add card')).toBeVisible();
  expect(await page.getByTestId('card-row').count()).toBeLessThan(30);
});

test('an essay is cut down to its limit', async ({ page }) => {
  await startInEditor(page, { body: 'One two three four' });
  await page.getByTestId('count-strip').click();
  await chooseChip(page, 'Limit: at most');
  await page.getByLabel('Amount').fill('3');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('count-strip')).toContainText('1 over');
  await getCardText(page).fill('One two');
  await expect(page.getByTestId('count-strip')).toContainText('1 word left');
});

test('the strip counts a selection', async ({ page }) => {
  await startInEditor(page, { body: 'One two three four' });
  await getCardText(page).dblclick({ position: { x: 30, y: 32 } });
  await expect(page.getByTestId('count-strip')).toHaveText('SelectedLetters 3Words 1Sentences 1');
});

test('Back from Advanced returns to the same cursor position', async ({ page }) => {
  await startInEditor(page, essayCard);
  await getCardText(page).click({ position: { x: 150, y: 60 } });
  const selection = await getSelectionRange(page);
  await chooseEditorAction(page, 'Advanced');
  await getButton(page, 'Back').click();
  await expect(getCardText(page)).toBeFocused();
  expect(await getSelectionRange(page)).toEqual(selection);
});

test('the samples option fills an empty preview', async ({ page }) => {
  await page.goto('/?samples');
  await expect(page.getByTestId('card-row')).toHaveCount(sampleCards.length);
});
