import { readFile } from 'node:fs/promises';

import {
  chooseEditorAction,
  getButton,
  pickFiles,
  startInEditor,
  startWithCards,
} from './support/actions';
import { expect, test } from './support/test';
import { essayCard, sampleCards } from './support/texts';

async function captureDownload(page, action) {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

test('Copy puts the text on the clipboard', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await startInEditor(page, essayCard);
  await chooseEditorAction(page, 'Copy');
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(essayCard.body);
});

test('Export PDF prints the title and the text', async ({ page }) => {
  await startInEditor(page, { title: '<b>&"', body: 'One\nTwo' });
  await chooseEditorAction(page, 'Export PDF');
  const printFrame = page.frameLocator('iframe');
  await expect(printFrame.locator('h1')).toHaveText('<b>&"');
  await expect(printFrame.locator('p')).toHaveText(['One', 'Two']);
});

test('Export text file writes a file named after the card', async ({ page }) => {
  await startInEditor(page, essayCard);
  const file = await captureDownload(page, () => chooseEditorAction(page, 'Export text file'));
  expect(file.name).toBe('College essay.txt');
  expect(file.content.toString()).toBe(essayCard.body);
});

test('a backup restores every card on an empty phone', async ({ page }) => {
  await startWithCards(page, sampleCards);
  await expect(page.getByTestId('card-row')).toHaveCount(sampleCards.length);
  const expectedRows = await page.getByTestId('card-row').allTextContents();
  await getButton(page, 'Settings').click();
  const backup = await captureDownload(page, () => getButton(page, 'Back up all cards').click());

  await startWithCards(page, []);
  await getButton(page, 'Settings').click();
  await pickFiles(page, 'Restore from backup', { [backup.name]: backup.content });
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('card-row')).toHaveText(expectedRows);
});

test('an imported file becomes a card', async ({ page }) => {
  await page.goto('/settings');
  await pickFiles(page, 'Import text files', { 'Notes.md': '\ufeffOne\r\ntwo' });
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('card-row')).toHaveText(/^Notes.*One two2 words$/);
});
