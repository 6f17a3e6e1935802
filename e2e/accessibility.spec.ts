import { AxeBuilder } from '@axe-core/playwright';

import { screenStates, visitScreenState } from './support/screenStates';
import { expect, test } from './support/test';

const MIN_TARGET_SIZE = 44;

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

async function findSmallTargets(page) {
  const controls = page.locator('[role=button], [role=radio], [role=menuitem], input, textarea');
  const sizes = await controls.filter({ visible: true }).evaluateAll((elements) =>
    elements.map((element) => ({
      label: element.ariaLabel ?? element.textContent,
      size: Math.min(element.offsetWidth, element.offsetHeight),
    })),
  );
  return sizes
    .filter(({ size }) => size < MIN_TARGET_SIZE)
    .map(({ label }) => `target size: ${label}`);
}

for (const name of Object.keys(screenStates)) {
  test(`${name} has no serious accessibility violation`, async ({ page }) => {
    await visitScreenState(page, name);
    expect([...(await findSeriousViolations(page)), ...(await findSmallTargets(page))]).toEqual([]);
  });
}
