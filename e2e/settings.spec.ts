import { chooseChip, getButton, getCardText, startWithCards } from './support/actions';
import { expect, test } from './support/test';
import { essayCard } from './support/texts';

test('the theme and the text size apply to the editor after a restart', async ({ page }) => {
  await startWithCards(page, [essayCard]);
  await getButton(page, 'Settings').click();
  await chooseChip(page, 'Dark');
  await chooseChip(page, 'Large');
  await page.goto(`/card/${essayCard.id}`);
  await expect(getCardText(page)).toHaveCSS('color', 'rgb(240, 240, 248)');
  await expect(getCardText(page)).toHaveCSS('font-size', '20px');
});
